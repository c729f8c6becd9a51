export function mixValues(start: number, end: number, weight: number): number {
  return start + (end - start) * weight;
}

/** Eases from 0 at `start` to 1 at `end`. `end` may be less than `start`. */
export function smoothStep(start: number, end: number, value: number): number {
  const t = Math.max(0, Math.min(1, (value - start) / (end - start)));
  return t * t * (3 - 2 * t);
}
