export const HINGE_BOUNDS = { x: 0, y: 320, width: 320, height: 0 };

export const NO_HINGE_READING = {
  angleDegrees: null,
  fold: null,
  gravity: null,
  isLandscape: false,
  isMultiWindow: false,
};

/** A window that a half-opened, horizontal fold crosses. */
export function buildFoldReading(angleDegrees, foldOverrides = {}) {
  const fold = { state: 'half_opened', orientation: 'horizontal', bounds: HINGE_BOUNDS };
  return { ...NO_HINGE_READING, angleDegrees, fold: { ...fold, ...foldOverrides } };
}

/** The outer display of an inward-folding phone that stands on its edges. */
export function buildTentReading(overrides = {}) {
  const gravity = { x: 0, y: 0.9, z: 0.5 };
  return { ...NO_HINGE_READING, angleDegrees: 60, gravity, isLandscape: true, ...overrides };
}

export const FLAT_READING = buildFoldReading(180, { state: 'flat' });
