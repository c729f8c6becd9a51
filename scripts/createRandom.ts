export type Random = ReturnType<typeof createRandom>;

/** Returns a generator of reproducible numbers in [minimum, maximum). */
export function createRandom(seed: number) {
  let state = Math.imul(seed, 0x9e3779b1);
  return (minimum = 0, maximum = 1) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return minimum + (state / 2 ** 32) * (maximum - minimum);
  };
}
