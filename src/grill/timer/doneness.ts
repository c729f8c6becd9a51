import { getTotalElapsedMs, type ItemTimer } from './ItemTimer';

const START_TEMP_C = 5;

export const STAGES = ['raw', 'searing', 'cooking', 'ready', 'overdone'] as const;
export type Stage = (typeof STAGES)[number];

/** The share of the total time that has elapsed, at most 1. */
export function getProgress(timer: ItemTimer, nowMs: number): number {
  return Math.min(1, getTotalElapsedMs(timer, nowMs) / timer.totalTargetMs);
}

export function getStage(timer: ItemTimer, nowMs: number): Stage {
  if (timer.state === 'ready' || timer.state === 'overdone') return timer.state;
  const progress = getProgress(timer, nowMs);
  if (progress < 0.25) return 'raw';
  return progress < 0.6 ? 'searing' : 'cooking';
}

export function estimateTempC(timer: ItemTimer, targetTempC: number, nowMs: number): number {
  return START_TEMP_C + (targetTempC - START_TEMP_C) * getProgress(timer, nowMs);
}
