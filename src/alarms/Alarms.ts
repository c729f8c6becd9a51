import type { Core } from '../core/Core';
import { createRequiredContext } from '../core/createRequiredContext';
import { createDeadlineTimer } from '../core/DeadlineTimer';
import { deriveStore, type ReadableStore } from '../core/Store';
import type { Settings } from '../settings/Settings';
import { createActionQueue } from './ActionQueue';
import type { AlarmActionType, AlarmGroup, QueuedAlarmAction } from './Alarm';
import { createAlarmAccess } from './AlarmAccess';
import { getAlarmGain } from './AlarmPlayer';
import type { AlarmScheduler } from './AlarmScheduler';
import type { AlarmSource } from './AlarmSource';
import { createAlertLog } from './AlertLog';
import { createReconciler } from './createReconciler';
import { type DueAlarm, getDueAlarms, includesAlarm } from './DueAlarm';
import { createRinger, RING_DURATION_MS } from './Ringer';

interface Dependencies {
  core: Core;
  settings: Settings;
  scheduler: AlarmScheduler;
  sources: AlarmSource[];
  applyAction: (groupId: string, type: AlarmActionType, atMs: number) => void;
}

export type Alarms = ReturnType<typeof createAlarms>;

/**
 * Gives each alarm of `sources` exactly one alert: from the app in the foreground, and from the
 * operating system otherwise.
 */
export function createAlarms({ core, settings, scheduler, sources, applyAction }: Dependencies) {
  const { clock, appState, storage } = core;
  const access = createAlarmAccess(core, settings, scheduler);
  const alertLog = createAlertLog(storage);
  const ringer = createRinger(core, settings);
  const actionQueue = createActionQueue(storage, scheduler, applyQueuedAction);
  /** Native code presents the alarms of a group that an action creates under the action's group. */
  const createdGroupIds = new Map<string, string[]>();
  /** True once the app is in the foreground and knows what the platform has already presented. */
  let isAppAlerting = false;

  const isInBackground = () => appState.get() === 'background';
  const getGroups = () => sources.flatMap((source) => source.get());
  const getGroupIds = () => getGroups().map(({ id }) => id);

  function recordPlatformAlert(groupId: string, atMs: number): void {
    for (const id of [groupId, ...(createdGroupIds.get(groupId) ?? [])])
      alertLog.recordAlert(id, atMs);
    const wasPresented = (alarm: DueAlarm) => alarm.groupId === groupId && alarm.fireAtMs <= atMs;
    ringer.retainAlarms(ringer.ringingAlarms.get().filter((alarm) => !wasPresented(alarm)));
  }

  function applyQueuedAction({ groupId, type, atMs }: QueuedAlarmAction): void {
    if (type === 'silence') return recordPlatformAlert(groupId, atMs);
    const previousIds = getGroupIds();
    applyAction(groupId, type, atMs);
    createdGroupIds.set(
      groupId,
      getGroupIds().filter((id) => !previousIds.includes(id)),
    );
  }

  async function startForegroundAlerts(): Promise<void> {
    const deliveries = await scheduler.takeDeliveries().catch((cause: unknown) => {
      core.logError('takeDeliveries failed', cause);
      return [];
    });
    for (const { groupId, atMs } of deliveries) recordPlatformAlert(groupId, atMs);
    if (isInBackground()) return;
    isAppAlerting = true;
    ringer.retainAlarms(getDueAlarms(getGroups(), clock.getNowMs()));
    ringer.resumePlayback();
  }

  async function updateAlerts(): Promise<void> {
    if (!isAppAlerting && !isInBackground()) await startForegroundAlerts();

    const nowMs = clock.getNowMs();
    const groups = getGroups();
    const dueAlarms = getDueAlarms(groups, nowMs);
    const newAlarms = isAppAlerting ? dueAlarms.filter((alarm) => !alertLog.hasAlerted(alarm)) : [];
    ringer.retainAlarms(dueAlarms);
    ringer.startRinging(newAlarms);
    alertLog.retainGroups(groups);
    for (const { groupId } of newAlarms) alertLog.recordAlert(groupId, nowMs);

    const fireTimesMs = groups.flatMap(({ alarms }) => alarms.map(({ fireAtMs }) => fireAtMs));
    const expiryTimesMs = ringer.ringingAlarms.get().map(({ expiresAtMs }) => expiresAtMs);
    timer.scheduleEarliest([...fireTimesMs, ...expiryTimesMs].filter((atMs) => atMs > nowMs));
    if (groups.length > 0) access.requestPermission();
    requestReconciliation();
  }

  /** Keeps the future alarms, and the due alarms that are ringing or have not alerted yet. */
  function getScheduledGroups(): AlarmGroup[] {
    const nowMs = clock.getNowMs();
    const groups = getGroups();
    const unacknowledgedAlarms = getDueAlarms(groups, nowMs).filter(
      (alarm) => !alertLog.hasAlerted(alarm) || includesAlarm(ringer.ringingAlarms.get(), alarm),
    );
    return groups.flatMap((group) => {
      const alarms = group.alarms.filter(
        (alarm) => alarm.fireAtMs > nowMs || includesAlarm(unacknowledgedAlarms, alarm),
      );
      return alarms.length > 0 ? [{ ...group, alarms }] : [];
    });
  }

  function reconcileAlarms(): Promise<void> {
    const schedule = {
      groups: getScheduledGroups(),
      clockAnchor: clock.readAnchor(),
      ringDurationMs: RING_DURATION_MS,
      volume: getAlarmGain(settings),
      shouldVibrate: settings.shouldVibrate.get(),
    };
    const shouldOverrideSilentMode = isInBackground() && settings.shouldRingInSilentMode.get();
    return scheduler.setSchedule(schedule, { shouldOverrideSilentMode });
  }

  // Two queues, so that a slow platform call never delays an alarm in the foreground.
  const requestUpdate = createReconciler(updateAlerts, (cause) =>
    core.logError('updateAlerts failed', cause),
  );
  const requestReconciliation = createReconciler(reconcileAlarms, (cause) => {
    core.logError('setSchedule failed', cause);
    core.toast.set({ message: 'Couldn’t set background alarms. Keep the app open.' });
  });
  const timer = createDeadlineTimer(core, requestUpdate);

  function handlePlatformEvent(): void {
    if (isInBackground()) {
      isAppAlerting = false;
      ringer.suspendPlayback();
    }
    requestUpdate();
    actionQueue.drainActions();
  }

  function startUpdates(): void {
    const { alarmVolume, shouldVibrate, shouldRingInSilentMode } = settings;
    for (const store of [
      ...sources,
      access.permission,
      alarmVolume,
      shouldVibrate,
      shouldRingInSilentMode,
    ]) {
      store.subscribe(requestUpdate);
    }
    appState.subscribe(handlePlatformEvent);
    scheduler.onActionQueued(handlePlatformEvent);
    handlePlatformEvent();
  }

  if (storage.isAvailable) {
    startUpdates();
  } else {
    // The platform's alarms may belong to unreadable items, so it keeps them until a timer starts.
    const hasAlarms = deriveStore(sources, () => getGroups().length > 0);
    const unsubscribe = hasAlarms.subscribe(() => {
      if (!hasAlarms.get()) return;
      unsubscribe();
      startUpdates();
    });
  }

  const ringingAlarms: ReadableStore<DueAlarm[]> = ringer.ringingAlarms;
  return {
    ...access,
    ringingAlarms,
    /** Stops the sound. The items stay due. */
    silenceAlarms(): void {
      ringer.retainAlarms([]);
      requestUpdate();
    },
    playTestSound(): void {
      core.audio.playAlarmSound('alarm_flip', getAlarmGain(settings));
    },
  };
}

export const [AlarmsContext, useAlarms] = createRequiredContext<Alarms>('AlarmsContext');
