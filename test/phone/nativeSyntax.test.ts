import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { describe, expect, test } from 'vitest';

import { readProjectFile, SOURCE_PATHS } from './support/nativeSources';

registerDynamicLanguage({ kotlin, swift });

/** The parser recovers from a missing token by inserting an empty leaf instead of an ERROR node. */
function listErrorLines(node) {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node.range().start.line + 1] : node.children().flatMap(listErrorLines);
}

describe.each(Object.entries(SOURCE_PATHS))('%s', (language, paths) => {
  const findErrorLines = (source) => listErrorLines(parse(language, source).root());

  test.each(paths)('%s parses', (path) => {
    expect(findErrorLines(readProjectFile(path))).toEqual([]);
  });

  test('a missing closing brace is reported', () => {
    const modulePath = paths.find((path) => path.includes('SystemBridgeModule'));
    expect(findErrorLines(readProjectFile(modulePath).replace(/}\s*$/, ''))).not.toEqual([]);
  });
});
