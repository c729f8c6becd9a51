import { readFileSync } from 'node:fs';

import { listFiles } from '../listFiles';

export interface SourceFile {
  path: string;
  text: string;
}

/** Reads every file under `directory` whose name has an extension. */
export function readSourceFiles(directory: string): SourceFile[] {
  return listFiles(directory, /\w\.\w+$/).map((path) => ({
    path,
    text: readFileSync(path, 'utf8'),
  }));
}
