// Checks the Android project without the Android SDK. Needs ktlint, kotlinc and java on PATH.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';

import { checkJniExports } from './android/checkJniExports';
import { checkManifestComponents } from './android/checkManifestComponents';
import { checkModuleSignatures } from './android/checkModuleSignatures';
import { checkResources } from './android/checkResources';
import { KOTLIN_TEST_DIRECTORY, runKotlinTests } from './android/runKotlinTests';
import { readSourceFiles } from './android/readSourceFiles';
import { generateCodegen } from './generateCodegen';

const appFiles = readSourceFiles('android/app/src/main');
const problems = [
  ...checkModuleSignatures(appFiles, readSourceFiles(generateCodegen('android'))),
  ...checkManifestComponents(appFiles),
  ...checkResources(appFiles),
  ...checkJniExports(appFiles),
];

execFileSync('ktlint', ['android/app/src/**/*.kt', `${KOTLIN_TEST_DIRECTORY}/*.kt`], {
  stdio: 'inherit',
});
runKotlinTests(appFiles);
assert(problems.length === 0, `The Android project is inconsistent:\n${problems.join('\n')}`);
console.log('Android checks passed.');
