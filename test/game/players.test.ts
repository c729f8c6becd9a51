import { getItemPhase } from '../../src/game/round/GameItem';
import { computeScore, countOutcomes } from '../../src/game/round/scoring';
import { SLOT_COUNT } from '../../src/grill/grate/slots';
import { simulatePlayer } from './simulatePlayer';

const SEEDS = [1, 2, 3];

function chooseOrderEvent({ items, orders }) {
  if (items.length === SLOT_COUNT) return null;
  return orders.length > 0 ? { type: 'TAKE_ORDER', orderId: orders[0].id } : { type: 'RING_BELL' };
}

/** Taps an item `reactionMs` after its card asks for a tap, and otherwise fills the grate. */
function createAttentivePlayer(reactionMs) {
  return {
    intervalMs: 400,
    chooseEvent(round, nowMs) {
      const item = round.items.find((each) => getItemPhase(each, nowMs - reactionMs) !== 'waiting');
      return item ? { type: 'TAP_ITEM', itemId: item.id } : chooseOrderEvent(round);
    },
  };
}

/** Keeps the grate full and taps its slots in turn, without looking at them. */
function createTappingPlayer(intervalMs) {
  let tapCount = 0;
  return {
    intervalMs,
    chooseEvent(round) {
      if (round.items.length < SLOT_COUNT) return chooseOrderEvent(round);
      tapCount += 1;
      const item = round.items.find(({ slotIndex }) => slotIndex === tapCount % SLOT_COUNT);
      return { type: 'TAP_ITEM', itemId: item.id };
    },
  };
}

const simulateScore = (seed, player) => computeScore(simulatePlayer(seed, player).outcomes);

describe.each(SEEDS)('with seed %i', (seed) => {
  const wellTimedScore = simulateScore(seed, createAttentivePlayer(400));

  test.each([100, 200, 400, 800])('well-timed play beats a tap every %i ms', (intervalMs) => {
    expect(wellTimedScore).toBeGreaterThan(simulateScore(seed, createTappingPlayer(intervalMs)));
  });

  test('well-timed play beats reacting after 5 seconds', () => {
    expect(wellTimedScore).toBeGreaterThan(simulateScore(seed, createAttentivePlayer(5000)));
  });

  test('well-timed play misses no order', () => {
    const { outcomes } = simulatePlayer(seed, createAttentivePlayer(400));
    expect(countOutcomes(outcomes, 'order_timeout')).toBe(0);
  });
});
