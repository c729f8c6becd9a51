import { interpolateLinear, smoothStep } from './interpolation';

/** Maps integer coordinates and an integer `seed` to [0, 1). */
function hashCell(column: number, row: number, seed: number): number {
  let hash = Math.imul(column, 374761393) + Math.imul(row, 668265263) + Math.imul(seed, 1442695041);
  hash = Math.imul(hash ^ (hash >>> 13), 1274126177);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Value noise in [0, 1) with one feature per unit of `x` and `y`. */
export function sampleNoise(x: number, y: number, seed: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const weightX = smoothStep(0, 1, x - column);
  return interpolateLinear(
    interpolateLinear(hashCell(column, row, seed), hashCell(column + 1, row, seed), weightX),
    interpolateLinear(
      hashCell(column, row + 1, seed),
      hashCell(column + 1, row + 1, seed),
      weightX,
    ),
    smoothStep(0, 1, y - row),
  );
}

/** Four octaves of value noise in [0, 1), rotated against each other to hide the lattice. */
export function sampleFractalNoise(x: number, y: number, seed: number): number {
  return (
    0.48 * sampleNoise(x, y, seed) +
    0.27 * sampleNoise(1.6 * x + 1.2 * y, 1.6 * y - 1.2 * x, seed + 1) +
    0.16 * sampleNoise(1.1 * x + 3.9 * y, 1.1 * y - 3.9 * x, seed + 2) +
    0.09 * sampleNoise(7.6 * x - 2.9 * y, 7.6 * y + 2.9 * x, seed + 3)
  );
}

/** Worley noise (F2 - F1): 0 on the border between two cells, rising toward a cell's centre. */
export function sampleCellBorderDistance(x: number, y: number, seed: number): number {
  let nearest = Infinity;
  let secondNearest = Infinity;
  for (let row = Math.floor(y) - 1; row <= Math.floor(y) + 1; row++) {
    for (let column = Math.floor(x) - 1; column <= Math.floor(x) + 1; column++) {
      const squaredDistance =
        (column + hashCell(column, row, seed) - x) ** 2 +
        (row + hashCell(column, row, seed + 1) - y) ** 2;
      secondNearest = Math.min(secondNearest, Math.max(nearest, squaredDistance));
      nearest = Math.min(nearest, squaredDistance);
    }
  }
  return Math.sqrt(secondNearest) - Math.sqrt(nearest);
}
