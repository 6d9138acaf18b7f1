import { describe, expect, test } from 'vitest';

import { createPlaylist } from '@/core/playlists/playlists';
import { readPlaylistFile } from '@/core/playlists/readPlaylistFile';
import { recordTrackPlay, setTracksFavorite } from '@/database/library/trackActivity';
import { createTestLibrary } from '@/test/support/fakeLibrary';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';

import { getTrackId } from '../ids';

const CARD_FILE = { path: 'card/Rock/a.mp3', sizeBytes: 9, modifiedAtMs: 1000 };
const COPY_FILE = { path: 'internal/Rock/a.mp3', sizeBytes: 9, modifiedAtMs: 2000 };
const [CARD_ID, COPY_ID] = [CARD_FILE.path, COPY_FILE.path].map(getTrackId);
const FAVORITES = { type: 'collection', collectionId: 'favorites' };

describe.each([false, true])('with isAndroidIndex=%s', (isAndroidIndex) => {
  async function removeCard(favoriteIds = [CARD_ID]) {
    const testLibrary = await createTestLibrary([CARD_FILE, COPY_FILE], { isAndroidIndex });
    const { session, storage, library } = testLibrary;
    const { id: playlistId } = await createPlaylist(testLibrary, 'Drive', [CARD_ID, COPY_ID]);
    await setTracksFavorite(session, favoriteIds, true);
    await recordTrackPlay(session, COPY_ID, 500);
    await recordTrackPlay(session, CARD_ID, 900);
    const initialSnapshot = await readLibrarySnapshot(session);

    storage.removePath('card');
    await library.scanLibrary();
    // A second scan must not merge the plays again.
    await library.scanLibrary();

    async function insertCard(changes = {}) {
      storage.writeFile({ ...CARD_FILE, ...changes });
      await library.scanLibrary();
      expect(testLibrary.errorReporter.loggedErrors).toEqual([]);
    }
    const listPlaylistPaths = () => testLibrary.listPaths({ type: 'playlist', playlistId });
    return { ...testLibrary, initialSnapshot, insertCard, listPlaylistPaths };
  }

  test('a copy takes over the data of a removed volume, and the M3U entries that name it', async () => {
    const testLibrary = await removeCard();
    const bytes = new TextEncoder().encode(`/storage/${CARD_FILE.path}`);
    const document = { fileName: 'a.m3u8', sizeBytes: bytes.length, readBytes: async () => bytes };

    expect(await testLibrary.listPaths(FAVORITES)).toEqual([COPY_FILE.path]);
    expect(await testLibrary.listPlaylistPaths()).toEqual([COPY_FILE.path, COPY_FILE.path]);
    expect(await readPlaylistFile(testLibrary, document)).toMatchObject({ trackIds: [COPY_ID] });
  });

  test.each([
    ['the original', [CARD_ID]],
    ['the copy', [COPY_ID]],
    ['each', [CARD_ID, COPY_ID]],
  ])('a returning volume restores both tracks, where %s is a favorite', async (_, favoriteIds) => {
    const { session, initialSnapshot, insertCard, listPlaylistPaths } =
      await removeCard(favoriteIds);

    await insertCard();

    expect(await readLibrarySnapshot(session)).toEqual(initialSnapshot);
    expect(await listPlaylistPaths()).toEqual([CARD_FILE.path, COPY_FILE.path]);
  });

  test('the copy keeps the favorite and the play that it got meanwhile', async () => {
    const { session, insertCard } = await removeCard([]);
    await setTracksFavorite(session, [COPY_ID], true);
    await recordTrackPlay(session, COPY_ID, 1500);

    await insertCard();

    expect((await readLibrarySnapshot(session)).tracks).toContainEqual(
      expect.objectContaining({
        id: COPY_ID,
        isFavorite: true,
        playCount: 2,
        lastPlayedAtMs: 1500,
      }),
    );
  });

  test('another file at the former path is a new track', async () => {
    const { insertCard, listPaths, listPlaylistPaths } = await removeCard();

    await insertCard({ sizeBytes: 10, modifiedAtMs: 3000 });

    expect(await listPaths({ type: 'collection', collectionId: 'lastAdded' })).toEqual([
      CARD_FILE.path,
    ]);
    expect(await listPaths(FAVORITES)).toEqual([COPY_FILE.path]);
    expect(await listPlaylistPaths()).toEqual([COPY_FILE.path, COPY_FILE.path]);
  });
});
