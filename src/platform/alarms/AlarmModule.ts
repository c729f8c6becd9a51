import type { AlarmDelivery, QueuedAlarmAction } from '../../alarms/Alarm';
import type { Spec } from '../spec/NativeGrillDevice';

export interface AlarmModule extends Pick<
  Spec,
  | 'setAlarmSchedule'
  | 'takeAlarmDeliveries'
  | 'areNotificationsEnabled'
  | 'openNotificationSettings'
  | 'getAlarmClockAccess'
  | 'requestAlarmClockAccess'
  | 'startAlarmUpdates'
  | 'getQueuedAlarmActions'
  | 'removeQueuedAlarmActions'
> {
  onAlarmActionQueued(listener: () => void): unknown;
}

/** The part of AlarmScheduler that is the same on both platforms. */
export function createResponseReader(nativeModule: AlarmModule) {
  return {
    takeDeliveries: async () =>
      JSON.parse(await nativeModule.takeAlarmDeliveries()) as AlarmDelivery[],
    getQueuedActions: () => JSON.parse(nativeModule.getQueuedAlarmActions()) as QueuedAlarmAction[],
    removeQueuedActions: (actionIds: string[]) => nativeModule.removeQueuedAlarmActions(actionIds),
    onActionQueued(listener: () => void): void {
      nativeModule.onAlarmActionQueued(listener);
      nativeModule.startAlarmUpdates();
    },
  };
}
