import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { sizes } from './theme';
import { useIsLargeText } from './typography';

interface Props {
  label: string;
  description?: string;
  children: ReactNode;
}

/** A label with its control beside it, or below it at large font sizes. */
export function LabeledRow({ label, description, children }: Props) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <View style={isLargeText ? styles.fullWidthLabel : styles.label}>
        <Text variant="label">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: 8,
  },
  label: { flex: 1 },
  fullWidthLabel: { width: '100%' },
});
