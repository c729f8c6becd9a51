import type { Alarm } from '../../alarms/Alarm';
import { getOverdoneAtMs, isLastSide, type ItemTimer } from '../timer/ItemTimer';
import { projectTimer } from '../timer/timingRules';
import type { ItemAlarmKind } from './alarmContents';

export interface ItemAlarm extends Alarm {
  kind: ItemAlarmKind;
}

/**
 * A template id holds everything that the result of its actions depends on. A flip depends on the
 * side and the total time. The other alarms fire after the total time has passed, when an
 * extension depends only on whether the flips are confirmed.
 */
export function getTemplateId(kind: ItemAlarmKind, timer: ItemTimer): string {
  if (kind === 'flip') return `flip:${timer.side}:${timer.totalTargetMs}`;
  return `${kind}:${isLastSide(timer) ? 'flipped' : 'unflipped'}`;
}

export function getEndAlarmKind(timer: ItemTimer): ItemAlarmKind {
  return isLastSide(timer) ? 'ready' : 'check';
}

/** Returns a running timer's alarms. People flip without touching the phone, so flips count as punctual. */
export function projectAlarms(idPrefix: string, timer: ItemTimer): ItemAlarm[] {
  const { flipTimesMs, endAtMs } = projectTimer(timer);
  const buildAlarm = (kind: ItemAlarmKind, fireAtMs: number, name: string = kind) => ({
    id: `${idPrefix}:${name}`,
    templateId: getTemplateId(kind, timer),
    kind,
    fireAtMs,
  });
  return [
    ...flipTimesMs.map((atMs, index) => buildAlarm('flip', atMs, `flip${timer.side + index}`)),
    buildAlarm(getEndAlarmKind(timer), endAtMs),
    buildAlarm('overdone', getOverdoneAtMs(timer)),
  ];
}
