import { smoothStep } from '../../common/interpolation';
import type { Surface } from './buildSurface';
import type { Finish } from './finishes';

const KEY_LIGHT = { x: -0.42, y: -0.56, z: 0.71 };
/** Normals at the centres of highlights. The first is near vertical, so flat food glistens too. */
const HIGHLIGHTS = [
  { x: -0.155, y: -0.22, z: 0.9631, intensity: 0.7 },
  { x: 0.46, y: -0.12, z: 0.8798, intensity: 0.3 },
];
const HIGHLIGHT_COLOR = [1, 0.98, 0.93];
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
    const diffuse = (0.46 + 0.46 * incidence + 0.235 * normalZ) * (1 - occlusion);
    let specular = 0;
    for (const { x, y, z, intensity } of HIGHLIGHTS) {
      const alignment = normalX * x + normalY * y + normalZ * z;
      const sheen = 0.22 * smoothStep(0.952, 1, alignment);
      specular += gloss * intensity * (smoothStep(0.9885, 0.999, alignment) + sheen);
    }
    const bounce = smoothStep(0.45, 1.05, 0.5 * normalX + 0.86 * normalY);
    const emission = Math.min(1, finish.emission?.[index] ?? 0);
    const emberColor = [1.35 * emission, 0.56 * emission * emission, 0.07 * emission * emission];

    for (let channel = 0; channel < 3; channel++) {
      const albedo = channels[channel]![index]!;
      // Weak channels darken faster, which saturates shadows as subsurface scattering does.
      const shaded = albedo * diffuse ** (1.5 - 0.8 * albedo + 0.14 * channel);
      const lit = shaded + bounce * BOUNCE_COLOR[channel]! + emberColor[channel]!;
      output[index * 3 + channel] = Math.min(1, lit + specular * (HIGHLIGHT_COLOR[channel]! - lit));
    }
  }
  return output;
}
