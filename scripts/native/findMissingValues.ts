/** Returns one error message for each distinct value of `expectedValues` not in `actualValues`. */
export function findMissingValues(
  expectedValues: string[],
  actualValues: string[],
  containerName: string,
): string[] {
  // An empty list means that a pattern no longer matches, and the comparison would always pass.
  if (expectedValues.length === 0) {
    return [`expectedValues is empty for ${containerName}`];
  }
  return [...new Set(expectedValues)]
    .filter((value) => !actualValues.includes(value))
    .map((value) => `${value} is missing from ${containerName}`);
}
