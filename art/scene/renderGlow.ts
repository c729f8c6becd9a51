import type { Sharp } from 'sharp';
import { createRandom } from '../../scripts/createRandom';
import { smoothStep } from '../common/interpolation';
import { renderPixels } from './renderPixels';

const SIZE = 512;
const RADIUS = (SIZE - 1) / 2;
const PEAK_ALPHA = 0.6;

export function renderGlow(): Sharp {
  const getRandom = createRandom(5);
  return renderPixels(SIZE, SIZE, (x, y) => {
    const falloff = smoothStep(RADIUS, 0, Math.hypot(x - RADIUS, y - RADIUS)) ** 1.4;
    // Dither prevents banding. Below half a quantization step, it leaves alpha 0 unchanged.
    const dither = getRandom(-0.49, 0.49) / 255;
    return { color: [255, 96, 20], alpha: PEAK_ALPHA * falloff + dither };
  });
}
