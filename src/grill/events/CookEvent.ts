import type { ReadableStore } from '../../core/Store';

export type CookEventKind =
  | 'start'
  | 'resume'
  | 'flip'
  | 'take_off'
  | 'overdone'
  | 'preheat'
  | 'put_on'
  | 'light_grill'
  | 'start_plan';

/** The next thing that the user has to do for one item, plan step or countdown. */
export interface CookEvent {
  /** Equals the id of the subject's alarm group. */
  id: string;
  kind: CookEventKind;
  /** What the event is about: "Steak · Sam". */
  subject: string;
  /** Timer time, or null for an event that waits for the user without a deadline. */
  dueAtMs: number | null;
  artId?: string;
  /** Set when the subject is an item on the grate. */
  itemId?: string;
  /** What to verify before confirming. It is shown once the event is due. */
  hint?: string | null;
  /** The part of `hint` that concerns food safety. */
  safetyHint?: string | null;
  onConfirm(): void;
}

export interface QueuedEvent extends CookEvent {
  isDue: boolean;
}

export type CookEventSource = ReadableStore<CookEvent[]>;

/** True when the event can be confirmed now. */
export function isActionable(event: QueuedEvent): boolean {
  return event.isDue || event.dueAtMs === null;
}
