import type { Surface } from './buildSurface';
import type { Finish } from './finishes';
import { smoothStep } from './interpolation';

const KEY_LIGHT = { x: -0.42, y: -0.56, z: 0.71 };
/** The normal at the centre of a highlight. It is near vertical, so flat food glistens too. */
const HIGHLIGHT_NORMAL = { x: -0.185, y: -0.25, z: 0.9504 };
const HIGHLIGHT_COLOR = [1, 0.96, 0.9];
/** Light from the coals, which reaches the lower right edges. */
const BOUNCE_COLOR = [0.14, 0.06, 0.015];

/** Returns the lit RGB values of `finish`, interleaved, from 0 to 1. */
export function lightSurface(surface: Surface, finish: Finish): Float32Array {
  const { width, scale } = surface.viewport;
  const { channels, height, gloss } = finish;
  const output = new Float32Array(height.length * 3);

  for (let index = width; index < height.length - width; index++) {
    if (!surface.coverage[index]) continue;
    const slopeX = ((height[index + 1]! - height[index - 1]!) * scale) / 2;
    const slopeY = ((height[index + width]! - height[index - width]!) * scale) / 2;
    const normalZ = 1 / Math.sqrt(slopeX * slopeX + slopeY * slopeY + 1);
    const normalX = -slopeX * normalZ;
    const normalY = -slopeY * normalZ;

    const incidence = normalX * KEY_LIGHT.x + normalY * KEY_LIGHT.y + normalZ * KEY_LIGHT.z;
    const occlusion = 0.36 * smoothStep(0.3, -5, surface.prominence[index]!);
    const diffuse = Math.max(0.3, 0.3 + 0.52 * incidence + 0.35 * normalZ) * (1 - occlusion);
    const alignment =
      normalX * HIGHLIGHT_NORMAL.x + normalY * HIGHLIGHT_NORMAL.y + normalZ * HIGHLIGHT_NORMAL.z;
    const specular =
      gloss * (0.66 * smoothStep(0.989, 1, alignment) + 0.15 * smoothStep(0.945, 1, alignment));
    const bounce = smoothStep(0.45, 1.05, 0.5 * normalX + 0.86 * normalY);
    const emission = Math.min(1, finish.emission?.[index] ?? 0);
    const emberColor = [1.35 * emission, 0.56 * emission * emission, 0.07 * emission * emission];

    for (let channel = 0; channel < 3; channel++) {
      const albedo = channels[channel]![index]!;
      // Weak channels darken faster, which saturates shadows as subsurface scattering does.
      const shaded = albedo * diffuse ** (1.4 - 0.65 * albedo + 0.1 * channel);
      const lit = shaded + bounce * BOUNCE_COLOR[channel]! + emberColor[channel]!;
      output[index * 3 + channel] = Math.min(1, lit + specular * (HIGHLIGHT_COLOR[channel]! - lit));
    }
  }
  return output;
}
