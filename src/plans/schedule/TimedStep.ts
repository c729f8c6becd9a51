import type { Catalog } from '../../catalog/Catalog';
import type { CookTime } from '../../catalog/cookTime';
import { MINUTE_MS } from '../../core/duration';
import { deriveStore, type ReadableStore } from '../../core/Store';
import type { PlanStep } from '../Plan';

/** A plan step with its current durations and pack ownership. */
export interface TimedStep extends PlanStep, CookTime {
  restMs: number;
  /** True when the food's pack is not owned. */
  isLocked: boolean;
}

/** Holds a function that looks steps up in the catalog, and notifies when its results may change. */
export type StepResolver = ReadableStore<(steps: PlanStep[]) => TimedStep[]>;

export function createStepResolver(catalog: Catalog): StepResolver {
  function resolveStep(step: PlanStep): TimedStep {
    const food = catalog.getFood(step.foodId);
    return {
      ...step,
      ...catalog.getCookTime(step),
      restMs: step.restMinutes * MINUTE_MS,
      isLocked: !catalog.isUnlocked(food),
    };
  }

  return deriveStore(
    [catalog.usableFoods, catalog.timeAdjustments],
    () => (steps) => steps.map(resolveStep),
  );
}
