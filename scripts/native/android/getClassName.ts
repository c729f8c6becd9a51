import path from 'node:path';

import { findMatches } from './findMatches';
import type { SourceFile } from './readSourceFiles';

/** Returns the qualified name of the class that a Kotlin file is named after. */
export function getClassName(file: SourceFile): string {
  const [packageName] = findMatches([file], '.kt', /^package (\S+)/gm).flat();
  return `${packageName}.${path.basename(file.path, '.kt')}`;
}
