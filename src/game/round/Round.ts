import { MINUTE_MS, SECOND_MS } from '../../core/duration';
import { getNextDeadline } from '../../grill/timer/ItemTimer';
import { type GameItem, toRoundMs } from './GameItem';
import type { Dish } from './menu';
import type { Outcome } from './scoring';

export const ROUND_DURATION_MS = 3 * MINUTE_MS;
export const FINAL_COUNTDOWN_SECONDS = 10;
export const ORDER_TIMEOUT_MS = 40 * SECOND_MS;
export const MAX_ORDER_COUNT = 5;

export interface Order extends Dish {
  id: number;
  /** The position on the rail. It never changes, so a ticket's touch target is stable. */
  slotIndex: number;
  /** In round time. */
  expiresAtMs: number;
}

/** Round time is the real milliseconds played since the first bell, without the pauses. */
export interface Round {
  state: 'idle' | 'playing' | 'paused' | 'finished';
  /** Returns a number in [0, 1). */
  generateRandom: () => number;
  /** The timer time that corresponds to round time 0. Resuming moves it. */
  originMs: number;
  /** The round time of the latest event. */
  elapsedMs: number;
  /** In round time. */
  nextArrivalAtMs: number;
  nextOrderId: number;
  orders: Order[];
  items: GameItem[];
  outcomes: Outcome[];
}

export function createRound(generateRandom: () => number): Round {
  return {
    state: 'idle',
    generateRandom,
    originMs: 0,
    elapsedMs: 0,
    nextArrivalAtMs: 0,
    nextOrderId: 1,
    orders: [],
    items: [],
    outcomes: [],
  };
}

/** Returns the round time at the timer time `nowMs`. */
export function getElapsedMs(round: Round, nowMs: number): number {
  return round.state === 'playing' ? nowMs - round.originMs : round.elapsedMs;
}

export function getRemainingSeconds(elapsedMs: number): number {
  return Math.ceil((ROUND_DURATION_MS - elapsedMs) / SECOND_MS);
}

/** Returns the timer time of the next timed transition, or null unless the round is playing. */
export function getNextRoundDeadline(round: Round): number | null {
  if (round.state !== 'playing') return null;
  const deadlineMs = Math.min(
    ROUND_DURATION_MS,
    round.nextArrivalAtMs,
    ...round.orders.map(({ expiresAtMs }) => expiresAtMs),
    ...round.items.map((item) => toRoundMs(getNextDeadline(item) ?? Infinity)),
  );
  return round.originMs + deadlineMs;
}
