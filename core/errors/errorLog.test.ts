import { expect, test } from 'vitest';

import { createFakeScheduler, FAKE_START_TIME_MS } from '@/test/support/fakeScheduler';

import { createErrorLog } from './errorLog';

function createDependencies(storedJson = null) {
  const keyValueStorage = {
    getItem: async () => storedJson,
    setItem: async (_key, json) => void (storedJson = json),
  };
  return { keyValueStorage, scheduler: createFakeScheduler() };
}

test('keeps the newest 100 entries across a restart', async () => {
  const dependencies = createDependencies();
  const errorLog = createErrorLog(dependencies);
  for (let index = 1; index <= 120; index++) errorLog.logError('saveQueue', `failure ${index}`);
  await errorLog.listEntries();

  const entries = await createErrorLog(dependencies).listEntries();

  expect(entries).toHaveLength(100);
  expect(entries[0]).toEqual({
    timeMs: FAKE_START_TIME_MS,
    operation: 'saveQueue',
    message: 'failure 120',
  });
});

test('records the root cause of a wrapped error', async () => {
  const errorLog = createErrorLog(createDependencies('{malformed'));

  errorLog.logError('saveQueue', new Error('Failed query', { cause: new Error('disk is full') }));

  expect(await errorLog.listEntries()).toMatchObject([{ message: 'disk is full' }]);
});

test('keeps entries in memory when the storage rejects them', async () => {
  const dependencies = createDependencies();
  dependencies.keyValueStorage.setItem = () => Promise.reject(new Error('disk is full'));
  const errorLog = createErrorLog(dependencies);

  errorLog.logError('saveQueue', 'failure');

  expect(await errorLog.listEntries()).toHaveLength(1);
});

test('clears the stored entries', async () => {
  const dependencies = createDependencies();
  const errorLog = createErrorLog(dependencies);
  errorLog.logError('saveQueue', 'failure');

  await errorLog.clearEntries();

  expect(await createErrorLog(dependencies).listEntries()).toEqual([]);
});
