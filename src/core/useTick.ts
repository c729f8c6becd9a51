import { useCallback, useSyncExternalStore } from 'react';
import { useCore } from './Core';
import type { Unsubscribe } from './Emitter';
import { useVisibility } from './ScreenContext';
import type { ReadableStore } from './Store';
import type { Ticker } from './Ticker';

function subscribeWhileVisible(
  ticker: Ticker,
  visibility: ReadableStore<boolean>,
  listener: () => void,
): Unsubscribe {
  let unsubscribeFromTicker: Unsubscribe | null = null;

  function updateSubscription(): void {
    unsubscribeFromTicker?.();
    unsubscribeFromTicker = visibility.get() ? ticker.subscribe(listener) : null;
    listener();
  }

  const unsubscribeFromVisibility = visibility.subscribe(updateSubscription);
  updateSubscription();
  return () => {
    unsubscribeFromVisibility();
    unsubscribeFromTicker?.();
  };
}

/**
 * Derives a value from the displayed time, and renders again only when that value changes.
 * A hidden screen does not subscribe.
 */
export function useTick<Value extends string | number | boolean | null>(
  select: (nowMs: number) => Value,
): Value {
  const { ticker } = useCore();
  const visibility = useVisibility();
  const subscribe = useCallback(
    (listener: () => void) => subscribeWhileVisible(ticker, visibility, listener),
    [ticker, visibility],
  );
  return useSyncExternalStore(subscribe, () => select(ticker.get()));
}

/** The displayed time, rounded down to `intervalMs`. Callers with equal intervals render together. */
export function useCoarseTimeMs(intervalMs: number): number {
  return useTick((nowMs) => nowMs - (nowMs % intervalMs));
}
