import { assign, setup, transition } from 'xstate';
import { getNextSteps, isOnGrate, type PlanRun } from './PlanRun';

export type RunEvent =
  | { type: 'START' }
  | { type: 'PUT_ON'; stepId: string; itemId: string; atMs: number }
  | { type: 'TAKE_OFF'; itemId: string; atMs: number }
  | { type: 'ABANDON' };

/** True when it is the turn of `stepId`. A sequential run has one step on the grate at a time. */
export function canPutOn(run: PlanRun, stepId: string): boolean {
  const isBlocked = run.mode === 'sequential' && run.steps.some(isOnGrate);
  return !isBlocked && getNextSteps(run).some(({ id }) => id === stepId);
}

// A pure reducer over PlanRun. It has no timed transitions: every step waits for the user.
const runMachine = setup({
  types: { context: {} as PlanRun, input: {} as PlanRun, events: {} as RunEvent },
}).createMachine({
  id: 'planRun',
  context: ({ input }) => input,
  initial: 'idle',
  states: {
    idle: { on: { START: 'running' } },
    running: {
      always: {
        guard: ({ context }) => context.steps.every(({ endedAtMs }) => endedAtMs !== null),
        target: 'finished',
      },
      on: {
        PUT_ON: {
          guard: ({ context, event }) => canPutOn(context, event.stepId),
          actions: assign(({ context, event: { stepId, itemId, atMs } }) => ({
            steps: context.steps.map((step) =>
              step.id === stepId ? { ...step, itemId, startedAtMs: atMs } : step,
            ),
          })),
        },
        TAKE_OFF: {
          guard: ({ context, event }) =>
            context.steps.some((step) => isOnGrate(step) && step.itemId === event.itemId),
          actions: assign(({ context, event: { itemId, atMs } }) => ({
            steps: context.steps.map((step) =>
              step.itemId === itemId ? { ...step, endedAtMs: atMs } : step,
            ),
          })),
        },
        ABANDON: 'abandoned',
      },
    },
    finished: { type: 'final' },
    abandoned: { type: 'final' },
  },
});

/** Returns `run` itself when its state does not accept `event`. */
export function applyRunEvent(run: PlanRun, event: RunEvent): PlanRun {
  const snapshot = runMachine.resolveState({ value: run.state, context: run });
  if (!snapshot.can(event)) return run;
  const [{ context, value }] = transition(runMachine, snapshot, event);
  return { ...context, state: value };
}
