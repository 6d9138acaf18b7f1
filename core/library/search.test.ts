import { expect, test } from 'vitest';

import { getArtists } from '@/database/library/artists';
import { createTestLibrary } from '@/test/support/fakeLibrary';

import { searchLibrary } from './search';

const { session, listTitles } = await createTestLibrary([
  {
    path: 'internal/Music/Jazz/take7.mp3',
    tags: { title: 'Don’t Wait', artist: 'Río Lento', album: 'Costa' },
  },
  { path: 'internal/Music/b.mp3', tags: { title: '100% Blue', artist: 'Blue Harbor' } },
  { path: 'internal/c.mp3', tags: { title: 'Тёплый_вечер' } },
]);

test.each([
  ['dont', ['Don’t Wait']],
  ['RIO', ['Don’t Wait']],
  ['costa', ['Don’t Wait']],
  ['take7', ['Don’t Wait']],
  ['  jazz   wait lento ', ['Don’t Wait']],
  ['o', ['100% Blue', 'Don’t Wait']],
  ['ВЕЧЕР', ['Тёплый_вечер']],
  ['%', ['100% Blue']],
  ['_', ['Тёплый_вечер']],
  ['00', ['100% Blue']],
  ['wait blue', []],
  ['waitrio', []],
  ['internal', []],
  ['" or 1=1 --\0\ud800', []],
  [' ', []],
])('%j matches %j', async (query, expectedTitles) => {
  expect(await listTitles({ type: 'search', query })).toEqual(expectedTitles);
});

test('an artist matches when every word occurs in the name', async () => {
  const { artistIds } = await searchLibrary(session, 'lento rio');
  expect(await getArtists(session, artistIds)).toMatchObject([{ name: 'Río Lento' }]);
});

test('a query of thousands of words is answered', async () => {
  expect(await listTitles({ type: 'search', query: '% '.repeat(5000) })).toEqual(['100% Blue']);
});
