import { z } from 'zod';
import { MAX_REST_MINUTES } from '../catalog/CustomFood';
import { foodSelectionSchema } from '../catalog/FoodSelection';

export const MAX_NAME_LENGTH = 40;
export const MAX_STEP_COUNT = 15;

export const planModeSchema = z.enum(['sequential', 'together']);
export type PlanMode = z.infer<typeof planModeSchema>;

export const MODE_NAMES: Record<PlanMode, string> = {
  sequential: 'One at a time',
  together: 'Finish together',
};

export const planStepSchema = foodSelectionSchema.extend({
  id: z.string(),
  restMinutes: z.int().min(0).max(MAX_REST_MINUTES),
});

export const planRowSchema = z.object({
  id: z.string(),
  name: z.string().min(1),
  mode: planModeSchema,
  eatAtWallMs: z.int().nullable(),
  createdAtWallMs: z.int(),
  updatedAtWallMs: z.int(),
});

export type PlanStep = z.infer<typeof planStepSchema>;

export interface Plan extends z.infer<typeof planRowSchema> {
  steps: PlanStep[];
}
