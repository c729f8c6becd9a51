import { createRandom } from '../../scripts/createRandom';
import { createRound } from '../../src/game/round/Round';
import { applyRoundEvent } from '../../src/game/round/roundMachine';

/** Returns a round that started at timer time 0, so that timer time equals round time. */
export function startRound(seed = 1) {
  return applyRoundEvent(createRound(createRandom(seed)), { type: 'RING_BELL' }, 0);
}
