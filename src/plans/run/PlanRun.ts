import { v4 as generateUuid } from 'uuid';
import * as v from 'valibot';
import { foodSelectionSchema, pickSelection } from '../../catalog/FoodSelection';
import { integerSchema, nonNegativeIntegerSchema, positiveIntegerSchema } from '../../core/schemas';
import { type Plan, planModeSchema } from '../Plan';
import { getLeadTimeMs } from '../schedule/computeSchedule';
import type { TimedStep } from '../schedule/TimedStep';

export const runRowSchema = v.object({
  id: v.string(),
  planId: v.string(),
  name: v.string(),
  mode: planModeSchema,
  eatAtWallMs: v.nullable(integerSchema),
  state: v.picklist(['idle', 'running', 'finished', 'abandoned']),
  startedAtMs: integerSchema,
});

export const runStepSchema = v.object({
  ...foodSelectionSchema.entries,
  id: v.string(),
  runId: v.string(),
  sideMs: positiveIntegerSchema,
  flipsRequired: positiveIntegerSchema,
  totalMs: positiveIntegerSchema,
  timePercent: positiveIntegerSchema,
  restMs: nonNegativeIntegerSchema,
  /** The step's grill item. It and `startedAtMs` are null until the step is put on. */
  itemId: v.nullable(v.string()),
  startedAtMs: v.nullable(integerSchema),
  endedAtMs: v.nullable(integerSchema),
});

export type RunStep = v.InferOutput<typeof runStepSchema>;

/** A snapshot of a plan, and the progress through it. */
export interface PlanRun extends v.InferOutput<typeof runRowSchema> {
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
