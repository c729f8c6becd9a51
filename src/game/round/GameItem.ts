import type { Food } from '../../catalog/Food';
import { SECOND_MS } from '../../core/duration';
import {
  getOverdoneAtMs,
  getSideEndMs,
  getTimeAtElapsedMs,
  isLastSide,
  type ItemTimer,
} from '../../grill/timer/ItemTimer';

const COOKING_SPEED = 30;
const FLIP_TOLERANCE_MS = 3 * SECOND_MS;

/** Its timer runs in cooking time, which is round time × 30. */
export interface GameItem extends ItemTimer {
  id: number;
  food: Food;
  slotIndex: number;
}

export function toCookingMs(roundMs: number): number {
  return roundMs * COOKING_SPEED;
}

/** Rounds up, so that a deadline in cooking time has passed at the returned round time. */
export function toRoundMs(cookingMs: number): number {
  return Math.ceil(cookingMs / COOKING_SPEED);
}

/** When to tap an item on its current side, in round time. */
export interface TapWindow {
  action: 'flip' | 'serve';
  sideStartMs: number;
  opensAtMs: number;
  closesAtMs: number;
  burnsAtMs: number;
}

export function getTapWindow(item: GameItem): TapWindow {
  const sideStartMs = toRoundMs(getTimeAtElapsedMs(item, item.sideStartElapsedMs));
  const dueAtMs = toRoundMs(getSideEndMs(item));
  const burnsAtMs = toRoundMs(getOverdoneAtMs(item));
  if (isLastSide(item)) {
    return { action: 'serve', sideStartMs, opensAtMs: dueAtMs, closesAtMs: burnsAtMs, burnsAtMs };
  }
  // Before the middle of a side a flip is an extra flip, even within the tolerance.
  const sideMiddleMs = toRoundMs(getSideEndMs(item) - item.sideTargetMs / 2);
  return {
    action: 'flip',
    sideStartMs,
    opensAtMs: Math.max(dueAtMs - FLIP_TOLERANCE_MS, sideMiddleMs),
    closesAtMs: Math.min(dueAtMs + FLIP_TOLERANCE_MS, burnsAtMs),
    burnsAtMs,
  };
}

/**
 * Only the first flip of a side can earn the bonus. Without this rule, continuous tapping would
 * earn every bonus, because one of its taps always falls within the window.
 */
export function canEarnFlipBonus(item: GameItem): boolean {
  // Every flip updates totalElapsedMs; only a required flip updates sideStartElapsedMs.
  return item.totalElapsedMs === item.sideStartElapsedMs;
}

export type ItemPhase = 'waiting' | 'flip' | 'late' | 'serve' | 'burnt';

export function getItemPhase(item: GameItem, roundMs: number): ItemPhase {
  const { action, opensAtMs, closesAtMs, burnsAtMs } = getTapWindow(item);
  if (roundMs >= burnsAtMs) return 'burnt';
  if (roundMs < opensAtMs) return 'waiting';
  return roundMs <= closesAtMs ? action : 'late';
}
