import type { TimerClock } from '../../core/TimerClock';
import type { GrillItem } from '../../grill/GrillItem';
import { isRunning } from '../../grill/timer/ItemTimer';
import { projectTimer } from '../../grill/timer/timingRules';
import { computeSchedule, type Schedule } from '../schedule/computeSchedule';
import { isPending, type PlanRun, type RunStep } from './PlanRun';

function projectOffAtMs(item: GrillItem, asOfMs: number): number {
  const runningItem: GrillItem = isRunning(item)
    ? item
    : { ...item, state: 'cooking', measuredAtMs: Math.max(asOfMs, item.measuredAtMs) };
  return Math.max(asOfMs, projectTimer(runningItem).endAtMs);
}

/** Projects `run` on the assumption that whatever is overdue or paused at `asOfMs` proceeds then. */
export function projectRun(
  run: PlanRun,
  items: GrillItem[],
  clock: TimerClock,
  asOfMs: number,
): Schedule<RunStep> {
  const steps = run.steps.map((step) => {
    if (step.startedAtMs === null) return step;
    const item = items.find(({ id }) => id === step.itemId);
    const offAtMs = step.endedAtMs ?? (item ? projectOffAtMs(item, asOfMs) : step.startedAtMs);
    return { ...step, actual: { onAtMs: step.startedAtMs, offAtMs } };
  });

  // Once food is on the grate, its timer sets the dinner time and the wall clock no longer does.
  const eatAtWallMs = run.steps.every(isPending) ? run.eatAtWallMs : null;
  return computeSchedule(run.mode, steps, {
    earliestOnAtMs: Math.max(asOfMs, run.startedAtMs),
    earliestDinnerAtMs: eatAtWallMs === null ? undefined : clock.toTimerMs(eatAtWallMs),
  });
}
