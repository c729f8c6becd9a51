import type { Sharp } from 'sharp';
import { createRandom, type Random } from '../../scripts/createRandom';
import { mixValues, smoothStep } from '../common/interpolation';
import { addColors, scaleColor, type Rgb } from './color';
import { computeDiffuseLight } from './computeDiffuseLight';
import { createLump, type LumpSurface } from './createLump';
import { renderPixels } from './renderPixels';
import { sampleSeededFractalNoise, sampleSeededNoise } from './seededNoise';

const SIZE = 1400;
const SHADOW_WIDTH = 26;
const ASH_TINT: Rgb = [236, 226, 222];

// Bottom to top. A lower layer is hotter and receives less light from above.
const LAYERS = [
  { minRadius: 14, maxRadius: 30, spacing: 0.85, exposure: 0.2, emissivity: 0.56 },
  { minRadius: 26, maxRadius: 58, spacing: 0.88, exposure: 0.75, emissivity: 0.2 },
  { minRadius: 34, maxRadius: 88, spacing: 0.76, exposure: 1, emissivity: 0.03 },
];

type Layer = (typeof LAYERS)[number];

interface Circle {
  x: number;
  y: number;
  radius: number;
}

/** Dart throwing from the largest radius to the smallest, so that small lumps fill the gaps. */
function packCircles(getRandom: Random, layer: Layer): Circle[] {
  const attemptCount = 12000;
  const circles: Circle[] = [];
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const radius = mixValues(layer.maxRadius, layer.minRadius, (attempt / attemptCount) ** 0.55);
    const x = Math.round(getRandom(0, SIZE));
    const y = Math.round(getRandom(0, SIZE));
    const isFree = circles.every(
      (other) => Math.hypot(other.x - x, other.y - y) > (other.radius + radius) * layer.spacing,
    );
    if (isFree) circles.push({ x, y, radius });
  }
  return circles.reverse();
}

function paintLump(surfaces: LumpSurface[], getRandom: Random, circle: Circle, layer: Layer): void {
  const lump = createLump(getRandom, circle.radius);
  const extent = Math.ceil(circle.radius * 1.6 + SHADOW_WIDTH);
  for (let y = circle.y - extent; y < circle.y + extent; y++) {
    for (let x = Math.max(0, circle.x - extent); x < Math.min(SIZE, circle.x + extent); x++) {
      const target = surfaces[y * SIZE + x];
      if (!target) continue;
      const edgeDistance = lump.getEdgeDistance(x - circle.x, y - circle.y);
      if (edgeDistance < -SHADOW_WIDTH) continue;
      // A crevice next to a lump is shaded from above and retains more heat.
      const occlusion = smoothStep(-SHADOW_WIDTH, 4, edgeDistance);
      target.albedo *= 1 - 0.8 * occlusion;
      target.emissivity +=
        0.2 * occlusion * smoothStep(0, 0.4, target.emissivity) * (1 - target.emissivity);

      const coverage = smoothStep(-1, 1, edgeDistance);
      if (coverage === 0) continue;
      const surface = lump.getSurface(x - circle.x, y - circle.y, edgeDistance);
      const emissivity = mixValues(layer.emissivity, 1, surface.emissivity * 0.85);
      target.height = mixValues(target.height, surface.height, coverage);
      target.albedo = mixValues(target.albedo, surface.albedo * layer.exposure, coverage);
      target.emissivity = mixValues(target.emissivity, emissivity, coverage);
    }
  }
}

/** 1 at the centre of the image, 0 in its corners. */
function getRadialFalloff(x: number, y: number): number {
  return smoothStep(0.74, 0.12, Math.hypot(x / SIZE - 0.5, y / SIZE - 0.5));
}

function getHeat(x: number, y: number): number {
  const variation = smoothStep(0.15, 0.85, sampleSeededNoise(x / 190, y / 190, 12));
  const mottling = 0.8 + 0.4 * sampleSeededFractalNoise(x / 15, y / 15, 13);
  return mottling * mixValues(0.6, 1.05, variation) * mixValues(0.4, 1, getRadialFalloff(x, y));
}

/** Approximates black-body colour: black at `temperature` 0, then red, and orange-yellow at 1. */
function getEmberColor(temperature: number): Rgb {
  return [
    255 * smoothStep(-0.05, 0.95, temperature),
    30 * temperature + 122 * temperature ** 2.5,
    36 * temperature ** 3,
  ];
}

export async function renderCoals(): Promise<Sharp> {
  const getRandom = createRandom(11);
  const surfaces = Array.from({ length: SIZE * SIZE }, (_, index) => ({
    height: 0,
    albedo: 0,
    emissivity: 0.7 + 0.5 * sampleSeededFractalNoise((index % SIZE) / 24, index / SIZE / 24, 1),
  }));
  for (const layer of LAYERS) {
    for (const circle of packCircles(getRandom, layer))
      paintLump(surfaces, getRandom, circle, layer);
  }

  const clampCoordinate = (value: number) => Math.min(SIZE - 1, Math.max(0, value));
  const getSurface = (x: number, y: number) =>
    surfaces[clampCoordinate(y) * SIZE + clampCoordinate(x)]!;
  const getHeight = (x: number, y: number) => getSurface(x, y).height;
  const getEmission = (x: number, y: number) =>
    getEmberColor(getSurface(x, y).emissivity * getHeat(x, y));

  const bloom = await renderPixels(SIZE, SIZE, (x, y) => ({
    color: getEmission(x, y),
    alpha: 0.65,
  }))
    .blur(15)
    .png()
    .toBuffer();

  return renderPixels(SIZE, SIZE, (x, y) => {
    const light =
      (0.16 + 0.8 * computeDiffuseLight(getHeight, x, y) ** 1.5) *
      mixValues(0.4, 1, getRadialFalloff(x, y));
    const reflection = scaleColor(ASH_TINT, getSurface(x, y).albedo * light);
    return { color: addColors(reflection, scaleColor(getEmission(x, y), 0.82)), alpha: 1 };
  }).composite([{ input: bloom, blend: 'screen' }]);
}
