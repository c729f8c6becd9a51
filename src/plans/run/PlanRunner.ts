import type { Catalog } from '../../catalog/Catalog';
import type { Core } from '../../core/Core';
import { createDeadlineTimer } from '../../core/DeadlineTimer';
import { HOUR_MS } from '../../core/duration';
import { deriveStore } from '../../core/Store';
import { createTableStore } from '../../core/TableStore';
import type { Grill } from '../../grill/Grill';
import { getNextSteps, isOnGrate, type PlanRun, runRowSchema, runStepSchema } from './PlanRun';
import { projectRun } from './projectRun';
import { applyRunEvent, canPutOn, type RunEvent } from './runMachine';

/** A finished run closes itself this long after dinner was ready. */
const FINISHED_RUN_TIMEOUT_MS = HOUR_MS;

export type PlanRunner = ReturnType<typeof createPlanRunner>;

/** The one run that is running or finished, or null. Its steps' timers are ordinary grill items. */
export function createPlanRunner(core: Core, catalog: Catalog, { items, undo }: Grill) {
  const { storage, clock } = core;
  const runRows = createTableStore(storage, 'plan_runs', runRowSchema);
  const stepRows = createTableStore(
    storage,
    'plan_run_steps',
    catalog.requireKnownFood(runStepSchema),
  );
  const currentRun = deriveStore([runRows, stepRows], (): PlanRun | null => {
    const row = runRows.get().at(-1);
    return row ? { ...row, steps: stepRows.get().filter(({ runId }) => runId === row.id) } : null;
  });
  const expiryTimer = createDeadlineTimer(core, closeRun);

  const getSchedule = (run: PlanRun, asOfMs: number) => projectRun(run, items.get(), clock, asOfMs);

  /** Deletes the run. The timers of its food keep running. */
  function closeRun(): void {
    undo.invalidateUndo();
    storage.runTransaction(() => {
      for (const { id } of runRows.get()) runRows.deleteRow(id);
      for (const { id } of stepRows.get()) stepRows.deleteRow(id);
    });
  }

  function saveRun({ steps, ...row }: PlanRun): void {
    if (row.state === 'abandoned') return closeRun();
    storage.runTransaction(() => {
      steps.forEach(stepRows.putRow);
      runRows.putRow(row);
    });
  }

  /** Returns whether the run accepted `event`. */
  function sendEvent(event: RunEvent): boolean {
    const run = currentRun.get();
    const nextRun = run && applyRunEvent(run, event);
    if (!nextRun || nextRun === run) return false;
    saveRun(nextRun);
    return true;
  }

  /** A step that finds the grill full stays pending. */
  function putOnNextSteps(atMs = clock.getNowMs()): void {
    const run = currentRun.get();
    if (!run) return;
    storage.runTransaction(() => {
      for (const step of getNextSteps(run).filter(({ id }) => canPutOn(run, id))) {
        const options = { shouldStart: true, atMs, cookTime: step, restMs: step.restMs };
        const itemId = items.placeItem(step, options);
        if (itemId !== null) sendEvent({ type: 'PUT_ON', stepId: step.id, itemId, atMs });
      }
    });
  }

  /** Replaces the current run. */
  function startRun(run: PlanRun): void {
    storage.runTransaction(() => {
      closeRun();
      saveRun(applyRunEvent(run, { type: 'START' }));
      if (run.mode === 'sequential') putOnNextSteps(run.startedAtMs);
    });
  }

  function endStep(itemId: string, atMs: number): void {
    const isAccepted = sendEvent({ type: 'TAKE_OFF', itemId, atMs });
    if (isAccepted && currentRun.get()?.mode === 'sequential') putOnNextSteps(atMs);
  }

  /** A step whose item row could not be read would otherwise never end. */
  function endOrphanedSteps(): void {
    for (const { itemId } of currentRun.get()?.steps.filter(isOnGrate) ?? [])
      if (!items.findItem(itemId)) sendEvent({ type: 'TAKE_OFF', itemId, atMs: clock.getNowMs() });
  }

  function scheduleExpiry(): void {
    const run = currentRun.get();
    expiryTimer.scheduleEarliest(
      run?.state === 'finished'
        ? [getSchedule(run, run.startedAtMs).dinnerAtMs + FINISHED_RUN_TIMEOUT_MS]
        : [],
    );
  }

  items.onItemRemoved(({ item, atMs }) => endStep(item.id, atMs));
  currentRun.subscribe(scheduleExpiry);
  endOrphanedSteps();
  scheduleExpiry();

  return {
    ...currentRun,
    getSchedule,
    startRun,
    putOnNextSteps,
    closeRun,
    abandonRun: () => sendEvent({ type: 'ABANDON' }),
  };
}
