export type Random = (min: number, max: number) => number;
export function createRandom(seed: number): Random {
  let state = seed * 7919 + 104729;
  return (min, max) => {
    state = (state * 16807) % 2147483647;
    return min + (state / 2147483647) * (max - min);
  };
}
