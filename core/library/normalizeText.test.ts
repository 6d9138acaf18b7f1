import { expect, test } from 'vitest';

import { createSortKey, normalizeText } from './normalizeText';

test.each([
  ['BLUE Harbor', 'blue harbor'],
  ['  Blue \t Harbor ', 'blue harbor'],
  ['Don’t', "don't"],
  ["Don't", 'dont'],
  ['Beyoncé', 'beyonce'],
  ['Beyonce\u0301', 'beyonce'],
  ['Sigur Rós Ágætis', 'sigur ros agaetis'],
  ['Łódź Røyksopp', 'lodz royksopp'],
  ['Mỹ Tâm Đêm', 'my tam dem'],
  ['Straße', 'STRASSE'],
  ['İstanbul ışık', 'istanbul ISIK'],
  ['ТЁПЛЫЙ', 'тёплый'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['ΟΔΥΣΣΕΑΣ', 'Οδυσσέας'],
  ['か\u3099', 'が'],
])('%s normalizes like %s', (first, second) => {
  expect(normalizeText(first)).toBe(normalizeText(second));
});

test.each([
  ['мой', 'мои'],
  ['が', 'か'],
  ['कि', 'क'],
])('%s stays distinct from %s', (first, second) => {
  expect(normalizeText(first)).not.toBe(normalizeText(second));
});

test('sort keys order symbols first, then numbers by value, then letters', () => {
  const expected = [
    '(Intro)',
    '[Untitled]',
    '¿Qué?',
    '“Heroes”',
    '🎵 Loop',
    '0',
    '9',
    '010',
    '12345678901234567890',
    'Ánimo',
    'atlas',
    'Part',
    'part 2',
    'Part 2b',
    'Part 10',
    'Part A',
    'Йога',
    '夜の駅',
  ];
  const keys = expected.map((text) => createSortKey(normalizeText(text)));

  expect([...new Set(keys)].sort()).toEqual(keys);
});
