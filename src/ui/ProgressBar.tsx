import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { clamp } from '../core/clamp';
import { type ColorName, colors } from './theme';

interface Props {
  /** 0 to 1. */
  fraction: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the text beside it carries the value for screen readers. */
export function ProgressBar({ fraction, color = 'accent', style }: Props) {
  const transform = [{ scaleX: clamp(fraction, 0, 1) }];
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, { backgroundColor: colors[color], transform }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.border },
  fill: { flex: 1, transformOrigin: 'left' },
});
