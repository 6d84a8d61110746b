import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const LANGUAGES_BY_EXTENSION: Record<string, string | undefined> = {
  '.swift': 'swift',
  '.kt': 'kotlin',
};

/** Returns `path:line` for each syntax error in the Swift and Kotlin files under `directories`. */
export function findSyntaxErrors(directories: readonly string[]): string[] {
  registerDynamicLanguage({ swift, kotlin });
  const paths = directories.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((name) =>
      join(directory, name),
    ),
  );
  return paths.flatMap((path) => {
    const language = LANGUAGES_BY_EXTENSION[extname(path)];
    if (language === undefined) return [];
    const errorNodes = findErrorNodes(parse(language, readFileSync(path, 'utf8')).root());
    return errorNodes.map((node) => `${path}:${node.range().start.line + 1}`);
  });
}

function findErrorNodes(node: SgNode): SgNode[] {
  // The parser stands in for a missing token with an empty leaf.
  const isMissingToken = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) return [node];
  return node.children().flatMap(findErrorNodes);
}
