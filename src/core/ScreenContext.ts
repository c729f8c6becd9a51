import { useEffect, useEffectEvent } from 'react';
import { createRequiredContext } from './createRequiredContext';
import type { Navigator } from './Navigator';
import type { ReadableStore } from './Store';

export const [NavigatorContext, useNavigator] =
  createRequiredContext<Navigator>('NavigatorContext');

/**
 * True while the app is in the foreground and the screen can be seen, under a sheet too. It is a
 * store, so that covering a screen does not render every component that depends on it.
 */
export const [VisibilityContext, useVisibility] =
  createRequiredContext<ReadableStore<boolean>>('VisibilityContext');

/** True for the topmost screen. */
export const [IsFocusedContext, useIsFocused] = createRequiredContext<boolean>('IsFocusedContext');

/** Closes the screen once `shouldClose` is true. iOS cannot dismiss a modal under another one. */
export function useAutoClose(shouldClose: boolean): void {
  const { closeScreen } = useNavigator();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (shouldClose && isFocused) closeScreen();
  }, [shouldClose, isFocused, closeScreen]);
}

/** Calls `onBack` instead of closing the screen when Android's back button is pressed. */
export function useBackHandler(onBack: () => void): void {
  const navigator = useNavigator();
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onBack);
  useEffect(
    () => (isFocused ? navigator.interceptBack(() => handleBack()) : undefined),
    [navigator, isFocused],
  );
}
