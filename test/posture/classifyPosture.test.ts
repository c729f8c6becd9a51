import { classifyPosture } from '../../src/posture/classifyPosture';
import { buildFoldReading, buildTentReading, FLAT_READING, NO_HINGE_READING } from './readings';

const getPosture = (reading, currentPosture = 'flat') =>
  classifyPosture(reading, currentPosture).posture;

describe('a continuous angle', () => {
  test.each([
    [69, 'flat'],
    [70, 'l_shape'],
    [110, 'l_shape'],
    [111, 'flat'],
  ])('%d° is %s', (angle, posture) => {
    expect(classifyPosture(buildFoldReading(angle), 'flat')).toEqual({ angle, posture });
  });

  test.each([
    [61, 'flat'],
    [62, 'l_shape'],
    [118, 'l_shape'],
    [119, 'flat'],
  ])('from l_shape, %d° is %s', (angle, expected) => {
    expect(getPosture(buildFoldReading(angle), 'l_shape')).toBe(expected);
  });

  test('a vertical fold at 90° is flat', () => {
    expect(getPosture(buildFoldReading(90, { orientation: 'vertical' }))).toBe('flat');
  });
});

describe('a sensor that reports only 0, 90 and 180', () => {
  test.each([
    ['0 on the outer display', 'flat', buildTentReading({ angleDegrees: 0 })],
    ['90 on the outer display', 'tent', buildTentReading({ angleDegrees: 90 })],
    ['90 on the inner display', 'l_shape', buildFoldReading(90)],
    ['180 on the inner display', 'flat', FLAT_READING],
  ])('%s is %s', (_, expected, reading) => {
    expect(getPosture(reading)).toBe(expected);
  });
});

describe('a folding feature without a sensor', () => {
  test.each([
    ['half_opened', { angle: 90, posture: 'l_shape' }],
    ['flat', { angle: 180, posture: 'flat' }],
  ])('%s is %j', (state, expected) => {
    expect(classifyPosture(buildFoldReading(null, { state }), 'flat')).toEqual(expected);
  });
});

describe('a hinge from 0° to 360°', () => {
  test.each([
    [199, 'flat'],
    [200, 'tent'],
    [340, 'tent'],
    [360, 'flat'],
  ])('%d° on one display is %s', (angleDegrees, expected) => {
    expect(getPosture({ ...NO_HINGE_READING, angleDegrees })).toBe(expected);
  });

  test.each([
    [90, 'l_shape'],
    [270, 'tent'],
  ])('%d° across both displays is %s', (angleDegrees, expected) => {
    expect(getPosture(buildFoldReading(angleDegrees))).toBe(expected);
  });
});

test('a device without a hinge is flat', () => {
  expect(classifyPosture(NO_HINGE_READING, 'flat')).toEqual({ angle: 180, posture: 'flat' });
});

describe('the tent posture of an inward fold', () => {
  test('is detected with rotation locked to portrait', () => {
    const gravity = { x: -0.9, y: 0, z: 0.5 };
    expect(getPosture(buildTentReading({ isLandscape: false, gravity }))).toBe('tent');
  });

  test.each([
    ['the display faces up', { gravity: { x: 0, y: 0, z: 1 } }],
    ['the display is upright', { gravity: { x: 0, y: 1, z: 0 } }],
    ['the hinge is not level', { gravity: { x: 0.6, y: 0.6, z: 0.5 } }],
    ['the phone is held in portrait', { isLandscape: false }],
    ['the app is in multi-window mode', { isMultiWindow: true }],
    ['gravity is not reported', { gravity: null }],
  ])('is not detected when %s', (_, overrides) => {
    expect(getPosture(buildTentReading(overrides))).toBe('flat');
  });

  test('continues when gravity leaves its range by one step', () => {
    const reading = buildTentReading({ gravity: { x: 0.3, y: 0.9, z: 0.1 } });
    expect(getPosture(reading, 'tent')).toBe('tent');
  });
});
