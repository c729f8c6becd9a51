import { assign, setup, transition } from 'xstate';
import { getNextDeadline, isLastSide, isRunning, type ItemTimer, measureTimer } from './ItemTimer';
import { applyExtension, applyFlip } from './timingRules';

export type ItemEventType = 'START' | 'FLIP' | 'EXTEND' | 'PAUSE' | 'RESUME';

interface MachineEvent {
  type: ItemEventType | 'DEADLINE';
  atMs: number;
}

const FLIP = { target: 'cooking', actions: 'applyFlip' } as const;
const EXTEND = { target: 'cooking', actions: 'applyExtension' } as const;
const PAUSE = { target: 'paused', actions: 'measureTimer' } as const;

// The machine is a pure reducer over ItemTimer. It has no delayed transitions, because a restored
// actor would not resume them; getNextDeadline says when DEADLINE is due.
const itemMachine = setup({
  types: { context: {} as ItemTimer, input: {} as ItemTimer, events: {} as MachineEvent },
  guards: { isLastSide: ({ context }) => isLastSide(context) },
  actions: {
    startTimer: assign(({ event }) => ({ measuredAtMs: event.atMs, startedAtMs: event.atMs })),
    resumeTimer: assign(({ event }) => ({ measuredAtMs: event.atMs, resumedAtMs: event.atMs })),
    measureTimer: assign(({ context, event }) => measureTimer(context, event.atMs)),
    applyFlip: assign(({ context, event }) => applyFlip(context, event.atMs)),
    applyExtension: assign(({ context, event }) => applyExtension(context, event.atMs)),
  },
}).createMachine({
  id: 'item',
  context: ({ input }) => input,
  initial: 'placed',
  states: {
    placed: { on: { START: { target: 'cooking', actions: 'startTimer' } } },
    cooking: {
      on: {
        FLIP,
        EXTEND,
        PAUSE,
        DEADLINE: [{ guard: 'isLastSide', target: 'ready' }, { target: 'flip_due' }],
      },
    },
    flip_due: { on: { FLIP, EXTEND, PAUSE, DEADLINE: 'overdone' } },
    ready: { on: { EXTEND, PAUSE, DEADLINE: 'overdone' } },
    overdone: { on: { EXTEND } },
    paused: {
      // A deadline that had passed before the pause applies again at once and restores the state.
      on: {
        RESUME: { target: 'cooking', actions: 'resumeTimer' },
        EXTEND: { actions: 'applyExtension' },
      },
    },
  },
});

/** Returns `item` itself when its state does not accept `event`. */
function transitionItem<Item extends ItemTimer>(item: Item, event: MachineEvent): Item {
  const snapshot = itemMachine.resolveState({ value: item.state, context: item });
  if (!snapshot.can(event)) return item;
  const [{ context, value }] = transition(itemMachine, snapshot, event);
  return { ...item, ...context, state: value };
}

/** Applies the timed transitions that are due at `nowMs`. Returns `item` itself when none is. */
export function advanceItem<Item extends ItemTimer>(item: Item, nowMs: number): Item {
  const deadlineMs = getNextDeadline(item);
  if (deadlineMs === null || deadlineMs > nowMs) return item;
  return advanceItem(transitionItem(item, { type: 'DEADLINE', atMs: deadlineMs }), nowMs);
}

/**
 * Applies a user event to the state that the item had at `eventAtMs`, which is in the past for a
 * queued notification action. Returns `item` itself when that state does not accept the event.
 */
export function applyItemEvent<Item extends ItemTimer>(
  item: Item,
  type: ItemEventType,
  eventAtMs: number,
): Item {
  const atMs = Math.max(eventAtMs, item.measuredAtMs);
  // Timed transitions change only `state`, so replaying them from `cooking` is exact.
  const itemAtEvent = advanceItem<Item>(
    isRunning(item) ? { ...item, state: 'cooking' } : item,
    atMs,
  );
  const nextItem = transitionItem(itemAtEvent, { type, atMs });
  return nextItem === itemAtEvent ? item : advanceItem(nextItem, atMs);
}
