import { findMatches } from './findMatches';
import { getClassName } from './getClassName';
import type { SourceFile } from './readSourceFiles';
import { reportMissing } from './reportMissing';

const NAMESPACE = 'com.grilltimer';
const COMPONENT_ELEMENT = /<(?:application|activity|receiver|service)\s[^>]*?android:name="([^"]+)"/g;
const COMPONENT_CLASS = /^class \w+ : \w*(?:Application|Activity|Receiver|Service)\(\)/m;

/** Reports manifest components without a class, and component classes that the manifest omits. */
export function checkManifestComponents(appFiles: SourceFile[]): string[] {
  const declaredNames = findMatches(appFiles, 'AndroidManifest.xml', COMPONENT_ELEMENT).map(
    ([relativeName]) => `${NAMESPACE}${relativeName}`,
  );
  const classNames = appFiles.filter((file) => COMPONENT_CLASS.test(file.text)).map(getClassName);
  return [
    ...reportMissing('Manifest component has no class', declaredNames, classNames),
    ...reportMissing('Component class is not in the manifest', classNames, declaredNames),
  ];
}
