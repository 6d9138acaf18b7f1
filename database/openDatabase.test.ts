import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from 'vitest';

import { createNodeDatabaseFile } from '@/dev/node/databaseFile';
import { createTemporaryDirectory } from '@/test/support/temporaryDirectory';
import { createFaultInjectingDatabaseFile } from '@/test/support/testDatabase';

import migrationScripts from './migrations/scripts.json';
import { openDatabase } from './openDatabase';
import { listStations } from './radioStations';

const MIGRATION_WRITE_INDEXES = Array.from(
  { length: 2 * migrationScripts.length },
  (_, index) => index,
);

test.each(MIGRATION_WRITE_INDEXES)(
  'opens after a failure at migration write %i',
  async (skipCount) => {
    const databaseFile = await createFaultInjectingDatabaseFile();
    databaseFile.failWrites({ skipCount });
    await expect(openDatabase(databaseFile)).rejects.toMatchObject({ failure: 'unavailable' });

    databaseFile.restoreWrites();
    const { session } = await openDatabase(databaseFile);

    expect(await listStations(session)).toEqual([]);
  },
);

test('opens after the disk has filled at any page of a migration', async () => {
  const databaseFile = await createFaultInjectingDatabaseFile();
  const connection = await databaseFile.openConnection();
  const failures = [];

  let database;
  while (!database && failures.length < 200) {
    await connection.executeScript(`PRAGMA max_page_count = ${failures.length + 1}`);
    database = await openDatabase(databaseFile).catch((error) => void failures.push(error.message));
  }

  expect(failures.length).toBeGreaterThan(10);
  expect(failures.filter((message) => !/unavailable.*disk is full/.test(message))).toEqual([]);
  expect(await listStations(database.session)).toEqual([]);
});

test('refuses a database of a newer version without writing to it', async () => {
  const databaseFile = await createFaultInjectingDatabaseFile();
  const connection = await databaseFile.openConnection();
  await connection.executeScript(`PRAGMA user_version = ${migrationScripts.length + 1}`);
  databaseFile.statements.length = 0;

  await expect(openDatabase(databaseFile)).rejects.toMatchObject({ failure: 'newerVersion' });

  expect(databaseFile.statements.map(({ query }) => query)).toEqual(['PRAGMA user_version']);
});

test('reports a corrupt file and leaves it unchanged', async () => {
  const filePath = path.join(createTemporaryDirectory(), 'library.db');
  const bytes = Buffer.alloc(8192, 'x');
  await writeFile(filePath, bytes);

  await expect(openDatabase(createNodeDatabaseFile(filePath))).rejects.toMatchObject({
    failure: 'corrupt',
  });

  expect(await readFile(filePath)).toEqual(bytes);
});
