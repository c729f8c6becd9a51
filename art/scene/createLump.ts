import type { Random } from './createRandom';
import { interpolateLinear, smoothStep } from './interpolation';
import { sampleCellBorderDistance, sampleFractalNoise, sampleNoise } from './noise';

export interface LumpSurface {
  height: number;
  albedo: number;
  /** Share of the local heat that is visible: 0 under a cold crust, 1 in an open crack. */
  emissivity: number;
}

/** A faceted piece of charcoal. Coordinates are pixels from its centre. */
export interface Lump {
  /** Signed distance to the outline, positive inside. */
  getEdgeDistance(x: number, y: number): number;
  getSurface(x: number, y: number, edgeDistance: number): LumpSurface;
}

interface Plane {
  offset: number;
  slopeX: number;
  slopeY: number;
}

function createPlane(angle: number, slope: number, offset: number): Plane {
  return { offset, slopeX: slope * Math.cos(angle), slopeY: slope * Math.sin(angle) };
}

/** Polynomial smooth minimum of `planes` at (`x`, `y`); `bevel` is the blend width in pixels. */
function intersectPlanes(planes: Plane[], x: number, y: number, bevel: number): number {
  return planes.reduce((lowest, plane) => {
    const value = plane.offset - plane.slopeX * x - plane.slopeY * y;
    const overlap = Math.max(0, bevel - Math.abs(lowest - value));
    return Math.min(lowest, value) - overlap ** 2 / (4 * bevel);
  }, Infinity);
}

export function createLump(random: Random, radius: number): Lump {
  const seed = Math.floor(random(0, 100_000));
  const grainAngle = random(0, Math.PI);
  const grainX = Math.cos(grainAngle);
  const grainY = Math.sin(grainAngle);
  const elongation = random(0.05, 0.3);
  const ashBias = random(-0.12, 0.1);
  const sideCount = Math.floor(random(5, 8));
  const sides = Array.from({ length: sideCount }, (_, index) => {
    const angle = ((index + random(-0.2, 0.2)) / sideCount) * 2 * Math.PI;
    const distance = radius * random(0.8, 1) * (1 + elongation * Math.cos(2 * angle));
    return createPlane(grainAngle + angle, 1, distance);
  });
  const facets = [
    createPlane(random(0, 2 * Math.PI), random(0, 0.3), radius * 0.45),
    ...sides.map((_, index) => {
      const slope = random(0.45, 1.1);
      return createPlane(index + random(0, 1), slope, radius * (0.45 + slope * random(0.35, 0.7)));
    }),
  ];

  return {
    getEdgeDistance: (x, y) =>
      intersectPlanes(sides, x, y, radius * 0.28) +
      14 * (sampleFractalNoise(x / 30, y / 30, seed) - 0.5),

    getSurface(x, y, edgeDistance) {
      const roughness = sampleFractalNoise(x / 13, y / 13, seed + 10);
      const along = x * grainX + y * grainY + 8 * roughness;
      const across = y * grainX - x * grainY + 5 * roughness;
      const grain = sampleNoise(along / 60, across / 4.5, seed + 20);
      const rim = smoothStep(radius * 0.45, 0, edgeDistance);
      const crackMask = smoothStep(0.35, 0.75, sampleNoise(x / 50, y / 50, seed + 30) + 0.15 * rim);
      const crackDistance = sampleCellBorderDistance(along / 58, across / 34, seed + 40);
      const crack = crackMask * smoothStep(0.03 + 0.08 * crackMask, 0, crackDistance);
      const ashNoise = sampleFractalNoise(along / 52, across / 34, seed + 50);
      const speckle = sampleNoise(x / 2.2, y / 2.2, seed + 60);
      const ash = smoothStep(0.48, 0.78, ashNoise + ashBias + 0.16 * rim + 0.1 * speckle);
      const undercut = smoothStep(13, -4, edgeDistance);
      return {
        height:
          intersectPlanes(facets, x, y, 5) +
          3 * roughness +
          1.3 * grain * (1 - ash) +
          1.5 * ash -
          3 * crack -
          14 * undercut,
        albedo:
          interpolateLinear(0.15 + 0.04 * grain, 0.42 + 0.08 * speckle, ash) * (1 - 0.85 * crack),
        emissivity: Math.max(
          0.8 * crack,
          (0.42 * rim + 0.5 * undercut) * (0.45 + roughness) * (1 - 0.3 * ash),
        ),
      };
    },
  };
}
