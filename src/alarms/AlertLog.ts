import * as v from 'valibot';
import { integerSchema } from '../core/schemas';
import type { Storage } from '../core/Storage';
import { createTableStore } from '../core/TableStore';
import type { AlarmGroup } from './Alarm';
import type { DueAlarm } from './DueAlarm';

/** Absorbs the rounding differences between native follow-ups and the timers. */
const TOLERANCE_MS = 100;

const entrySchema = v.object({ id: v.string(), alertedAtMs: integerSchema });

/** When the user was last alerted about each group, by the app or by the operating system. */
export function createAlertLog(storage: Storage) {
  const entries = createTableStore(storage, 'alerted_alarm_groups', entrySchema);
  const getAlertedAtMs = (groupId: string) => entries.findRow(groupId)?.alertedAtMs ?? -Infinity;

  return {
    hasAlerted: (alarm: DueAlarm) => alarm.fireAtMs <= getAlertedAtMs(alarm.groupId) + TOLERANCE_MS,
    recordAlert(groupId: string, atMs: number): void {
      if (atMs > getAlertedAtMs(groupId)) entries.putRow({ id: groupId, alertedAtMs: atMs });
    },
    retainGroups(groups: AlarmGroup[]): void {
      for (const { id } of entries.get()) {
        if (!groups.some((group) => group.id === id)) entries.deleteRow(id);
      }
    },
  };
}
