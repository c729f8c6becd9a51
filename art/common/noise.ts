import { createRandom } from '../../scripts/createRandom';
import { mixValues } from './interpolation';

const getRandom = createRandom(1);
const LATTICE = Float32Array.from({ length: 256 * 256 }, () => getRandom(-1, 1));

const readLattice = (column: number, row: number) => LATTICE[((row & 255) << 8) | (column & 255)]!;

function projectOnGradient(column: number, row: number, x: number, y: number): number {
  return readLattice(column, row) * (x - column) + readLattice(column + 97, row + 53) * (y - row);
}

/** Samples Perlin noise, which has features of size 1 and a range of about -1 to 1. */
export function sampleNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const u = x - column;
  const v = y - row;
  const weightX = u * u * (3 - 2 * u);
  const top = mixValues(
    projectOnGradient(column, row, x, y),
    projectOnGradient(column + 1, row, x, y),
    weightX,
  );
  const bottom = mixValues(
    projectOnGradient(column, row + 1, x, y),
    projectOnGradient(column + 1, row + 1, x, y),
    weightX,
  );
  return 1.6 * mixValues(top, bottom, v * v * (3 - 2 * v));
}

/** Sums three octaves, rotated against each other to hide the lattice. */
export function sampleFractalNoise(x: number, y: number): number {
  return (
    0.8 * sampleNoise(x, y) +
    0.36 * sampleNoise(1.8 * x + 1.2 * y + 17, 1.8 * y - 1.2 * x) +
    0.16 * sampleNoise(4.2 * x - 1.9 * y, 4.2 * y + 1.9 * x + 31)
  );
}

/** Approximates the distance to the nearest border between Voronoi cells of size 1. */
export function sampleCellBorderDistance(x: number, y: number): number {
  let nearest = Infinity;
  let secondNearest = Infinity;
  for (let row = Math.round(y) - 1; row <= Math.round(y) + 1; row++) {
    for (let column = Math.round(x) - 1; column <= Math.round(x) + 1; column++) {
      const deltaX = column + 0.45 * readLattice(column, row) - x;
      const deltaY = row + 0.45 * readLattice(column + 97, row + 53) - y;
      const distance = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
      secondNearest = Math.min(secondNearest, Math.max(nearest, distance));
      nearest = Math.min(nearest, distance);
    }
  }
  return secondNearest - nearest;
}
