import { findMatches } from './findMatches';
import type { SourceFile } from './readSourceFiles';
import { reportMissing } from './reportMissing';

// Each pattern captures a resource's type and name.
const RESOURCE_FILE = /[/\\]res[/\\]([a-z]+)[\w-]*[/\\](\w+)\.\w+$/g;
const VALUE_ELEMENT = /<(color|string|style) name="(\w+)"/g;
const XML_REFERENCE = /[">]@([a-z]+)\/(\w+)/g;
const KOTLIN_REFERENCE = /(?<![\w.])R\.([a-z]+)\.(\w+)/g;

/** Reports the resources that XML or Kotlin refers to and that the app does not define. */
export function checkResources(appFiles: SourceFile[]): string[] {
  const definitions = [
    ...appFiles.flatMap((file) => [...file.path.matchAll(RESOURCE_FILE)].map((match) => match.slice(1))),
    ...findMatches(appFiles, '.xml', VALUE_ELEMENT),
  ];
  const references = [
    ...findMatches(appFiles, '.xml', XML_REFERENCE),
    ...findMatches(appFiles, '.kt', KOTLIN_REFERENCE),
  ];
  return reportMissing('Undefined resource', references.map(formatResource), definitions.map(formatResource));
}

function formatResource([type, name]: string[]): string {
  return `@${type}/${name}`;
}
