import type { Sharp } from 'sharp';
import { addColors, scaleColor, type Rgb } from './color';
import { computeDiffuseLight } from './computeDiffuseLight';
import { createLump, type LumpSurface } from './createLump';
import { createRandom, type Random } from './createRandom';
import { interpolateLinear, smoothStep } from './interpolation';
import { sampleFractalNoise, sampleNoise } from './noise';
import { renderPixels } from './renderPixels';

const SIZE = 1400;
const SHADOW_WIDTH = 26;
const ASH_TINT: Rgb = [236, 226, 222];
const OUT_OF_BOUNDS: LumpSurface = { height: 0, albedo: 0, emissivity: 0 };

// Bottom to top. A lower layer is hotter and receives less light from above.
const LAYERS = [
  { minRadius: 16, maxRadius: 34, spacing: 0.85, exposure: 0.1, emissivity: 0.66 },
  { minRadius: 34, maxRadius: 62, spacing: 0.9, exposure: 0.5, emissivity: 0.3 },
  { minRadius: 40, maxRadius: 84, spacing: 1, exposure: 1, emissivity: 0 },
];

type Layer = (typeof LAYERS)[number];

interface Circle {
  x: number;
  y: number;
  radius: number;
}

/** Dart throwing from the largest radius to the smallest, so that small lumps fill the gaps. */
function packCircles(random: Random, layer: Layer): Circle[] {
  const attemptCount = 5000;
  const circles: Circle[] = [];
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const radius = interpolateLinear(
      layer.maxRadius,
      layer.minRadius,
      (attempt / attemptCount) ** 0.4,
    );
    const x = Math.round(random(0, SIZE));
    const y = Math.round(random(0, SIZE));
    const isFree = circles.every(
      (other) => Math.hypot(other.x - x, other.y - y) > (other.radius + radius) * layer.spacing,
    );
    if (isFree) circles.push({ x, y, radius });
  }
  return circles.reverse();
}

function paintLump(surfaces: LumpSurface[], random: Random, circle: Circle, layer: Layer): void {
  const lump = createLump(random, circle.radius);
  const extent = Math.ceil(circle.radius * 1.6 + SHADOW_WIDTH);
  for (let y = circle.y - extent; y < circle.y + extent; y++) {
    for (let x = Math.max(0, circle.x - extent); x < Math.min(SIZE, circle.x + extent); x++) {
      const target = surfaces[y * SIZE + x];
      if (!target) continue;
      const edgeDistance = lump.getEdgeDistance(x - circle.x, y - circle.y);
      // A crevice next to a lump is shaded from above and retains more heat.
      const occlusion = smoothStep(-SHADOW_WIDTH, 4, edgeDistance);
      target.albedo *= 1 - 0.8 * occlusion;
      target.emissivity += 0.24 * occlusion * (1 - target.emissivity);

      const coverage = smoothStep(-1, 1, edgeDistance);
      if (coverage === 0) continue;
      const surface = lump.getSurface(x - circle.x, y - circle.y, edgeDistance);
      const emissivity = interpolateLinear(layer.emissivity, 1, surface.emissivity * 0.85);
      target.height = interpolateLinear(target.height, surface.height, coverage);
      target.albedo = interpolateLinear(target.albedo, surface.albedo * layer.exposure, coverage);
      target.emissivity = interpolateLinear(target.emissivity, emissivity, coverage);
    }
  }
}

/** 1 at the centre of the image, 0 in its corners. */
function getRadialFalloff(x: number, y: number): number {
  return smoothStep(0.74, 0.12, Math.hypot(x / SIZE - 0.5, y / SIZE - 0.5));
}

function getHeat(x: number, y: number): number {
  const variation = smoothStep(0.15, 0.85, sampleNoise(x / 190, y / 190, 12));
  return (
    interpolateLinear(0.6, 1.08, variation) * interpolateLinear(0.4, 1, getRadialFalloff(x, y))
  );
}

/** Approximates black-body colour: black at `temperature` 0, then red, and orange-yellow at 1. */
function getEmberColor(temperature: number): Rgb {
  return [255 * smoothStep(0, 0.95, temperature), 150 * temperature ** 3, 44 * temperature ** 4];
}

export async function renderCoals(): Promise<Sharp> {
  const random = createRandom(11);
  const surfaces = Array.from({ length: SIZE * SIZE }, (_, index) => ({
    height: 0,
    albedo: 0,
    emissivity: 0.7 + 0.5 * sampleFractalNoise((index % SIZE) / 24, index / SIZE / 24, 1),
  }));
  for (const layer of LAYERS) {
    for (const circle of packCircles(random, layer)) paintLump(surfaces, random, circle, layer);
  }

  const getSurface = (x: number, y: number) => surfaces[y * SIZE + x] ?? OUT_OF_BOUNDS;
  const getHeight = (x: number, y: number) => getSurface(x, y).height;
  const getEmission = (x: number, y: number) =>
    getEmberColor(getSurface(x, y).emissivity * getHeat(x, y));

  const bloom = await renderPixels(SIZE, SIZE, (x, y) => ({ color: getEmission(x, y), alpha: 0.4 }))
    .blur(14)
    .png()
    .toBuffer();

  return renderPixels(SIZE, SIZE, (x, y) => {
    const light =
      (0.16 + 0.9 * computeDiffuseLight(getHeight, x, y) ** 1.5) *
      interpolateLinear(0.4, 1, getRadialFalloff(x, y));
    const reflection = scaleColor(ASH_TINT, getSurface(x, y).albedo * light);
    return { color: addColors(reflection, scaleColor(getEmission(x, y), 0.88)), alpha: 1 };
  }).composite([{ input: bloom, blend: 'screen' }]);
}
