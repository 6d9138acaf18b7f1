import { expect, test } from 'vitest';

import { getArtistId } from '@/core/library/ids';
import { createTestLibrary } from '@/test/support/fakeLibrary';

import { getAlbums, listArtistAlbumIds } from './albums';
import { getArtists, listArtistIds, listTrackArtists } from './artists';

const { session, listTitles, getTrack } = await createTestLibrary([
  { path: 'internal/Old/Dawn.mp3', tags: { artist: 'Río Lento', album: 'Old', year: 2001 } },
  {
    path: 'internal/New/Remix.mp3',
    tags: { artist: 'AC/DC', albumArtist: 'Río Lento', album: 'New', year: 2020 },
  },
  { path: 'internal/Duet.mp3', tags: { artists: ['Zed', 'RIO  LENTO feat. Echo'] } },
  { path: 'internal/Alone.mp3', tags: { artist: 'Río Lento' } },
  'internal/Memo.mp3',
  'internal/Note.mp3',
]);

async function listNames(field, direction, albumArtistsOnly = false) {
  const artistIds = await listArtistIds(session, { field, direction }, albumArtistsOnly);
  return (await getArtists(session, artistIds)).map(({ name }) => name);
}

test('spellings that normalize alike are one artist, under the commonest spelling', async () => {
  expect(await listNames('name', 'ascending')).toEqual(['AC/DC', 'Echo', 'Río Lento', 'Zed', null]);
});

test('the unknown artist is last in every order', async () => {
  expect((await listNames('name', 'descending')).at(-1)).toBeNull();
  expect(await listNames('trackCount', 'ascending')).toEqual([
    'AC/DC',
    'Echo',
    'Zed',
    'Río Lento',
    null,
  ]);
  expect(await listTitles({ type: 'artist', artistId: getArtistId(null) })).toEqual([
    'Memo',
    'Note',
  ]);
});

test('the album artist filter keeps those with an album', async () => {
  expect(await listNames('name', 'ascending', true)).toEqual(['Río Lento']);
});

test('a track shows its artist as tagged and is listed under each credit', async () => {
  const track = await getTrack('internal/Duet.mp3');
  const artists = await listTrackArtists(session, track.id);

  expect(track.artist).toBe('Zed; RIO  LENTO feat. Echo');
  expect(artists.map(({ name }) => name)).toEqual(['Zed', 'Río Lento', 'Echo']);
  for (const { id } of artists)
    expect(await listTitles({ type: 'artist', artistId: id })).toContain('Duet');
});

test('an artist has their albums, newest first, and the tracks of those albums too', async () => {
  const artistId = getArtistId('Río Lento');
  const albums = await getAlbums(session, await listArtistAlbumIds(session, artistId));

  expect(albums).toMatchObject([
    { title: 'New', artistId },
    { title: 'Old', artistId },
  ]);
  expect(await listTitles({ type: 'artist', artistId })).toEqual([
    'Remix',
    'Dawn',
    'Alone',
    'Duet',
  ]);
  expect(await getArtists(session, [artistId])).toMatchObject([{ albumCount: 2, trackCount: 4 }]);
});
