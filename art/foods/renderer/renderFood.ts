import sharp from 'sharp';
import type { DrawFood, Material } from '../toolkit/FoodLayer';
import { buildSurface, type Surface } from './buildSurface';
import { createCanvas } from './createCanvas';
import { blurField, createField } from './fields';
import { createBurntFinish, createCookedFinish, createRawFinish } from './finishes';
import { layOutFood } from './layOutFood';
import { lightSurface } from './lightSurface';
import { rasterizeColor } from './rasterize';

export const FOOD_STATES = ['raw', 'cooked', 'burnt'] as const;

const IMAGE_WIDTH = 600;
const IMAGE_HEIGHT = 450;
const SUPERSAMPLING = 2;
const SHADOW_OPACITY = 0.72;
const MAX_SHADOW_RADIUS = 11;

function computeShadow({ viewport, coverage }: Surface, { bevel, thickness }: Material) {
  const radius = Math.round(Math.min(MAX_SHADOW_RADIUS, 3 + 0.4 * (bevel + thickness)));
  const blurred = blurField(coverage, viewport, radius);
  const indexOffset = radius * viewport.width + Math.round(radius / 3);
  return createField(
    viewport,
    (index) => SHADOW_OPACITY * blurred[Math.max(0, index - indexOffset)]!,
  );
}

/**
 * Renders a food to one WebP image per state. Lighting is computed on floating-point height maps,
 * because SVG lighting filters read 8-bit heights, which shows as banding in glossy highlights.
 */
export async function renderFood(drawFood: DrawFood) {
  const width = IMAGE_WIDTH * SUPERSAMPLING;
  const height = IMAGE_HEIGHT * SUPERSAMPLING;
  const rawLayers = drawFood((rawColor) => rawColor);
  const cookedLayers = drawFood((_, cookedColor) => cookedColor);
  const { frame, viewports } = await layOutFood(rawLayers, width, height);
  const targets = FOOD_STATES.map((state) => ({ state, canvas: createCanvas(frame) }));

  for (const [index, viewport] of viewports.entries()) {
    const rawLayer = rawLayers[index]!;
    const cookedLayer = cookedLayers[index]!;
    const [surface, rawPixels, cookedPixels] = await Promise.all([
      buildSurface(rawLayer, viewport),
      rasterizeColor(rawLayer, viewport),
      rasterizeColor(cookedLayer, viewport),
    ]);
    const raw = createRawFinish(surface, rawLayer, rawPixels);
    const cooked = createCookedFinish(surface, cookedLayer, cookedPixels);
    const finishes = { raw, cooked, burnt: createBurntFinish(surface, cookedLayer, cooked) };
    const shadow = computeShadow(surface, rawLayer.material);
    for (const { state, canvas } of targets) {
      canvas.paintLayer(surface, shadow, lightSurface(surface, finishes[state]));
    }
  }

  return targets.map(({ state, canvas }) => ({
    state,
    image: sharp(canvas.readPixels(), { raw: { width, height, channels: 4 } })
      .resize(IMAGE_WIDTH, IMAGE_HEIGHT)
      .webp({ quality: 67, alphaQuality: 72, effort: 5, smartSubsample: true }),
  }));
}
