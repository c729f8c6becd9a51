import type { AlarmDelivery, AlarmSchedule, QueuedAlarmAction } from './Alarm';

/** `inexact`: notifications are allowed, but Android may deliver them late. */
export type AlarmPermission = 'granted' | 'inexact' | 'denied';

/** The operating system's alarms, which sound while the app is not in the foreground. */
export interface AlarmScheduler {
  /** Makes the platform's alarms equal to `schedule`. Calls must not overlap. */
  setSchedule(
    schedule: AlarmSchedule,
    options: { shouldOverrideSilentMode: boolean },
  ): Promise<void>;
  /** Returns the alarms that the platform presented, and clears their notifications. */
  takeDeliveries(): Promise<AlarmDelivery[]>;

  getPermission(): Promise<AlarmPermission>;
  requestPermission(): Promise<void>;
  /** Opens the system setting that resolves `permission`. */
  openPermissionSettings(permission: AlarmPermission): void;
  /** Resolves with whether access was granted. Null where there is no such access to request. */
  requestSilentModeAccess: (() => Promise<boolean>) | null;

  getQueuedActions(): QueuedAlarmAction[];
  removeQueuedActions(actionIds: string[]): void;
  onActionQueued(listener: () => void): void;
}
