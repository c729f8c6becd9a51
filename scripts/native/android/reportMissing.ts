/** Returns one `message: entry` line for each distinct entry of `expected` that `actual` lacks. */
export function reportMissing(message: string, expected: string[], actual: string[]): string[] {
  return [...new Set(expected)]
    .filter((entry) => !actual.includes(entry))
    .map((entry) => `${message}: ${entry}`);
}
