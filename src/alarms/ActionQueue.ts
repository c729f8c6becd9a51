import * as v from 'valibot';
import type { Storage } from '../core/Storage';
import { createTableStore } from '../core/TableStore';
import type { QueuedAlarmAction } from './Alarm';
import type { AlarmScheduler } from './AlarmScheduler';

/**
 * Applies each notification action exactly once. An action's id is committed together with its
 * effect, and the action leaves the native queue only after that commit.
 */
export function createActionQueue(
  storage: Storage,
  scheduler: AlarmScheduler,
  applyAction: (action: QueuedAlarmAction) => void,
) {
  const appliedIds = createTableStore(
    storage,
    'applied_alarm_actions',
    v.object({ id: v.string() }),
  );

  return {
    drainActions(): void {
      const actions = scheduler.getQueuedActions();
      if (actions.length === 0) return;
      const queuedIds = actions.map(({ id }) => id);

      storage.runTransaction(() => {
        for (const { id } of appliedIds.get())
          if (!queuedIds.includes(id)) appliedIds.deleteRow(id);
        for (const action of actions.filter(({ id }) => !appliedIds.findRow(id))) {
          appliedIds.putRow({ id: action.id });
          applyAction(action);
        }
      });
      if (storage.commitStatements()) scheduler.removeQueuedActions(queuedIds);
    },
  };
}
