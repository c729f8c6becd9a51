import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';
import { Text } from './Text';

export function SectionLabel({
  children,
  style,
}: {
  children: string;
  style?: StyleProp<TextStyle>;
}) {
  return (
    <Text variant="smallLabel" size={13} color="textSecondary" style={[styles.label, style]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { letterSpacing: 1, textTransform: 'uppercase' },
});
