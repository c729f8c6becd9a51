import type { AppState } from './Device';
import { HOUR_MS } from './duration';
import type { ReadableStore } from './Store';
import type { TimerClock } from './TimerClock';

/** Keeps the delay far below the 32-bit limit of `setTimeout`. */
const MAX_DELAY_MS = 24 * HOUR_MS;

export interface DeadlineTimer {
  /** Replaces the pending deadline with the earliest of `deadlinesMs`; an empty list cancels it. */
  scheduleEarliest(deadlinesMs: number[]): void;
}

/** A single timeout in timer time. `onDeadline` never runs before the deadline. */
export function createDeadlineTimer(
  { clock, appState }: { clock: TimerClock; appState: ReadableStore<AppState> },
  onDeadline: () => void,
): DeadlineTimer {
  let deadlineMs = Infinity;
  let cancelTimeout = () => {};

  function restartTimeout(): void {
    cancelTimeout();
    if (deadlineMs === Infinity) return;
    const delayMs = Math.min(Math.max(0, deadlineMs - clock.getNowMs()), MAX_DELAY_MS);
    cancelTimeout = clock.scheduleTimeout(handleTimeout, delayMs);
  }

  function handleTimeout(): void {
    if (clock.getNowMs() < deadlineMs) return restartTimeout();
    deadlineMs = Infinity;
    onDeadline();
  }

  // JavaScript timeouts do not count the time that the device sleeps.
  appState.subscribe(restartTimeout);

  return {
    scheduleEarliest(deadlinesMs) {
      deadlineMs = Math.min(...deadlinesMs);
      restartTimeout();
    },
  };
}
