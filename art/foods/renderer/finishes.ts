import type { FoodLayer, Sear } from '../toolkit/FoodLayer';
import { movePoint } from '../toolkit/paths';
import { createDrawingField, type Surface } from './buildSurface';
import { blurField, createField } from './fields';
import { mixValues, smoothStep } from './interpolation';
import { sampleCellBorderDistance, sampleFractalNoise, sampleNoise } from './noise';

/** Unlit appearance of a layer in one state. */
export interface Finish {
  /** Red, green and blue fields, from 0 to 1. */
  channels: Float32Array[];
  height: Float32Array;
  gloss: number;
  /** Intensity of ember light. */
  emission?: Float32Array;
}

/** Absorbance of crust per RGB channel: a deeper crust goes from gold through brown to black. */
const CRUST_ABSORBANCE = [0.58, 1.02, 1.6];
const CHAR_COLOR = [0.095, 0.055, 0.04];
const ASH_COLOR = [0.56, 0.54, 0.52];
const CRACK_CELL_SIZE = 46;

/** Skips the pixels outside the silhouette, where noise would be computed for nothing. */
function createCoveredField(
  { viewport, coverage }: Surface,
  getValue: (index: number, x: number, y: number) => number,
): Float32Array {
  return createDrawingField(viewport, (index, x, y) =>
    coverage[index] ? getValue(index, x, y) : 0,
  );
}

function computeSearDepth(surface: Surface, { angles, spacing, width, intensity }: Sear) {
  const normals = angles.map((angle) => movePoint([0, 0], angle, 1 / spacing));
  return createCoveredField(surface, (index, x, y) => {
    const prominence = surface.prominence[index]!;
    const pressure = 1 + 0.5 * sampleNoise(x / 60 + 9, y / 60);
    const raggedness = 3.2 * sampleFractalNoise(x / 8, y / 8) - 1.6 * prominence;
    // The height offset bends the bars around rounded food.
    const projectedY = y + 0.7 * surface.baseHeight[index]!;
    const halfWidth = (width / 2) * pressure;
    let depth = 0;
    for (const normal of normals) {
      const phase = x * normal[0] + projectedY * normal[1];
      const distance = Math.abs(phase - Math.round(phase)) * spacing + raggedness;
      const core = smoothStep(halfWidth + 4, halfWidth - 7, distance) * (1 - 0.1 * raggedness);
      const halo = smoothStep(halfWidth * 2.7, halfWidth * 0.5, distance);
      depth = Math.max(depth, 2.5 * core + 0.7 * halo);
    }
    const contact =
      smoothStep(-2, 9, surface.edgeDistance[index]!) * smoothStep(-3.5, -0.3, prominence);
    return depth * contact * pressure * intensity;
  });
}

export function createRawFinish(surface: Surface, layer: FoodLayer, pixels: Buffer): Finish {
  const { viewport, sourceIndices, edgeDistance } = surface;
  const mottle = createCoveredField(
    surface,
    (index, x, y) => sampleFractalNoise(x / 52 + 5, y / 40) + 0.1 * surface.prominence[index]!,
  );
  const channels = [0, 1, 2].map((channel) => {
    const flat = createField(
      viewport,
      (index) => pixels[sourceIndices[index]! * 3 + channel]! / 255,
    );
    // Extrusion stretches every speck on the edge into a stripe, which the blur removes.
    const wall = blurField(flat, viewport, 5 * viewport.scale);
    return createField(viewport, (index) => {
      const value = mixValues(flat[index]!, wall[index]!, smoothStep(0, -8, edgeDistance[index]!));
      return value + 0.62 * mottle[index]! * value * (1 - value);
    });
  });
  return { channels, height: surface.height, gloss: layer.material.gloss * 0.9 };
}

export function createCookedFinish(surface: Surface, layer: FoodLayer, pixels: Buffer): Finish {
  const { browning, gloss } = layer.material;
  const searDepth = layer.sear
    ? computeSearDepth(surface, layer.sear)
    : new Float32Array(surface.height.length);
  const crustDepth = createCoveredField(surface, (index, x, y) => {
    const patches =
      sampleFractalNoise(x / 55 + 21, y / 55) + 0.45 * sampleFractalNoise(x / 9, y / 9);
    const edge = smoothStep(24, 0, Math.abs(surface.edgeDistance[index]! - 3));
    const exposure = 0.75 * patches + 0.5 * edge + 0.26 * surface.prominence[index]!;
    return 1.5 * browning * smoothStep(-0.45, 1.3, exposure) + searDepth[index]!;
  });
  const channels = createRawFinish(surface, layer, pixels).channels.map((field, channel) =>
    field.map((value, index) =>
      mixValues(
        CHAR_COLOR[channel]!,
        value,
        Math.exp(-crustDepth[index]! * CRUST_ABSORBANCE[channel]!),
      ),
    ),
  );
  const indentation = blurField(searDepth, surface.viewport, 4);
  const height = surface.height.map((value, index) => value - 0.5 * indentation[index]!);
  return { channels, height, gloss };
}

export function createBurntFinish(surface: Surface, cooked: Finish): Finish {
  const { viewport, edgeDistance, prominence } = surface;
  const cracks = createCoveredField(surface, (_, x, y) => {
    const distance = sampleCellBorderDistance(
      x / CRACK_CELL_SIZE + 0.26 * sampleFractalNoise(x / 24, y / 24),
      y / CRACK_CELL_SIZE + 0.26 * sampleFractalNoise(x / 24 + 50, y / 24),
    );
    const opening = smoothStep(-0.3, 0.5, sampleNoise(x / 70 + 3, y / 70 + 8));
    return smoothStep(0.04 + 0.075 * opening, 0, distance) * (0.25 + 0.75 * opening);
  });
  const embers = cracks.map(
    (crack, index) => smoothStep(0.3, 1.05, crack) * smoothStep(0, 12, edgeDistance[index]!),
  );
  const glow = blurField(embers, viewport, 4 * viewport.scale);
  const ash = createCoveredField(surface, (index, x, y) => {
    const patches =
      0.6 * sampleFractalNoise(x / 44 + 60, y / 44) + 0.4 * sampleFractalNoise(x / 5, y / 5);
    const edge = smoothStep(13, 0, Math.abs(edgeDistance[index]! - 4));
    return 0.75 * smoothStep(0.05, 0.85, patches + 0.36 * edge + 0.14 * prominence[index]!);
  });
  const greenChannel = cooked.channels[1]!;
  const channels = cooked.channels.map((field, channel) =>
    field.map((value, index) => {
      // A trace of the cooked colour keeps bones, rinds and sear marks readable.
      const charred = 0.045 + 0.14 * value + 0.08 * greenChannel[index]!;
      return mixValues(charred, ASH_COLOR[channel]!, ash[index]!) * (1 - cracks[index]!);
    }),
  );
  return {
    channels,
    height: cooked.height.map((height, index) => height - 2.5 * cracks[index]!),
    gloss: 0.26,
    emission: embers.map((ember, index) => 0.85 * ember + 0.9 * glow[index]!),
  };
}
