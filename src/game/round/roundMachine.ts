import { assign, setup, transition } from 'xstate';
import {
  createRound,
  getElapsedMs,
  getNextRoundDeadline,
  type Round,
  ROUND_DURATION_MS,
} from './Round';
import { addOrder, applyDeadlines, scheduleArrival, takeOrder, tapItem } from './roundRules';

export type RoundEvent =
  | { type: 'RING_BELL' | 'PAUSE' | 'RESUME' | 'RESET' }
  | { type: 'TAKE_ORDER'; orderId: number }
  | { type: 'TAP_ITEM'; itemId: number };

/** `atMs` is in timer time. */
type MachineEvent = (RoundEvent | { type: 'DEADLINE' }) & { atMs: number };

// Like the item machine, this is a reducer; getNextRoundDeadline says when DEADLINE is due.
const roundMachine = setup({
  types: { context: {} as Round, input: {} as Round, events: {} as MachineEvent },
  guards: { isTimeUp: ({ context }) => context.elapsedMs >= ROUND_DURATION_MS },
  actions: {
    resetRound: assign(({ context }) => createRound(context.generateRandom)),
    startClock: assign(({ context, event }) => ({ originMs: event.atMs - context.elapsedMs })),
    callOrder: assign(({ context }) => addOrder(context, 'order_called')),
    scheduleArrival: assign(({ context }) => scheduleArrival(context)),
    applyDeadlines: assign(({ context }) => applyDeadlines(context)),
  },
}).createMachine({
  id: 'round',
  context: ({ input }) => input,
  initial: 'idle',
  on: { RESET: { target: '.idle', actions: 'resetRound' } },
  states: {
    idle: {
      on: {
        RING_BELL: { target: 'playing', actions: ['startClock', 'callOrder', 'scheduleArrival'] },
      },
    },
    playing: {
      on: {
        RING_BELL: { actions: 'callOrder' },
        TAKE_ORDER: { actions: assign(({ context, event }) => takeOrder(context, event.orderId)) },
        TAP_ITEM: { actions: assign(({ context, event }) => tapItem(context, event.itemId)) },
        PAUSE: 'paused',
        DEADLINE: [{ guard: 'isTimeUp', target: 'finished' }, { actions: 'applyDeadlines' }],
      },
    },
    paused: { on: { RESUME: { target: 'playing', actions: 'startClock' } } },
    finished: {},
  },
});

/** Returns `round` itself when its state does not accept `event`. */
function transitionRound(round: Round, event: MachineEvent): Round {
  const roundAtEvent = { ...round, elapsedMs: getElapsedMs(round, event.atMs) };
  const snapshot = roundMachine.resolveState({ value: round.state, context: roundAtEvent });
  if (!snapshot.can(event)) return round;
  const [{ context, value }] = transition(roundMachine, snapshot, event);
  return { ...context, state: value };
}

/** Applies each deadline up to `nowMs` at its own time, so a clock jump equals continuous time. */
export function advanceRound(round: Round, nowMs: number): Round {
  const atMs = getNextRoundDeadline(round);
  const isDue = atMs !== null && atMs <= nowMs;
  return isDue ? advanceRound(transitionRound(round, { type: 'DEADLINE', atMs }), nowMs) : round;
}

/** Applies the deadlines up to the timer time `atMs`, then `event`. */
export function applyRoundEvent(round: Round, event: RoundEvent, atMs: number): Round {
  return transitionRound(advanceRound(round, atMs), { ...event, atMs });
}
