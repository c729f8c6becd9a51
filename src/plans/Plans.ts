import type { Catalog } from '../catalog/Catalog';
import type { Core } from '../core/Core';
import { createRequiredContext } from '../core/createRequiredContext';
import { deriveStore, type ReadableStore } from '../core/Store';
import type { Grill } from '../grill/Grill';
import type { Settings } from '../settings/Settings';
import { createPlanEditor } from './editor/PlanEditor';
import type { Plan } from './Plan';
import { createPlanRepository } from './PlanRepository';
import { createPlanReminders } from './reminders/PlanReminders';
import { createPutOnSources } from './run/createPutOnSources';
import { createSuccessorStore } from './run/createSuccessorStore';
import { createPlanRun } from './run/PlanRun';
import { createPlanRunner } from './run/PlanRunner';
import { createStepResolver } from './schedule/TimedStep';
import { validateSteps } from './validatePlan';

interface Dependencies {
  core: Core;
  settings: Settings;
  catalog: Catalog;
  grill: Grill;
}

function concatenateStores<Value>(stores: ReadableStore<Value[]>[]): ReadableStore<Value[]> {
  return deriveStore(stores, () => stores.flatMap((store) => store.get()));
}

export type Plans = ReturnType<typeof createPlans>;

export function createPlans({ core, settings, catalog, grill }: Dependencies) {
  const { storage, toast } = core;
  const stepResolver = createStepResolver(catalog);
  const repository = createPlanRepository(storage, catalog);
  const runner = createPlanRunner(core, catalog, grill);
  const putOnSources = createPutOnSources(core, catalog, grill, runner);
  const reminders = createPlanReminders({
    core,
    settings,
    grill,
    repository,
    stepResolver,
    runner,
    onStartRequested: startFromReminder,
  });

  /** Ends the run, whether or not it has finished. Its food keeps cooking. */
  function endRun(): void {
    const run = runner.get();
    if (!run) return;
    if (run.state === 'finished') return runner.closeRun();
    storage.runTransaction(() => {
      runner.abandonRun();
      reminders.restoreFutureReminders(run.planId);
    });
  }

  /** Replaces any other run. Returns false, and shows the reason, when `plan` cannot start. */
  function startRun(plan: Plan): boolean {
    const steps = stepResolver.get()(plan.steps);
    const message = validateSteps(plan.mode, steps);
    if (message !== undefined) toast.set({ message });
    if (message !== undefined || grill.items.requireFreeSlot() === null) return false;
    storage.runTransaction(() => {
      endRun();
      runner.startRun(createPlanRun(plan, steps, core.clock.getNowMs()));
    });
    return true;
  }

  /** An event has no screen to show a dialog on, so a toast asks about a run in progress. */
  function startFromReminder(plan: Plan): void {
    const run = runner.get();
    if (run?.state !== 'running') return void startRun(plan);

    function replaceRun(): void {
      toast.set(null);
      startRun(plan);
    }
    toast.set({
      message: `${run.name} is still running`,
      action: { label: 'Abandon it', onPress: replaceRun },
    });
  }

  function deletePlan(planId: string): void {
    if (repository.deletePlan(planId) && runner.get()?.planId === planId) endRun();
  }

  /** Returns false, having changed nothing, when the write fails. */
  function deleteAllPlans(): boolean {
    const isDeleted = repository.deleteAllPlans();
    if (isDeleted) endRun();
    return isDeleted;
  }

  return {
    alarmSource: concatenateStores([putOnSources.alarmSource, reminders.alarmSource]),
    eventSource: concatenateStores([putOnSources.eventSource, reminders.eventSource]),
    successor: createSuccessorStore(runner),
    hasRun: deriveStore([runner], () => runner.get() !== null),
    planCount: repository.planCount,
    loadedPlans: repository.loadedPlans,
    loadNextPage: repository.loadNextPage,
    editor: createPlanEditor(core, repository, stepResolver),
    stepResolver,
    runner,
    startRun,
    endRun,
    deletePlan,
    deleteAllPlans,
  };
}

export const [PlansContext, usePlans] = createRequiredContext<Plans>('PlansContext');
