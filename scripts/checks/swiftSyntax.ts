import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { listFiles, readText } from '../files';

/** tree-sitter recovers from a syntax error with an ERROR node, or with an empty leaf in place of a missing token. */
const listErrorNodes = (node: SgNode): SgNode[] => {
  const isMissingToken = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken ? [node] : node.children().flatMap(listErrorNodes);
};

/** Every Swift file parses. Types and API names are not checked. */
export const checkSwiftSyntax = (): string[] => {
  registerDynamicLanguage({ swift });

  return listFiles('ios', '.swift').flatMap((filePath) =>
    listErrorNodes(parse('swift', readText(filePath)).root()).map(
      (node) => `${filePath}:${node.range().start.line + 1} has a syntax error.`,
    ),
  );
};
