import { createStore, type ReadableStore } from '../../core/Store';
import type { Successor } from '../../grill/alarms/createGrillAlarmSource';
import { isOnGrate, isPending, type PlanRun } from './PlanRun';

function getSuccessor(run: PlanRun | null): Successor | null {
  if (run?.mode !== 'sequential') return null;
  const currentStep = run.steps.find(isOnGrate);
  const nextStep = run.steps.find(isPending);
  if (!currentStep || !nextStep) return null;
  return { afterItemId: currentStep.itemId, selection: nextStep, cookTime: nextStep };
}

/** Notifies only on a real change, because each notification drops the item alarms' cache. */
export function createSuccessorStore(
  run: ReadableStore<PlanRun | null>,
): ReadableStore<Successor | null> {
  const successor = createStore(getSuccessor(run.get()));
  run.subscribe(() => {
    const nextSuccessor = getSuccessor(run.get());
    // The steps are a snapshot, so afterItemId determines the other fields.
    if (nextSuccessor?.afterItemId !== successor.get()?.afterItemId) successor.set(nextSuccessor);
  });
  return successor;
}
