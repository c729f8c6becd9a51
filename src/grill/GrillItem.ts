import { z } from 'zod';
import type { Food } from '../catalog/Food';
import { getReadyCheck } from '../catalog/foodSafety';
import { foodSelectionSchema } from '../catalog/FoodSelection';
import type { Units } from '../settings/units';
import { SLOT_COUNT } from './grate/slots';
import { isLastSide, itemTimerSchema } from './timer/ItemTimer';
import { isLastSideShort } from './timer/timingRules';

export const grillItemSchema = z.object({
  id: z.string(),
  ...foodSelectionSchema.shape,
  ...itemTimerSchema.shape,
  slotIndex: z.int().min(0).lt(SLOT_COUNT),
  restMs: z.int().nonnegative(),
  /** The time adjustment that was in effect when the item was placed. */
  timePercent: z.int().positive(),
});

export type GrillItem = z.infer<typeof grillItemSchema>;

/** Returns what to verify before taking the item off, or null. */
export function getTakeOffHint(item: GrillItem, food: Food, units: Units): string | null {
  const shouldCheckSides = !isLastSide(item) || isLastSideShort(item);
  const hints = [shouldCheckSides && 'Check both sides', getReadyCheck(food, item.doneness, units)];
  return hints.filter(Boolean).join('. ') || null;
}
