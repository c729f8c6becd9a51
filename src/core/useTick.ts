import { useSyncExternalStore } from 'react';
import { useCore } from './Core';
import { useIsVisible } from './ScreenContext';

const subscribeToNothing = () => () => {};

/**
 * Derives a value from the displayed time, and renders again only when that value changes.
 * A hidden screen does not subscribe.
 */
export function useTick<Value extends string | number | boolean | null>(
  select: (nowMs: number) => Value,
): Value {
  const { ticker } = useCore();
  const subscribe = useIsVisible() ? ticker.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => select(ticker.get()));
}
