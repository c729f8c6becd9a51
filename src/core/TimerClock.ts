import * as v from 'valibot';
import { buildUpsert } from './buildUpsert';
import type { Clock, ClockAnchor } from './Clock';
import { integerSchema } from './schemas';
import type { Storage } from './Storage';

/** Smaller differences between the wall clock and timer time are read jitter, not a change. */
const MIN_CLOCK_CHANGE_MS = 500;

const anchorSchema = v.object({
  timerMs: integerSchema,
  wallMs: integerSchema,
  monotonicMs: integerSchema,
  bootCount: integerSchema,
});

export type TimerClock = ReturnType<typeof createTimerClock>;

/** Returns the timer time of `reading`, given an earlier `anchor`. */
function computeTimerMs(anchor: ClockAnchor, reading: Omit<ClockAnchor, 'timerMs'>): number {
  const monotonicDeltaMs = reading.monotonicMs - anchor.monotonicMs;
  const isSameBoot = reading.bootCount === anchor.bootCount && monotonicDeltaMs >= 0;
  const wallDeltaMs = Math.max(0, reading.wallMs - anchor.wallMs);
  return anchor.timerMs + (isSameBoot ? monotonicDeltaMs : wallDeltaMs);
}

/** The source of timer time (see ClockAnchor), which every timer and alarm uses. */
export function createTimerClock(clock: Clock, storage: Storage) {
  const readClocks = () => ({
    wallMs: Math.round(clock.getWallMs()),
    monotonicMs: Math.round(clock.getMonotonicMs()),
    bootCount: clock.getBootCount(),
  });

  const [storedAnchor] = storage.readRows(anchorSchema, { sql: 'SELECT * FROM clock_anchor' });
  const launchReading = readClocks();
  const launchMs = storedAnchor
    ? computeTimerMs(storedAnchor, launchReading)
    : launchReading.wallMs;
  const monotonicOffsetMs = launchMs - launchReading.monotonicMs;
  let wallOffsetMs = launchReading.wallMs - launchMs;

  const getNowMs = () => Math.round(clock.getMonotonicMs()) + monotonicOffsetMs;

  function readAnchor(): ClockAnchor {
    const reading = readClocks();
    return { ...reading, timerMs: reading.monotonicMs + monotonicOffsetMs };
  }

  function getWallOffsetMs(): number {
    const measuredOffsetMs = Math.round(clock.getWallMs()) - getNowMs();
    if (Math.abs(measuredOffsetMs - wallOffsetMs) >= MIN_CLOCK_CHANGE_MS) {
      wallOffsetMs = measuredOffsetMs;
    }
    return wallOffsetMs;
  }

  const buildAnchorUpsert = () => buildUpsert('clock_anchor', { id: 'latest', ...readAnchor() });
  storage.appendToEveryCommit(buildAnchorUpsert);

  return {
    getNowMs,
    readAnchor,
    saveAnchor: () => void storage.commitStatements([buildAnchorUpsert()]),
    getWallMs: () => getNowMs() + getWallOffsetMs(),
    toWallMs: (timerMs: number) => timerMs + getWallOffsetMs(),
    toTimerMs: (wallMs: number) => wallMs - getWallOffsetMs(),
    scheduleTimeout: clock.scheduleTimeout,
  };
}
