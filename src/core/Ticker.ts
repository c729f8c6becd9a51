import { SECOND_MS } from './duration';
import { createEmitter } from './Emitter';
import type { ReadableStore } from './Store';
import type { TimerClock } from './TimerClock';

/** The displayed time. It changes once per second, and has no timeout without a subscriber. */
export interface Ticker extends ReadableStore<number> {
  /** Ticks now, and shifts later ticks so that one of them falls exactly on `deadlineMs`. */
  alignTo(deadlineMs: number): void;
}

export function createTicker(clock: TimerClock): Ticker {
  const ticks = createEmitter();
  let subscriberCount = 0;
  let phaseMs = 0;
  let displayedMs = clock.getNowMs();
  let cancelTimeout = () => {};

  function getLatestTickMs(nowMs: number): number {
    return phaseMs + Math.floor((nowMs - phaseMs) / SECOND_MS) * SECOND_MS;
  }

  function updateDisplayedTime(nowMs: number): number {
    displayedMs = Math.max(displayedMs, getLatestTickMs(nowMs));
    return displayedMs;
  }

  function restartTimeout(): void {
    cancelTimeout();
    if (subscriberCount === 0) return;
    const nowMs = clock.getNowMs();
    updateDisplayedTime(nowMs);
    cancelTimeout = clock.scheduleTimeout(emitTick, getLatestTickMs(nowMs) + SECOND_MS - nowMs);
  }

  function emitTick(): void {
    restartTimeout();
    ticks.emit();
  }

  return {
    // While ticking, the clock is read once per tick instead of once per subscriber.
    get: () => (subscriberCount > 0 ? displayedMs : updateDisplayedTime(clock.getNowMs())),
    subscribe(listener) {
      const unsubscribe = ticks.subscribe(listener);
      subscriberCount += 1;
      if (subscriberCount === 1) restartTimeout();
      return () => {
        unsubscribe();
        subscriberCount -= 1;
        if (subscriberCount === 0) cancelTimeout();
      };
    },
    alignTo(deadlineMs) {
      phaseMs = deadlineMs % SECOND_MS;
      displayedMs = clock.getNowMs();
      emitTick();
    },
  };
}
