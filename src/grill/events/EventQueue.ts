import type { Core } from '../../core/Core';
import { createRequiredContext } from '../../core/createRequiredContext';
import { createDeadlineTimer } from '../../core/DeadlineTimer';
import { createStore } from '../../core/Store';
import { throttleTaps } from '../../core/throttleTaps';
import type { Undo } from '../Undo';
import type { CookEventSource, QueuedEvent } from './CookEvent';
import { EVENT_APPEARANCES, joinSubjects } from './eventAppearances';

/** Lower is more urgent. Plan reminders never hide food that is on the grill. */
function getPriority({ kind, isDue }: QueuedEvent, hasItems: boolean): number {
  const isReminder = kind === 'light_grill' || kind === 'start_plan';
  if (isReminder && (hasItems || !isDue)) return 5;
  if (kind === 'resume') return 4;
  if (kind === 'overdone') return 0;
  if (isDue) return 1;
  return kind === 'start' ? 2 : 3;
}

export type EventQueue = ReturnType<typeof createEventQueue>;

/** The events of all `sources`, most urgent first. Every "next" display reads this one order. */
export function createEventQueue(core: Core, undo: Undo, sources: CookEventSource[]) {
  const events = createStore<QueuedEvent[]>([]);
  const timer = createDeadlineTimer(core, updateEvents);

  function updateEvents(): void {
    const nowMs = core.clock.getNowMs();
    const allEvents = sources.flatMap((source) => source.get());
    const hasItems = allEvents.some(({ itemId }) => itemId !== undefined);
    const sortedEvents = allEvents
      .map((event) => ({ ...event, isDue: event.dueAtMs !== null && event.dueAtMs <= nowMs }))
      .sort(
        (a, b) =>
          getPriority(a, hasItems) - getPriority(b, hasItems) ||
          (a.dueAtMs ?? 0) - (b.dueAtMs ?? 0),
      );
    const deadlinesMs = sortedEvents.flatMap(({ dueAtMs }) => dueAtMs ?? []);

    timer.scheduleEarliest(deadlinesMs.filter((dueAtMs) => dueAtMs > nowMs));
    core.ticker.alignTo(deadlinesMs[0] ?? nowMs);
    events.set(sortedEvents);
  }

  function confirmEvents(batch: QueuedEvent[]): void {
    const confirmBatch = () => batch.forEach((event) => event.onConfirm());
    const undoVerb = batch[0] && EVENT_APPEARANCES[batch[0].kind].undoVerb;
    if (undoVerb && batch.length > 1)
      undo.runUndoable(`${undoVerb} ${joinSubjects(batch)}`, confirmBatch);
    else core.storage.runTransaction(confirmBatch);
  }

  for (const source of sources) source.subscribe(updateEvents);
  updateEvents();

  return {
    get: events.get,
    subscribe: events.subscribe,
    confirmEvents: throttleTaps(core.clock.getNowMs, confirmEvents),
  };
}

export const [EventQueueContext, useEventQueue] =
  createRequiredContext<EventQueue>('EventQueueContext');
