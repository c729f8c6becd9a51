import { clamp } from '../../core/clamp';
import { MINUTE_MS } from '../../core/duration';
import { getSideEndMs, isLastSide, type ItemTimer, measureTimer } from './ItemTimer';

export const EXTENSION_MS = MINUTE_MS;
/** After late flips the item is ready by this multiple of its total, which leaves a ready window. */
const LATEST_READY_FACTOR = 1.1;

/** An extra flip moves no deadline and consumes no required flip. */
export function isExtraFlip(timer: ItemTimer, atMs: number): boolean {
  const { sideElapsedMs, sideTargetMs } = measureTimer(timer, atMs);
  return isLastSide(timer) || sideElapsedMs < sideTargetMs / 2;
}

export function applyFlip(unmeasuredTimer: ItemTimer, atMs: number): ItemTimer {
  const timer = measureTimer(unmeasuredTimer, atMs);
  const flippedTimer = { ...timer, flips: timer.flips + 1, sideElapsedMs: 0 };
  if (isExtraFlip(timer, atMs)) {
    return { ...flippedTimer, sideTargetMs: timer.sideTargetMs - timer.sideElapsedMs };
  }

  const { totalElapsedMs, totalTargetMs, flipsRequired } = timer;
  const lastSide = flipsRequired + 1;
  const side = totalElapsedMs >= totalTargetMs ? lastSide : timer.side + 1;
  const remainingSideCount = lastSide - side + 1;
  const latestReadyMs = Math.round(totalTargetMs * LATEST_READY_FACTOR);
  const sideTargetMs = clamp(
    timer.baseSideMs,
    (totalTargetMs - totalElapsedMs) / remainingSideCount,
    (latestReadyMs - totalElapsedMs) / remainingSideCount,
  );
  return {
    ...flippedTimer,
    side,
    sideTargetMs: Math.max(0, Math.round(sideTargetMs)),
    sideStartElapsedMs: totalElapsedMs,
  };
}

export function applyExtension(unmeasuredTimer: ItemTimer, atMs: number): ItemTimer {
  const timer = measureTimer(unmeasuredTimer, atMs);
  return {
    ...timer,
    sideTargetMs: Math.max(timer.sideTargetMs, timer.sideElapsedMs) + EXTENSION_MS,
    totalTargetMs: Math.max(timer.totalTargetMs, timer.totalElapsedMs) + EXTENSION_MS,
  };
}

function getSideEndElapsedMs(timer: ItemTimer): number {
  return timer.totalElapsedMs + timer.sideTargetMs - timer.sideElapsedMs;
}

/** True when a very late flip left the last side less than half of its normal time. */
export function isLastSideShort(timer: ItemTimer): boolean {
  const sideMs = getSideEndElapsedMs(timer) - timer.sideStartElapsedMs;
  return isLastSide(timer) && sideMs < timer.baseSideMs / 2;
}

/**
 * Projects a running timer on the assumption that each remaining flip is punctual. A flip that
 * falls due after the total time has passed ends the projection.
 */
export function projectTimer(timer: ItemTimer): { flipTimesMs: number[]; endAtMs: number } {
  const flipTimesMs = [];
  let projected = timer;
  while (!isLastSide(projected) && getSideEndElapsedMs(projected) < projected.totalTargetMs) {
    const flipAtMs = getSideEndMs(projected);
    flipTimesMs.push(flipAtMs);
    projected = applyFlip(projected, Math.max(flipAtMs, projected.measuredAtMs));
  }
  return { flipTimesMs, endAtMs: getSideEndMs(projected) };
}

/**
 * Returns the values of `totalElapsedMs` at which the projection after a required flip changes its
 * slope or its number of flips. Between them it is linear in the time of that flip.
 */
export function getFlipBreakpointsMs({
  side,
  flipsRequired,
  baseSideMs,
  totalTargetMs,
}: ItemTimer): number[] {
  const sideCount = flipsRequired + 1 - side;
  const latestReadyMs = totalTargetMs * LATEST_READY_FACTOR;
  // Entry n is where the nth flip after this one falls due exactly at totalTargetMs.
  const flipCountBreakpointsMs = Array.from(
    { length: sideCount },
    (_, n) => (sideCount * totalTargetMs - n * latestReadyMs) / (sideCount - n),
  );
  return [
    totalTargetMs - sideCount * baseSideMs,
    latestReadyMs - sideCount * baseSideMs,
    latestReadyMs - baseSideMs,
    latestReadyMs,
    ...flipCountBreakpointsMs,
  ];
}
