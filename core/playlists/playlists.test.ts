import { describe, expect, test } from 'vitest';

import { getPlaylist, listPlaylists } from '@/database/playlists/playlists';
import { playlistItems } from '@/database/schema/playlistItems';
import { createTestPlaylist, readPlaylists } from '@/test/support/testPlaylists';

import { UNDO_RETENTION_MS } from './playlistEdit';
import { addTracks } from './playlistItems';
import { createPlaylist, deletePlaylist, renamePlaylist } from './playlists';
import { sortPlaylists } from './sortPlaylists';

describe('createPlaylist', () => {
  test('gives concurrent playlists of one name distinct names', async () => {
    const fixture = await createTestPlaylist('AB');

    await Promise.all([createPlaylist(fixture, ' drive '), createPlaylist(fixture, 'DRIVE')]);

    expect(await readPlaylists(fixture.session)).toEqual({
      Drive: 'AB',
      'drive (2)': '',
      'DRIVE (3)': '',
    });
  });
});

describe('sortPlaylists', () => {
  test('ignores letter case and accents, and orders numbers by value', async () => {
    const fixture = await createTestPlaylist('');
    for (const name of ['Mix 10', 'mix 2', 'Ánimo']) await createPlaylist(fixture, name);

    const playlists = sortPlaylists(await listPlaylists(fixture.session));

    expect(playlists.map(({ name }) => name)).toEqual(['Ánimo', 'Drive', 'mix 2', 'Mix 10']);
  });
});

describe('renamePlaylist', () => {
  test('trims the name, accepts a change of letter case, and updates the timestamp', async () => {
    const fixture = await createTestPlaylist('AB');
    await fixture.scheduler.advanceTime(1000);

    await renamePlaylist(fixture, fixture.playlist.id, ' DRIVE ');

    expect(await getPlaylist(fixture.session, fixture.playlist.id)).toEqual({
      ...fixture.playlist,
      name: 'DRIVE',
      updatedAtMs: fixture.playlist.createdAtMs + 1000,
    });
  });

  test.each([
    ['empty', '  '],
    ['tooLong', 'x'.repeat(61)],
    ['duplicate', 'ЗИМА'],
  ])('rejects a name with nameError=%s', async (nameError, name) => {
    const fixture = await createTestPlaylist('AB');
    await createPlaylist(fixture, 'Зима');

    await expect(renamePlaylist(fixture, fixture.playlist.id, name)).rejects.toThrow(nameError);
    expect(await readPlaylists(fixture.session)).toEqual({ Drive: 'AB', Зима: '' });
  });
});

describe('deletePlaylist', () => {
  test('is undone with every item, also after the files moved', async () => {
    const fixture = await createTestPlaylist('BAB');
    const undo = await deletePlaylist(fixture, fixture.playlist);
    expect(await readPlaylists(fixture.session)).toEqual({});

    fixture.storage.movePath('internal/Music', 'internal/Audio');
    await fixture.library.scanLibrary();
    await undo();

    expect(await fixture.readTitles()).toBe('BAB');
  });

  test('is undone under a numbered name when its own has been taken', async () => {
    const fixture = await createTestPlaylist('AB');
    const undo = await deletePlaylist(fixture, fixture.playlist);
    await createPlaylist(fixture, 'Drive', fixture.toTrackIds('C'));

    await undo();

    expect(await readPlaylists(fixture.session)).toEqual({ Drive: 'C', 'Drive (2)': 'AB' });
  });

  test('makes a later edit reject', async () => {
    const fixture = await createTestPlaylist('AB');
    await deletePlaylist(fixture, fixture.playlist);

    await expect(addTracks(fixture, fixture.playlist.id, fixture.trackIds)).rejects.toThrow(
      'no playlist',
    );
  });

  test('purges playlists that were deleted before the retention period, with their items', async () => {
    const fixture = await createTestPlaylist('AB');
    await deletePlaylist(fixture, fixture.playlist);
    await fixture.scheduler.advanceTime(UNDO_RETENTION_MS + 1);

    await deletePlaylist(fixture, await createPlaylist(fixture, 'Focus', fixture.toTrackIds('C')));

    expect(await fixture.session.$count(playlistItems)).toBe(1);
  });
});
