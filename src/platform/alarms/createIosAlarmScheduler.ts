import type PushNotificationIOS from '@react-native-community/push-notification-ios';
import type { NotificationRequest } from '@react-native-community/push-notification-ios';
import { ALARM_ACTION_TITLES, type AlarmActionType } from '../../alarms/Alarm';
import type { AlarmScheduler } from '../../alarms/AlarmScheduler';
import type { NativeAlarmSchedule } from '../NativeAlarmSchedule';
import { type AlarmModule, createResponseReader } from './AlarmModule';
import { buildNotificationRequests, buildSystemAlarms, getCategoryId } from './iosAlarmRequests';

export type NotificationLibrary = Pick<
  typeof PushNotificationIOS,
  | 'addNotificationRequest'
  | 'getPendingNotificationRequests'
  | 'removePendingNotificationRequests'
  | 'requestPermissions'
  | 'setNotificationCategories'
>;

/** Every combination of buttons that an alarm template has. */
const CATEGORIES: AlarmActionType[][] = [['flip', 'extend'], ['flip'], ['take_off', 'extend']];

export function createIosAlarmScheduler(
  nativeModule: AlarmModule,
  notifications: NotificationLibrary,
): AlarmScheduler {
  notifications.setNotificationCategories(
    CATEGORIES.map((types) => ({
      id: getCategoryId(types),
      actions: types.map((type) => ({ id: type, title: ALARM_ACTION_TITLES[type] })),
    })),
  );

  async function replaceRequests(
    expectedRequests: NotificationRequest[],
    nowWallMs: number,
  ): Promise<void> {
    const pendingRequests = await new Promise<NotificationRequest[]>((resolve) =>
      notifications.getPendingNotificationRequests(resolve),
    );
    const pendingIds = pendingRequests.map(({ id }) => id);
    const expectedIds = expectedRequests.map(({ id }) => id);
    notifications.removePendingNotificationRequests(
      pendingIds.filter((id) => !expectedIds.includes(id)),
    );
    for (const request of expectedRequests) {
      if (pendingIds.includes(request.id) || Number(request.fireDate) <= nowWallMs) continue;
      notifications.addNotificationRequest(request);
    }
  }

  async function requestSilentModeAccess(): Promise<boolean> {
    await nativeModule.requestAlarmClockAccess();
    return nativeModule.getAlarmClockAccess() === 'granted';
  }

  return {
    ...createResponseReader(nativeModule),
    async setSchedule(schedule, { shouldOverrideSilentMode }) {
      const systemAlarms = shouldOverrideSilentMode ? buildSystemAlarms(schedule) : [];
      const nativeSchedule: NativeAlarmSchedule = { ...schedule, systemAlarms };
      // A notification is silenced only for an alarm that AlarmKit has accepted.
      let acceptedIds: string[] = [];
      try {
        acceptedIds = await nativeModule.setAlarmSchedule(JSON.stringify(nativeSchedule));
      } finally {
        const requests = buildNotificationRequests(schedule, acceptedIds);
        await replaceRequests(requests, schedule.clockAnchor.wallMs);
      }
    },
    getPermission: async () =>
      (await nativeModule.areNotificationsEnabled()) ? 'granted' : 'denied',
    async requestPermission() {
      await notifications.requestPermissions({ alert: true, sound: true });
    },
    openPermissionSettings: () => nativeModule.openNotificationSettings(),
    requestSilentModeAccess:
      nativeModule.getAlarmClockAccess() === 'unsupported' ? null : requestSilentModeAccess,
  };
}
