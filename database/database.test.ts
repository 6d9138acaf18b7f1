import { expect, test } from 'vitest';

import { createFaultInjectingDatabaseFile, openTestDatabase } from '@/test/support/testDatabase';

import { openDatabase } from './openDatabase';
import { listStations, upsertStation } from './radioStations';

function createStation(id) {
  return { id, name: id, url: `http://localhost/${id}`, createdAtMs: 1, lastPlayedAtMs: null };
}

function insertStations(database, ids) {
  return database.runTransaction(['stations'], async (session) => {
    for (const id of ids) await upsertStation(session, createStation(id));
  });
}

test('retries a transaction once after a failed write', async () => {
  const databaseFile = await createFaultInjectingDatabaseFile();
  const database = await openDatabase(databaseFile);
  databaseFile.failWrites({ skipCount: 1, failureCount: 1 });

  await insertStations(database, ['a', 'b']);

  expect(await listStations(database.session)).toHaveLength(2);
});

test('rejects with nothing written when both attempts fail', async () => {
  const databaseFile = await createFaultInjectingDatabaseFile();
  const database = await openDatabase(databaseFile);
  const fault = databaseFile.failWrites({ skipCount: 1 });

  await expect(insertStations(database, ['a', 'b'])).rejects.toThrow();

  expect(fault.injectedCount).toBe(2);
  expect(await listStations(database.session)).toEqual([]);
});

test('keeps a concurrent transaction out of a rollback', async () => {
  const database = await openTestDatabase();
  const failingTransaction = database.runTransaction([], async (session) => {
    await upsertStation(session, createStation('a'));
    throw new Error('injected failure');
  });

  await Promise.allSettled([failingTransaction, insertStations(database, ['b'])]);

  expect(await listStations(database.session)).toEqual([createStation('b')]);
});

test('emits the topics of each transaction', async () => {
  const database = await openTestDatabase();
  const emittedTopics = [];
  database.subscribe((topics) => emittedTopics.push(topics));

  await insertStations(database, ['a']);

  expect(emittedTopics).toEqual([['stations']]);
});
