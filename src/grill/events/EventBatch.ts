import { isActionable, type QueuedEvent } from './CookEvent';
import { EVENT_APPEARANCES } from './eventAppearances';

/** The events that one tap confirms together, or a single event that is still counting down. */
export type EventBatch = [QueuedEvent, ...QueuedEvent[]];

/** Returns `event` followed by the other `events` that the same tap confirms. */
export function getEventBatch(events: QueuedEvent[], event: QueuedEvent): EventBatch {
  const getLabel = ({ kind }: QueuedEvent) => EVENT_APPEARANCES[kind].confirmLabel;
  if (!isActionable(event) || event.kind === 'start_plan') return [event];
  const otherEvents = events.filter(
    (other) => other !== event && isActionable(other) && getLabel(other) === getLabel(event),
  );
  return [event, ...otherEvents];
}

/** Partitions `events` into batches, keeping their order. */
export function groupEvents(events: QueuedEvent[]): EventBatch[] {
  const [firstEvent] = events;
  if (!firstEvent) return [];
  const batch = getEventBatch(events, firstEvent);
  return [batch, ...groupEvents(events.filter((event) => !batch.includes(event)))];
}

export function listDueItemIds(batch: EventBatch): string[] {
  return batch.filter(({ isDue }) => isDue).flatMap(({ itemId }) => itemId ?? []);
}
