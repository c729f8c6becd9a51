import { formatCountdown, formatOvertime } from '../../src/core/duration';

it.each([
  [240_000, '4:00'],
  [1, '0:01'],
  [-500, '0:00'],
  [3_600_000, '60:00'],
])('formats a countdown of %i ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

it('rounds overtime down', () => {
  expect(formatOvertime(45_999)).toBe('+0:45');
});
