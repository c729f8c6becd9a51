import * as v from 'valibot';
import {
  buildIntegerSchema,
  nonNegativeIntegerSchema,
  positiveIntegerSchema,
} from '../core/schemas';

export const categorySchema = v.picklist([
  'beef',
  'poultry',
  'pork',
  'seafood',
  'vegetable',
  'other',
]);
export const thicknessSchema = v.picklist(['thin', 'medium', 'thick']);
export const donenessSchema = v.picklist(['rare', 'medium_rare', 'medium', 'well_done', 'done']);
export const safetyClassSchema = v.picklist([
  'whole_cut',
  'poultry',
  'minced_meat',
  'sausage',
  'pork',
  'fish',
  'shellfish',
  'vegetarian',
]);

export const foodSchema = v.object({
  id: v.string(),
  name: v.string(),
  /** Other names that the search matches. */
  aliases: v.array(v.string()),
  category: categorySchema,
  packId: v.string(),
  /** The id of the bundled food whose illustration is shown. */
  artId: v.string(),
  /** `thin` and `thick` are null when the food does not come in that thickness. */
  secondsPerSide: v.object({
    thin: v.nullable(positiveIntegerSchema),
    medium: positiveIntegerSchema,
    thick: v.nullable(positiveIntegerSchema),
  }),
  /** Empty when thickness does not apply. */
  thicknessMm: v.record(thicknessSchema, positiveIntegerSchema),
  flipsRequired: buildIntegerSchema(1, 3),
  donenessTargets: v.pipe(v.array(donenessSchema), v.nonEmpty()),
  defaultDoneness: donenessSchema,
  /** A bundled food has an entry for each of `donenessTargets`. */
  targetTempC: v.record(donenessSchema, v.number()),
  restSeconds: nonNegativeIntegerSchema,
  safetyClass: safetyClassSchema,
  heat: v.picklist(['low', 'medium', 'high']),
  tip: v.string(),
  /** How the food looks when it is ready, for food that is not judged by temperature. */
  visualCue: v.nullable(v.string()),
});

export type Category = v.InferOutput<typeof categorySchema>;
export type Thickness = v.InferOutput<typeof thicknessSchema>;
export type Doneness = v.InferOutput<typeof donenessSchema>;
export type SafetyClass = v.InferOutput<typeof safetyClassSchema>;
export type Food = v.InferOutput<typeof foodSchema>;
