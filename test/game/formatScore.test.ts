import { formatPoints, formatScore } from '../../src/game/formatScore';

test.each([
  [0, '0', '0'],
  [740, '740', '+740'],
  [10_860, '10,860', '+10,860'],
  [-350, '−350', '−350'],
  [-1200, '−1,200', '−1,200'],
])('%i is the score %s and the points %s', (value, expectedScore, expectedPoints) => {
  expect([formatScore(value), formatPoints(value)]).toEqual([expectedScore, expectedPoints]);
});
