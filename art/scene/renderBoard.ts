import type { Sharp } from 'sharp';
import { createRandom } from '../../scripts/createRandom';
import { smoothStep } from '../common/interpolation';
import { rasterizeSvg } from '../common/rasterizeSvg';
import { mixColors, scaleColor, type Rgb } from './color';
import { computeDiffuseLight } from './computeDiffuseLight';
import { drawRosemary } from './drawRosemary';
import { renderPixels, type Pixel } from './renderPixels';
import { sampleSeededFractalNoise, sampleSeededNoise } from './seededNoise';

const WIDTH = 1000;
const HEIGHT = 700;
const MARGIN = 36;
const CORNER_RADIUS = 96;
const GROOVE_INSET = 46;
const STAVE_HEIGHT = (HEIGHT - 2 * MARGIN) / 4;
const EARLYWOOD: Rgb = [220, 168, 108];
const LATEWOOD: Rgb = [128, 76, 36];

/** Signed distance to the board's outline, positive inside. */
function getEdgeDistance(x: number, y: number): number {
  const cornerX = Math.abs(x - WIDTH / 2) - (WIDTH / 2 - MARGIN - CORNER_RADIUS);
  const cornerY = Math.abs(y - HEIGHT / 2) - (HEIGHT / 2 - MARGIN - CORNER_RADIUS);
  return CORNER_RADIUS - Math.hypot(Math.max(cornerX, 0), Math.max(cornerY, 0));
}

function getGrooveDepth(x: number, y: number): number {
  return smoothStep(13, 0, Math.abs(getEdgeDistance(x, y) - GROOVE_INSET));
}

function getHeight(x: number, y: number): number {
  return 16 * smoothStep(-14, 15, getEdgeDistance(x, y)) - 4.5 * getGrooveDepth(x, y);
}

function getWoodColor(x: number, y: number): Rgb {
  const stavePosition = (y - MARGIN) / STAVE_HEIGHT;
  const seed = 20 + 10 * Math.floor(stavePosition);
  // A stave is a plane through cylindrical growth rings; its varying depth forms the arches.
  const across = (stavePosition % 1) * STAVE_HEIGHT - 170 * sampleSeededNoise(x / 1100, 0, seed);
  const depth = 30 + 0.06 * x + 44 * sampleSeededNoise(x / 460, 0, seed + 1);
  const ringRadius =
    Math.hypot(across, depth) + 9 * sampleSeededFractalNoise(x / 170, y / 26, seed + 2);
  const ringPhase = (ringRadius / 11) % 1;
  const ring = smoothStep(0.2, 0.85, ringPhase) * smoothStep(1, 0.85, ringPhase);
  const pores = smoothStep(0.55, 0.95, sampleSeededNoise(x / 22, y / 1.4, seed + 3));
  const tone = sampleSeededNoise(ringRadius / 46, 0, seed + 4);
  const joint = smoothStep(0.012, 0, Math.abs(stavePosition - Math.round(stavePosition)));
  return mixColors(EARLYWOOD, LATEWOOD, 0.24 * ring + 0.14 * pores + 0.5 * tone + 0.25 * joint);
}

function shadeBoard(x: number, y: number): Pixel {
  const coverage = smoothStep(-1, 1, getEdgeDistance(x, y));
  const shadow = 0.7 * smoothStep(-24, 14, getEdgeDistance(x - 3, y - 11));
  const spotlight = 1.04 - 0.26 * smoothStep(100, 760, Math.hypot(x - 400, y - 250));
  const light =
    (0.38 + 0.85 * computeDiffuseLight(getHeight, x, y)) * (1 - 0.16 * getGrooveDepth(x, y));
  return {
    color: scaleColor(getWoodColor(x, y), light * spotlight * coverage),
    alpha: coverage + shadow * (1 - coverage),
  };
}

export async function renderBoard(): Promise<Sharp> {
  const getRandom = createRandom(3);
  const garnish = rasterizeSvg(
    WIDTH,
    HEIGHT,
    `<filter id="shadow" filterUnits="userSpaceOnUse"><feDropShadow dx="3" dy="6" stdDeviation="4" flood-color="#241002" flood-opacity=".65"/></filter>
    <g filter="url(#shadow)">
      <g transform="translate(738 612) rotate(-58)">${drawRosemary(getRandom, 120)}</g>
      <g transform="translate(676 634) rotate(-18)">${drawRosemary(getRandom, 262)}</g>
    </g>`,
  );
  return renderPixels(WIDTH, HEIGHT, shadeBoard).composite([
    { input: await garnish.png().toBuffer() },
  ]);
}
