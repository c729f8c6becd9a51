/** The device's clocks. */
export interface Clock {
  /** Epoch milliseconds. The user can change this clock. */
  getWallMs(): number;
  /** Milliseconds since boot, including sleep. */
  getMonotonicMs(): number;
  /** Differs between boots, or is constant when the device does not count them. */
  getBootCount(): number;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the call. */
  scheduleTimeout(callback: () => void, delayMs: number): () => void;
}

/** `Clock.scheduleTimeout` on the runtime's own timers. */
export function scheduleTimeout(callback: () => void, delayMs: number): () => void {
  const timeoutId = setTimeout(callback, delayMs);
  return () => clearTimeout(timeoutId);
}

/**
 * One instant on all three clocks. Timer time is epoch milliseconds that ignore changes of the
 * wall clock. Within the anchor's boot (equal `bootCount`, no smaller monotonic reading) it is
 * `timerMs` plus the monotonic delta; otherwise `timerMs` plus the wall delta, clamped to 0.
 */
export interface ClockAnchor {
  timerMs: number;
  wallMs: number;
  monotonicMs: number;
  bootCount: number;
}
