import type { AlarmGroup, AlarmTemplate } from '../../alarms/Alarm';
import type { AlarmSource } from '../../alarms/AlarmSource';
import type { Catalog } from '../../catalog/Catalog';
import { formatSpokenName } from '../../catalog/foodNames';
import type { Core } from '../../core/Core';
import { deriveStore } from '../../core/Store';
import type { CookEvent, CookEventSource } from '../../grill/events/CookEvent';
import type { Grill } from '../../grill/Grill';
import { joinNames } from '../../ui/joinNames';
import { isPending, type PlanRun, type RunStep } from './PlanRun';
import type { PlanRunner } from './PlanRunner';

/** Steps that go on at the same time. */
interface StepBatch {
  onAtMs: number;
  steps: [RunStep, ...RunStep[]];
}

/** The "Put Shrimp on" alarms and event of a `together` run. */
export function createPutOnSources(core: Core, catalog: Catalog, grill: Grill, runner: PlanRunner) {
  function getPendingBatches(run: PlanRun): StepBatch[] {
    // Projecting as of startedAtMs keeps onAtMs independent of the current time.
    const { entries } = runner.getSchedule(run, run.startedAtMs);
    const batches: StepBatch[] = [];
    for (const { step, onAtMs } of entries.filter((entry) => isPending(entry.step))) {
      const lastBatch = batches.at(-1);
      if (lastBatch?.onAtMs === onAtMs) lastBatch.steps.push(step);
      else batches.push({ onAtMs, steps: [step] });
    }
    return batches;
  }

  function buildTemplate({ steps }: StepBatch): AlarmTemplate {
    const names = joinNames(steps.map(catalog.getName));
    const spokenNames = steps.map((step) => formatSpokenName(catalog.getFood(step.foodId), step));
    return {
      title: `Put ${names} on`,
      body: 'Then tap “It’s on” in the app to start the timer.',
      spokenText: `Put ${joinNames(spokenNames)} on`,
      countdownTitle: `Next: put ${names} on`,
      soundName: 'alarm_flip',
      isRepeating: true,
      actions: [],
    };
  }

  function buildAlarmGroups(run: PlanRun): AlarmGroup[] {
    // A step that is due as the run starts needs no alarm: the user is looking at the screen.
    const batches = getPendingBatches(run).filter(({ onAtMs }) => onAtMs > run.startedAtMs);
    const group: AlarmGroup = { id: run.id, alarms: [], templates: {} };
    for (const batch of batches) {
      const templateId = batch.steps[0].id;
      group.alarms.push({ id: `${run.id}:${templateId}`, templateId, fireAtMs: batch.onAtMs });
      group.templates[templateId] = buildTemplate(batch);
    }
    return batches.length > 0 ? [group] : [];
  }

  /** Only the first batch has an event: confirming it late postpones the others. */
  function buildEvents(run: PlanRun): CookEvent[] {
    return getPendingBatches(run)
      .slice(0, 1)
      .map(({ onAtMs, steps }) => ({
        id: run.id,
        kind: 'put_on',
        subject: joinNames(steps.map(catalog.getName)),
        artId: catalog.getFood(steps[0].foodId).artId,
        dueAtMs: onAtMs,
        onConfirm: () => runner.putOnNextSteps(),
      }));
  }

  // appState is a dependency because the wall clock may have changed in the background.
  const deriveFromRun = <Value>(buildValues: (run: PlanRun) => Value[]) =>
    deriveStore([runner, grill.items, core.appState], () => {
      const run = runner.get();
      return run?.mode === 'together' ? buildValues(run) : [];
    });

  const alarmSource: AlarmSource = deriveFromRun(buildAlarmGroups);
  const eventSource: CookEventSource = deriveFromRun(buildEvents);
  return { alarmSource, eventSource };
}
