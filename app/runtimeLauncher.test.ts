import { expect, test, vi } from 'vitest';

import { DatabaseOpenError } from '@/database/openDatabase';
import { createFakeErrorReporter } from '@/test/support/fakeErrorReporter';

import { createRuntimeLauncher } from './runtimeLauncher';

const CORRUPTION_ERROR = new Error('database disk image is malformed');

function createTestLauncher(...startErrors) {
  const calls = [];
  const recordCall = (name) => vi.fn(async () => void calls.push(name));
  const runtime = { database: { close: recordCall('close') } };
  const archiveFile = recordCall('archiveFile');
  const launcher = createRuntimeLauncher({
    databaseFile: { archiveFile },
    errorReporter: createFakeErrorReporter(),
    reloadApp: recordCall('reloadApp'),
    async startRuntime(errorReporter) {
      calls.push('startRuntime');
      if (startErrors.length > 0) throw startErrors.shift();
      return Object.assign(runtime, { errorReporter });
    },
  });
  return { ...launcher, getState: launcher.launchStore.getState, runtime, archiveFile, calls };
}

test.each([
  [new DatabaseOpenError('newerVersion', 'storedVersion=9'), 'newerVersion'],
  [CORRUPTION_ERROR, 'corrupt'],
  [new Error('database or disk is full'), 'unavailable'],
])('reports %s as %s, and retries without touching the file', async (error, failure) => {
  const { launchRuntime, getState, runtime, calls } = createTestLauncher(error);

  expect(await launchRuntime()).toBe(false);
  expect(getState()).toEqual({ runtime: null, failure, isBusy: false });

  expect(await launchRuntime()).toBe(true);
  expect(getState()).toEqual({ runtime, failure: null, isBusy: false });
  expect(calls).toEqual(['startRuntime', 'startRuntime']);
});

test('starts on an empty database only after the old file has been archived', async () => {
  const { launchRuntime, resetDatabase, getState, archiveFile, calls } =
    createTestLauncher(CORRUPTION_ERROR);
  await launchRuntime();
  archiveFile.mockRejectedValueOnce(new Error('rename failed: code=EACCES'));

  expect(await resetDatabase()).toBe(false);
  expect(getState().failure).toBe('corrupt');

  expect(await resetDatabase()).toBe(true);
  expect(calls).toEqual(['startRuntime', 'archiveFile', 'startRuntime']);
});

test('reports corruption that a later read finds, and never starts a second runtime', async () => {
  const { launchRuntime, resetDatabase, getState, runtime, calls } = createTestLauncher();
  await launchRuntime();

  runtime.errorReporter.logError('loadTrack', new Error('loadTrack failed: code=DECODING_FAILED'));
  expect(getState().failure).toBeNull();
  runtime.errorReporter.logError('listTrackIds', CORRUPTION_ERROR);
  expect(getState().failure).toBe('corrupt');

  await launchRuntime();
  await resetDatabase();
  expect(calls).toEqual(['startRuntime', 'close', 'archiveFile', 'reloadApp']);
});
