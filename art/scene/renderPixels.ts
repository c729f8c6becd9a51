import sharp, { type Sharp } from 'sharp';
import type { Rgb } from './color';

export interface Pixel {
  color: Rgb;
  /** Straight (not premultiplied) alpha from 0 to 1. */
  alpha: number;
}

export function renderPixels(
  width: number,
  height: number,
  shadePixel: (x: number, y: number) => Pixel,
): Sharp {
  const channels = 4;
  const data = new Uint8ClampedArray(width * height * channels);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const { color, alpha } = shadePixel(x, y);
      data.set([...color, alpha * 255], (y * width + x) * channels);
    }
  }
  return sharp(data, { raw: { width, height, channels } });
}
