import { v4 as generateUuid } from 'uuid';
import { normalizeText } from '../../catalog/FoodSelection';
import type { Core } from '../../core/Core';
import { createStore } from '../../core/Store';
import { MAX_NAME_LENGTH, type Plan, type PlanStep } from '../Plan';
import type { PlanRepository } from '../PlanRepository';
import type { StepResolver } from '../schedule/TimedStep';
import { getNextOccurrenceMs, getTimeOfDay } from '../schedule/wallTime';
import { hasErrors, type PlanErrors, validatePlan } from '../validatePlan';

const COPY_SUFFIX = ' copy';

export type SaveResult =
  { type: 'saved' } | { type: 'invalid'; errors: PlanErrors } | { type: 'write_failed' };

/** Edits and saves plans. It holds the draft, which the editor and the step screen share. */
export function createPlanEditor(
  { clock }: Core,
  repository: PlanRepository,
  stepResolver: StepResolver,
) {
  const draft = createStore<Plan | null>(null);
  const getSteps = () => draft.get()?.steps ?? [];

  /** Returns an empty plan without `planId`. A past eat-at time becomes its next occurrence. */
  function createDraft(planId?: string): Plan {
    const nowWallMs = clock.getWallMs();
    const plan = planId === undefined ? undefined : repository.findPlan(planId);
    if (!plan) {
      return {
        id: generateUuid(),
        name: '',
        mode: 'sequential',
        eatAtWallMs: null,
        createdAtWallMs: nowWallMs,
        updatedAtWallMs: nowWallMs,
        steps: [],
      };
    }
    if (plan.eatAtWallMs === null || plan.eatAtWallMs > nowWallMs) return plan;
    return { ...plan, eatAtWallMs: getNextOccurrenceMs(getTimeOfDay(plan.eatAtWallMs), nowWallMs) };
  }

  function updateDraft(changes: Partial<Plan>): void {
    const plan = draft.get();
    if (plan) draft.set({ ...plan, ...changes });
  }

  /** Replaces the step that has the same id, or appends `step`. */
  function putStep(step: PlanStep): void {
    const steps = getSteps().map((other) => (other.id === step.id ? step : other));
    updateDraft({ steps: steps.includes(step) ? steps : [...steps, step] });
  }

  function removeStep(stepId: string): void {
    updateDraft({ steps: getSteps().filter(({ id }) => id !== stepId) });
  }

  function moveStep(fromIndex: number, toIndex: number): void {
    const steps = [...getSteps()];
    const movedSteps = steps.splice(fromIndex, 1);
    steps.splice(toIndex, 0, ...movedSteps);
    updateDraft({ steps });
  }

  function savePlan(plan: Plan): SaveResult {
    const updatedAtWallMs = clock.getWallMs();
    const errors = validatePlan(plan, stepResolver.get()(plan.steps), updatedAtWallMs);
    if (hasErrors(errors)) return { type: 'invalid', errors };
    const savedPlan = { ...plan, name: normalizeText(plan.name), updatedAtWallMs };
    return { type: repository.writePlan(savedPlan) ? 'saved' : 'write_failed' };
  }

  /** The copy has no eat-at time, which would make every reminder ring twice. */
  function duplicatePlan({ name, mode, steps }: Plan): void {
    const baseName = [...name].slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length).join('');
    repository.writePlan({
      ...createDraft(),
      name: normalizeText(baseName + COPY_SUFFIX),
      mode,
      steps: steps.map((step) => ({ ...step, id: generateUuid() })),
    });
  }

  return {
    draft,
    createDraft,
    updateDraft,
    putStep,
    removeStep,
    moveStep,
    savePlan,
    duplicatePlan,
  };
}
