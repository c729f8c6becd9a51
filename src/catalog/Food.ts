import { z } from 'zod';

export const categorySchema = z.enum(['beef', 'poultry', 'pork', 'seafood', 'vegetable', 'other']);
export const thicknessSchema = z.enum(['thin', 'medium', 'thick']);
export const donenessSchema = z.enum(['rare', 'medium_rare', 'medium', 'well_done', 'done']);
export const safetyClassSchema = z.enum([
  'whole_cut',
  'poultry',
  'minced_meat',
  'sausage',
  'pork',
  'fish',
  'shellfish',
  'vegetarian',
]);

export const foodSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Other names that the search matches. */
  aliases: z.array(z.string()),
  category: categorySchema,
  packId: z.string(),
  /** The id of the bundled food whose illustration is shown. */
  artId: z.string(),
  /** `thin` and `thick` are null when the food does not come in that thickness. */
  secondsPerSide: z.object({
    thin: z.int().positive().nullable(),
    medium: z.int().positive(),
    thick: z.int().positive().nullable(),
  }),
  /** Empty when thickness does not apply. */
  thicknessMm: z.partialRecord(thicknessSchema, z.number().positive()),
  flipsRequired: z.int().min(1).max(3),
  donenessTargets: z.array(donenessSchema).min(1),
  defaultDoneness: donenessSchema,
  /** A bundled food has an entry for each of `donenessTargets`. */
  targetTempC: z.partialRecord(donenessSchema, z.number()),
  restSeconds: z.int().nonnegative(),
  safetyClass: safetyClassSchema,
  heat: z.enum(['low', 'medium', 'high']),
  tip: z.string(),
  /** How the food looks when it is ready, for food that is not judged by temperature. */
  visualCue: z.string().nullable(),
});

export type Category = z.infer<typeof categorySchema>;
export type Thickness = z.infer<typeof thicknessSchema>;
export type Doneness = z.infer<typeof donenessSchema>;
export type SafetyClass = z.infer<typeof safetyClassSchema>;
export type Food = z.infer<typeof foodSchema>;
