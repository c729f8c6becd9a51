import { getItemPhase } from '../../src/game/round/GameItem';
import { computeScore, countOutcomes } from '../../src/game/round/scoring';
import { SLOT_COUNT } from '../../src/grill/grate/slots';
import { simulatePlayer } from './simulatePlayer';

const SEEDS = [1, 2, 3];

function chooseOrderEvent({ items, orders }) {
  if (items.length === SLOT_COUNT) return null;
  return orders.length > 0 ? { type: 'TAKE_ORDER', orderId: orders[0].id } : { type: 'RING_BELL' };
}

/** Taps an item `reactionMs` after it leaves the `waiting` phase, and otherwise fills the grate. */
function createReactivePlayer(reactionMs) {
  return {
    intervalMs: 400,
    chooseEvent(round, nowMs) {
      const item = round.items.find(
        (candidate) => getItemPhase(candidate, nowMs - reactionMs) !== 'waiting',
      );
      return item ? { type: 'TAP_ITEM', itemId: item.id } : chooseOrderEvent(round);
    },
  };
}

/** Keeps the grate full and taps its slots in index order, regardless of their state. */
function createRoundRobinPlayer(intervalMs) {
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
  const wellTimedScore = simulateScore(seed, createReactivePlayer(400));

  test.each([100, 200, 400, 800])('well-timed play outscores a tap every %i ms', (intervalMs) => {
    expect(wellTimedScore).toBeGreaterThan(simulateScore(seed, createRoundRobinPlayer(intervalMs)));
  });

  test('well-timed play outscores reacting after 5 seconds', () => {
    expect(wellTimedScore).toBeGreaterThan(simulateScore(seed, createReactivePlayer(5000)));
  });

  test('well-timed play misses no order', () => {
    const { outcomes } = simulatePlayer(seed, createReactivePlayer(400));
    expect(countOutcomes(outcomes, 'order_timeout')).toBe(0);
  });
});
