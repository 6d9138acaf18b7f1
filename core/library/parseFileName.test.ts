import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  getAudioFormat,
  getLeadingNumber,
  hasNumberPrefix,
  isDirectoryNumbered,
  parseFileName,
} from './parseFileName';

const NUMBERED_NAMES = ['8 Tide.mp3', '9 Wake.mp3', '10 Drift.mp3'];
const UNNUMBERED_NAMES = ['Tide.mp3', 'Wake.mp3', 'Drift.mp3'];

function parseAmong(fileName, siblingNames) {
  const isNumbered = isDirectoryNumbered([fileName, ...siblingNames].map(getLeadingNumber));
  const parsed = parseFileName(fileName, hasNumberPrefix(fileName, isNumbered));
  return [parsed.artist, parsed.title, parsed.trackNumber, parsed.discNumber];
}

describe('in any directory', () => {
  test.each([
    ['07 - Blue Harbor - Night Train.mp3', 'Blue Harbor', 'Night Train', 7, null],
    ['7 - Blue Harbor - Night Train.mp3', 'Blue Harbor', 'Night Train', 7, null],
    ['12. Blue Harbor – Night Train - Live.MP3', 'Blue Harbor', 'Night Train - Live', 12, null],
    ['03 — Blue Harbor — Night Train.mp3', 'Blue Harbor', 'Night Train', 3, null],
    ['Blue_Harbor_-_Night_Train.ogg', 'Blue Harbor', 'Night Train', null, null],
    ['02_Night_Train.ogg', null, 'Night Train', 2, null],
    ['snake_case blues.ogg', null, 'snake_case blues', null, null],
    ['1-03 Intro.m4a', null, 'Intro', 3, 1],
    ['1-03.m4a', null, '1-03', 3, 1],
    ['1999.mp3', null, '1999', null, null],
    ['2001 A Space Waltz.mp3', null, '2001 A Space Waltz', null, null],
    ['Lo-Fi.mp3', null, 'Lo-Fi', null, null],
    ['07.mp3', null, '07', null, null],
    [' - Night Train.mp3', null, '- Night Train', null, null],
    [' .mp3 - ', null, ' .mp3 - ', null, null],
    ['___.mp3', null, '___.mp3', null, null],
  ])('parses %s', (fileName, ...expected) => {
    expect(parseAmong(fileName, NUMBERED_NAMES)).toEqual(expected);
    expect(parseAmong(fileName, UNNUMBERED_NAMES)).toEqual(expected);
  });
});

describe('an ambiguous leading number', () => {
  const fileName = '40 Winks - Slow Ferry.mp3';
  const expected = ['40 Winks', 'Slow Ferry', null, null];

  test('is the track number where at least half of the files are numbered', () => {
    expect(parseAmong('11 Undertow.flac', NUMBERED_NAMES)).toEqual([null, 'Undertow', 11, null]);
    expect(parseAmong('11 Undertow.flac', ['Tide.mp3'])).toEqual([null, 'Undertow', 11, null]);
  });

  test('stays where most files are unnumbered', () => {
    expect(parseAmong(fileName, UNNUMBERED_NAMES)).toEqual(expected);
  });

  test('stays where every numbered file starts with it', () => {
    expect(parseAmong(fileName, ['40 Winks - Dawn.mp3'])).toEqual(expected);
  });
});

test('the format follows the extension in any case', () => {
  const fileNames = ['a.MP3', 'a.m4b', 'a.oga', 'a.opus', 'a.wma', 'a.constructor', 'mp3'];
  expect(fileNames.map(getAudioFormat).join()).toBe('mp3,m4a,ogg,opus,other,other,other');
});

test('any name has a title, an artist that is not blank, and numbers in range', () => {
  const fragment = fc.oneof(
    fc.constantFrom(' - ', ' – ', '-', '_', '.', '. ', ' ', '0', '1', '07', '1-03', '\n', '.mp3'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 4 }),
  );
  const fileNames = fc.array(fc.string({ unit: fragment, minLength: 1 }), { minLength: 1 });

  fc.assert(
    fc.property(fileNames, ([fileName, ...siblingNames]) => {
      const [artist, title, trackNumber, discNumber] = parseAmong(fileName, siblingNames);
      expect(title).not.toBe('');
      expect(artist?.trim()).not.toBe('');
      expect(`${trackNumber} ${discNumber}`).toMatch(/^(null|\d{1,3}) (null|\d{1,2})$/);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
