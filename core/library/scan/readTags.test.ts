import { expect, test, vi } from 'vitest';

import { createTestLibrary, openTestLibrary } from '@/test/support/fakeLibrary';
import { createFakeStorage } from '@/test/support/fakeStorage';

const READ_DURATION_MS = 10;

/** A library of fileCount files, on a clock that each read advances before it calls onRead. */
async function openSlowLibrary(fileCount, onRead = () => undefined) {
  const paths = Array.from({ length: fileCount }, (_, index) => `internal/Music/${index}.mp3`);
  const storage = createFakeStorage(paths.map((path) => ({ path, tags: { title: 'Tagged' } })));
  const { readMetadata } = storage.tagReader;
  let readCount = 0;
  storage.tagReader.readMetadata = async (path) => {
    await onRead((readCount += 1));
    return readMetadata(path);
  };
  const scheduler = {
    getTimeMs: () => readCount * READ_DURATION_MS,
    scheduleTimeout: vi.fn((callback) => setImmediate(callback)),
  };
  return { ...(await openTestLibrary(storage, { scheduler })), paths };
}

test('reading yields between slices, reports progress, and commits in few batches', async () => {
  const { library, scheduler, scanStore, database, listTitles } = await openSlowLibrary(1000);
  const progressCounts = new Set();
  scanStore.subscribe(({ readFileCount }) => progressCounts.add(readFileCount));
  const changedTopics = [];
  database.subscribe((topics) => changedTopics.push(...topics));

  await library.scanLibrary();

  expect(new Set(await listTitles())).toEqual(new Set(['Tagged']));
  expect(scheduler.scheduleTimeout).toHaveBeenCalledTimes(500);
  expect(progressCounts.size).toBe(49);
  expect(scanStore.getState()).toMatchObject({ readFileCount: 1000, totalFileCount: 1000 });
  expect(changedTopics).toHaveLength(5);
});

test('as many reads run together as the tag reader asks for', async () => {
  let activeCount = 0;
  let peakCount = 0;
  const { library, tagReader } = await openSlowLibrary(20, async () => {
    peakCount = Math.max(peakCount, (activeCount += 1));
    await new Promise(setImmediate);
    activeCount -= 1;
  });
  tagReader.concurrentReadCount = 8;

  await library.scanLibrary();

  expect(peakCount).toBe(8);
});

test('tracks on screen are read next and committed early, and no file is read twice', async () => {
  let titleSoonAfter;
  const { library, storage, paths, getTrackId, getTrack } = await openSlowLibrary(
    400,
    async (readCount) => {
      if (readCount === 3)
        library.prioritizeTracks([paths[1], paths[20], paths[390]].map(getTrackId));
      if (readCount === 110) titleSoonAfter = (await getTrack(paths[390])).title;
    },
  );

  await library.scanLibrary();

  expect(storage.openedPaths.slice(3, 6)).toEqual([paths[20], paths[390], paths[3]]);
  expect(titleSoonAfter).toBe('Tagged');
  expect(storage.openedPaths.toSorted()).toEqual(paths.toSorted());
});

test('a scan requested while tags are read finds the new file, and repeats no read', async () => {
  const { library, storage, listPaths } = await openSlowLibrary(20, (readCount) => {
    if (readCount !== 5) return;
    storage.writeFile('internal/New/a.mp3');
    void library.scanLibrary();
  });

  await library.scanLibrary();

  expect(await listPaths()).toContain('internal/New/a.mp3');
  expect(storage.openedPaths).toHaveLength(21);
});

test('after a restart, reading continues behind the last committed batch', async () => {
  let signalStop;
  const stopped = new Promise((resolve) => (signalStop = resolve));
  const { library, storage, database, scheduler, paths } = await openSlowLibrary(
    400,
    (readCount) => (readCount === 350 ? new Promise(signalStop) : undefined),
  );
  void library.scanLibrary();
  await stopped;
  storage.openedPaths.length = 0;

  const restarted = await openTestLibrary(storage, { database, scheduler });
  await restarted.library.startLibrary();

  expect(storage.openedPaths).toEqual(paths.slice(301));
  expect(new Set(await restarted.listTitles())).toEqual(new Set(['Tagged']));
});

test('a permission revoked while tags are read marks nothing missing', async () => {
  const { library, storage, listPaths, scanStore } = await openSlowLibrary(20, (readCount) => {
    if (readCount === 5) storage.permissionStatus = 'denied';
  });

  await library.scanLibrary();

  expect(await listPaths()).toHaveLength(20);
  expect(scanStore.getState()).toMatchObject({ permissionStatus: 'denied', phase: 'idle' });
});

test('a directory excluded while its tags are read stays hidden and is not read to its end', async () => {
  const { library, storage, listPaths } = await openSlowLibrary(600, async (readCount) => {
    if (readCount === 5) await library.setDirectoryExcluded('internal/Music', true);
  });

  await library.scanLibrary();

  expect(await listPaths()).toEqual([]);
  expect(storage.openedPaths.length).toBeLessThan(300);
});

test('a file that cannot be opened is hidden, logged once, and tried again by each scan', async () => {
  const { library, storage, listPaths, errorReporter } = await createTestLibrary([
    { path: 'internal/a.mp3', isUnreadable: true },
    'internal/b.mp3',
  ]);
  await library.scanLibrary();
  expect(await listPaths()).toEqual(['internal/b.mp3']);
  expect(errorReporter.loggedErrors).toHaveLength(1);

  storage.files.get('internal/a.mp3').isUnreadable = false;
  await library.scanLibrary();

  expect(await listPaths()).toEqual(['internal/a.mp3', 'internal/b.mp3']);
});

test.each([false, true])(
  'a duration is required only if the index has none: isAndroidIndex=%s',
  async (isAndroidIndex) => {
    const storage = createFakeStorage(['internal/a.aac'], { isAndroidIndex });
    const readMetadata = vi.spyOn(storage.tagReader, 'readMetadata');

    await (await openTestLibrary(storage)).library.scanLibrary();

    expect(readMetadata).toHaveBeenCalledWith('internal/a.aac', {
      isDurationRequired: !isAndroidIndex,
    });
  },
);
