import { mixValues, smoothStep } from '../../common/interpolation';
import { sampleFractalNoise, sampleNoise } from '../../common/noise';
import type { FoodLayer, Material } from '../toolkit/FoodLayer';
import { movePoint } from '../toolkit/paths';
import { blurField, computeDistanceField, createField } from './fields';
import { rasterizeOutline, rasterizeRelief, type Viewport } from './rasterize';

/** Height difference between black and white relief markup, in drawing units. */
const RELIEF_RANGE = 36;
const WALL_SLOPE = 1.7;
const BEVEL_FLATTENING = 0.75;

/** The geometry of a layer. All states share it, so their silhouettes are identical. */
export interface Surface {
  viewport: Viewport;
  coverage: Float32Array;
  /** Index of the pixel of the flat SVG that is shown at each pixel. */
  sourceIndices: Float32Array;
  /** Distance from the outline in drawing units, negative on the side wall. */
  edgeDistance: Float32Array;
  /** Height without bumps and relief. */
  baseHeight: Float32Array;
  height: Float32Array;
  /** Height relative to the local average: positive on bumps, negative in grooves. */
  prominence: Float32Array;
}

/** Like `createField`, with `x` and `y` in drawing units. */
export function createDrawingField(
  viewport: Viewport,
  getValue: (index: number, x: number, y: number) => number,
): Float32Array {
  const { left, top, scale } = viewport;
  return createField(viewport, (index, column, row) =>
    getValue(index, (left + column) / scale, (top + row) / scale),
  );
}

function warpIndices(viewport: Viewport, warp: number): Float32Array {
  const { width, height, scale } = viewport;
  return createDrawingField(viewport, (index, x, y) => {
    const shiftX = Math.round(warp * scale * sampleFractalNoise(x / 42, y / 42));
    const shiftY = Math.round(warp * scale * sampleFractalNoise(x / 42 + 40, y / 42 + 70));
    return Math.max(0, Math.min(width * height - 1, index + shiftY * width + shiftX));
  });
}

/** Extends the lower edge downwards, updating `coverage` and `sourceIndices` in place. */
function extrudeWall(
  viewport: Viewport,
  thickness: number,
  coverage: Float32Array,
  sourceIndices: Float32Array,
): void {
  const { width, scale } = viewport;
  const remainingRows = new Float32Array(width);
  for (let index = 2 * width; index < coverage.length; index++) {
    const column = index % width;
    if (coverage[index] === 1) {
      remainingRows[column] = thickness * scale;
    } else if (remainingRows[column]! > 0) {
      remainingRows[column]! -= 1;
      coverage[index] = 1;
      sourceIndices[index] = sourceIndices[index - width]!;
    }
  }
}

function computeEdgeDistance(viewport: Viewport, mask: Float32Array, material: Material) {
  const limit = Math.max(material.bevel, material.thickness, 40) * viewport.scale;
  const inside = computeDistanceField(viewport, limit, (index) => mask[index]! < 0.5);
  const outside = computeDistanceField(viewport, limit, (index) => mask[index]! >= 0.5);
  const signed = createField(
    viewport,
    (index) => (inside[index]! - outside[index]!) / viewport.scale,
  );
  return blurField(signed, viewport, 2);
}

function computeBaseHeight(viewport: Viewport, edgeDistance: Float32Array, bevel: number) {
  const profile = createField(viewport, (index) => {
    const distance = Math.min(edgeDistance[index]!, bevel);
    const arc = BEVEL_FLATTENING * Math.sqrt(Math.max(0, distance * (2 * bevel - distance)));
    return Math.min(arc, distance * WALL_SLOPE);
  });
  // The distance field has a crease along the medial axis, which the blur rounds off.
  const rounded = blurField(profile, viewport, bevel * viewport.scale * 0.2);
  return createField(viewport, (index) =>
    mixValues(
      profile[index]!,
      rounded[index]!,
      smoothStep(-bevel * 0.2, bevel * 0.4, edgeDistance[index]!),
    ),
  );
}

export async function buildSurface(layer: FoodLayer, viewport: Viewport): Promise<Surface> {
  const { material } = layer;
  const outlinePixels = await rasterizeOutline(layer, viewport);
  const reliefPixels = await rasterizeRelief(layer, viewport);
  const sourceIndices = warpIndices(viewport, material.warp);
  const readWarpedField = (pixels: Buffer) =>
    createField(viewport, (index) => pixels[sourceIndices[index]! * 3]! / 255);

  const coverage = readWarpedField(outlinePixels);
  const edgeDistance = computeEdgeDistance(viewport, coverage, material);
  extrudeWall(viewport, material.thickness, coverage, sourceIndices);

  const baseHeight = computeBaseHeight(viewport, edgeDistance, material.bevel);
  const relief = blurField(readWarpedField(reliefPixels), viewport, 2);
  const [grainX, grainY] = movePoint([0, 0], material.grainAngle, 1 / material.bumpSize);
  const height = createDrawingField(viewport, (index, x, y) => {
    const alongGrain = (x * grainX + y * grainY) / material.grainStretch;
    const bump = sampleFractalNoise(alongGrain, y * grainX - x * grainY);
    const undulation = 1.7 * sampleNoise(x / 62, y / 62);
    const pores = 0.06 * sampleNoise(x / 3.4, y / 3.4);
    return (
      baseHeight[index]! +
      relief[index]! * RELIEF_RANGE +
      material.bumpHeight * (bump + undulation + pores)
    );
  });

  const detail = createField(viewport, (index) => height[index]! - baseHeight[index]!);
  const averageDetail = blurField(detail, viewport, 7 * viewport.scale);
  const prominence = createField(viewport, (index) => detail[index]! - averageDetail[index]!);
  return { viewport, coverage, sourceIndices, edgeDistance, baseHeight, height, prominence };
}
