import { ROUND_DURATION_MS } from '../../src/game/round/Round';
import { advanceRound, applyRoundEvent } from '../../src/game/round/roundMachine';
import { startRound } from './startRound';

/** Plays a whole round with at most one event every `intervalMs`, and returns the finished round. */
export function simulatePlayer(seed, { intervalMs, chooseEvent }) {
  let round = startRound(seed);
  for (let nowMs = intervalMs; nowMs < ROUND_DURATION_MS; nowMs += intervalMs) {
    round = advanceRound(round, nowMs);
    const event = chooseEvent(round, nowMs);
    if (event) round = applyRoundEvent(round, event, nowMs);
  }
  return advanceRound(round, ROUND_DURATION_MS);
}
