import { describe, expect, test } from 'vitest';

import { playlistItems } from '@/database/schema/playlistItems';
import { getDirectoryPath } from '@/test/support/testPlayback';
import { createTestPlaylist, readPlaylists } from '@/test/support/testPlaylists';

import { UNDO_RETENTION_MS } from './playlistEdit';
import { addTracks, moveItem, omitDuplicates, removeItems } from './playlistItems';
import { createPlaylist } from './playlists';

describe('addTracks', () => {
  test('appends after hidden items, duplicates included', async () => {
    const fixture = await createTestPlaylist('AB');
    await fixture.library.setDirectoryExcluded(getDirectoryPath('B'), true);

    await addTracks(fixture, fixture.playlist.id, fixture.toTrackIds('CA'));

    expect(await fixture.readTitles()).toBe('ABCA');
  });
});

describe('omitDuplicates', () => {
  test('keeps the order of the tracks that the playlist lacks', () => {
    expect(omitDuplicates([4, 1, 3, 2], [1, 2])).toEqual([4, 3]);
  });
});

describe('moveItem', () => {
  test.each([
    [3, 0, 'DABC'],
    [0, 3, 'BCDA'],
    [1, 2, 'ACBD'],
    [2, 2, 'ABCD'],
  ])('moves index %i to %i, in one playlist only', async (fromIndex, toIndex, expected) => {
    const fixture = await createTestPlaylist('ABCD');
    const { playlist, itemIds } = fixture;
    await createPlaylist(fixture, 'Focus', fixture.toTrackIds('ABCD'));

    await moveItem(fixture, playlist.id, itemIds[fromIndex], itemIds[toIndex]);

    expect(await readPlaylists(fixture.session)).toEqual({ Drive: expected, Focus: 'ABCD' });
  });

  test('keeps hidden items in their relative order', async () => {
    const fixture = await createTestPlaylist('ABCDE');
    const { playlist, itemIds, storage } = fixture;
    for (const title of 'BD') storage.removePath(getDirectoryPath(title));
    await fixture.library.scanLibrary();

    await moveItem(fixture, playlist.id, itemIds[4], itemIds[0]);

    expect(await fixture.listTitles({ type: 'playlist', playlistId: playlist.id })).toEqual([
      ...'EAC',
    ]);
    expect(await fixture.readTitles()).toBe('EABCD');
  });

  test('does nothing when either item has been removed', async () => {
    const fixture = await createTestPlaylist('ABC');
    const { playlist, itemIds } = fixture;
    await removeItems(fixture, playlist.id, [itemIds[2]]);

    await moveItem(fixture, playlist.id, itemIds[0], itemIds[2]);
    await moveItem(fixture, playlist.id, itemIds[2], itemIds[0]);

    expect(await fixture.readTitles()).toBe('AB');
  });
});

describe('removeItems', () => {
  test('removes one occurrence of a track, and Undo restores each position once', async () => {
    const fixture = await createTestPlaylist('ABACD');
    const { playlist, itemIds } = fixture;

    const undo = await removeItems(fixture, playlist.id, [itemIds[3], itemIds[0]]);
    expect(await fixture.readTitles()).toBe('BAD');

    await Promise.all([undo(), undo()]);
    expect(await fixture.readTitles()).toBe('ABACD');
  });

  test('is undone without reverting later edits', async () => {
    const fixture = await createTestPlaylist('ABCD');
    const { playlist, itemIds } = fixture;
    const undo = await removeItems(fixture, playlist.id, [itemIds[3]]);
    await removeItems(fixture, playlist.id, [itemIds[0]]);
    await moveItem(fixture, playlist.id, itemIds[2], itemIds[1]);

    await undo();

    expect(await fixture.readTitles()).toBe('CBD');
  });

  test('is undone after the removed track has been relinked', async () => {
    const fixture = await createTestPlaylist('ABC');
    const { playlist, itemIds } = fixture;
    const undo = await removeItems(fixture, playlist.id, [itemIds[1]]);
    fixture.storage.movePath('internal/Music', 'internal/Audio');
    await fixture.library.scanLibrary();

    await undo();

    expect(await fixture.listTitles({ type: 'playlist', playlistId: playlist.id })).toEqual([
      ...'ABC',
    ]);
  });

  test('purges items that were removed before the retention period', async () => {
    const fixture = await createTestPlaylist('ABC');
    const { playlist, itemIds } = fixture;
    await removeItems(fixture, playlist.id, [itemIds[0]]);
    await fixture.scheduler.advanceTime(UNDO_RETENTION_MS + 1);

    await removeItems(fixture, playlist.id, [itemIds[1]]);

    expect(await fixture.session.$count(playlistItems)).toBe(2);
  });
});
