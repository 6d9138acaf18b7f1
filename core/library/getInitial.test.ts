import { expect, test } from 'vitest';

import { getInitial } from './getInitial';

test.each([
  ['backroads', 'B'],
  ['Ánimo', 'A'],
  ["'Round Midnight", 'R'],
  ['Øresund', 'O'],
  ['йога', 'Й'],
  ['夜の駅', '夜'],
  ['𠮷野', '𠮷'],
  ['1999', '#'],
  ['🎵 Loop', '#'],
  ['', '#'],
  [null, '#'],
])('the initial of %j is %s', (name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});
