import * as v from 'valibot';
import type { Food } from '../catalog/Food';
import { getReadyCheck } from '../catalog/foodSafety';
import { foodSelectionSchema } from '../catalog/FoodSelection';
import {
  buildIntegerSchema,
  nonNegativeIntegerSchema,
  positiveIntegerSchema,
} from '../core/schemas';
import type { Units } from '../settings/units';
import { SLOT_COUNT } from './grate/slots';
import { isLastSide, itemTimerSchema } from './timer/ItemTimer';
import { isLastSideShort } from './timer/timingRules';

export const grillItemSchema = v.object({
  id: v.string(),
  ...foodSelectionSchema.entries,
  ...itemTimerSchema.entries,
  slotIndex: buildIntegerSchema(0, SLOT_COUNT - 1),
  restMs: nonNegativeIntegerSchema,
  /** The time adjustment that was in effect when the item was placed. */
  timePercent: positiveIntegerSchema,
});

export type GrillItem = v.InferOutput<typeof grillItemSchema>;

/** Returns what to verify before taking the item off, or null. */
export function getTakeOffHint(item: GrillItem, food: Food, units: Units): string | null {
  const shouldCheckSides = !isLastSide(item) || isLastSideShort(item);
  const hints = [shouldCheckSides && 'Check both sides', getReadyCheck(food, item.doneness, units)];
  return hints.filter(Boolean).join('. ') || null;
}
