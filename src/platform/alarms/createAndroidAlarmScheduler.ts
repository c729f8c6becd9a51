import type { PermissionsAndroid } from 'react-native';
import type { AlarmScheduler } from '../../alarms/AlarmScheduler';
import { type AlarmModule, createResponseReader } from './AlarmModule';

/** Android's native module takes the whole schedule and drives AlarmManager from it. */
export function createAndroidAlarmScheduler(
  nativeModule: AlarmModule,
  permissions: Pick<typeof PermissionsAndroid, 'request'>,
): AlarmScheduler {
  return {
    ...createResponseReader(nativeModule),
    async setSchedule(schedule) {
      await nativeModule.setAlarmSchedule(JSON.stringify(schedule));
    },
    async getPermission() {
      if (!(await nativeModule.areNotificationsEnabled())) return 'denied';
      return nativeModule.getAlarmClockAccess() === 'denied' ? 'inexact' : 'granted';
    },
    async requestPermission() {
      await permissions.request('android.permission.POST_NOTIFICATIONS');
    },
    openPermissionSettings(permission) {
      if (permission === 'inexact') void nativeModule.requestAlarmClockAccess();
      else nativeModule.openNotificationSettings();
    },
    // The alarm stream already sounds in silent mode.
    requestSilentModeAccess: null,
  };
}
