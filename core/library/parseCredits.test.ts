import { expect, test } from 'vitest';

import { parseCredits } from './parseCredits';

test.each([
  ['Mira Sol; Blue Harbor', ['Mira Sol', 'Blue Harbor']],
  ['Mira Sol feat. Blue Harbor', ['Mira Sol', 'Blue Harbor']],
  ['Mira Sol, FT.Blue Harbor', ['Mira Sol', 'Blue Harbor']],
  ['Mira Sol Featuring Fern & Field', ['Mira Sol', 'Fern & Field']],
  ['Mira Sol (feat. Blue Harbor)', ['Mira Sol', 'Blue Harbor']],
  ['Mira Sol (feat. Echo (UK))', ['Mira Sol', 'Echo (UK)']],
  ['Mira Sol [ft. Echo]; Río', ['Mira Sol', 'Echo', 'Río']],
  ['Mira Sol - feat. Echo', ['Mira Sol', 'Echo']],
  ['Mira Sol (feat. Fern) & Field', ['Mira Sol', 'Fern & Field']],
  ['Mira Sol (feat. Echo) ft. Río', ['Mira Sol', 'Echo', 'Río']],
  ['Mira Sol; MIRA SOL;', ['Mira Sol']],
  [';', []],
])('splits %s', (artist, expectedNames) => {
  expect(parseCredits(artist).map(({ name }) => name)).toEqual(expectedNames);
});

test.each(['AC/DC', 'Earth, Wind & Fire', 'Little Feat.', 'Daft. Club', 'The Featurings'])(
  'keeps %s whole',
  (artist) => {
    expect(parseCredits(artist).map(({ name }) => name)).toEqual([artist]);
  },
);
