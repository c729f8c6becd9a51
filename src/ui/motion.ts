import { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { useIsVisible } from '../core/ScreenContext';

/** False on a hidden screen and with Reduce Motion. */
export function useShouldAnimate(): boolean {
  const isVisible = useIsVisible();
  const isMotionReduced = useReducedMotion();
  return isVisible && !isMotionReduced;
}

/** A style for `Animated.View`. Suitable with Reduce Motion. */
export const fadeIn = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 160,
} satisfies CSSAnimationProperties;

/** A style for `Animated.View` that draws attention to something due. */
export const pulse = {
  animationName: { from: { transform: [{ scale: 1 }] }, to: { transform: [{ scale: 1.05 }] } },
  animationDuration: 500,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} satisfies CSSAnimationProperties;
