import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Lists the entries at any depth whose path relative to `directory` matches `pattern`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => pattern.test(relativePath))
    .map((relativePath) => path.join(directory, relativePath));
}
