import { readFileSync } from 'node:fs';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ swift });

export function findSwiftSyntaxErrors(filePath: string): string[] {
  // The grammar lacks the version argument of `canImport`, which the Swift compiler accepts.
  const source = readFileSync(filePath, 'utf8').replace(/, _underlyingVersion: [\d.]+/g, '');
  const root = parse('swift', source).root();
  return findInvalidNodes(root).map((node) => {
    const { line, column } = node.range().start;
    return `${filePath}:${line + 1}:${column + 1}: Swift syntax error`;
  });
}

function findInvalidNodes(node: SgNode): SgNode[] {
  // The parser recovers from a missing token by inserting a node without text.
  const isInvalid = node.kind() === 'ERROR' || node.text() === '';
  return isInvalid ? [node] : node.children().flatMap(findInvalidNodes);
}
