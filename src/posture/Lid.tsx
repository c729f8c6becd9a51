import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii } from '../ui/theme';

interface Props {
  /** The number of items that are cooking; the firelight and the smoke grow with it. */
  itemCount: number;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The inside of the open lid. It fills its parent. */
export function Lid({ children, style }: Props) {
  return (
    <View testID="lid" style={[styles.rim, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  rim: { flex: 1, borderRadius: radii.large, borderWidth: 2, borderColor: colors.steel },
});
