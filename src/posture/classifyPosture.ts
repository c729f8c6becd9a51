import type { PostureReading } from './PostureSensor';

export type Posture = 'flat' | 'l_shape' | 'tent';

interface Range {
  min: number;
  max: number;
  /** How far a value may leave the range before the current posture ends. */
  hysteresis: number;
}

const L_SHAPE_DEGREES: Range = { min: 70, max: 110, hysteresis: 8 };
/** An inward-folding phone that stands on its edges and shows its outer display. */
const INWARD_TENT_DEGREES: Range = { min: 20, max: 150, hysteresis: 8 };
/** A 360° hinge, folded back past flat. */
const OUTWARD_TENT_DEGREES: Range = { min: 200, max: 340, hysteresis: 8 };
/** Gravity along the hinge: 0 when the hinge is level. */
const LEVEL_HINGE_GRAVITY: Range = { min: -0.2, max: 0.2, hysteresis: 0.15 };
/** Gravity out of the display: 0 when it is upright and 1 when it faces up. */
const TILTED_DISPLAY_GRAVITY: Range = { min: 0.2, max: 0.8, hysteresis: 0.15 };

function isInRange(value: number, { min, max, hysteresis }: Range, isCurrent: boolean): boolean {
  const margin = isCurrent ? hysteresis : 0;
  return value >= min - margin && value <= max + margin;
}

/** No platform reports this posture, so it is inferred from the angle and gravity. */
function isInwardTent(reading: PostureReading, angle: number, isCurrent: boolean): boolean {
  const { fold, gravity, isLandscape, isMultiWindow } = reading;
  if (fold !== null || gravity === null || isMultiWindow) return false;
  // The hinge runs along the outer display's long edge.
  const hingeGravity = isLandscape ? gravity.x : gravity.y;
  return (
    isInRange(angle, INWARD_TENT_DEGREES, isCurrent) &&
    isInRange(hingeGravity, LEVEL_HINGE_GRAVITY, isCurrent) &&
    isInRange(gravity.z, TILTED_DISPLAY_GRAVITY, isCurrent)
  );
}

/**
 * Returns the hinge angle in degrees and the posture of `reading`. The ranges of `currentPosture`
 * are wider, so that a value that jitters around a threshold does not alternate the result.
 */
export function classifyPosture(
  reading: PostureReading,
  currentPosture: Posture,
): { angle: number; posture: Posture } {
  const { angleDegrees, fold } = reading;
  const isHalfOpened = fold?.state === 'half_opened';
  const angle = angleDegrees ?? (isHalfOpened ? 90 : 180);

  const isLShape =
    isHalfOpened &&
    fold.orientation === 'horizontal' &&
    isInRange(angle, L_SHAPE_DEGREES, currentPosture === 'l_shape');
  if (isLShape) return { angle, posture: 'l_shape' };

  const wasTent = currentPosture === 'tent';
  const isTent =
    isInRange(angle, OUTWARD_TENT_DEGREES, wasTent) || isInwardTent(reading, angle, wasTent);
  return { angle, posture: isTent ? 'tent' : 'flat' };
}
