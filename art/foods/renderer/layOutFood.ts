import type { FoodLayer } from '../toolkit/FoodLayer';
import type { Region } from './fields';
import { rasterizeOutline, type Viewport } from './rasterize';

/** Canvas pixels between the food and each canvas edge. They contain the contact shadow. */
const MARGIN = { side: 36, top: 22, bottom: 46 };
const VIEWPORT_PADDING = 56;
const MEASURING_VIEWPORT: Viewport = { left: -50, top: -50, width: 400, height: 340, scale: 0.5 };

/** Returns the bounds of the outline and its side wall, in drawing units. */
async function measureLayer(layer: FoodLayer) {
  const { left, top, width, height, scale } = MEASURING_VIEWPORT;
  const pixels = await rasterizeOutline(layer, MEASURING_VIEWPORT);
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (let index = 0; index < width * height; index++) {
    if (!pixels[index * 3]) continue;
    const x = (left + (index % width) + 0.5) / scale;
    const y = (top + Math.floor(index / width) + 0.5) / scale;
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y + layer.material.thickness);
  }
  return bounds;
}

/** Scales and centres `layers` to fill a canvas. Returns its region and one viewport per layer. */
export async function layOutFood(
  layers: FoodLayer[],
  width: number,
  height: number,
): Promise<{ frame: Region; viewports: Viewport[] }> {
  const layerBounds = await Promise.all(layers.map(measureLayer));
  const left = Math.min(...layerBounds.map((bounds) => bounds.left));
  const top = Math.min(...layerBounds.map((bounds) => bounds.top));
  const right = Math.max(...layerBounds.map((bounds) => bounds.right));
  const bottom = Math.max(...layerBounds.map((bounds) => bounds.bottom));
  const scale = Math.min(
    (width - 2 * MARGIN.side) / (right - left),
    (height - MARGIN.top - MARGIN.bottom) / (bottom - top),
  );
  return {
    frame: {
      left: Math.round(((left + right) * scale - width) / 2),
      top: Math.round(((top + bottom) * scale - height + MARGIN.bottom - MARGIN.top) / 2),
      width,
      height,
    },
    viewports: layerBounds.map((bounds) => ({
      left: Math.round(bounds.left * scale) - VIEWPORT_PADDING,
      top: Math.round(bounds.top * scale) - VIEWPORT_PADDING,
      width: Math.round((bounds.right - bounds.left) * scale) + 2 * VIEWPORT_PADDING,
      height: Math.round((bounds.bottom - bounds.top) * scale) + 2 * VIEWPORT_PADDING,
      scale,
    })),
  };
}
