import type { NotificationRequest } from '@react-native-community/push-notification-ios';
import type { AlarmActionType, AlarmSchedule, AlarmTemplate } from '../../alarms/Alarm';
import { MINUTE_MS, SECOND_MS } from '../../core/duration';
import type { NotificationUserInfo, SystemAlarm } from '../NativeAlarmSchedule';

/** iOS drops further pending requests without an error. */
const MAX_PENDING_REQUESTS = 64;
/** A notification sounds once, so an alarm repeats as further notifications. */
const REPEAT_INTERVAL_MS = 20 * SECOND_MS;
/** iOS may deliver a request this long after its fire date. Removing it earlier loses the alert. */
const DELIVERY_LATENCY_MS = 2 * SECOND_MS;
/** An AlarmKit alarm also serves the alarms that are due at most this long after it. */
const COALESCING_WINDOW_MS = 10 * SECOND_MS;

interface WallClockAlarm extends NotificationUserInfo {
  id: string;
  template: AlarmTemplate;
  fireAtWallMs: number;
  /** When the ring duration ends, or the group's next alarm takes over. */
  endAtWallMs: number;
}

export function getCategoryId(actionTypes: AlarmActionType[]): string {
  return actionTypes.join('+');
}

/** Returns the schedule's alarms, earliest first. */
function listAlarms({ groups, clockAnchor, ringDurationMs }: AlarmSchedule): WallClockAlarm[] {
  // Round up: the calendar trigger truncates milliseconds, and an alarm must never be early.
  const toWallMs = (timerMs: number) =>
    Math.ceil((timerMs - clockAnchor.timerMs + clockAnchor.wallMs) / SECOND_MS) * SECOND_MS;

  return groups
    .flatMap((group) =>
      group.alarms.flatMap(({ id, templateId, fireAtMs }, index) => {
        const template = group.templates[templateId];
        if (!template) return [];
        const endAtMs = Math.min(
          fireAtMs + ringDurationMs,
          group.alarms[index + 1]?.fireAtMs ?? Infinity,
        );
        return {
          id,
          groupId: group.id,
          templateId,
          template,
          fireAtWallMs: toWallMs(fireAtMs),
          endAtWallMs: toWallMs(endAtMs),
        };
      }),
    )
    .sort((a, b) => a.fireAtWallMs - b.fireAtWallMs);
}

/**
 * Keeps the alarms a minute apart, because AlarmKit can silence two in the same minute. A deferred
 * alarm has its own id, so that its punctual notification stays audible.
 */
export function buildSystemAlarms(schedule: AlarmSchedule): SystemAlarm[] {
  const systemAlarms: SystemAlarm[] = [];
  for (const { id, groupId, template, fireAtWallMs } of listAlarms(schedule)) {
    const previousAtWallMs = systemAlarms.at(-1)?.fireAtWallMs ?? -Infinity;
    if (!template.isRepeating || fireAtWallMs <= previousAtWallMs + COALESCING_WINDOW_MS) continue;
    const earliestAtWallMs = previousAtWallMs + MINUTE_MS;
    systemAlarms.push({
      id: fireAtWallMs < earliestAtWallMs ? `${id}:deferred` : id,
      groupId,
      title: template.title,
      soundName: template.soundName,
      fireAtWallMs: Math.max(fireAtWallMs, earliestAtWallMs),
    });
  }
  return systemAlarms;
}

function buildRequest(
  { id, groupId, templateId, template }: WallClockAlarm,
  fireAtWallMs: number,
  isSilent: boolean,
) {
  const { title, body, soundName, actions } = template;
  const userInfo: NotificationUserInfo = { groupId, templateId };
  return {
    // The id holds everything that can change, so comparing ids finds every outdated request.
    id: [id, templateId, fireAtWallMs, isSilent, title, body].join('|'),
    title,
    body,
    sound: `${soundName}.wav`,
    isSilent,
    fireDate: new Date(fireAtWallMs),
    category: getCategoryId(actions.map(({ type }) => type)),
    threadId: groupId,
    interruptionLevel: 'timeSensitive',
    userInfo,
  } satisfies NotificationRequest;
}

function buildRepeatRequests(alarm: WallClockAlarm) {
  const requests = [];
  for (
    let atMs = alarm.fireAtWallMs + REPEAT_INTERVAL_MS;
    atMs < alarm.endAtWallMs;
    atMs += REPEAT_INTERVAL_MS
  ) {
    requests.push(buildRequest(alarm, atMs, false));
  }
  return requests;
}

/**
 * Returns the future notifications: first alarms before repeats, each earliest first. An alarm in
 * `systemAlarmIds` gets one silent notification, which only supplies the buttons.
 */
export function buildNotificationRequests(
  schedule: AlarmSchedule,
  systemAlarmIds: string[],
): NotificationRequest[] {
  const alarms = listAlarms(schedule);
  const isSystemAlarm = ({ id }: WallClockAlarm) => systemAlarmIds.includes(id);
  const firstRequests = alarms.map((alarm) =>
    buildRequest(alarm, alarm.fireAtWallMs, isSystemAlarm(alarm)),
  );
  const repeatRequests = alarms
    .filter((alarm) => alarm.template.isRepeating && !isSystemAlarm(alarm))
    .flatMap(buildRepeatRequests)
    .sort((a, b) => a.fireDate.getTime() - b.fireDate.getTime());
  return [...firstRequests, ...repeatRequests]
    .filter(
      ({ fireDate }) => fireDate.getTime() > schedule.clockAnchor.wallMs - DELIVERY_LATENCY_MS,
    )
    .slice(0, MAX_PENDING_REQUESTS);
}
