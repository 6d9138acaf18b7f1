import { eq } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';

import { recordTrackPlay, setTracksFavorite } from '@/database/library/trackActivity';
import { listUnavailableTrackIds } from '@/database/library/tracks';
import { tracks } from '@/database/schema/tracks';
import { createTestLibrary } from '@/test/support/fakeLibrary';

const OLD_PATH = 'internal/Old/a.mp3';
const NEW_PATH = 'internal/New/a.mp3';
const RENAMED_PATH = 'internal/New/b.mp3';
const TAGS = { title: 'Dawn', artist: 'Echo feat. Zed' };

describe.each([false, true])('with isAndroidIndex=%s', (isAndroidIndex) => {
  /** The track at OLD_PATH is the only favorite. */
  async function createLibraryWithFavorite(file = {}, otherFiles = []) {
    const testLibrary = await createTestLibrary([{ path: OLD_PATH, ...file }, ...otherFiles], {
      isAndroidIndex,
    });
    const { session, trackIds, library, listPaths } = testLibrary;
    await setTracksFavorite(session, [trackIds[0]], true);

    async function rescanFavorites() {
      await library.scanLibrary();
      expect(testLibrary.errorReporter.notices).toEqual([]);
      return listPaths({ type: 'collection', collectionId: 'favorites' });
    }
    return { ...testLibrary, rescanFavorites };
  }

  test.each([
    ['its file name', null, NEW_PATH, { modifiedAtMs: 1 }],
    ['its modification time', null, RENAMED_PATH, {}],
    ['its tagged title and artist', TAGS, RENAMED_PATH, { modifiedAtMs: 1 }],
  ])('a moved file is recognized by %s', async (_, tags, path, changes) => {
    const { storage, rescanFavorites } = await createLibraryWithFavorite({ tags });
    storage.movePath(OLD_PATH, path, changes);
    expect(await rescanFavorites()).toEqual([path]);
  });

  test.each([
    ['another size', NEW_PATH, { sizeBytes: 1 }],
    ['another duration', NEW_PATH, { durationMs: 1 }],
    ['only the same size and duration', RENAMED_PATH, { modifiedAtMs: 1 }],
  ])('a file with %s is another track', async (_, path, changes) => {
    const { storage, rescanFavorites } = await createLibraryWithFavorite();
    storage.movePath(OLD_PATH, path, changes);
    expect(await rescanFavorites()).toEqual([]);
  });

  test('a copy scanned before the original was deleted is merged with it', async () => {
    const { storage, session, library, getTrackId, rescanFavorites } =
      await createLibraryWithFavorite({ modifiedAtMs: 77 });
    const [oldId, newId] = [OLD_PATH, NEW_PATH].map(getTrackId);
    const onRelink = vi.fn();
    library.subscribeToRelinks(onRelink);
    storage.copyPath(OLD_PATH, NEW_PATH);
    expect(await rescanFavorites()).toEqual([OLD_PATH]);
    await recordTrackPlay(session, oldId, 900);
    await recordTrackPlay(session, newId, 500);

    storage.removePath(OLD_PATH);

    expect(await rescanFavorites()).toEqual([NEW_PATH]);
    expect(await session.select().from(tracks).where(eq(tracks.id, newId))).toMatchObject([
      { playCount: 2, lastPlayedAtMs: 900, addedAtMs: 77 },
    ]);
    expect(await listUnavailableTrackIds(session)).toEqual([]);
    expect(onRelink.mock.calls).toEqual([[new Map([[oldId, newId]])]]);
  });

  test('a file moved there and back keeps its data', async () => {
    const { storage, getTrack, rescanFavorites } = await createLibraryWithFavorite();
    const expected = await getTrack(OLD_PATH);

    storage.movePath(OLD_PATH, NEW_PATH);
    await rescanFavorites();
    storage.movePath(NEW_PATH, OLD_PATH);
    await rescanFavorites();

    expect(await getTrack(OLD_PATH)).toEqual(expected);
  });

  test('a file moved before its tags were read is recognized', async () => {
    const { storage, rescanFavorites } = await createLibraryWithFavorite({ isUnreadable: true });
    storage.movePath(OLD_PATH, NEW_PATH, { isUnreadable: false });
    expect(await rescanFavorites()).toEqual([NEW_PATH]);
  });

  test('a file moved again before it was read at its second path is recognized', async () => {
    const { storage, rescanFavorites } = await createLibraryWithFavorite();
    storage.movePath(OLD_PATH, 'internal/Temporary/a.mp3', { isUnreadable: true });
    await rescanFavorites();

    storage.movePath('internal/Temporary/a.mp3', NEW_PATH, { isUnreadable: false });

    expect(await rescanFavorites()).toEqual([NEW_PATH]);
  });

  test('a track with two candidates stays missing, and keeps its data', async () => {
    const { storage, rescanFavorites } = await createLibraryWithFavorite();
    storage.copyPath(OLD_PATH, RENAMED_PATH);
    storage.movePath(OLD_PATH, NEW_PATH);
    expect(await rescanFavorites()).toEqual([]);

    storage.copyPath(NEW_PATH, OLD_PATH);
    expect(await rescanFavorites()).toEqual([OLD_PATH]);
  });

  test('two missing tracks with one candidate stay missing', async () => {
    const { storage, rescanFavorites } = await createLibraryWithFavorite({ sizeBytes: 9 }, [
      { path: 'internal/Old/Copy/a.mp3', sizeBytes: 9 },
    ]);
    storage.copyPath(OLD_PATH, NEW_PATH);
    storage.removePath('internal/Old');

    expect(await rescanFavorites()).toEqual([]);
  });

  test('files that differ only in name follow their renamed directory', async () => {
    const file = { sizeBytes: 9, modifiedAtMs: 9 };
    const { storage, rescanFavorites } = await createLibraryWithFavorite(file, [
      { ...file, path: 'internal/Old/b.mp3' },
    ]);
    storage.movePath('internal/Old', 'internal/New');

    expect(await rescanFavorites()).toEqual([NEW_PATH]);
  });

  test.each(['internal/Old', 'internal/New'])(
    'no track is relinked while %s is excluded',
    async (directoryPath) => {
      const { storage, library, getTrack, rescanFavorites } = await createLibraryWithFavorite();
      storage.copyPath(OLD_PATH, NEW_PATH);
      await rescanFavorites();
      await library.setDirectoryExcluded(directoryPath, true);
      storage.removePath(OLD_PATH);

      await rescanFavorites();
      expect(await getTrack(NEW_PATH)).toMatchObject({ isFavorite: false });

      await library.setDirectoryExcluded(directoryPath, false);
      expect(await rescanFavorites()).toEqual([NEW_PATH]);
    },
  );
});
