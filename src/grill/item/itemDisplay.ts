import { formatCountdown, formatOvertime } from '../../core/duration';
import type { ColorName } from '../../ui/theme';
import { EVENT_APPEARANCES } from '../events/eventAppearances';
import { getOverdoneAtMs, getSideRemainingMs, type ItemTimer } from '../timer/ItemTimer';

/** The keyword and colour of each state that waits for the user. */
export const DUE_APPEARANCES: Partial<
  Record<ItemTimer['state'], { keyword: string; color: ColorName }>
> = {
  flip_due: EVENT_APPEARANCES.flip,
  ready: EVENT_APPEARANCES.take_off,
  overdone: EVENT_APPEARANCES.overdone,
};

/** The time left on the side, or the time since the item became due. */
export function formatItemTime(item: ItemTimer, nowMs: number): string {
  if (item.state === 'overdone') return formatOvertime(nowMs - getOverdoneAtMs(item));
  const remainingMs = getSideRemainingMs(item, nowMs);
  const isOvertime = item.state in DUE_APPEARANCES || remainingMs < 0;
  return isOvertime ? formatOvertime(-remainingMs) : formatCountdown(remainingMs);
}

/** Says what `formatItemTime` measures. */
export function describeItemTime({ state, side, flipsRequired }: ItemTimer): string {
  return {
    placed: 'not started',
    cooking: `left on side ${side} of ${flipsRequired + 1}`,
    paused: `paused on side ${side}`,
    flip_due: 'time to flip',
    ready: 'time to take it off',
    overdone: 'take it off now',
  }[state];
}

/** The elapsed share of the current side, from 0 to 1. */
export function getSideProgress(item: ItemTimer, nowMs: number): number {
  const remainingMs = Math.max(0, getSideRemainingMs(item, nowMs));
  return 1 - remainingMs / Math.max(1, item.sideTargetMs);
}
