import { describe, expect, test, vi } from 'vitest';

import { setTracksFavorite } from '@/database/library/trackActivity';
import { createTestLibrary, openTestLibrary } from '@/test/support/fakeLibrary';
import { flushPromises } from '@/test/support/fakeScheduler';
import { createFakeStorage } from '@/test/support/fakeStorage';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';

const FILE = {
  path: '1A2B-3C4D/Rock/01 Echo - Dawn.mp3',
  tags: { title: 'Tagged', album: 'Hits' },
};

test('after phase one a directory is playable under parsed names, before any tag is read', async () => {
  const storage = createFakeStorage([FILE]);
  vi.spyOn(storage.tagReader, 'readMetadata').mockReturnValue(new Promise(() => undefined));
  const { library, listTracks } = await openTestLibrary(storage);

  void library.scanLibrary();
  await flushPromises();

  expect(await listTracks({ type: 'directory', directoryPath: '1A2B-3C4D' })).toMatchObject([
    { title: 'Dawn', artist: 'Echo', durationMs: null, isTagReadPending: true },
  ]);
});

describe.each([false, true])('with isAndroidIndex=%s', (isAndroidIndex) => {
  test('an unchanged rescan opens no file and invalidates no list', async () => {
    const { library, storage, database, mediaIndex } = await createTestLibrary(
      [FILE, '1A2B-3C4D/Rock/b.mp3'],
      { isAndroidIndex },
    );
    const reversedFiles = (await mediaIndex.listAudioFiles()).reverse();
    vi.spyOn(mediaIndex, 'listAudioFiles').mockResolvedValue(reversedFiles);
    const changedTopics = [];
    database.subscribe((topics) => changedTopics.push(...topics));
    storage.openedPaths.length = 0;

    await library.scanLibrary();

    expect(storage.openedPaths).toEqual([]);
    expect(changedTopics).toEqual([]);
  });

  test('a retagged file alone is read again, and keeps its favorite and date added', async () => {
    const { library, storage, session, getTrack } = await createTestLibrary(
      [FILE, '1A2B-3C4D/Rock/b.mp3'],
      { isAndroidIndex },
    );
    const { id, addedAtMs } = await getTrack(FILE.path);
    await setTracksFavorite(session, [id], true);
    storage.openedPaths.length = 0;

    storage.writeFile({ path: FILE.path, tags: { title: 'Retagged' }, durationMs: 5000 });
    await library.scanLibrary();

    expect(storage.openedPaths).toEqual([FILE.path]);
    expect(await getTrack(FILE.path)).toMatchObject({
      title: 'Retagged',
      albumId: null,
      durationMs: 5000,
      isFavorite: true,
      addedAtMs,
    });
  });

  test('storage that mounts late returns whole, without being read again', async () => {
    const { library, storage, session, mediaIndex, trackIds, listPaths } = await createTestLibrary(
      [FILE],
      { isAndroidIndex },
    );
    await setTracksFavorite(session, trackIds, true);
    const expected = await readLibrarySnapshot(session);

    vi.spyOn(mediaIndex, 'listAudioFiles').mockResolvedValueOnce([]);
    await library.scanLibrary();
    expect(await listPaths()).toEqual([]);
    await library.scanLibrary();

    expect(await readLibrarySnapshot(session)).toEqual(expected);
    expect(storage.openedPaths).toEqual([FILE.path]);
  });
});

test('the date added is the modification time on the first scan, then the time of discovery', async () => {
  const { library, storage, scheduler, listTracks } = await createTestLibrary([
    { path: 'internal/a.mp3', modifiedAtMs: 1000 },
  ]);

  storage.writeFile({ path: 'internal/b.mp3', modifiedAtMs: 2000 });
  await library.scanLibrary();

  expect(await listTracks()).toMatchObject([
    { addedAtMs: 1000 },
    { addedAtMs: scheduler.getTimeMs() },
  ]);
});

test('a directory is parsed again when its files change', async () => {
  const { library, storage, listTitles } = await createTestLibrary([
    'internal/11 Undertow.mp3',
    'internal/A.mp3',
    'internal/B.mp3',
  ]);
  expect(await listTitles()).toEqual(['11 Undertow', 'A', 'B']);

  storage.writeFile('internal/12 Wake.mp3');
  await library.scanLibrary();

  expect(await listTitles()).toEqual(['A', 'B', 'Undertow', 'Wake']);
});

test('a path that the media index lists twice is one track', async () => {
  const storage = createFakeStorage([FILE]);
  const files = await storage.mediaIndex.listAudioFiles();
  vi.spyOn(storage.mediaIndex, 'listAudioFiles').mockResolvedValue([...files, ...files]);
  const { library, listPaths } = await openTestLibrary(storage);

  await library.scanLibrary();

  expect(await listPaths()).toEqual([FILE.path]);
});
