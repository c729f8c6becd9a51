import { useState } from 'react';
import { useStore } from '../../core/Store';
import type { QueuedEvent } from '../../grill/events/CookEvent';
import { groupEvents } from '../../grill/events/EventBatch';
import { useEventQueue } from '../../grill/events/EventQueue';

/** Changes when the event is confirmed, postponed or paused, which ends its selection. */
function getEventKey({ id, kind, dueAtMs }: QueuedEvent): string {
  return `${id}:${kind}:${dueAtMs}`;
}

function findNewlyDueEvent(events: QueuedEvent[], previousEvents: QueuedEvent[]) {
  const previousDueKeys = previousEvents.filter(({ isDue }) => isDue).map(getEventKey);
  return events.find((event) => event.isDue && !previousDueKeys.includes(getEventKey(event)));
}

/** Selects the most urgent batch, until the user cycles to another or another becomes due. */
export function useSelectedBatch() {
  const events = useStore(useEventQueue());
  const [previousEvents, setPreviousEvents] = useState(events);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);

  if (events !== previousEvents) {
    setPreviousEvents(events);
    const newlyDueEvent = findNewlyDueEvent(events, previousEvents);
    if (newlyDueEvent) setSelectedKey(getEventKey(newlyDueEvent));
  }

  const batches = groupEvents(events);
  const batchIndex = Math.max(
    0,
    batches.findIndex((batch) => batch.some((event) => getEventKey(event) === selectedKey)),
  );

  function selectNextBatch(): void {
    const nextBatch = batches[batchIndex + 1];
    setSelectedKey(nextBatch ? getEventKey(nextBatch[0]) : null);
  }

  return { batches, batchIndex, selectNextBatch };
}
