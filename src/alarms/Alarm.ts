import type { ClockAnchor } from '../core/Clock';

// Every timestamp in this file is an integer in timer time (see ClockAnchor).

export type AlarmSoundName = 'alarm_flip' | 'alarm_ready' | 'alarm_overdone' | 'alarm_gentle';

export type AlarmActionType = 'flip' | 'take_off' | 'extend';

export const ALARM_ACTION_TITLES: Record<AlarmActionType, string> = {
  flip: 'Flipped',
  take_off: 'Took it off',
  extend: '+1 min',
};

/**
 * An alarm that an action schedules, as a piecewise linear function of the action's time.
 * `points` are `[actionAtMs, fireAtMs]` pairs with strictly increasing `actionAtMs`. An action
 * before the first point or after the last one does not schedule this alarm.
 */
export interface FollowUp {
  templateId: string;
  points: [actionAtMs: number, fireAtMs: number][];
}

/** A notification button. Selecting it replaces all alarms of the group with `followUps`. */
export interface AlarmAction {
  type: AlarmActionType;
  title: string;
  followUps: FollowUp[];
}

export interface AlarmContent {
  title: string;
  body: string;
  spokenText: string;
  /** Title of Android's countdown notification, or null for an alarm without a countdown. */
  countdownTitle: string | null;
  soundName: AlarmSoundName;
  /** False for an alert that sounds once. */
  isRepeating: boolean;
}

export interface AlarmTemplate extends AlarmContent {
  actions: AlarmAction[];
}

export interface Alarm {
  /** Deterministic, and unique across groups. */
  id: string;
  templateId: string;
  fireAtMs: number;
}

/**
 * The alarms of one subject, such as a grill item, in order of `fireAtMs`. An alarm supersedes the
 * earlier alarms of its group. `templates` also holds those that only follow-ups refer to, so any
 * sequence of actions can be served while JavaScript is not running.
 */
export interface AlarmGroup {
  id: string;
  alarms: Alarm[];
  templates: Record<string, AlarmTemplate>;
}

export interface AlarmSchedule {
  /** Future alarms, and past alarms that are still ringing. */
  groups: AlarmGroup[];
  clockAnchor: ClockAnchor;
  /** A repeating alarm stops this long after its `fireAtMs`. */
  ringDurationMs: number;
  /** Playback gain, above 0 and at most 1. */
  volume: number;
  shouldVibrate: boolean;
}

/** A notification response. `silence` is a dismissal of the notification or a tap on its body. */
export interface QueuedAlarmAction {
  /** A UUID. */
  id: string;
  groupId: string;
  type: AlarmActionType | 'silence';
  atMs: number;
}

/** Records that the operating system presented an alarm of the group at `atMs`. */
export interface AlarmDelivery {
  groupId: string;
  atMs: number;
}
