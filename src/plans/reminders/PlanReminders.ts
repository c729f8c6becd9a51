import * as v from 'valibot';
import { type AlarmSource, buildSingleAlarmGroup } from '../../alarms/AlarmSource';
import type { Core } from '../../core/Core';
import { createDeadlineTimer } from '../../core/DeadlineTimer';
import { HOUR_MS } from '../../core/duration';
import { createEmitter } from '../../core/Emitter';
import { integerSchema } from '../../core/schemas';
import { deriveStore } from '../../core/Store';
import { createTableStore } from '../../core/TableStore';
import type { CookEventSource } from '../../grill/events/CookEvent';
import type { Grill } from '../../grill/Grill';
import { isRunning } from '../../grill/timer/ItemTimer';
import type { Settings } from '../../settings/Settings';
import { joinDetails } from '../../ui/joinDetails';
import type { Plan } from '../Plan';
import type { PlanRepository } from '../PlanRepository';
import type { PlanRunner } from '../run/PlanRunner';
import { computeDurationMs } from '../schedule/computeSchedule';
import type { StepResolver } from '../schedule/TimedStep';
import { formatTimeOfDay } from '../schedule/wallTime';
import {
  buildReminderContent,
  buildReminders,
  getReminderId,
  getSupersededKinds,
  type Reminder,
} from './Reminder';

/** A reminder enters the next-action bar this long before it is due. */
const EVENT_LEAD_TIME_MS = HOUR_MS;
/** Bounds the reads at launch, and leaves half of iOS's 64 pending notifications to the food. */
const MAX_UPCOMING_PLANS = 16;

/** A dismissal applies for as long as the plan keeps that `eatAtWallMs`. */
const dismissalSchema = v.object({ id: v.string(), eatAtWallMs: integerSchema });

interface Dependencies {
  core: Core;
  settings: Settings;
  grill: Grill;
  repository: PlanRepository;
  stepResolver: StepResolver;
  runner: PlanRunner;
  onStartRequested: (plan: Plan) => void;
}

/** The "Light the grill" and "Start cooking" reminders of the plans that have an eat-at time. */
export function createPlanReminders(dependencies: Dependencies) {
  const { core, settings, grill, repository, stepResolver, runner, onStartRequested } =
    dependencies;
  const { clock } = core;
  const dismissals = createTableStore(core.storage, 'dismissed_plan_reminders', dismissalSchema);
  const deadlines = createEmitter();
  const timer = createDeadlineTimer(core, deadlines.emit);

  const upcomingReminders = deriveStore(
    [repository, stepResolver, settings.grillType, core.appState, deadlines],
    () =>
      repository
        .findUpcomingPlans(clock.getWallMs(), MAX_UPCOMING_PLANS)
        .flatMap((plan) => {
          const durationMs = computeDurationMs(plan.mode, stepResolver.get()(plan.steps));
          return buildReminders(plan, durationMs, grill.preheat.getDurationMs());
        })
        .filter(({ expiresAtWallMs }) => expiresAtWallMs > clock.getWallMs()),
  );

  function isActive({ id, kind, plan, eatAtWallMs }: Reminder): boolean {
    const run = runner.get();
    const isSuperseded = run?.planId === plan.id && getSupersededKinds(run).includes(kind);
    return !isSuperseded && dismissals.findRow(id)?.eatAtWallMs !== eatAtWallMs;
  }

  const activeReminders = deriveStore([upcomingReminders, dismissals, runner], () =>
    upcomingReminders.get().filter(isActive),
  );
  const getVisibleAtWallMs = ({ dueAtWallMs }: Reminder) => dueAtWallMs - EVENT_LEAD_TIME_MS;
  const getVisibleReminders = () =>
    activeReminders.get().filter((reminder) => getVisibleAtWallMs(reminder) <= clock.getWallMs());

  function scheduleNextDeadline(): void {
    timer.scheduleEarliest(
      upcomingReminders
        .get()
        .flatMap((reminder) => [getVisibleAtWallMs(reminder), reminder.expiresAtWallMs])
        .filter((wallMs) => wallMs > clock.getWallMs())
        .map(clock.toTimerMs),
    );
  }

  function dismissReminder({ id, eatAtWallMs }: Pick<Reminder, 'id' | 'eatAtWallMs'>): void {
    if (dismissals.findRow(id)?.eatAtWallMs !== eatAtWallMs) dismissals.putRow({ id, eatAtWallMs });
  }

  /** Keeps the reminders from returning when a run finishes ahead of them. */
  function dismissSupersededReminders(): void {
    const run = runner.get();
    if (!run || run.eatAtWallMs === null) return;
    for (const kind of getSupersededKinds(run))
      dismissReminder({ id: getReminderId(run.planId, kind), eatAtWallMs: run.eatAtWallMs });
  }

  function confirmReminder(reminder: Reminder): void {
    if (reminder.kind === 'start_plan') return onStartRequested(reminder.plan);
    dismissReminder(reminder);
    const isGrillLit = grill.preheat.isActive.get() || grill.items.get().some(isRunning);
    if (!isGrillLit) grill.preheat.startPreheat();
  }

  function describeReminder({ plan, eatAtWallMs }: Reminder): string {
    const eatAtTime = formatTimeOfDay(eatAtWallMs, core.device.is24HourClock());
    return joinDetails(plan.name, `dinner at ${eatAtTime}`);
  }

  const alarmSource: AlarmSource = deriveStore([activeReminders], () =>
    activeReminders.get().map((reminder) => {
      const content = buildReminderContent(reminder.kind, describeReminder(reminder));
      return buildSingleAlarmGroup(reminder.id, clock.toTimerMs(reminder.dueAtWallMs), content);
    }),
  );

  const eventSource: CookEventSource = deriveStore([activeReminders], () =>
    getVisibleReminders().map((reminder) => ({
      id: reminder.id,
      kind: reminder.kind,
      subject: reminder.plan.name,
      hint: describeReminder(reminder),
      dueAtMs: clock.toTimerMs(reminder.dueAtWallMs),
      onConfirm: () => confirmReminder(reminder),
    })),
  );

  // Starting the preheat from the empty grate also means that the grill is lit.
  grill.preheat.isActive.subscribe(() => {
    if (!grill.preheat.isActive.get()) return;
    for (const reminder of getVisibleReminders())
      if (reminder.kind === 'light_grill') dismissReminder(reminder);
  });
  runner.subscribe(dismissSupersededReminders);
  for (const { id, eatAtWallMs } of dismissals.get())
    if (eatAtWallMs <= clock.getWallMs()) dismissals.deleteRow(id);
  upcomingReminders.subscribe(scheduleNextDeadline);
  scheduleNextDeadline();

  return {
    alarmSource,
    eventSource,
    restoreFutureReminders(planId: string): void {
      for (const { id, plan, dueAtWallMs } of upcomingReminders.get())
        if (plan.id === planId && dueAtWallMs > clock.getWallMs()) dismissals.deleteRow(id);
    },
  };
}
