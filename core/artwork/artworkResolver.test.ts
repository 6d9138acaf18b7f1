import { expect, test, vi } from 'vitest';

import { openDatabase } from '@/database/openDatabase';
import { createArtworkCache } from '@/services/artwork/createArtworkCache';
import { createFakeImageStorage, createTextImage } from '@/test/support/fakeImageStorage';
import { createTestLibrary } from '@/test/support/fakeLibrary';
import { flushPromises } from '@/test/support/fakeScheduler';
import { createFaultInjectingDatabaseFile } from '@/test/support/testDatabase';

import { createArtworkResolver } from './artworkResolver';

const PATHS = Array.from({ length: 10 }, (_, index) => `internal/Album/${index}.mp3`);
const [PATH] = PATHS;
const PATH_WITHOUT_PICTURE = 'internal/Album/plain.mp3';
const COVER_URI = 'file:///Album/cover.jpg';

async function createFixture() {
  const databaseFile = await createFaultInjectingDatabaseFile();
  const testLibrary = await createTestLibrary(
    [...PATHS.map((path) => ({ path, tags: { hasArtwork: true } })), PATH_WITHOUT_PICTURE],
    { database: await openDatabase(databaseFile) },
  );
  const imageStorage = createFakeImageStorage();
  const readArtwork = vi.spyOn(testLibrary.tagReader, 'readArtwork');
  const findCoverUri = vi.spyOn(testLibrary.mediaIndex, 'findCoverUri');
  readArtwork.mockResolvedValue(createTextImage('front'));
  findCoverUri.mockResolvedValue(COVER_URI);

  const createResolver = () =>
    createArtworkResolver({ ...testLibrary, artworkCache: createArtworkCache(imageStorage) });
  const resolver = createResolver();

  async function resolvePaths(paths, { resolveArtworkUri } = resolver) {
    const tracks = await Promise.all(paths.map((path) => testLibrary.getTrack(path)));
    const uris = await Promise.all(tracks.map((track) => resolveArtworkUri(track)));
    await flushPromises();
    return uris;
  }

  return {
    ...testLibrary,
    databaseFile,
    imageStorage,
    readArtwork,
    findCoverUri,
    resolver,
    createResolver,
    resolvePaths,
  };
}

test('parses a file once, for concurrent requests and across a restart', async () => {
  const { resolvePaths, createResolver, readArtwork } = await createFixture();

  expect(await resolvePaths([PATH, PATH])).toEqual(['cache:front', 'cache:front']);
  expect(await resolvePaths([PATH], createResolver())).toEqual(['cache:front']);
  expect(readArtwork).toHaveBeenCalledOnce();
});

test('stores the picture of an album once, and finds it for all tracks with one query', async () => {
  const { resolvePaths, imageStorage, databaseFile } = await createFixture();
  await resolvePaths(PATHS);
  databaseFile.statements.length = 0;

  expect(await resolvePaths(PATHS)).toEqual(PATHS.map(() => 'cache:front'));
  expect(imageStorage.images.size).toBe(1);
  expect(
    databaseFile.statements.filter(({ query }) => query.includes('track_artwork')),
  ).toHaveLength(1);
});

test('invalidates no cached read', async () => {
  const { resolvePaths, database } = await createFixture();
  const listener = vi.fn();
  database.subscribe(listener);

  await resolvePaths([PATH]);

  expect(listener).toHaveBeenCalledExactlyOnceWith([]);
});

test('reads the new picture of a retagged file', async () => {
  const { resolvePaths, readArtwork, storage, library } = await createFixture();
  await resolvePaths([PATH]);

  storage.writeFile({ path: PATH, tags: { hasArtwork: true } });
  readArtwork.mockResolvedValue(createTextImage('new'));
  await library.scanLibrary();

  expect(await resolvePaths([PATH])).toEqual(['cache:new']);
});

test('extracts an evicted picture again', async () => {
  const { resolvePaths, imageStorage } = await createFixture();
  await resolvePaths([PATH]);

  imageStorage.images.clear();

  expect(await resolvePaths([PATH])).toEqual(['cache:front']);
});

test('shows the picture of a file that was moved after an extraction', async () => {
  const { resolvePaths, storage, library, errorReporter } = await createFixture();
  await resolvePaths([PATH]);

  storage.movePath(PATH, 'internal/moved.mp3');
  await library.scanLibrary();

  expect(await resolvePaths(['internal/moved.mp3'])).toEqual(['cache:front']);
  expect(errorReporter.loggedErrors).toEqual([]);
});

test('uses only the cache for a missing file', async () => {
  const { resolvePaths, storage, library, readArtwork } = await createFixture();
  await resolvePaths([PATH]);

  PATHS.forEach(storage.removePath);
  await library.scanLibrary();

  expect(await resolvePaths([PATH, PATHS[1]])).toEqual(['cache:front', null]);
  expect(readArtwork).toHaveBeenCalledOnce();
});

test('extracts the picture of a file whose tags are not read yet', async () => {
  const { resolver, getTrack } = await createFixture();
  const track = { ...(await getTrack(PATH)), hasArtwork: false, isTagReadPending: true };

  expect(await resolver.resolveArtworkUri(track)).toBe('cache:front');
});

test('looks for a cover file once per directory until the next scan', async () => {
  const { resolvePaths, findCoverUri, readArtwork, library, scheduler } = await createFixture();

  expect(await resolvePaths([PATH_WITHOUT_PICTURE, PATH_WITHOUT_PICTURE])).toEqual([
    COVER_URI,
    COVER_URI,
  ]);
  expect(findCoverUri).toHaveBeenCalledExactlyOnceWith('internal/Album');
  expect(readArtwork).not.toHaveBeenCalled();

  findCoverUri.mockResolvedValue(null);
  await scheduler.advanceTime(1000);
  await library.scanLibrary();
  expect(await resolvePaths([PATH_WITHOUT_PICTURE])).toEqual([null]);
});

test('parses two files at a time in request order, and none for an aborted request', async () => {
  const { resolver, getTrack, readArtwork, findCoverUri } = await createFixture();
  let finishReads;
  readArtwork.mockReturnValue(new Promise((resolve) => (finishReads = resolve)));
  const controller = new AbortController();
  const tracks = await Promise.all(PATHS.map((path) => getTrack(path)));
  const requests = tracks.map((track) => resolver.resolveArtworkUri(track, controller.signal));
  await flushPromises();

  controller.abort();
  finishReads(createTextImage('front'));
  await Promise.all(requests);

  expect(readArtwork.mock.calls.flat()).toEqual(PATHS.slice(0, 2));
  expect(findCoverUri).not.toHaveBeenCalled();
});

test('logs each failed lookup, tries the next one, and caches no failure', async () => {
  const { resolvePaths, readArtwork, findCoverUri, errorReporter } = await createFixture();
  readArtwork.mockRejectedValueOnce(new Error('EIO')).mockRejectedValueOnce(new Error('EIO'));
  findCoverUri.mockRejectedValueOnce(new Error('EIO'));

  expect(await resolvePaths([PATH])).toEqual([null]);
  expect(await resolvePaths([PATH])).toEqual([COVER_URI]);
  expect(await resolvePaths([PATH])).toEqual(['cache:front']);
  expect(errorReporter.loggedErrors).toHaveLength(3);
});

test('shows the picture when its key cannot be saved', async () => {
  const { resolvePaths, databaseFile, errorReporter } = await createFixture();
  databaseFile.failWrites();

  expect(await resolvePaths([PATH])).toEqual(['cache:front']);
  expect(errorReporter.loggedErrors).toMatchObject([{ operation: 'saveTrackArtwork' }]);
  expect(errorReporter.notices).toEqual([]);
});
