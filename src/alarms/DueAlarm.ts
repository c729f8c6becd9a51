import type { Alarm, AlarmContent, AlarmGroup } from './Alarm';

export interface DueAlarm extends Alarm {
  groupId: string;
  content: AlarmContent;
}

/** Returns the latest past alarm of each group, oldest first. It supersedes the earlier ones. */
export function getDueAlarms(groups: AlarmGroup[], nowMs: number): DueAlarm[] {
  return groups
    .flatMap((group) => {
      const alarm = group.alarms.filter(({ fireAtMs }) => fireAtMs <= nowMs).at(-1);
      const content = alarm && group.templates[alarm.templateId];
      return alarm && content ? [{ ...alarm, groupId: group.id, content }] : [];
    })
    .sort((a, b) => a.fireAtMs - b.fireAtMs);
}

export function includesAlarm(alarms: Alarm[], { id, fireAtMs }: Alarm): boolean {
  return alarms.some((alarm) => alarm.id === id && alarm.fireAtMs === fireAtMs);
}
