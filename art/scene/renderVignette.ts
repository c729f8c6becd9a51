import type { Sharp } from 'sharp';
import { renderPixels } from './renderPixels';

const SIZE = 256;

/** Fraction of light that passes the two walls of one axis at `coordinate`. */
function getTransmittance(coordinate: number): number {
  const centerDistance = Math.abs((2 * coordinate) / (SIZE - 1) - 1);
  return 1 - 0.3 * centerDistance ** 4 - 0.5 * centerDistance ** 16;
}

export function renderVignette(): Sharp {
  return renderPixels(SIZE, SIZE, (x, y) => ({
    color: [6, 3, 2],
    alpha: 1 - getTransmittance(x) * getTransmittance(y),
  }));
}
