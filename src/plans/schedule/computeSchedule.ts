import type { PlanMode } from '../Plan';

interface GrateInterval {
  onAtMs: number;
  offAtMs: number;
}

interface StepTiming {
  /** The cook time. */
  totalMs: number;
  restMs: number;
  /** Set once the step has started. `offAtMs` is a projection while it is still cooking. */
  actual?: GrateInterval;
}

export interface ScheduleEntry<Step> extends GrateInterval {
  step: Step;
  restedAtMs: number;
}

export interface Schedule<Step> {
  entries: ScheduleEntry<Step>[];
  startAtMs: number;
  /** When the last rest ends. */
  dinnerAtMs: number;
}

/** The time from putting a step on until it can be served. */
export function getLeadTimeMs({ totalMs, restMs }: StepTiming): number {
  return totalMs + restMs;
}

/**
 * The time from a plan's start to its eat-at time. A sequential plan allows for every rest in
 * full, although the next step cooks during it, so its schedule may end earlier.
 */
export function computeDurationMs(mode: PlanMode, steps: StepTiming[]): number {
  const leadTimesMs = steps.map(getLeadTimeMs);
  return mode === 'together'
    ? Math.max(0, ...leadTimesMs)
    : leadTimesMs.reduce((sumMs, leadTimeMs) => sumMs + leadTimeMs, 0);
}

/**
 * Schedules the steps that have not started, none of them before `earliestOnAtMs`. In `together`
 * mode they finish with the slowest step, and not before `earliestDinnerAtMs`. With the default
 * bounds, the times are offsets from the start.
 */
export function computeSchedule<Step extends StepTiming>(
  mode: PlanMode,
  steps: Step[],
  { earliestOnAtMs = 0, earliestDinnerAtMs = 0 } = {},
): Schedule<Step> {
  const commonFinishAtMs = Math.max(
    earliestDinnerAtMs,
    ...steps.map((step) => (step.actual?.onAtMs ?? earliestOnAtMs) + getLeadTimeMs(step)),
    ...steps.flatMap(({ actual, restMs }) => (actual ? actual.offAtMs + restMs : [])),
  );

  const entries: ScheduleEntry<Step>[] = [];
  for (const step of steps) {
    const onAtMs =
      mode === 'together'
        ? commonFinishAtMs - getLeadTimeMs(step)
        : Math.max(earliestOnAtMs, entries.at(-1)?.offAtMs ?? 0);
    const interval = step.actual ?? { onAtMs, offAtMs: onAtMs + step.totalMs };
    entries.push({ step, ...interval, restedAtMs: interval.offAtMs + step.restMs });
  }

  const dinnerAtMs = Math.max(0, ...entries.map(({ restedAtMs }) => restedAtMs));
  const startAtMs = Math.min(dinnerAtMs, ...entries.map(({ onAtMs }) => onAtMs));
  return { entries, startAtMs, dinnerAtMs };
}

/** The largest number of steps that are on the grate at the same time. */
export function countPeakItems(intervals: GrateInterval[]): number {
  const countItemsAt = (atMs: number) =>
    intervals.filter(({ onAtMs, offAtMs }) => onAtMs <= atMs && atMs < offAtMs).length;
  return Math.max(0, ...intervals.map(({ onAtMs }) => countItemsAt(onAtMs)));
}
