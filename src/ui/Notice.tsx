import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';
import { type ColorName, colors, radii, sizes } from './theme';

interface Props {
  icon: LucideIcon;
  message: string;
  color?: ColorName;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

/** An inline banner. */
export function Notice({ icon: Icon, message, color = 'flipDue', children }: Props) {
  return (
    <View style={[layout.row, styles.notice]}>
      <Icon size={20} color={colors[color]} />
      <Text variant="smallLabel" maxScale={1.3} style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    gap: 0,
    paddingLeft: 12,
    borderRadius: radii.small,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flex: 1, paddingHorizontal: 8, paddingVertical: 4 },
});
