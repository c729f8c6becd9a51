import { formatCountdown, formatOvertime } from '../../core/duration';
import { joinNames } from '../../ui/joinNames';
import type { ColorName } from '../../ui/theme';
import type { CookEvent, CookEventKind, QueuedEvent } from './CookEvent';

interface EventAppearance {
  /** One or two words for large displays. */
  keyword: string;
  formatTitle: (subject: string, isDue: boolean) => string;
  confirmLabel: string;
  /** Starts the Undo message. Absent when the event cannot be undone. */
  undoVerb?: string;
  color: ColorName;
}

const TAKE_OFF = { confirmLabel: 'Took it off', undoVerb: 'Took off' };

export const EVENT_APPEARANCES: Record<CookEventKind, EventAppearance> = {
  start: {
    keyword: 'START',
    formatTitle: (subject) => `Start ${subject}`,
    confirmLabel: 'Start',
    color: 'accent',
  },
  resume: {
    keyword: 'PAUSED',
    formatTitle: (subject) => `Paused: ${subject}`,
    confirmLabel: 'Resume',
    color: 'textSecondary',
  },
  flip: {
    keyword: 'FLIP',
    formatTitle: (subject) => `Flip ${subject}`,
    confirmLabel: 'Flipped',
    undoVerb: 'Flipped',
    color: 'flipDue',
  },
  take_off: {
    ...TAKE_OFF,
    keyword: 'READY',
    formatTitle: (subject) => `Take off ${subject}`,
    color: 'ready',
  },
  overdone: {
    ...TAKE_OFF,
    keyword: 'OVERDONE',
    formatTitle: (subject) => `Take off ${subject} now`,
    color: 'danger',
  },
  preheat: {
    keyword: 'HOT',
    formatTitle: (_, isDue) => (isDue ? 'The grill is hot' : 'Preheating'),
    confirmLabel: 'Got it',
    color: 'ready',
  },
  put_on: {
    keyword: 'PUT ON',
    formatTitle: (subject) => `Put ${subject} on`,
    confirmLabel: 'It’s on',
    color: 'accent',
  },
  light_grill: {
    keyword: 'LIGHT UP',
    formatTitle: () => 'Light the grill',
    confirmLabel: 'It’s lit',
    color: 'accent',
  },
  start_plan: {
    keyword: 'START',
    formatTitle: () => 'Start cooking',
    confirmLabel: 'Run plan',
    color: 'accent',
  },
};

const MAX_SUBJECTS_LENGTH = 44;

/** "Steak, Burger and Corn", or "Steak, Corn and 3 more" when all names would be too long. */
export function joinSubjects(events: CookEvent[], namedCount = events.length): string {
  const parts = events.slice(0, namedCount).map(({ subject }) => subject);
  if (namedCount < events.length) parts.push(`${events.length - namedCount} more`);
  const text = joinNames(parts);
  const isTooLong = text.length > MAX_SUBJECTS_LENGTH && namedCount > 1;
  return isTooLong ? joinSubjects(events, namedCount - 1) : text;
}

/** Returns a due event's hint. For several, returns each safety hint with the subjects it is for. */
export function joinHints(events: QueuedEvent[]): string {
  const dueEvents = events.filter(({ isDue }) => isDue);
  if (dueEvents.length === 1) return dueEvents[0]?.hint ?? '';
  const safetyHints = new Set(dueEvents.flatMap(({ safetyHint }) => safetyHint ?? []));
  return [...safetyHints]
    .map(
      (hint) =>
        `${joinSubjects(dueEvents.filter(({ safetyHint }) => safetyHint === hint))}: ${hint}`,
    )
    .join('\n');
}

/** The countdown to an event, the time since it became due, or nothing without a deadline. */
export function formatEventTime({ dueAtMs, isDue }: QueuedEvent, nowMs: number): string {
  if (dueAtMs === null) return '';
  return isDue ? formatOvertime(nowMs - dueAtMs) : formatCountdown(dueAtMs - nowMs);
}

/** "Flip Steak". */
export function formatEventTitle({ kind, subject, isDue }: QueuedEvent): string {
  return EVENT_APPEARANCES[kind].formatTitle(subject, isDue);
}

/** "Then flip Steak". */
export function formatFollowingEvent(event: QueuedEvent): string {
  const title = formatEventTitle(event);
  return event.kind === 'resume' ? title : `Then ${title.charAt(0).toLowerCase()}${title.slice(1)}`;
}
