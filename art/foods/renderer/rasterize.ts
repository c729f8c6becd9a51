import sharp from 'sharp';
import type { FoodLayer } from '../toolkit/FoodLayer';
import { fillPath } from '../toolkit/paint';
import type { Region } from './fields';

/** A region of the drawing, in pixels, at `scale` pixels per drawing unit. */
export interface Viewport extends Region {
  scale: number;
}

/** Returns 8-bit RGB pixels. */
function rasterizeMarkup(
  viewport: Viewport,
  background: string,
  markup = '',
  transform = '',
): Promise<Buffer> {
  const { left, top, width, height, scale } = viewport;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" color-interpolation-filters="sRGB">
    <rect width="100%" height="100%" fill="${background}"/>
    <g transform="translate(${-left} ${-top}) scale(${scale}) ${transform}">${markup}</g>
  </svg>`;
  return sharp(Buffer.from(svg), { unlimited: true }).removeAlpha().raw().toBuffer();
}

export function rasterizeOutline(layer: FoodLayer, viewport: Viewport): Promise<Buffer> {
  return rasterizeMarkup(viewport, 'black', fillPath(layer.outline, 'white'), layer.transform);
}

export function rasterizeRelief(layer: FoodLayer, viewport: Viewport): Promise<Buffer> {
  return rasterizeMarkup(viewport, 'gray', layer.relief, layer.transform);
}

export function rasterizeColor(layer: FoodLayer, viewport: Viewport): Promise<Buffer> {
  return rasterizeMarkup(viewport, layer.color, layer.markup, layer.transform);
}
