import { execFileSync } from 'node:child_process';

import type { SourceFile } from './readSourceFiles';

export const KOTLIN_TEST_DIRECTORY = 'scripts/native/android/tests';

const JAR_PATH = 'build/android-tests.jar';
/** Matches `kotlinVersion` in android/build.gradle. */
const LANGUAGE_VERSION = '2.1';
const PLATFORM_IMPORT = /^import (?!java\.|kotlin\.|com\.grilltimer\.device\.)/m;

/** Compiles the Kotlin files that need only the JVM, together with their tests, and runs the tests. */
export function runKotlinTests(appFiles: SourceFile[]): void {
  const sourcePaths = appFiles
    .filter((file) => file.path.endsWith('.kt') && !PLATFORM_IMPORT.test(file.text))
    .map((file) => file.path);
  const options = [
    '-language-version',
    LANGUAGE_VERSION,
    '-Werror',
    '-include-runtime',
    '-d',
    JAR_PATH,
  ];
  execFileSync('kotlinc', [...options, ...sourcePaths, KOTLIN_TEST_DIRECTORY], {
    stdio: 'inherit',
  });
  execFileSync('java', ['-jar', JAR_PATH], { stdio: 'inherit' });
}
