import type { NotificationLibrary } from '../../src/platform/alarms/createIosAlarmScheduler';
import type { NotificationUserInfo } from '../../src/platform/NativeAlarmSchedule';
import type { createFakeNotificationCenter } from './FakeNotificationCenter';

/** Stands in for push-notification-ios. */
export function createFakeNotificationLibrary(
  center: ReturnType<typeof createFakeNotificationCenter>,
  answerPrompt: () => void,
): NotificationLibrary {
  return {
    addNotificationRequest({
      id,
      title = '',
      body = '',
      sound = '',
      isSilent,
      fireDate,
      userInfo,
    }) {
      const soundName = isSilent ? null : sound.replace('.wav', '');
      const notification = {
        ...(userInfo as NotificationUserInfo),
        id,
        title,
        body,
        soundName,
        fireAtWallMs: Number(fireDate),
      };
      center.updatePending((other) => other.id === id, [notification]);
    },
    getPendingNotificationRequests: (callback) => callback(center.pending.get()),
    removePendingNotificationRequests: (ids) =>
      center.updatePending(({ id }) => ids.includes(id), []),
    requestPermissions() {
      answerPrompt();
      return Promise.resolve({});
    },
    setNotificationCategories() {},
  };
}
