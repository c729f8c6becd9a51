import type { Clock } from '../../src/core/Clock';
import { createEmitter } from '../../src/core/Emitter';
import { createStore } from '../../src/core/Store';
import type { NotificationUserInfo } from '../../src/platform/NativeAlarmSchedule';

export interface FakeNotification extends NotificationUserInfo {
  id: string;
  title: string;
  body: string;
  /** Null for a silent notification. */
  soundName: string | null;
  fireAtWallMs: number;
}

/** Holds pending notifications, and delivers each on time if `shouldPresent` allows it. */
export function createFakeNotificationCenter(clock: Clock, shouldPresent: () => boolean) {
  const pending = createStore<FakeNotification[]>([]);
  const delivered = createStore<FakeNotification[]>([]);
  const presentations = createEmitter<FakeNotification>();
  let cancelTimeout = () => {};

  function deliverNotification(notification: FakeNotification): void {
    pending.set(pending.get().filter((other) => other !== notification));
    if (!shouldPresent()) return;
    delivered.set([
      ...delivered.get().filter(({ groupId }) => groupId !== notification.groupId),
      notification,
    ]);
    presentations.emit(notification);
  }

  pending.subscribe(() => {
    cancelTimeout();
    const [nextNotification] = pending.get();
    if (nextNotification)
      cancelTimeout = clock.scheduleTimeout(
        () => deliverNotification(nextNotification),
        nextNotification.fireAtWallMs - clock.getWallMs(),
      );
  });

  return {
    pending,
    delivered,
    onPresented: presentations.subscribe,
    /** Removes the pending notifications that match `shouldRemove`, then adds `additions`. */
    updatePending(
      shouldRemove: (notification: FakeNotification) => boolean,
      additions: FakeNotification[],
    ): void {
      const retained = pending.get().filter((notification) => !shouldRemove(notification));
      pending.set([...retained, ...additions].sort((a, b) => a.fireAtWallMs - b.fireAtWallMs));
    },
  };
}
