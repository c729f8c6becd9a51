import type { Sharp } from 'sharp';
import { smoothStep } from '../common/interpolation';
import { addColors, mixColors, scaleColor, type Rgb } from './color';
import { renderPixels } from './renderPixels';
import { sampleSeededNoise } from './seededNoise';

const SIZE = 768;
const CENTER = (SIZE - 1) / 2;
// Radii are fractions of the dial's radius.
const FACE_RADIUS = 0.87;
const BEZEL_INNER_RADIUS = 0.895;
const EDGE_WIDTH = 1.5 / CENTER;
const STEEL: Rgb = [214, 209, 203];
const FIRELIGHT: Rgb = [120, 34, -24];
const GASKET: Rgb = [32, 26, 22];
const FACE_CENTER: Rgb = [255, 250, 239];
const FACE_EDGE: Rgb = [232, 218, 194];

function shadeFace(x: number, y: number): Rgb {
  const color = mixColors(FACE_CENTER, FACE_EDGE, smoothStep(0.45, 0.95, Math.hypot(x, y)));
  const bezelShadow = smoothStep(0.78, 0.94, Math.hypot(x - 0.015, y - 0.04));
  return scaleColor(color, 1 - 0.3 * bezelShadow);
}

function shadeBezel(x: number, y: number): Rgb {
  const radius = Math.hypot(x, y);
  const bezelFraction = (radius - BEZEL_INNER_RADIUS) / (1 - BEZEL_INNER_RADIUS);
  const profile = 0.62 + 0.48 * Math.sin(Math.PI * bezelFraction);
  const anisotropy = 0.72 + 0.26 * Math.cos(2 * Math.atan2(y, x) - 1.9) - 0.14 * y;
  const brushing = 0.94 + 0.12 * sampleSeededNoise(radius * 260, x + y, 3);
  return addColors(
    scaleColor(STEEL, profile * anisotropy * brushing),
    scaleColor(FIRELIGHT, smoothStep(0.3, 1, y) * bezelFraction),
  );
}

/** A thermometer's bezel and blank face. The app draws the scale, which depends on the units. */
export function renderDial(): Sharp {
  return renderPixels(SIZE, SIZE, (pixelX, pixelY) => {
    const x = pixelX / CENTER - 1;
    const y = pixelY / CENTER - 1;
    const getCoverage = (radius: number) =>
      smoothStep(radius, radius - EDGE_WIDTH, Math.hypot(x, y));
    const frame = mixColors(shadeBezel(x, y), GASKET, getCoverage(BEZEL_INNER_RADIUS));
    return {
      color: mixColors(frame, shadeFace(x, y), getCoverage(FACE_RADIUS)),
      alpha: getCoverage(1),
    };
  });
}
