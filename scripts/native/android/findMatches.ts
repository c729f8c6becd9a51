import type { SourceFile } from './readSourceFiles';

/**
 * Returns the capture groups of each match in the files whose path ends with `pathSuffix`. Throws
 * when nothing matches, so that an outdated pattern cannot pass a check.
 */
export function findMatches(files: SourceFile[], pathSuffix: string, pattern: RegExp): string[][] {
  const matches = files
    .filter((file) => file.path.endsWith(pathSuffix))
    .flatMap((file) => [...file.text.matchAll(pattern)].map((match) => match.slice(1)));
  if (matches.length === 0) {
    throw new Error(`No file that ends with ${pathSuffix} matches ${pattern}`);
  }
  return matches;
}
