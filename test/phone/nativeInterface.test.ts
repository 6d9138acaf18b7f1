import { describe, expect, test } from 'vitest';

import { readProjectFile, SOURCE_PATHS } from './support/nativeSources';

const TYPESCRIPT_SOURCE = ['device/systemBridge', 'audioFocus', 'eqEngine', 'mediaSession']
  .map((name) => readProjectFile(`services/${name}.ts`))
  .join('\n');

const TYPESCRIPT_TYPES = {
  String: 'string',
  Double: 'number',
  Boolean: 'boolean',
  Bool: 'boolean',
};

/** Fails without a match, so that a pattern gone stale cannot make two empty lists agree. */
function listMatches(source, pattern, formatMatch = (match) => match[1]) {
  const matches = [...source.matchAll(pattern)].map(formatMatch);
  expect(matches, `matches of ${pattern}`).not.toEqual([]);
  return [...new Set(matches)].sort();
}

function getDeclaration(typeName) {
  const pattern = new RegExp(`(?:interface|type) (?:Native)?${typeName} (.*?)\n\n`, 'gs');
  return listMatches(TYPESCRIPT_SOURCE, pattern).join('\n');
}

function listStringLiterals(typeName) {
  return listMatches(getDeclaration(typeName), /'(\w+)'/g);
}

function formatSignature(name, parameters, isAsync) {
  const parameterCount = parameters?.match(/:/g)?.length ?? 0;
  return `${name}/${parameterCount}${isAsync ? ' async' : ''}`;
}

function formatField([, name, nativeType]) {
  const [, listPrefix, typeName] = /^(List<|\[)?(\w+)/.exec(nativeType);
  const suffix = `${listPrefix ? '[]' : ''}${nativeType.endsWith('?') ? ' | null' : ''}`;
  return `${name}: ${TYPESCRIPT_TYPES[typeName] ?? typeName}${suffix};`;
}

describe.each([
  // media3 resolves a toggle to play or pause, and iOS ducks without an event.
  { language: 'kotlin', unusedValue: 'togglePlayback' },
  { language: 'swift', unusedValue: 'duck' },
])('$language agrees with TypeScript', ({ language, unusedValue }) => {
  const source = SOURCE_PATHS[language].map(readProjectFile).join('\n');
  const isUsed = (value) => value !== unusedValue;

  test('on the module name', () => {
    const entrySource = readProjectFile('services/device/createDeviceServices.ts');
    expect(listMatches(source, /\bName\("(\w+)"\)/g)).toEqual(
      listMatches(entrySource, /requireNativeModule<\w+>\('(\w+)'\)/g),
    );
  });

  test('on the name, parameter count and synchrony of each function', () => {
    const nativeSignatures = listMatches(
      source,
      /(Async)?Function(?:<\w+>)?\("(\w+)"\) (?:Coroutine )?\{(.*->)?/g,
      ([, asyncPrefix, name, parameters]) => formatSignature(name, parameters, asyncPrefix),
    );
    const declaredSignatures = listMatches(
      getDeclaration('SystemBridge'),
      /^ {2}(\w+)\((.*)\): (Promise)?/gm,
      ([, name, parameters, promiseType]) => formatSignature(name, parameters, promiseType),
    );
    expect(nativeSignatures).toEqual(declaredSignatures);
  });

  test('on the events that are declared and sent', () => {
    const eventNames = listMatches(getDeclaration('SystemBridgeEvents'), /^ {2}(\w+):/gm);
    const [eventsArguments] = listMatches(source, /\bEvents\((.*)\)/g);
    expect(listMatches(eventsArguments, /"(\w+)"/g)).toEqual(eventNames);
    expect(listMatches(source, /(?:send|emit)Event\("(\w+)"/g)).toEqual(eventNames);
  });

  test('on the remote commands and the focus changes', () => {
    expect(listMatches(source, /relayCommand\("(\w+)"/g)).toEqual(
      listStringLiterals('RemoteCommand').filter(isUsed),
    );
    expect(listMatches(source, /onFocusChange\("(\w+)"/g)).toEqual(
      listStringLiterals('AudioFocusEvent').filter(isUsed),
    );
  });

  test('on the name and type of each record field', () => {
    const recordPattern = /(?:class|struct) (\w+).*\n((?: +@Field .*\n)+)/g;
    for (const [, typeName, body] of listMatches(source, recordPattern, (match) => match)) {
      for (const field of listMatches(body, /@Field va[lr] (\w+): (\S+)/g, formatField)) {
        expect(getDeclaration(typeName)).toContain(`  ${field}`);
      }
    }
  });
});
