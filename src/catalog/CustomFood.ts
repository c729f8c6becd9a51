import { z } from 'zod';
import { sqlBooleanSchema } from '../core/TableStore';
import { FREE_PACK_ID } from '../packs/FoodPack';
import { categorySchema, type Food, safetyClassSchema } from './Food';

export const MIN_SIDE_SECONDS = 10;
export const MAX_SIDE_SECONDS = 3600;
export const MAX_FLIPS = 3;
export const MAX_REST_MINUTES = 30;

export const customFoodSchema = z.object({
  id: z.string(),
  name: z.string().min(1),
  category: categorySchema,
  safetyClass: safetyClassSchema,
  secondsPerSide: z.int().min(MIN_SIDE_SECONDS).max(MAX_SIDE_SECONDS),
  flipsRequired: z.int().min(1).max(MAX_FLIPS),
  restMinutes: z.int().min(0).max(MAX_REST_MINUTES),
  artId: z.string(),
  /** A deleted food keeps its row, because plans and timers may still refer to it. */
  isDeleted: sqlBooleanSchema,
});

/** A food that the user created. */
export type CustomFood = z.infer<typeof customFoodSchema>;

export function convertCustomFood(customFood: CustomFood): Food {
  const { id, name, category, safetyClass, flipsRequired, artId } = customFood;
  return {
    id,
    name,
    category,
    safetyClass,
    flipsRequired,
    artId,
    aliases: [],
    packId: FREE_PACK_ID,
    secondsPerSide: { thin: null, medium: customFood.secondsPerSide, thick: null },
    thicknessMm: {},
    donenessTargets: ['done'],
    defaultDoneness: 'done',
    targetTempC: {},
    restSeconds: customFood.restMinutes * 60,
    heat: 'medium',
    tip: '',
    visualCue: null,
  };
}
