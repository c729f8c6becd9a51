import type { AlarmSchedule, AlarmSoundName } from '../alarms/Alarm';

/** An alert-only AlarmKit alarm. */
export interface SystemAlarm {
  /** The id of the `Alarm` that it presents. */
  id: string;
  groupId: string;
  title: string;
  soundName: AlarmSoundName;
  fireAtWallMs: number;
}

/** The argument of the native module's `setAlarmSchedule`. */
export interface NativeAlarmSchedule extends AlarmSchedule {
  /** iOS only: the complete list of AlarmKit alarms. */
  systemAlarms?: SystemAlarm[];
}

/**
 * The `userInfo` of every iOS notification request, whether TypeScript or Swift adds it. The
 * request's thread id is `groupId`, its sound is `<soundName>.wav`, and its category id is the
 * template's action types joined with `+`. An action's id is its type.
 */
export interface NotificationUserInfo {
  groupId: string;
  templateId: string;
}
