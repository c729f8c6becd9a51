import { findMissingValues } from '../findMissingValues';
import { findMatches } from './findMatches';
import { formatSignature } from './formatSignature';
import { getClassName } from './getClassName';
import type { SourceFile } from './readSourceFiles';

const EXTERNAL_FUNCTION = /external fun (\w+)\(([^)]*)\)(?:: (\w+))?/g;
const JNI_EXPORT = /JNIEXPORT (\w+) JNICALL (\w+)\(\s*JNIEnv\*[^,]*, jobject[^,)]*([^)]*)\)/g;

/** Reports differences in name or type between `external` functions and the JNI exports. */
export function findJniErrors(appFiles: SourceFile[]): string[] {
  const externalFunctions = appFiles
    .filter((file) => file.text.includes('external fun '))
    .flatMap((file) => {
      const prefix = `Java_${getClassName(file).replaceAll('.', '_')}`;
      return findMatches([file], '.kt', EXTERNAL_FUNCTION).map(
        ([name, parameterList, returnType]) =>
          formatSignature(`${prefix}_${name}`, parameterList, returnType),
      );
    });
  const jniExports = findMatches(appFiles, '.cpp', JNI_EXPORT).map(
    ([returnType, name, parameterList]) => formatSignature(name, parameterList, returnType),
  );
  return [
    ...findMissingValues(externalFunctions, jniExports, 'the JNI exports'),
    ...findMissingValues(jniExports, externalFunctions, 'the external functions'),
  ];
}
