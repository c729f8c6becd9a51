import { mixValues } from '../../common/interpolation';
import type { Surface } from './buildSurface';
import type { Region } from './fields';

/** Creates a transparent canvas that composites in premultiplied RGBA. */
export function createCanvas(frame: Region) {
  const pixels = new Float32Array(frame.width * frame.height * 4);

  /** Paints `shadow` in black, then the interleaved RGB `colors` over it. */
  function paintLayer({ viewport, coverage }: Surface, shadow: Float32Array, colors: Float32Array) {
    for (let index = 0; index < coverage.length; index++) {
      const column = viewport.left - frame.left + (index % viewport.width);
      const row = viewport.top - frame.top + Math.floor(index / viewport.width);
      if (column < 0 || column >= frame.width || row < 0 || row >= frame.height) continue;
      const offset = (row * frame.width + column) * 4;
      for (let channel = 0; channel < 3; channel++) {
        const backdrop = pixels[offset + channel]! * (1 - shadow[index]!);
        pixels[offset + channel] = mixValues(
          backdrop,
          colors[index * 3 + channel]!,
          coverage[index]!,
        );
      }
      pixels[offset + 3] =
        1 - (1 - pixels[offset + 3]!) * (1 - shadow[index]!) * (1 - coverage[index]!);
    }
  }

  /** Returns 8-bit RGBA with straight alpha. */
  function readPixels(): Uint8ClampedArray {
    const output = new Uint8ClampedArray(pixels.length);
    for (let offset = 0; offset < pixels.length; offset += 4) {
      const alpha = pixels[offset + 3]!;
      if (alpha <= 0) continue;
      for (let channel = 0; channel < 3; channel++) {
        output[offset + channel] = (255 * pixels[offset + channel]!) / alpha;
      }
      output[offset + 3] = 255 * alpha;
    }
    return output;
  }

  return { paintLayer, readPixels };
}
