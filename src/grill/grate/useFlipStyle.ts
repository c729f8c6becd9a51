import { useEffect } from 'react';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const FLIP_DURATION_MS = 460;
const LIFT_DISTANCE = 20;

/** Lifts and turns a view each time `flips` changes. Reduce Motion skips the animation. */
export function useFlipStyle(flips: number) {
  const animatedFlips = useSharedValue(flips);

  useEffect(() => {
    animatedFlips.set(withTiming(flips, { duration: FLIP_DURATION_MS }));
  }, [animatedFlips, flips]);

  return useAnimatedStyle(() => {
    const angle = (animatedFlips.get() % 1) * Math.PI;
    const lift = Math.sin(angle);
    return {
      transform: [
        { translateY: -LIFT_DISTANCE * lift },
        { scale: 1 + lift / 4 },
        { scaleY: Math.abs(Math.cos(angle)) },
      ],
    };
  });
}
