import * as v from 'valibot';
import { buildIntegerSchema, sqlBooleanSchema } from '../core/schemas';
import { FREE_PACK_ID } from '../packs/FoodPack';
import { categorySchema, type Food, safetyClassSchema } from './Food';

export const MIN_SIDE_SECONDS = 10;
export const MAX_SIDE_SECONDS = 3600;
export const MAX_FLIPS = 3;
export const MAX_REST_MINUTES = 30;

export const customFoodSchema = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty()),
  category: categorySchema,
  safetyClass: safetyClassSchema,
  secondsPerSide: buildIntegerSchema(MIN_SIDE_SECONDS, MAX_SIDE_SECONDS),
  flipsRequired: buildIntegerSchema(1, MAX_FLIPS),
  restMinutes: buildIntegerSchema(0, MAX_REST_MINUTES),
  artId: v.string(),
  /** A deleted food keeps its row, because plans and timers may still refer to it. */
  isDeleted: sqlBooleanSchema,
});

/** A food that the user created. */
export type CustomFood = v.InferOutput<typeof customFoodSchema>;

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
