import { mixValues, smoothStep } from '../../common/interpolation';
import { sampleCellBorderDistance, sampleFractalNoise, sampleNoise } from '../../common/noise';
import type { FoodLayer, Sear } from '../toolkit/FoodLayer';
import { movePoint } from '../toolkit/paths';
import { createDrawingField, type Surface } from './buildSurface';
import { blurField, createField } from './fields';

/** Unlit appearance of a layer in one state. */
export interface Finish {
  /** Red, green and blue fields, from 0 to 1. */
  channels: Float32Array[];
  height: Float32Array;
  gloss: number;
  /** Intensity of ember light. */
  emission?: Float32Array;
}

/** Crust absorbs blue first and red last, so it deepens from gold through brown to black. */
const CRUST_CHANNELS = [
  { linear: 0.33, quadratic: 0.115, minimum: 0.11 },
  { linear: 0.84, quadratic: 0.09, minimum: 0.06 },
  { linear: 1.95, quadratic: 0, minimum: 0.035 },
];
const ASH_COLOR = [0.84, 0.81, 0.77];
const SCORCH_TINT = [0.17, 0.13, 0.13];
/** Gamma below 1, which keeps brown food brighter than the coal bed. */
const COOKED_GAMMA = 0.87;
const CRACK_CELL_SIZE = 54;
const RIM_RADIUS_PIXELS = 9;

/** Calls `getValue` only where `coverage` is nonzero, because sampling noise is expensive. */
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
    const pressure = 0.96 + 0.6 * sampleFractalNoise(x / 64 + 9, y / 64);
    const raggedness = 3.2 * sampleFractalNoise(x / 8, y / 8) - 1.6 * prominence;
    // The height offset bends the bars around rounded food.
    const projectedY = y + 0.7 * surface.baseHeight[index]!;
    const halfWidth = (width / 2) * pressure;
    let depth = 0;
    for (const normal of normals) {
      const phase = x * normal[0] + projectedY * normal[1];
      const distance = Math.abs(phase - Math.round(phase)) * spacing + raggedness;
      const core = smoothStep(halfWidth + 4, halfWidth - 7, distance) * (1 - 0.1 * raggedness);
      const halo = smoothStep(halfWidth * 3, halfWidth * 0.5, distance);
      depth = Math.max(depth, 2.45 * core + 0.8 * halo);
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
    const exposure = 0.75 * patches + 0.42 * edge + 0.26 * surface.prominence[index]!;
    return 1.5 * browning * smoothStep(-0.45, 1.3, exposure) + searDepth[index]!;
  });
  const channels = createRawFinish(surface, layer, pixels).channels.map((field, channel) => {
    const { linear, quadratic, minimum } = CRUST_CHANNELS[channel]!;
    return crustDepth.map((depth, index) =>
      mixValues(
        minimum,
        Math.max(0, field[index]!) ** COOKED_GAMMA,
        Math.exp(-depth * (linear + quadratic * depth)),
      ),
    );
  });
  const indentation = blurField(searDepth, surface.viewport, 4);
  const height = surface.height.map((value, index) => value - 0.5 * indentation[index]!);
  return { channels, height, gloss };
}

function computeCracks(surface: Surface, seed: number): Float32Array {
  return createCoveredField(surface, (_, x, y) => {
    const distance = sampleCellBorderDistance(
      x / CRACK_CELL_SIZE + 0.18 * sampleFractalNoise(x / 24, y / 24) + seed,
      y / CRACK_CELL_SIZE + 0.18 * sampleFractalNoise(x / 24 + 50, y / 24),
    );
    const opening = smoothStep(-0.35, 0.4, sampleNoise(x / 75 + seed, y / 75 + 8));
    return smoothStep(0.04 + 0.06 * opening, 0, distance) * (0.25 + 0.7 * opening);
  });
}

export function createBurntFinish(surface: Surface, layer: FoodLayer, cooked: Finish): Finish {
  const { viewport, coverage, edgeDistance, prominence } = surface;
  // `seed` varies with the outline, so that foods have different crack patterns.
  const seed = layer.outline.length;
  const cracks = computeCracks(surface, seed);
  const embers = cracks.map((crack) => smoothStep(0.3, 1.05, crack));
  const glow = blurField(embers, viewport, 4 * viewport.scale);
  const edgeWidth = Math.min(19, 7 + 0.35 * (layer.material.bevel + layer.material.thickness));
  const ash = createCoveredField(surface, (index, x, y) => {
    const patches = 0.55 * sampleFractalNoise(x / 40 + seed, y / 40);
    const flakes = 0.4 * sampleFractalNoise(x / 5, y / 5);
    const edge = smoothStep(edgeWidth, 2, Math.abs(edgeDistance[index]! - 1));
    return 0.8 * smoothStep(0.02, 0.95, patches + flakes + 0.74 * edge + 0.13 * prominence[index]!);
  });
  const greenChannel = cooked.channels[1]!;
  const channels = cooked.channels.map((field, channel) =>
    field.map((value, index) => {
      // A trace of the cooked colour keeps bones, rinds and sear marks readable.
      const charred = 0.02 + SCORCH_TINT[channel]! * (value + 0.5 * greenChannel[index]!);
      return mixValues(charred, ASH_COLOR[channel]!, ash[index]!) * (1 - cracks[index]!);
    }),
  );
  // Ash on the upper edges and embers on the lower ones separate the silhouette from dark coals.
  const softCoverage = blurField(coverage, viewport, RIM_RADIUS_PIXELS);
  const emission = createCoveredField(surface, (index, x, y) => {
    const offset = RIM_RADIUS_PIXELS * viewport.width;
    const rim = Math.max(0, softCoverage[index - offset]! - softCoverage[index + offset]!);
    const flicker = 0.9 + 0.6 * sampleFractalNoise(x / 22, y / 22);
    return 0.85 * embers[index]! + 1.15 * glow[index]! + rim * flicker;
  });
  const height = cooked.height.map((value, index) => value - 2.5 * cracks[index]!);
  return { channels, height, gloss: 0.24, emission };
}
