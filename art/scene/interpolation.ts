export function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

export function interpolateLinear(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns 0 at `startEdge` and 1 at `endEdge`, eased between them. The edges may descend. */
export function smoothStep(startEdge: number, endEdge: number, value: number): number {
  const fraction = clampToUnit((value - startEdge) / (endEdge - startEdge));
  return fraction * fraction * (3 - 2 * fraction);
}
