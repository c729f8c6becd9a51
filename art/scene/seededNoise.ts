import { sampleFractalNoise, sampleNoise } from '../common/noise';

// Both functions return about 0 to 1. `seed` selects a region of the same noise field.

export function sampleSeededNoise(x: number, y: number, seed: number): number {
  return 0.5 + 0.6 * sampleNoise(x + 17.31 * seed, y + 41.73 * seed);
}

export function sampleSeededFractalNoise(x: number, y: number, seed: number): number {
  return 0.5 + 0.45 * sampleFractalNoise(x + 17.31 * seed, y + 41.73 * seed);
}
