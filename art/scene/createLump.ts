import type { Random } from '../../scripts/createRandom';
import { mixValues, smoothStep } from '../common/interpolation';
import { sampleCellBorderDistance } from '../common/noise';
import { sampleSeededFractalNoise, sampleSeededNoise } from './seededNoise';

export interface LumpSurface {
  height: number;
  albedo: number;
  /** Fraction of the local heat that is visible: 0 under a cold crust, 1 in an open crack. */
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

export function createLump(getRandom: Random, radius: number): Lump {
  const seed = Math.floor(getRandom(0, 100_000));
  const grainAngle = getRandom(0, Math.PI);
  const grainX = Math.cos(grainAngle);
  const grainY = Math.sin(grainAngle);
  const elongation = getRandom(0.05, 0.3);
  const ashBias = getRandom(-0.08, 0.14);
  const sideCount = Math.floor(getRandom(5, 7));
  const sides = Array.from({ length: sideCount }, (_, index) => {
    const angle = ((index + getRandom(-0.2, 0.2)) / sideCount) * 2 * Math.PI;
    const distance = radius * getRandom(0.8, 1) * (1 + elongation * Math.cos(2 * angle));
    return createPlane(grainAngle + angle, 1, distance);
  });
  const facets = [
    createPlane(getRandom(0, 2 * Math.PI), getRandom(0, 0.3), radius * 0.45),
    ...sides.map((_, index) => {
      const slope = getRandom(0.45, 1.1);
      return createPlane(
        index + getRandom(0, 1),
        slope,
        radius * (0.45 + slope * getRandom(0.35, 0.7)),
      );
    }),
  ];

  return {
    getEdgeDistance: (x, y) =>
      intersectPlanes(sides, x, y, radius * 0.18) +
      10 * (sampleSeededFractalNoise(x / 30, y / 30, seed) - 0.5),

    getSurface(x, y, edgeDistance) {
      const roughness = sampleSeededFractalNoise(x / 13, y / 13, seed + 10);
      const along = x * grainX + y * grainY + 8 * roughness;
      const across = y * grainX - x * grainY + 5 * roughness;
      const grain = sampleSeededNoise(along / 60, across / 4.5, seed + 20);
      const rim = smoothStep(radius * 0.45, 0, edgeDistance);
      // Only part of a lump is alight; cracks and the glowing rim are confined to that part.
      const burnIntensity = smoothStep(0.35, 0.85, sampleSeededNoise(x / 95, y / 95, seed + 30));
      const crackDistance = sampleCellBorderDistance(along / 46 + seed, across / 30);
      const crack =
        smoothStep(0.1, 0.6, burnIntensity) *
        smoothStep(0.04 + 0.08 * burnIntensity, 0, crackDistance);
      const ashNoise = sampleSeededFractalNoise(along / 52, across / 34, seed + 50);
      const speckle = sampleSeededNoise(x / 2.2, y / 2.2, seed + 60);
      const ash = smoothStep(0.56, 0.8, ashNoise + ashBias + 0.16 * rim + 0.1 * speckle);
      const undercut = smoothStep(13, -4, edgeDistance);
      const crackEmissivity = crack * burnIntensity * (0.7 + 0.35 * rim);
      const rimEmissivity =
        (0.7 * rim + 0.2 * undercut) * (0.16 + 0.84 * burnIntensity) * (0.4 + roughness);
      return {
        height:
          intersectPlanes(facets, x, y, 5) +
          2.2 * roughness +
          1.3 * grain * (1 - ash) +
          1.5 * ash -
          3 * crack -
          14 * undercut,
        albedo:
          mixValues(0.14 + 0.04 * grain, 0.4 + 0.12 * speckle, ash) *
          (1 - 0.8 * Math.max(crack, undercut ** 2)),
        emissivity: Math.max(crackEmissivity, rimEmissivity),
      };
    },
  };
}
