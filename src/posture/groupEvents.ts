import type { QueuedEvent } from '../grill/events/CookEvent';
import { getEventBatch } from '../grill/events/EventQueue';

/** The events that one tap confirms together, or a single event that is still counting down. */
export type EventBatch = [QueuedEvent, ...QueuedEvent[]];

/** Partitions `events` into batches, keeping their order. */
export function groupEvents(events: QueuedEvent[]): EventBatch[] {
  const [firstEvent] = events;
  if (!firstEvent) return [];
  const batch: EventBatch = [firstEvent, ...getEventBatch(events, firstEvent).slice(1)];
  return [batch, ...groupEvents(events.filter((event) => !batch.includes(event)))];
}
