import { type Clock, scheduleTimeout } from '../src/core/Clock';
import { createEmitter } from '../src/core/Emitter';

export interface FakeClock extends Clock {
  getSpeed(): number;
  /** 0 stops the clock. */
  setSpeed(speed: number): void;
  skipAhead(durationMs: number): void;
}

/** A clock that follows `Date.now()` and `performance.now()` at an adjustable speed. */
export function createFakeClock(initialWallMs: number, initialSpeed: number): FakeClock {
  const changes = createEmitter();
  // performance.now() restarts with the JavaScript runtime, so each instance is a new boot.
  const bootCount = Math.floor(Math.random() * 2 ** 31);
  let speed = initialSpeed;
  let origin = {
    wallMs: initialWallMs,
    monotonicMs: 0,
    dateMs: Date.now(),
    performanceMs: performance.now(),
  };

  const getWallMs = () => origin.wallMs + (Date.now() - origin.dateMs) * speed;
  const getMonotonicMs = () =>
    origin.monotonicMs + (performance.now() - origin.performanceMs) * speed;

  function adjustClock(skippedMs: number, newSpeed: number): void {
    origin = {
      wallMs: getWallMs() + skippedMs,
      monotonicMs: getMonotonicMs() + skippedMs,
      dateMs: Date.now(),
      performanceMs: performance.now(),
    };
    speed = newSpeed;
    changes.emit();
  }

  return {
    getWallMs,
    getMonotonicMs,
    getBootCount: () => bootCount,
    getSpeed: () => speed,
    setSpeed: (newSpeed) => adjustClock(0, newSpeed),
    skipAhead: (durationMs) => adjustClock(durationMs, speed),
    scheduleTimeout(callback, delayMs) {
      const deadlineMs = getMonotonicMs() + delayMs;
      const unsubscribe = changes.subscribe(restartTimeout);
      let cancelRealTimeout = () => {};

      function cancelTimeout(): void {
        cancelRealTimeout();
        unsubscribe();
      }

      function restartTimeout(): void {
        cancelRealTimeout();
        const remainingMs = deadlineMs - getMonotonicMs();
        if (remainingMs > 0 && speed === 0) return;
        cancelRealTimeout = scheduleTimeout(
          () => {
            cancelTimeout();
            callback();
          },
          remainingMs > 0 ? Math.ceil(remainingMs / speed) : 0,
        );
      }

      restartTimeout();
      return cancelTimeout;
    },
  };
}
