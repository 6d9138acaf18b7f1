import { expect, test, vi } from 'vitest';

import { createTestLibrary, openTestLibrary } from '@/test/support/fakeLibrary';
import { FAKE_START_TIME_MS, flushPromises } from '@/test/support/fakeScheduler';

const TEN_MINUTES_MS = 10 * 60 * 1000;
const PATHS = ['internal/a.mp3'];

async function enterForeground(appLifecycle) {
  appLifecycle.emit('foreground');
  await flushPromises();
}

test('the first scan waits for the permission, and is never idle while granted and unscanned', async () => {
  const { library, scanStore, listPaths } = await createTestLibrary(PATHS, {
    permissionStatus: 'undetermined',
  });
  expect(scanStore.getState()).toMatchObject({ permissionStatus: 'undetermined', phase: 'idle' });
  const phases = new Set();
  scanStore.subscribe(({ phase }) => phases.add(phase));

  await library.requestPermission();

  expect([...phases]).toEqual(['listingFiles', 'readingTags', 'idle']);
  expect(await listPaths()).toEqual(PATHS);
});

test('a permission granted in the system settings starts a scan on foreground', async () => {
  const { storage, appLifecycle, scanStore, listPaths } = await createTestLibrary(PATHS);
  storage.permissionStatus = 'blocked';
  await enterForeground(appLifecycle);
  expect(scanStore.getState().permissionStatus).toBe('blocked');

  storage.writeFile('internal/b.mp3');
  storage.permissionStatus = 'granted';
  await enterForeground(appLifecycle);

  expect(await listPaths()).toHaveLength(2);
});

test('a denied scan marks nothing missing', async () => {
  const { storage, library, listPaths } = await createTestLibrary(PATHS);
  storage.permissionStatus = 'denied';
  storage.files.clear();

  await library.scanLibrary();

  expect(await listPaths()).toEqual(PATHS);
});

test('a failed scan is reported and marks nothing missing', async () => {
  const { mediaIndex, library, listPaths, errorReporter, scanStore } =
    await createTestLibrary(PATHS);
  vi.spyOn(mediaIndex, 'listAudioFiles').mockRejectedValue(new Error('unmounted'));

  await library.scanLibrary();

  expect(errorReporter.notices).toEqual(['scanFailed']);
  expect(scanStore.getState().phase).toBe('idle');
  expect(await listPaths()).toEqual(PATHS);
});

test('a failed permission check at launch ends the starting phase', async () => {
  const { storage } = await createTestLibrary(PATHS);
  vi.spyOn(storage.mediaIndex, 'getPermissionStatus').mockRejectedValue(new Error('no activity'));
  const { library, scanStore, errorReporter } = await openTestLibrary(storage);

  await library.startLibrary();

  expect(errorReporter.notices).toEqual(['scanFailed']);
  expect(scanStore.getState()).toMatchObject({ permissionStatus: 'undetermined', phase: 'idle' });
});

test('entering the foreground scans only after more than 10 minutes', async () => {
  const { storage, scheduler, appLifecycle, listPaths } = await createTestLibrary(PATHS);
  storage.writeFile('internal/b.mp3');

  await scheduler.advanceTime(TEN_MINUTES_MS);
  await enterForeground(appLifecycle);
  await scheduler.advanceTime(1);
  expect(await listPaths()).toHaveLength(1);

  await enterForeground(appLifecycle);
  await scheduler.advanceTime(1);
  expect(await listPaths()).toHaveLength(2);
});

test('a launch soon after a complete scan does not list files', async () => {
  const { storage, database } = await createTestLibrary(PATHS);
  const listAudioFiles = vi.spyOn(storage.mediaIndex, 'listAudioFiles');
  const { library, scanStore } = await openTestLibrary(storage, { database });

  await library.startLibrary();

  expect(listAudioFiles).not.toHaveBeenCalled();
  expect(scanStore.getState()).toMatchObject({ phase: 'idle', lastScanAtMs: FAKE_START_TIME_MS });
});
