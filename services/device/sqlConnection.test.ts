import { openDatabaseAsync } from 'expo-sqlite';
import { expect, test, vi } from 'vitest';

import { createNodeDatabaseFile } from '@/dev/node/databaseFile';
import { flushPromises } from '@/test/support/fakeScheduler';

import { openSqlConnection } from './sqlConnection';
import { MAX_IDLE_STATEMENT_COUNT } from './statementCache';

vi.mock('expo-sqlite', () => ({ openDatabaseAsync: vi.fn() }));

/** As in expo-sqlite, a statement has one set of bindings, and its rows arrive in a later call. */
async function openTestConnection() {
  const sqlite = await createNodeDatabaseFile().openConnection();
  const openStatements = new Set();
  const prepareAsync = vi.fn(async (query) => {
    let boundParameters;
    let hasFailed = false;
    async function getAllAsync() {
      await flushPromises();
      hasFailed = true;
      const rows = await sqlite.executeQuery(query, boundParameters);
      hasFailed = false;
      return rows;
    }
    const statement = {
      async executeForRawResultAsync(parameters) {
        boundParameters = parameters;
        return { getAllAsync };
      },
      async finalizeAsync() {
        openStatements.delete(statement);
        if (hasFailed) throw new Error('Error finalizing statement');
      },
    };
    openStatements.add(statement);
    return statement;
  });
  openDatabaseAsync.mockResolvedValue({
    prepareAsync,
    execAsync: sqlite.executeScript,
    closeAsync: sqlite.close,
  });

  const connection = await openSqlConnection('test.db');
  await connection.executeScript('CREATE TABLE items (id INTEGER PRIMARY KEY)');
  return { ...connection, prepareAsync, openStatements };
}

test('prepares a repeated query once', async () => {
  const { executeQuery, prepareAsync } = await openTestConnection();
  expect(await executeQuery('select ? as a, 0 as a', [1])).toEqual([[1, 0]]);
  expect(await executeQuery('select ? as a, 0 as a', [2])).toEqual([[2, 0]]);
  expect(prepareAsync).toHaveBeenCalledOnce();
});

test('overlapping runs of one query each return their own rows', async () => {
  const { executeQuery, openStatements } = await openTestConnection();
  await executeQuery('select ?', [0]);
  const results = await Promise.all([1, 2, 3].map((id) => executeQuery('select ?', [id])));
  expect(results).toEqual([[[1]], [[2]], [[3]]]);
  expect(openStatements.size).toBe(3);
});

test('overlapping runs reuse the statements of earlier overlapping runs', async () => {
  const { executeQuery, prepareAsync } = await openTestConnection();
  await Promise.all([1, 2].map((id) => executeQuery('select ?', [id])));
  await Promise.all([3, 4].map((id) => executeQuery('select ?', [id])));
  expect(prepareAsync).toHaveBeenCalledTimes(2);
});

test('a read sees every earlier write and no later one', async () => {
  const { executeQuery, executeScript, close } = await openTestConnection();
  const results = await Promise.all([
    executeQuery('insert into items values (?)', [1]),
    executeQuery('select id from items', []),
    executeScript('DELETE FROM items'),
    executeQuery('select count(*) from items', []),
    close(),
  ]);
  expect(results).toEqual([[], [[1]], undefined, [[0]], undefined]);
});

test('a failed statement rejects with its own error, is freed, and blocks nothing', async () => {
  const { executeQuery, openStatements } = await openTestConnection();
  await executeQuery('insert into items values (?)', [1]);
  await expect(executeQuery('insert into items values (?)', [1])).rejects.toThrow('UNIQUE');
  expect(openStatements.size).toBe(0);
  await executeQuery('insert into items values (?)', [2]);
  expect(await executeQuery('select id from items', [])).toEqual([[1], [2]]);
});

test('evicts the least recently used statement', async () => {
  const { executeQuery, prepareAsync, openStatements } = await openTestConnection();
  const distinctQueryCount = MAX_IDLE_STATEMENT_COUNT + 10;
  for (let index = 0; index < distinctQueryCount; index++) {
    await executeQuery('select id from items', []);
    await executeQuery(`select ${index}`, []);
  }
  expect(openStatements.size).toBe(MAX_IDLE_STATEMENT_COUNT);
  expect(prepareAsync).toHaveBeenCalledTimes(distinctQueryCount + 1);
});
