import { findMissingValues } from '../findMissingValues';
import { findMatches } from './findMatches';
import { formatSignature } from './formatSignature';
import type { SourceFile } from './readSourceFiles';

const SPEC_FILE = 'NativeGrillDeviceSpec.java';
const MODULE_FILE = 'GrillDeviceModule.kt';
const ABSTRACT_METHOD = /public abstract (.+) (\w+)\(([^)]*)\);/g;
const OVERRIDE = /override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?/g;
const EMITTER = /\b(emitOn\w+)\(/g;

/** Reports the methods of the codegen spec that the module lacks, and the events it never emits. */
export function findSignatureErrors(appFiles: SourceFile[], codegenFiles: SourceFile[]): string[] {
  const specMethods = findMatches(codegenFiles, SPEC_FILE, ABSTRACT_METHOD).map(
    ([returnType, name, parameterList]) => formatSignature(name, parameterList, returnType),
  );
  const overrides = findMatches(appFiles, MODULE_FILE, OVERRIDE).map(
    ([name, parameterList, returnType]) => formatSignature(name, parameterList, returnType),
  );
  return [
    ...findMissingValues(specMethods, overrides, MODULE_FILE),
    ...findMissingValues(
      findMatches(codegenFiles, SPEC_FILE, EMITTER).flat(),
      findMatches(appFiles, MODULE_FILE, EMITTER).flat(),
      MODULE_FILE,
    ),
  ];
}
