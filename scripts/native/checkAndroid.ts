// Checks the Android project without the Android SDK. Needs ktlint, kotlinc and java on PATH.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';

import { findJniErrors } from './android/findJniErrors';
import { findManifestErrors } from './android/findManifestErrors';
import { findResourceErrors } from './android/findResourceErrors';
import { findSignatureErrors } from './android/findSignatureErrors';
import { readSourceFiles } from './android/readSourceFiles';
import { KOTLIN_TEST_DIRECTORY, runKotlinTests } from './android/runKotlinTests';
import { generateCodegen } from './generateCodegen';

const appFiles = readSourceFiles('android/app/src/main');
const errors = [
  ...findSignatureErrors(appFiles, readSourceFiles(generateCodegen('android'))),
  ...findManifestErrors(appFiles),
  ...findResourceErrors(appFiles),
  ...findJniErrors(appFiles),
];
assert(errors.length === 0, `Android checks failed:\n${errors.join('\n')}`);

execFileSync('ktlint', ['android/app/src/**/*.kt', `${KOTLIN_TEST_DIRECTORY}/*.kt`], {
  stdio: 'inherit',
});
runKotlinTests(appFiles);
console.log('Android checks passed.');
