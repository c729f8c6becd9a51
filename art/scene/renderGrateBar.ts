import type { Sharp } from 'sharp';
import { smoothStep } from '../common/interpolation';
import { addColors, scaleColor, type Rgb } from './color';
import { renderPixels } from './renderPixels';
import { sampleSeededFractalNoise } from './seededNoise';

const WIDTH = 48;
const HEIGHT = 1024;
const BAR_CENTER = 21.5;
const BAR_RADIUS = 9;
const STEEL: Rgb = [92, 85, 81];
const HIGHLIGHT: Rgb = [112, 106, 100];
const UNDERLIGHT: Rgb = [128, 46, 10];

export function renderGrateBar(): Sharp {
  return renderPixels(WIDTH, HEIGHT, (x, y) => {
    // -1 at the bar's left edge, 1 at its right edge.
    const offset = (x - BAR_CENTER) / BAR_RADIUS;
    const soot = smoothStep(0.35, 0.8, sampleSeededFractalNoise(x / 16, y / 22, 4));
    const diffuse = 0.2 + 0.7 * smoothStep(1, 0, Math.abs(offset + 0.28));
    const specular = smoothStep(0.3, 0, Math.abs(offset + 0.34));
    const rimLight = smoothStep(0.5, 1, offset) + 0.4 * smoothStep(-0.75, -1, offset);
    const reflection = addColors(
      scaleColor(STEEL, diffuse * (1 - 0.14 * soot)),
      scaleColor(HIGHLIGHT, specular * (0.8 - 0.26 * soot)),
    );
    const color = addColors(reflection, scaleColor(UNDERLIGHT, 0.75 * rimLight));

    const coverage = smoothStep(1.06, 0.94, Math.abs(offset));
    const shadow = 0.72 * smoothStep(1, 19, x) * smoothStep(WIDTH - 1, 27, x);
    const alpha = coverage + shadow * (1 - coverage);
    return { color: scaleColor(color, coverage), alpha };
  });
}
