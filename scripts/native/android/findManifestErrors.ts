import { findMissingValues } from '../findMissingValues';
import { findMatches } from './findMatches';
import { getClassName } from './getClassName';
import type { SourceFile } from './readSourceFiles';

const NAMESPACE = 'com.grilltimer';
const COMPONENT_ELEMENT =
  /<(?:application|activity|receiver|service)\s[^>]*?android:name="([^"]+)"/g;
const COMPONENT_CLASS = /^class \w+ : \w*(?:Application|Activity|Receiver|Service)\(\)/m;

/** Reports manifest components without a class, and component classes that the manifest omits. */
export function findManifestErrors(appFiles: SourceFile[]): string[] {
  const declaredNames = findMatches(appFiles, 'AndroidManifest.xml', COMPONENT_ELEMENT).map(
    ([relativeName]) => `${NAMESPACE}${relativeName}`,
  );
  const classNames = appFiles.filter((file) => COMPONENT_CLASS.test(file.text)).map(getClassName);
  return [
    ...findMissingValues(declaredNames, classNames, 'the Kotlin classes'),
    ...findMissingValues(classNames, declaredNames, 'AndroidManifest.xml'),
  ];
}
