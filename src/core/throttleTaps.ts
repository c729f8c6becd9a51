export const DOUBLE_TAP_INTERVAL_MS = 400;

/** Wraps an action whose button changes meaning after a tap, so that a double tap runs it once. */
export function throttleTaps<Args extends unknown[]>(
  getNowMs: () => number,
  performAction: (...args: Args) => void,
): (...args: Args) => void {
  let performedAtMs = -Infinity;
  return (...args) => {
    if (getNowMs() - performedAtMs < DOUBLE_TAP_INTERVAL_MS) return;
    performedAtMs = getNowMs();
    performAction(...args);
  };
}
