import type { Alarm, FollowUp } from './Alarm';

interface Sample {
  actionAtMs: number;
  alarms: Alarm[];
}

const getAlarmKey = ({ id, templateId }: Alarm) => `${id} ${templateId}`;
const joinAlarmKeys = ({ alarms }: Sample) => alarms.map(getAlarmKey).join();

/**
 * Converts "the alarms after an action at a given time" into data for native code. Between
 * neighbouring `sampleTimesMs`, each alarm's `fireAtMs` must be linear in the time of the action.
 */
export function sampleFollowUps(
  sampleTimesMs: number[],
  getAlarmsAfterAction: (actionAtMs: number) => Alarm[],
): FollowUp[] {
  const takeSample = (actionAtMs: number) => ({
    actionAtMs,
    alarms: getAlarmsAfterAction(actionAtMs),
  });

  /** Bisects to the two adjacent milliseconds around each change in which alarms exist. */
  function findEdges(start: Sample, end: Sample): Sample[] {
    if (joinAlarmKeys(start) === joinAlarmKeys(end)) return [];
    if (end.actionAtMs - start.actionAtMs === 1) return [start, end];
    const middle = takeSample(Math.floor((start.actionAtMs + end.actionAtMs) / 2));
    return [...findEdges(start, middle), ...findEdges(middle, end)];
  }

  const samples = [...new Set(sampleTimesMs)]
    .sort((a, b) => a - b)
    .map(takeSample)
    .flatMap((sample, index, all) => [...findEdges(all[index - 1] ?? sample, sample), sample]);

  const followUps = new Map<string, FollowUp>();
  for (const { actionAtMs, alarms } of new Set(samples)) {
    for (const alarm of alarms) {
      const followUp = followUps.get(getAlarmKey(alarm)) ?? {
        templateId: alarm.templateId,
        points: [],
      };
      followUp.points.push([actionAtMs, alarm.fireAtMs]);
      followUps.set(getAlarmKey(alarm), followUp);
    }
  }
  return [...followUps.values()];
}
