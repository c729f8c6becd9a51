import type { Sharp } from 'sharp';
import { smoothStep } from '../common/interpolation';
import { addColors, scaleColor, type Rgb } from './color';
import { renderPixels } from './renderPixels';
import { sampleSeededFractalNoise, sampleSeededNoise } from './seededNoise';

const WIDTH = 1280;
const HEIGHT = 860;
const ENAMEL: Rgb = [21, 19, 18];
const SHEEN: Rgb = [56, 53, 51];
const SPECKLE: Rgb = [40, 38, 36];
const FIRELIGHT: Rgb = [92, 30, 4];

/** The inside of a lid: speckled enamel with streaks of soot, lit by the fire from below. */
export function renderLid(): Sharp {
  return renderPixels(WIDTH, HEIGHT, (x, y) => {
    const sheen = smoothStep(0.42, 0, Math.hypot(x / WIDTH - 0.5, 0.7 * (y / HEIGHT - 0.24)));
    const speckle = smoothStep(0.8, 0.92, sampleSeededNoise(x / 2.6, y / 2.6, 2));
    const soot = smoothStep(0.3, 0.85, sampleSeededFractalNoise(x / 130, y / 340, 7));
    const firelight = (y / HEIGHT) ** 3.6;
    const reflection = [
      scaleColor(SHEEN, sheen),
      scaleColor(SPECKLE, speckle),
      scaleColor(FIRELIGHT, firelight * (1 + speckle)),
    ].reduce(addColors, ENAMEL);
    return { color: scaleColor(reflection, 1 - 0.3 * soot), alpha: 1 };
  });
}
