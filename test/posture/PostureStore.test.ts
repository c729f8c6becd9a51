import { launchFoldableApp } from './launchFoldableApp';
import { buildFoldReading, FLAT_READING, HINGE_BOUNDS } from './readings';

/** Returns each posture that the store takes while every angle is held for `intervalMs`. */
async function recordPostures([initialAngle, ...angles], intervalMs) {
  const app = await launchFoldableApp(buildFoldReading(initialAngle));
  const store = app.services.posture;
  const postures = [store.get().posture];
  store.subscribe(() => {
    if (store.get().posture !== postures.at(-1)) postures.push(store.get().posture);
  });
  for (const angle of angles) await app.holdReading(buildFoldReading(angle), intervalMs);
  await app.advanceSeconds(5);
  return postures;
}

test('the first reading applies without debouncing', async () => {
  const app = await launchFoldableApp(buildFoldReading(90));
  expect(app.services.posture.get()).toEqual({ posture: 'l_shape', hingeBounds: HINGE_BOUNDS });
});

test.each([
  [699, 'flat'],
  [700, 'l_shape'],
])('%d ms after folding, the posture is %s', async (durationMs, expected) => {
  const app = await launchFoldableApp();
  await app.holdReading(buildFoldReading(90), durationMs);
  expect(app.services.posture.get().posture).toBe(expected);
});

test('readings of the pending posture do not restart the debounce interval', async () => {
  const app = await launchFoldableApp();
  for (const angle of [95, 90, 91, 89]) await app.holdReading(buildFoldReading(angle), 200);
  expect(app.services.posture.get().posture).toBe('l_shape');
});

describe.each([100, 2000])('with a reading every %d ms', (intervalMs) => {
  test.each([70, 110])('jitter around %d° changes the posture once', async (threshold) => {
    const angles = [-3, 3, -2, 2, -5, 5, 0].map((offset) => threshold + offset);
    expect(await recordPostures([180, ...angles], intervalMs)).toEqual(['flat', 'l_shape']);
  });
});

test.each([
  ['continuous', [10, 40, 70, 85, 100, 110, 140, 180], 120],
  ['three-step', [0, 90, 180], 600],
])('opening the phone past 90° on a %s sensor stays flat', async (_, angles, intervalMs) => {
  expect(await recordPostures(angles, intervalMs)).toEqual(['flat']);
});

test('new hinge bounds apply without debouncing', async () => {
  const app = await launchFoldableApp(buildFoldReading(90));
  const bounds = { ...HINGE_BOUNDS, y: 300, height: 40 };
  await app.holdReading(buildFoldReading(90, { bounds }), 0);
  expect(app.services.posture.get().hingeBounds).toEqual(bounds);
});

test('unfolding clears the hinge bounds', async () => {
  const app = await launchFoldableApp(buildFoldReading(90));
  await app.holdReading(FLAT_READING);
  expect(app.services.posture.get()).toEqual({ posture: 'flat', hingeBounds: null });
});
