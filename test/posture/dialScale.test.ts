import { getDialAngle, listDialTicks } from '../../src/posture/thermometer/dialScale';

test.each([
  [0, 'C', -120],
  [50, 'C', 0],
  [100, 'C', 120],
  [130, 'C', 120],
  [120, 'F', 0],
  [170, 'F', 60],
])('%d °%s lies at %d°', (temperature, units, expected) => {
  expect(getDialAngle(temperature, units)).toBe(expected);
});

test.each([
  ['C', [0, 20, 40, 60, 80, 100]],
  ['F', [20, 60, 100, 140, 180, 220]],
])('the °%s scale has the labels %j', (units, expected) => {
  const labelledTicks = listDialTicks(units).filter(({ hasLabel }) => hasLabel);
  expect(labelledTicks.map(({ temperature }) => temperature)).toEqual(expected);
});
