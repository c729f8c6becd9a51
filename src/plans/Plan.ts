import * as v from 'valibot';
import { MAX_REST_MINUTES } from '../catalog/CustomFood';
import { foodSelectionSchema } from '../catalog/FoodSelection';
import { buildIntegerSchema, integerSchema } from '../core/schemas';

export const MAX_NAME_LENGTH = 40;
export const MAX_STEP_COUNT = 15;

export const planModeSchema = v.picklist(['sequential', 'together']);
export type PlanMode = v.InferOutput<typeof planModeSchema>;

export const MODE_NAMES: Record<PlanMode, string> = {
  sequential: 'One at a time',
  together: 'Finish together',
};

export const planStepSchema = v.object({
  ...foodSelectionSchema.entries,
  id: v.string(),
  restMinutes: buildIntegerSchema(0, MAX_REST_MINUTES),
});

export const planRowSchema = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty()),
  mode: planModeSchema,
  eatAtWallMs: v.nullable(integerSchema),
  createdAtWallMs: integerSchema,
  updatedAtWallMs: integerSchema,
});

export type PlanStep = v.InferOutput<typeof planStepSchema>;

export interface Plan extends v.InferOutput<typeof planRowSchema> {
  steps: PlanStep[];
}
