import fc from 'fast-check';
import { createRandom } from '../../scripts/createRandom';
import { pickDish } from '../../src/game/round/menu';
import { createRound, ROUND_DURATION_MS } from '../../src/game/round/Round';
import { advanceRound, applyRoundEvent } from '../../src/game/round/roundMachine';
import { computeScore, countOutcomes } from '../../src/game/round/scoring';
import { startRound } from './startRound';

const RING_BELL = { type: 'RING_BELL' };

const getScore = (round) => computeScore(round.outcomes);

function takeFirstOrder(round, atMs = 0) {
  return applyRoundEvent(round, { type: 'TAKE_ORDER', orderId: round.orders[0].id }, atMs);
}

/** Starts one item at time 0. By default its flip is due at 8 s and it burns at 19.2 s. */
function startItem({ sideMs = 240_000, flipsRequired = 1 } = {}) {
  const round = startRound();
  const cookTime = { sideMs, flipsRequired, totalMs: sideMs * (flipsRequired + 1) };
  return takeFirstOrder({ ...round, orders: [{ ...round.orders[0], cookTime }] });
}

function tapItem(round, timesMs) {
  const event = { type: 'TAP_ITEM', itemId: round.items[0].id };
  return timesMs.reduce((current, atMs) => applyRoundEvent(current, event, atMs), round);
}

describe('orders', () => {
  function sampleDishes() {
    const generateRandom = createRandom(1);
    return Array.from({ length: 300 }, () => pickDish(generateRandom));
  }

  test('an idle round does not advance', () => {
    const round = createRound(createRandom(1));
    expect(advanceRound(round, 60_000)).toBe(round);
  });

  test('the bell starts the round with one order', () => {
    expect(startRound()).toMatchObject({ state: 'playing', orders: [{ id: 1 }] });
  });

  test('the bell calls extra orders up to the queue limit of 5', () => {
    let round = startRound();
    for (let index = 0; index < 9; index += 1) round = applyRoundEvent(round, RING_BELL, 0);
    expect(round.orders).toHaveLength(5);
  });

  test.each([
    [0, 8000],
    [0.999999, 15_000],
  ])('with random number %d the next order arrives after %i ms', (randomNumber, expectedMs) => {
    const round = applyRoundEvent(
      createRound(() => randomNumber),
      RING_BELL,
      0,
    );
    expect(advanceRound(round, expectedMs - 1).orders).toHaveLength(1);
    expect(advanceRound(round, expectedMs).orders).toHaveLength(2);
  });

  test('orders are free foods', () => {
    for (const { food } of sampleDishes()) expect(food.packId).toBe('core');
  });

  test('orders total 8 to 15 minutes', () => {
    for (const { cookTime } of sampleDishes()) {
      expect(cookTime.totalMs).toBeGreaterThanOrEqual(480_000);
      expect(cookTime.totalMs).toBeLessThanOrEqual(900_000);
    }
  });

  test('taking an order moves its food from the queue to the grate', () => {
    const round = startRound();
    expect(takeFirstOrder(round)).toMatchObject({
      orders: [],
      items: [{ food: round.orders[0].food, state: 'cooking' }],
    });
  });

  test('an order keeps its rail slot when an earlier one is taken', () => {
    const round = takeFirstOrder(applyRoundEvent(startRound(), RING_BELL, 0));
    expect(round.orders).toMatchObject([{ slotIndex: 1 }]);
  });

  test('a full grate leaves the 13th order in the queue', () => {
    let round = startRound();
    for (let index = 0; index < 12; index += 1) {
      round = applyRoundEvent(takeFirstOrder(round), RING_BELL, 0);
    }
    round = takeFirstOrder(round);
    expect([round.items.length, round.orders.length]).toEqual([12, 1]);
    expect(round.outcomes.at(-1).kind).toBe('grill_full');
  });

  test('an order times out after 40 seconds and costs 30 once', () => {
    const round = startRound();
    const scores = [39_999, 40_000, 47_000].map((atMs) => getScore(advanceRound(round, atMs)));
    expect(scores).toEqual([0, -30, -30]);
  });
});

describe('items', () => {
  test.each([
    [4999, 0],
    [5000, 20],
    [8000, 20],
    [11_000, 20],
    [11_001, 0],
  ])('a flip at %i ms that is due at 8000 ms earns %i', (atMs, expectedScore) => {
    expect(getScore(tapItem(startItem(), [atMs]))).toBe(expectedScore);
  });

  test('an extra flip within the tolerance of a 5-second side earns nothing', () => {
    expect(getScore(tapItem(startItem({ sideMs: 150_000, flipsRequired: 3 }), [2200]))).toBe(0);
  });

  test('a double tap earns one bonus', () => {
    expect(getScore(tapItem(startItem(), [8000, 8100]))).toBe(20);
  });

  test('an extra flip forfeits the bonus of its side', () => {
    const round = tapItem(startItem(), [1000, 8000]);
    expect([round.items[0].side, getScore(round)]).toEqual([2, 0]);
  });

  test('the side after a forfeited bonus earns its own', () => {
    expect(getScore(tapItem(startItem({ flipsRequired: 3 }), [1000, 8000, 16_000]))).toBe(20);
  });

  test.each([16_000, 19_199])('a tap at %i ms serves the ready item for 100', (atMs) => {
    const round = tapItem(startItem(), [8000, atMs]);
    expect([round.items, getScore(round)]).toEqual([[], 120]);
  });

  test('a tap just before the ready window serves nothing', () => {
    const round = tapItem(startItem(), [8000, 15_999]);
    expect([round.items.length, getScore(round)]).toEqual([1, 20]);
  });

  test('an item burns at 120% of its time and costs 50 once', () => {
    const round = startItem();
    const scores = [19_199, 19_200, 30_000].map((atMs) => getScore(advanceRound(round, atMs)));
    expect(scores).toEqual([0, -50, -50]);
  });

  test('a tap clears a burnt item without further cost', () => {
    const round = tapItem(startItem(), [19_200]);
    expect([round.items, getScore(round)]).toEqual([[], -50]);
  });
});

describe('pause', () => {
  const pauseRound = () => applyRoundEvent(startItem(), { type: 'PAUSE' }, 7000);

  test('a paused round ignores taps and time', () => {
    const round = pauseRound();
    expect(tapItem(round, [8000, 500_000])).toBe(round);
  });

  test('resuming delays the end by the length of the pause', () => {
    const round = applyRoundEvent(pauseRound(), { type: 'RESUME' }, 67_000);
    expect(advanceRound(round, 239_999).state).toBe('playing');
    expect(advanceRound(round, 240_000).state).toBe('finished');
  });
});

describe('for any sequence of taps', () => {
  const stepArbitrary = fc.record({
    delayMs: fc.integer({ min: 0, max: 4000 }),
    type: fc.constantFrom('RING_BELL', 'TAKE_ORDER', 'TAP_ITEM', 'TAP_ITEM', 'TAP_ITEM'),
    targetIndex: fc.nat(11),
  });

  function buildEvent({ orders, items }, { type, targetIndex }) {
    const orderId = orders[targetIndex % orders.length]?.id;
    return { type, orderId, itemId: items[targetIndex % items.length]?.id };
  }

  /** Calls `checkStep(round, event, atMs)` before each event of `roundCount` random rounds. */
  function checkEveryStep(roundCount, checkStep) {
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 110, maxLength: 110 });
    const property = fc.property(fc.nat(), stepsArbitrary, (seed, steps) => {
      let round = startRound(seed);
      let atMs = 0;
      for (const step of steps) {
        atMs += step.delayMs;
        const event = buildEvent(round, step);
        checkStep(round, event, atMs);
        round = applyRoundEvent(round, event, atMs);
      }
    });
    fc.assert(property, { seed: 7, numRuns: roundCount });
  }

  test('the score is 100 × served + 20 × flip bonuses − 50 × burnt − 30 × timeouts', () => {
    checkEveryStep(20, (round, event, atMs) => {
      // The counts come from the items and orders, independently of the outcome log.
      const advancedRound = advanceRound(round, atMs);
      const countOverdone = ({ items }) => items.filter(({ state }) => state === 'overdone').length;
      const burntCount = countOverdone(advancedRound) - countOverdone(round);
      const timeoutCount = round.orders.filter(
        (order) => !advancedRound.orders.includes(order),
      ).length;

      const nextRound = applyRoundEvent(advancedRound, event, atMs);
      const previousItem = advancedRound.items.find(({ id }) => id === event.itemId);
      const nextItem = nextRound.items.find(({ id }) => id === event.itemId);
      const isServed = previousItem?.state === 'ready' && !nextItem;
      const hasBonus =
        nextItem?.side > previousItem?.side &&
        previousItem.totalElapsedMs === previousItem.sideStartElapsedMs &&
        Math.abs(
          nextItem.totalElapsedMs - previousItem.totalElapsedMs - previousItem.sideTargetMs,
        ) <= 90_000;

      expect(getScore(nextRound) - getScore(round)).toBe(
        100 * Number(isServed) + 20 * Number(hasBonus) - 50 * burntCount - 30 * timeoutCount,
      );
    });
  });

  test('nothing scores after 3 minutes', () => {
    checkEveryStep(2, (round, event, delayMs) => {
      const lastRound = advanceRound(round, ROUND_DURATION_MS - 1);
      const laterRound = applyRoundEvent(lastRound, event, ROUND_DURATION_MS + delayMs);
      expect([laterRound.state, getScore(laterRound)]).toEqual(['finished', getScore(lastRound)]);
    });
  });
});

test('a jump of the clock gives the same outcomes as continuous time', () => {
  let steppedRound = startItem();
  for (let atMs = 0; atMs <= 200_000; atMs += 70) steppedRound = advanceRound(steppedRound, atMs);
  expect(countOutcomes(steppedRound.outcomes, 'order_timeout')).toBeGreaterThan(5);
  expect(advanceRound(startItem(), 200_000).outcomes).toEqual(steppedRound.outcomes);
});
