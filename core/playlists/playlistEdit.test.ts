import { describe, expect, test } from 'vitest';

import { openDatabase } from '@/database/openDatabase';
import { createFaultInjectingDatabaseFile } from '@/test/support/testDatabase';
import { createDocument, createTestPlaylist, readPlaylists } from '@/test/support/testPlaylists';

import { importPlaylist } from './importPlaylist';
import { addTracks, moveItem, removeItems } from './playlistItems';
import { createPlaylist, deletePlaylist, renamePlaylist } from './playlists';

/** Each `prepareEdit` resolves to the edit of the playlist "Drive", which starts as ABC. */
const EDITS = [
  {
    name: 'createPlaylist',
    prepareEdit: (fixture) => () => createPlaylist(fixture, 'Focus', fixture.toTrackIds('DE')),
    expected: { Drive: 'ABC', Focus: 'DE' },
  },
  {
    name: 'importPlaylist',
    prepareEdit: (fixture) => () => importPlaylist(fixture, createDocument('F.mp3\nA.mp3')),
    expected: { Drive: 'ABC', Imported: 'FA' },
  },
  {
    name: 'renamePlaylist',
    prepareEdit: (fixture) => () => renamePlaylist(fixture, fixture.playlist.id, 'Commute'),
    expected: { Commute: 'ABC' },
  },
  {
    name: 'deletePlaylist',
    prepareEdit: (fixture) => () => deletePlaylist(fixture, fixture.playlist),
    expected: {},
  },
  {
    name: 'the undo of deletePlaylist',
    prepareEdit: (fixture) => deletePlaylist(fixture, fixture.playlist),
    expected: { Drive: 'ABC' },
  },
  {
    name: 'addTracks',
    prepareEdit: (fixture) => () =>
      addTracks(fixture, fixture.playlist.id, fixture.toTrackIds('DA')),
    expected: { Drive: 'ABCDA' },
  },
  {
    name: 'moveItem',
    prepareEdit: (fixture) => () =>
      moveItem(fixture, fixture.playlist.id, fixture.itemIds[2], fixture.itemIds[0]),
    expected: { Drive: 'CAB' },
  },
  {
    name: 'removeItems',
    prepareEdit: (fixture) => () => removeItems(fixture, fixture.playlist.id, [fixture.itemIds[0]]),
    expected: { Drive: 'BC' },
  },
  {
    name: 'the undo of removeItems',
    prepareEdit: (fixture) => removeItems(fixture, fixture.playlist.id, [fixture.itemIds[0]]),
    expected: { Drive: 'ABC' },
  },
];

describe.each(EDITS)('$name', ({ prepareEdit, expected }) => {
  async function setUpEdit() {
    const databaseFile = await createFaultInjectingDatabaseFile();
    const fixture = await createTestPlaylist('ABC', { database: await openDatabase(databaseFile) });

    async function readAfterRestart() {
      databaseFile.restoreWrites();
      return readPlaylists((await openDatabase(databaseFile)).session);
    }
    return { databaseFile, runEdit: await prepareEdit(fixture), readAfterRestart };
  }

  test('rejects and changes nothing when the disk fills up at any write', async () => {
    const { databaseFile, runEdit, readAfterRestart } = await setUpEdit();
    const initialPlaylists = await readAfterRestart();

    let skipCount = 0;
    for (; ; skipCount += 1) {
      const fault = databaseFile.failWrites({ skipCount });
      const [{ status }] = await Promise.allSettled([runEdit()]);
      if (fault.injectedCount === 0) break;

      expect(status).toBe('rejected');
      expect(await readAfterRestart()).toEqual(initialPlaylists);
    }
    expect(skipCount).toBeGreaterThan(1);
    expect(await readAfterRestart()).toEqual(expected);
  });

  test('is applied exactly once when any one write fails', async () => {
    for (let skipCount = 0, isInjected = true; isInjected; skipCount += 1) {
      const { databaseFile, runEdit, readAfterRestart } = await setUpEdit();
      const fault = databaseFile.failWrites({ skipCount, failureCount: 1 });

      await runEdit();

      isInjected = fault.injectedCount > 0;
      expect(await readAfterRestart()).toEqual(expected);
    }
  });
});
