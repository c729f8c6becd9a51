import { clamp } from '../../core/clamp';
import type { Units } from '../../settings/units';

/** The dial is drawn in a square of this side, with the origin at its centre. */
export const DIAL_SIDE = 200;
export const DIAL_VIEW_BOX = `${-DIAL_SIDE / 2} ${-DIAL_SIDE / 2} ${DIAL_SIDE} ${DIAL_SIDE}`;

const SWEEP_DEGREES = 240;

const SCALES = {
  C: { min: 0, max: 100, tickStep: 2, labelStep: 20 },
  F: { min: 20, max: 220, tickStep: 5, labelStep: 40 },
};

/** Returns the angle of `temperature`, given in `units`, in degrees clockwise from the top. */
export function getDialAngle(temperature: number, units: Units): number {
  const { min, max } = SCALES[units];
  return SWEEP_DEGREES * (clamp((temperature - min) / (max - min), 0, 1) - 0.5);
}

export const REST_ANGLE = -SWEEP_DEGREES / 2;

export function getDialPoint(angle: number, radius: number) {
  const radians = (angle * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

export function listDialTicks(units: Units) {
  const { min, max, tickStep, labelStep } = SCALES[units];
  return Array.from({ length: (max - min) / tickStep + 1 }, (_, index) => {
    const offset = index * tickStep;
    return {
      temperature: min + offset,
      angle: getDialAngle(min + offset, units),
      isMajor: offset % (labelStep / 2) === 0,
      hasLabel: offset % labelStep === 0,
    };
  });
}
