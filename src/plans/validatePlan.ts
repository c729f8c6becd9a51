import * as v from 'valibot';
import { MAX_REST_MINUTES } from '../catalog/CustomFood';
import { normalizeText, validateLength } from '../catalog/FoodSelection';
import { SLOT_COUNT } from '../grill/grate/slots';
import { MAX_NAME_LENGTH, MAX_STEP_COUNT, type Plan, type PlanMode, planStepSchema } from './Plan';
import { computeSchedule, countPeakItems } from './schedule/computeSchedule';
import type { TimedStep } from './schedule/TimedStep';

export const UNLOCK_PACK_MESSAGE = 'Unlock pack';

export type PlanErrors = Partial<Record<'name' | 'eatAt' | 'steps', string>>;

export function hasErrors(errors: PlanErrors): boolean {
  return Object.values(errors).some(Boolean);
}

/** Returns why `steps` can be neither saved nor run, or undefined. */
export function validateSteps(mode: PlanMode, steps: TimedStep[]): string | undefined {
  if (steps.length === 0) return 'Add at least one step';
  if (steps.length > MAX_STEP_COUNT) return `A plan holds up to ${MAX_STEP_COUNT} steps`;
  if (steps.some(({ isLocked }) => isLocked)) return UNLOCK_PACK_MESSAGE;
  if (steps.some((step) => !v.is(planStepSchema.entries.restMinutes, step.restMinutes)))
    return `Rest must be 0 to ${MAX_REST_MINUTES} minutes`;

  const peakItemCount = countPeakItems(computeSchedule(mode, steps).entries);
  return peakItemCount > SLOT_COUNT
    ? `The grill holds ${SLOT_COUNT} items at once, and this plan needs ${peakItemCount}`
    : undefined;
}

/** Returns a message for each invalid field. */
export function validatePlan(plan: Plan, steps: TimedStep[], nowWallMs: number): PlanErrors {
  const hasName = normalizeText(plan.name) !== '';
  const hasEatAtPassed = plan.eatAtWallMs !== null && plan.eatAtWallMs <= nowWallMs;
  return {
    name: hasName ? validateLength(plan.name, MAX_NAME_LENGTH) : 'Give the plan a name',
    eatAt: hasEatAtPassed ? 'That time has passed. Choose a later one.' : undefined,
    steps: validateSteps(plan.mode, steps),
  };
}
