import type { AlarmContent } from '../../alarms/Alarm';
import type { Plan } from '../Plan';
import { isPending, type PlanRun } from '../run/PlanRun';

const REMINDER_KINDS = ['light_grill', 'start_plan'] as const;
type ReminderKind = (typeof REMINDER_KINDS)[number];

const TITLES: Record<ReminderKind, string> = {
  light_grill: 'Light the grill',
  start_plan: 'Start cooking',
};

export interface Reminder {
  id: string;
  kind: ReminderKind;
  plan: Plan;
  eatAtWallMs: number;
  dueAtWallMs: number;
  expiresAtWallMs: number;
}

export function getReminderId(planId: string, kind: ReminderKind): string {
  return `${planId}:${kind}`;
}

/** Omits a reminder that was already past when `plan` was saved. */
export function buildReminders(plan: Plan, durationMs: number, preheatMs: number): Reminder[] {
  const { eatAtWallMs } = plan;
  if (eatAtWallMs === null) return [];
  const startAtWallMs = eatAtWallMs - durationMs;
  const intervals = {
    light_grill: { dueAtWallMs: startAtWallMs - preheatMs, expiresAtWallMs: startAtWallMs },
    start_plan: { dueAtWallMs: startAtWallMs, expiresAtWallMs: eatAtWallMs },
  };
  return REMINDER_KINDS.map((kind) => ({
    id: getReminderId(plan.id, kind),
    kind,
    plan,
    eatAtWallMs,
    ...intervals[kind],
  })).filter(({ dueAtWallMs }) => dueAtWallMs > plan.updatedAtWallMs);
}

/** The reminders that `run` makes unnecessary. Until food goes on, the grill may still be unlit. */
export function getSupersededKinds(run: PlanRun): readonly ReminderKind[] {
  if (run.state !== 'running') return [];
  return run.steps.every(isPending) ? ['start_plan'] : REMINDER_KINDS;
}

export function buildReminderContent(kind: ReminderKind, body: string): AlarmContent {
  return {
    title: TITLES[kind],
    body,
    spokenText: TITLES[kind],
    countdownTitle: null,
    soundName: 'alarm_flip',
    isRepeating: true,
  };
}
