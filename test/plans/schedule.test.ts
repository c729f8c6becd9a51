import fc from 'fast-check';
import { MINUTE_MS } from '../../src/core/duration';
import {
  computeDurationMs,
  computeSchedule,
  countPeakItems,
} from '../../src/plans/schedule/computeSchedule';

const buildStep = (cookMinutes, restMinutes = 0) => ({
  totalMs: cookMinutes * MINUTE_MS,
  restMs: restMinutes * MINUTE_MS,
});
const listOnMinutes = ({ entries }) => entries.map(({ onAtMs }) => onAtMs / MINUTE_MS);

const STEPS = [buildStep(20), buildStep(8, 5), buildStep(5)];
const stepsArbitrary = fc.array(
  fc.record({ totalMs: fc.integer({ min: 1, max: 7_200_000 }), restMs: fc.nat(1_800_000) }),
  { minLength: 1, maxLength: 15 },
);
const checkForAllSteps = (predicate) =>
  fc.assert(fc.property(stepsArbitrary, predicate), { seed: 1 });

describe('sequential mode', () => {
  it('lasts the sum of the cook and rest times', () => {
    expect(computeDurationMs('sequential', STEPS)).toBe(38 * MINUTE_MS);
  });

  it('starts each step when the previous one comes off, without waiting for its rest', () => {
    expect(listOnMinutes(computeSchedule('sequential', STEPS))).toEqual([0, 20, 28]);
  });

  it('never ends after its duration', () => {
    checkForAllSteps(
      (steps) =>
        computeSchedule('sequential', steps).dinnerAtMs <= computeDurationMs('sequential', steps),
    );
  });

  it('has one item on the grate at a time', () => {
    checkForAllSteps((steps) => countPeakItems(computeSchedule('sequential', steps).entries) === 1);
  });
});

describe('together mode', () => {
  it('starts each step its cook and rest time before the end', () => {
    expect(listOnMinutes(computeSchedule('together', STEPS))).toEqual([0, 7, 15]);
  });

  it('ends every rest at the end of its duration', () => {
    checkForAllSteps((steps) =>
      computeSchedule('together', steps).entries.every(
        ({ restedAtMs }) => restedAtMs === computeDurationMs('together', steps),
      ),
    );
  });

  it('does not count a resting step as an item on the grate', () => {
    const { entries } = computeSchedule('together', [buildStep(8, 5), buildStep(5)]);
    expect(countPeakItems(entries)).toBe(1);
  });
});
