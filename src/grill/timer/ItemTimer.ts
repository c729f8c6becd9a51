import * as v from 'valibot';
import type { CookTime } from '../../catalog/cookTime';
import {
  buildIntegerSchema,
  integerSchema,
  nonNegativeIntegerSchema,
  positiveIntegerSchema,
} from '../../core/schemas';

const OVERDONE_FACTOR = 1.2;

export const itemTimerSchema = v.object({
  state: v.picklist(['placed', 'cooking', 'flip_due', 'paused', 'ready', 'overdone']),
  /** 1-based. Only a required flip advances it. */
  side: positiveIntegerSchema,
  /** Includes extra flips. */
  flips: nonNegativeIntegerSchema,
  flipsRequired: buildIntegerSchema(1, 3),
  /** The length of a side when every flip is punctual. */
  baseSideMs: positiveIntegerSchema,
  sideTargetMs: nonNegativeIntegerSchema,
  totalTargetMs: positiveIntegerSchema,
  sideElapsedMs: nonNegativeIntegerSchema,
  totalElapsedMs: nonNegativeIntegerSchema,
  /** `totalElapsedMs` at the last required flip. */
  sideStartElapsedMs: nonNegativeIntegerSchema,
  /** The time of the last user event, at which the elapsed durations were measured. */
  measuredAtMs: integerSchema,
  startedAtMs: v.nullable(integerSchema),
  resumedAtMs: v.nullable(integerSchema),
});

/** The timing state of one item, on the real grill or in the game. */
export type ItemTimer = v.InferOutput<typeof itemTimerSchema>;

export function createItemTimer(
  { sideMs, flipsRequired, totalMs }: CookTime,
  atMs: number,
): ItemTimer {
  return {
    state: 'placed',
    side: 1,
    flips: 0,
    flipsRequired,
    baseSideMs: sideMs,
    sideTargetMs: sideMs,
    totalTargetMs: totalMs,
    sideElapsedMs: 0,
    totalElapsedMs: 0,
    sideStartElapsedMs: 0,
    measuredAtMs: atMs,
    startedAtMs: null,
    resumedAtMs: null,
  };
}

export function isRunning({ state }: ItemTimer): boolean {
  return state !== 'placed' && state !== 'paused';
}

export function isLastSide({ side, flipsRequired }: ItemTimer): boolean {
  return side > flipsRequired;
}

function getUnmeasuredMs(timer: ItemTimer, nowMs: number): number {
  return isRunning(timer) ? Math.max(0, nowMs - timer.measuredAtMs) : 0;
}

export function getTotalElapsedMs(timer: ItemTimer, nowMs: number): number {
  return timer.totalElapsedMs + getUnmeasuredMs(timer, nowMs);
}

/** Negative once the side is overdue. */
export function getSideRemainingMs(timer: ItemTimer, nowMs: number): number {
  return timer.sideTargetMs - timer.sideElapsedMs - getUnmeasuredMs(timer, nowMs);
}

/** Returns the timer with its elapsed durations measured at `atMs`. */
export function measureTimer(timer: ItemTimer, atMs: number): ItemTimer {
  const unmeasuredMs = getUnmeasuredMs(timer, atMs);
  return {
    ...timer,
    sideElapsedMs: timer.sideElapsedMs + unmeasuredMs,
    totalElapsedMs: timer.totalElapsedMs + unmeasuredMs,
    measuredAtMs: atMs,
  };
}

/** Returns the time at which a running timer's total reaches `elapsedMs`. */
export function getTimeAtElapsedMs(timer: ItemTimer, elapsedMs: number): number {
  return timer.measuredAtMs + Math.round(elapsedMs) - timer.totalElapsedMs;
}

export function getSideEndMs(timer: ItemTimer): number {
  return timer.measuredAtMs + timer.sideTargetMs - timer.sideElapsedMs;
}

export function getOverdoneAtMs(timer: ItemTimer): number {
  return getTimeAtElapsedMs(timer, timer.totalTargetMs * OVERDONE_FACTOR);
}

/** Returns when the next timed transition is due, or null when the state has none. */
export function getNextDeadline(timer: ItemTimer): number | null {
  switch (timer.state) {
    case 'cooking':
      return getSideEndMs(timer);
    case 'flip_due':
    case 'ready':
      return getOverdoneAtMs(timer);
    default:
      return null;
  }
}
