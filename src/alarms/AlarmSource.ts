import type { ReadableStore } from '../core/Store';
import type { AlarmContent, AlarmGroup } from './Alarm';

/** A feature's complete list of alarms for its current state, past alarms included. */
export type AlarmSource = ReadableStore<AlarmGroup[]>;

/** Returns a group with one alarm that has no notification buttons. */
export function buildSingleAlarmGroup(
  id: string,
  fireAtMs: number,
  content: AlarmContent,
): AlarmGroup {
  return {
    id,
    alarms: [{ id: `${id}:alarm`, templateId: 'alarm', fireAtMs }],
    templates: { alarm: { ...content, actions: [] } },
  };
}
