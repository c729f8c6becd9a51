import { SECOND_MS } from '../core/duration';
import type { Doneness, Food } from './Food';
import type { FoodSelection } from './FoodSelection';

const DONENESS_FACTORS: Record<Doneness, number> = {
  rare: 0.8,
  medium_rare: 0.9,
  medium: 1,
  well_done: 1.2,
  done: 1,
};

export interface CookTime {
  sideMs: number;
  flipsRequired: number;
  totalMs: number;
  /** The user's adjustment that the durations include. */
  timePercent: number;
}

export function computeCookTime(
  food: Food,
  { thickness, doneness }: Pick<FoodSelection, 'thickness' | 'doneness'>,
  timePercent = 100,
): CookTime {
  const { secondsPerSide, flipsRequired } = food;
  const catalogSideMs = (secondsPerSide[thickness] ?? secondsPerSide.medium) * SECOND_MS;
  const sideMs = Math.round((catalogSideMs * DONENESS_FACTORS[doneness] * timePercent) / 100);
  return { sideMs, flipsRequired, totalMs: sideMs * (flipsRequired + 1), timePercent };
}
