import type { ColorName } from '../../ui/theme';
import type { CookEvent, CookEventKind, QueuedEvent } from './CookEvent';
import { formatCountdown, formatOvertime } from '../../core/duration';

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

const MAX_NAMED_SUBJECTS = 3;

/** "Steak and Corn", or "Steak, Corn and 3 more". */
export function joinSubjects(events: CookEvent[]): string {
  const subjects = events.map(({ subject }) => subject);
  const namedCount = MAX_NAMED_SUBJECTS - 1;
  const parts =
    subjects.length > MAX_NAMED_SUBJECTS
      ? [...subjects.slice(0, namedCount), `${subjects.length - namedCount} more`]
      : subjects;
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

/** Joins the hints of the due events. With several events, each hint names its subject. */
export function joinHints(events: QueuedEvent[]): string {
  return events
    .filter(({ isDue, hint }) => isDue && hint)
    .map(({ subject, hint }) => (events.length > 1 ? `${subject}: ${hint}` : hint))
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
