import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { Extrapolation, interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedRoundTime } from './AnimatedRoundTime';

interface Props {
  /** In round time. The bar drains when `emptyAtMs` is after `fullAtMs`. */
  emptyAtMs: number;
  fullAtMs: number;
  style: StyleProp<ViewStyle>;
}

/** Slides in from the left of a parent that clips it. */
export function BarFill({ emptyAtMs, fullAtMs, style }: Props) {
  const roundTime = useAnimatedRoundTime();
  const offsetStyle = useAnimatedStyle(() => {
    const fraction = (roundTime.get() - emptyAtMs) / (fullAtMs - emptyAtMs);
    const offsetPercent = interpolate(fraction, [0, 1], [-100, 0], Extrapolation.CLAMP);
    return { transform: [{ translateX: `${offsetPercent}%` }] };
  });
  return <Animated.View testID="bar-fill" style={[StyleSheet.absoluteFill, style, offsetStyle]} />;
}
