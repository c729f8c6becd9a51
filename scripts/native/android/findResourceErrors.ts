import { findMissingValues } from '../findMissingValues';
import { findMatches } from './findMatches';
import type { SourceFile } from './readSourceFiles';

// Each pattern captures a resource's type and name.
const RESOURCE_FILE = /[/\\]res[/\\]([a-z]+)[\w-]*[/\\](\w+)\.\w+$/g;
const VALUE_ELEMENT = /<(color|string|style) name="(\w+)"/g;
const XML_REFERENCE = /[">]@([a-z]+)\/(\w+)/g;
const KOTLIN_REFERENCE = /(?<![\w.])R\.([a-z]+)\.(\w+)/g;

/** Reports the resources that XML or Kotlin refers to and that the app does not define. */
export function findResourceErrors(appFiles: SourceFile[]): string[] {
  const definitions = [
    ...appFiles.flatMap((file) =>
      [...file.path.matchAll(RESOURCE_FILE)].map((match) => match.slice(1)),
    ),
    ...findMatches(appFiles, '.xml', VALUE_ELEMENT),
  ];
  const references = [
    ...findMatches(appFiles, '.xml', XML_REFERENCE),
    ...findMatches(appFiles, '.kt', KOTLIN_REFERENCE),
  ];
  return findMissingValues(
    references.map(formatResource),
    definitions.map(formatResource),
    'the resource definitions',
  );
}

function formatResource([type, name]: string[]): string {
  return `@${type}/${name}`;
}
