import { useState } from 'react';
import { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { useVisibility } from '../core/ScreenContext';
import { useStoreSelector } from '../core/Store';

/** Returns `isRequested`, except on a hidden screen and with Reduce Motion. */
export function useShouldAnimate(isRequested = true): boolean {
  const isEnabled = !useReducedMotion() && isRequested;
  return useStoreSelector(useVisibility(), (isVisible) => isVisible && isEnabled);
}

/** True from the first moment at which the calling component could be seen. */
export function useHasAppeared(): boolean {
  const visibility = useVisibility();
  const [wasVisible, setWasVisible] = useState(visibility.get);
  const hasAppeared = useStoreSelector(visibility, (isVisible) => isVisible || wasVisible);
  if (hasAppeared && !wasVisible) setWasVisible(true);
  return hasAppeared;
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
