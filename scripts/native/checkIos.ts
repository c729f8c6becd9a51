// Checks the iOS project without Apple's SDK. Nothing here type-checks Swift or Objective-C++.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { codegenConfig } from '../../package.json';
import { generateCodegen } from './generateCodegen';
import { findProjectErrors } from './ios/findProjectErrors';
import { findSelectorErrors } from './ios/findSelectorErrors';
import { findSwiftSyntaxErrors } from './ios/findSwiftSyntaxErrors';
import { listFiles } from './listFiles';

const specName = codegenConfig.name;
const protocolPath = path.join(generateCodegen('ios'), specName, `${specName}.h`);
const swiftPaths = listFiles('ios/GrillTimer', /\.swift$/);

const errors = [
  ...swiftPaths.flatMap(findSwiftSyntaxErrors),
  ...findSelectorErrors({
    protocolSource: readFileSync(protocolPath, 'utf8'),
    adapterSource: readFileSync('ios/GrillTimer/Module/RCTGrillDevice.mm', 'utf8'),
    swiftSource: readFileSync('ios/GrillTimer/Module/GrillDeviceModule.swift', 'utf8'),
  }),
  ...findProjectErrors(),
];
assert(errors.length === 0, `iOS checks failed:\n${errors.join('\n')}`);
console.log(`iOS: ${swiftPaths.length} Swift files parse; selectors and project files match.`);
