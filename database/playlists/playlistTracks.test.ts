import { describe, expect, test } from 'vitest';

import { createPlaylist } from '@/core/playlists/playlists';
import { createTestLibrary } from '@/test/support/fakeLibrary';
import { getDirectoryPath } from '@/test/support/testPlayback';
import { createTestPlaylist } from '@/test/support/testPlaylists';

import { getPlaylistCounts, listArtworkTrackIds } from './playlistTracks';

describe('getPlaylistCounts', () => {
  test('counts each item of a missing or excluded track as unavailable', async () => {
    const { session, library, storage, playlist } = await createTestPlaylist('ABCDA');
    storage.removePath(getDirectoryPath('A'));
    await library.scanLibrary();
    await library.setDirectoryExcluded(getDirectoryPath('B'), true);

    expect(await getPlaylistCounts(session, playlist.id)).toEqual({
      trackCount: 2,
      unavailableCount: 3,
    });
  });
});

describe('listArtworkTrackIds', () => {
  test('returns the first track of each album in playlist order, then tracks without artwork', async () => {
    const files = ['Z', 'Z', null, 'Y', 'Z', null, 'X'].map((album, index) => ({
      path: `internal/Music/${index}.mp3`,
      tags: { album, artist: 'Blue Harbor' },
    }));
    const fixture = await createTestLibrary(files);
    const playlist = await createPlaylist(fixture, 'Drive', fixture.trackIds);

    expect(await listArtworkTrackIds(fixture.session, playlist.id, 4)).toEqual(
      [0, 3, 6, 2].map((index) => fixture.trackIds[index]),
    );
  });
});
