import { v4 as generateUuid } from 'uuid';
import type { Alarm, QueuedAlarmAction } from '../../src/alarms/Alarm';
import type { Clock } from '../../src/core/Clock';
import type { AlarmModule } from '../../src/platform/alarms/AlarmModule';
import { createAndroidAlarmScheduler } from '../../src/platform/alarms/createAndroidAlarmScheduler';
import { createIosAlarmScheduler } from '../../src/platform/alarms/createIosAlarmScheduler';
import type {
  NativeAlarmSchedule,
  NotificationUserInfo,
} from '../../src/platform/NativeAlarmSchedule';
import { createFakeNotificationLibrary } from './createFakeNotificationLibrary';
import { evaluateFollowUps } from './evaluateFollowUps';
import { createFakeNotificationCenter, type FakeNotification } from './FakeNotificationCenter';

export const OPERATING_SYSTEMS = ['android', 'ios'] as const;

interface Options {
  os: (typeof OPERATING_SYSTEMS)[number];
  clock: Clock;
  isAppInForeground: () => boolean;
}

/** Stands in for the native module and the operating system, under the production alarm adapters. */
export function createFakeAlarmSystem({ os, clock, isAppInForeground }: Options) {
  const permissions = {
    hasAnsweredPrompt: false,
    allowsNotifications: true,
    alarmClockAccess: 'granted',
  };
  const areNotificationsEnabled = () =>
    permissions.hasAnsweredPrompt && permissions.allowsNotifications;
  const center = createFakeNotificationCenter(
    clock,
    () => areNotificationsEnabled() && !isAppInForeground(),
  );
  const presentedIds = new Set<string>();
  let schedule: NativeAlarmSchedule | null = null;
  let queuedActions: QueuedAlarmAction[] = [];
  let actionListener = () => {};

  center.onPresented(({ id }) => presentedIds.add(id));

  const getWallOffsetMs = () =>
    schedule ? schedule.clockAnchor.wallMs - schedule.clockAnchor.timerMs : 0;
  const findTemplate = ({ groupId, templateId }: NotificationUserInfo) =>
    schedule?.groups.find(({ id }) => id === groupId)?.templates[templateId];

  function buildNotifications(groupId: string, alarms: Omit<Alarm, 'id'>[]): FakeNotification[] {
    return alarms.map(({ templateId, fireAtMs }) => {
      const template = findTemplate({ groupId, templateId });
      if (!template) throw new RangeError(`Group ${groupId} has no template ${templateId}`);
      const { title, body, soundName } = template;
      return {
        id: `${groupId}:${fireAtMs}`,
        groupId,
        templateId,
        title,
        body,
        soundName,
        fireAtWallMs: fireAtMs + getWallOffsetMs(),
      };
    });
  }

  const nativeModule: AlarmModule = {
    setAlarmSchedule(scheduleJson) {
      schedule = JSON.parse(scheduleJson) as NativeAlarmSchedule;
      if (os === 'android') {
        const notifications = schedule.groups.flatMap(({ id, alarms }) =>
          buildNotifications(id, alarms),
        );
        center.updatePending(
          () => true,
          notifications.filter(({ id }) => !presentedIds.has(id)),
        );
      }
      const acceptedAlarms = (schedule.systemAlarms ?? []).filter(
        ({ fireAtWallMs }) =>
          permissions.alarmClockAccess === 'granted' && fireAtWallMs > clock.getWallMs(),
      );
      return Promise.resolve(acceptedAlarms.map(({ id }) => id));
    },
    takeAlarmDeliveries() {
      const deliveries = center.delivered
        .get()
        .map(({ groupId, fireAtWallMs }) => ({ groupId, atMs: fireAtWallMs - getWallOffsetMs() }));
      center.delivered.set([]);
      return Promise.resolve(JSON.stringify(deliveries));
    },
    areNotificationsEnabled: () => Promise.resolve(areNotificationsEnabled()),
    openNotificationSettings() {},
    getAlarmClockAccess: () => permissions.alarmClockAccess,
    requestAlarmClockAccess: () => Promise.resolve(),
    startAlarmUpdates() {},
    getQueuedAlarmActions: () => JSON.stringify(queuedActions),
    removeQueuedAlarmActions(actionIds) {
      queuedActions = queuedActions.filter(({ id }) => !actionIds.includes(id));
    },
    onAlarmActionQueued: (listener) => (actionListener = listener),
  };

  const answerPrompt = () => void (permissions.hasAnsweredPrompt = true);
  const notificationLibrary = createFakeNotificationLibrary(center, answerPrompt);

  function requestAndroidPermission() {
    answerPrompt();
    return Promise.resolve(areNotificationsEnabled() ? ('granted' as const) : ('denied' as const));
  }

  /** Responds to a delivered notification as the user would. */
  function selectAction(notification: FakeNotification, type: QueuedAlarmAction['type']): void {
    const { groupId } = notification;
    const atMs = Math.round(clock.getWallMs()) - getWallOffsetMs();
    const action = findTemplate(notification)?.actions.find((candidate) => candidate.type === type);
    if (action) {
      const followUps = buildNotifications(groupId, evaluateFollowUps(action.followUps, atMs));
      center.updatePending((other) => other.groupId === groupId, followUps);
    }
    center.delivered.set(center.delivered.get().filter((other) => other.groupId !== groupId));
    queuedActions.push({ id: generateUuid(), groupId, type, atMs });
    actionListener();
  }

  return {
    ...center,
    permissions,
    nativeModule,
    notificationLibrary,
    findTemplate,
    selectAction,
    getSchedule: () => schedule,
    /** Simulates the end of the app's process. */
    detachApp: () => void (actionListener = () => {}),
    createScheduler: () =>
      os === 'ios'
        ? createIosAlarmScheduler(nativeModule, notificationLibrary)
        : createAndroidAlarmScheduler(nativeModule, { request: requestAndroidPermission }),
  };
}
