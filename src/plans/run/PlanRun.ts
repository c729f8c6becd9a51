import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { foodSelectionSchema, pickSelection } from '../../catalog/FoodSelection';
import { type Plan, planModeSchema } from '../Plan';
import { getLeadTimeMs } from '../schedule/computeSchedule';
import type { TimedStep } from '../schedule/TimedStep';

export const runRowSchema = z.object({
  id: z.string(),
  planId: z.string(),
  name: z.string(),
  mode: planModeSchema,
  eatAtWallMs: z.int().nullable(),
  state: z.enum(['idle', 'running', 'finished', 'abandoned']),
  startedAtMs: z.int(),
});

export const runStepSchema = foodSelectionSchema.extend({
  id: z.string(),
  runId: z.string(),
  sideMs: z.int().positive(),
  flipsRequired: z.int().positive(),
  totalMs: z.int().positive(),
  timePercent: z.int().positive(),
  restMs: z.int().nonnegative(),
  /** The step's grill item. It and `startedAtMs` are null until the step is put on. */
  itemId: z.string().nullable(),
  startedAtMs: z.int().nullable(),
  endedAtMs: z.int().nullable(),
});

export type RunStep = z.infer<typeof runStepSchema>;

/** A snapshot of a plan, and the progress through it. */
export interface PlanRun extends z.infer<typeof runRowSchema> {
  /** In the order in which they go on. */
  steps: RunStep[];
}

export function createPlanRun(plan: Plan, steps: TimedStep[], atMs: number): PlanRun {
  const { name, mode, eatAtWallMs } = plan;
  const runId = generateUuid();
  const orderedSteps =
    mode === 'together' ? [...steps].sort((a, b) => getLeadTimeMs(b) - getLeadTimeMs(a)) : steps;
  return {
    id: runId,
    planId: plan.id,
    name,
    mode,
    eatAtWallMs,
    state: 'idle',
    startedAtMs: atMs,
    steps: orderedSteps.map((step) => ({
      id: generateUuid(),
      runId,
      ...pickSelection(step),
      sideMs: step.sideMs,
      flipsRequired: step.flipsRequired,
      totalMs: step.totalMs,
      timePercent: step.timePercent,
      restMs: step.restMs,
      itemId: null,
      startedAtMs: null,
      endedAtMs: null,
    })),
  };
}

export function isPending(step: RunStep): boolean {
  return step.startedAtMs === null;
}

export function isOnGrate(step: RunStep): step is RunStep & { itemId: string } {
  return step.itemId !== null && step.endedAtMs === null;
}

/** The steps that go on next: several when, in `together` mode, they take equally long. */
export function getNextSteps({ mode, steps }: PlanRun): RunStep[] {
  const pendingSteps = steps.filter(isPending);
  if (mode === 'sequential') return pendingSteps.slice(0, 1);
  const longestLeadTimeMs = Math.max(...pendingSteps.map(getLeadTimeMs));
  return pendingSteps.filter((step) => getLeadTimeMs(step) === longestLeadTimeMs);
}
