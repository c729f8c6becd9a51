import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { codegenConfig } from '../../package.json';

const SCHEMA_SCRIPT =
  'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js';
const SPECS_SCRIPT = 'node_modules/react-native/scripts/generate-specs-cli.js';

/** Runs React Native codegen for the app's native module. Returns the output directory. */
export function generateCodegen(platform: 'android' | 'ios'): string {
  const outputDirectory = path.resolve('build/codegen', platform);
  const schemaPath = path.join(outputDirectory, 'schema.json');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runNode([SCHEMA_SCRIPT, '--platform', platform, schemaPath, codegenConfig.jsSrcsDir]);
  runNode([
    SPECS_SCRIPT,
    `--platform=${platform}`,
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`,
    `--libraryName=${codegenConfig.name}`,
    `--libraryType=${codegenConfig.type}`,
    `--javaPackageName=${codegenConfig.android.javaPackageName}`,
  ]);
  return outputDirectory;
}

function runNode(nodeArguments: string[]): void {
  execFileSync(process.execPath, nodeArguments, { stdio: 'inherit' });
}
