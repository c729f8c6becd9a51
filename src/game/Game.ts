import type { Alarms } from '../alarms/Alarms';
import { includesAlarm } from '../alarms/DueAlarm';
import type { Core } from '../core/Core';
import { createRequiredContext } from '../core/createRequiredContext';
import { createDeadlineTimer } from '../core/DeadlineTimer';
import { createStore, type ReadableStore, useStoreSelector } from '../core/Store';
import type { Grill } from '../grill/Grill';
import { createGameFeedback } from './GameFeedback';
import { createGameScores, type RoundResult } from './GameScores';
import { createRound, getElapsedMs, getNextRoundDeadline, type Round } from './round/Round';
import { advanceRound, applyRoundEvent, type RoundEvent } from './round/roundMachine';
import { computeScore, countOutcomes } from './round/scoring';

/** Each countdown has its own phase, so the display needs a finer tick than the app's ticker. */
export const TICK_INTERVAL_MS = 125;

export interface Game {
  round: ReadableStore<Round>;
  /** The displayed round time. While playing, it changes at least every `TICK_INTERVAL_MS`. */
  elapsedMs: ReadableStore<number>;
  /** Null unless the round is finished. */
  result: ReadableStore<RoundResult | null>;
  getBestScore(): number | null;
  sendEvent(event: RoundEvent): void;
}

interface Dependencies {
  core: Core;
  grill: Grill;
  alarms: Alarms;
  generateRandom: () => number;
}

export function createGame({ core, grill, alarms, generateRandom }: Dependencies): Game {
  const scores = createGameScores(core);
  const feedback = createGameFeedback(core);
  const round = createStore(createRound(generateRandom));
  const elapsedMs = createStore(0);
  const result = createStore<RoundResult | null>(null);
  const deadlineTimer = createDeadlineTimer(core, () => updateRound(advanceRound));
  let knownAlarms = alarms.ringingAlarms.get();

  function recordResult({ outcomes }: Round): RoundResult {
    const newResult = scores.recordScore(computeScore(outcomes), countOutcomes(outcomes, 'burnt'));
    feedback.playResult(newResult);
    return newResult;
  }

  function updateRound(reduceRound: (currentRound: Round, nowMs: number) => Round): void {
    const nowMs = core.clock.getNowMs();
    const nextRound = reduceRound(round.get(), nowMs);
    const nextElapsedMs = getElapsedMs(nextRound, nowMs);
    const isPlaying = nextRound.state === 'playing';

    feedback.playOutcomes(nextRound.outcomes.slice(round.get().outcomes.length));
    if (isPlaying) feedback.playCountdown(elapsedMs.get(), nextElapsedMs);
    grill.ambientSound.setItemCount('game', isPlaying ? nextRound.items.length : 0);
    core.wakeLock.setHeld('game', isPlaying);

    result.set(nextRound.state === 'finished' ? (result.get() ?? recordResult(nextRound)) : null);
    round.set(nextRound);
    elapsedMs.set(nextElapsedMs);

    const deadlineMs = getNextRoundDeadline(nextRound);
    deadlineTimer.scheduleEarliest(
      deadlineMs === null ? [] : [deadlineMs, nowMs + TICK_INTERVAL_MS],
    );
  }

  function sendEvent(event: RoundEvent): void {
    updateRound((currentRound, nowMs) => applyRoundEvent(currentRound, event, nowMs));
  }

  core.appState.subscribe(() => {
    if (core.appState.get() !== 'active') sendEvent({ type: 'PAUSE' });
  });

  alarms.ringingAlarms.subscribe(() => {
    const ringingAlarms = alarms.ringingAlarms.get();
    const hasNewAlarm = ringingAlarms.some((alarm) => !includesAlarm(knownAlarms, alarm));
    knownAlarms = ringingAlarms;
    if (hasNewAlarm) sendEvent({ type: 'PAUSE' });
  });

  return { round, elapsedMs, result, getBestScore: scores.getBestScore, sendEvent };
}

export const [GameContext, useGame] = createRequiredContext<Game>('GameContext');

/** `select` must return a primitive or a reference that the round already holds. */
export function useRound<Selected>(select: (round: Round) => Selected): Selected {
  return useStoreSelector(useGame().round, select);
}

/** Derives a value from the round time, and renders again only when that value changes. */
export function useRoundTick<Value extends string | number | boolean>(
  select: (elapsedMs: number) => Value,
): Value {
  return useStoreSelector(useGame().elapsedMs, select);
}
