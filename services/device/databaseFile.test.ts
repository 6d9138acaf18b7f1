import { openDatabaseAsync } from 'expo-sqlite';
import { expect, test, vi } from 'vitest';

import { createDeviceStorage } from '@/test/support/fakeExpoFileSystem';

import { createDatabaseFile } from './databaseFile';

vi.mock('expo-file-system', () => import('@/test/support/fakeExpoFileSystem'));
vi.mock('expo-sqlite', () => ({ openDatabaseAsync: vi.fn() }));

test('opens the database in the private data directory', async () => {
  const uri = 'file:///Library/Application%20Support/Data/';
  await createDatabaseFile({ prepareDataDirectory: async () => uri }).openConnection();
  expect(openDatabaseAsync).toHaveBeenCalledWith('trackfold.db', expect.anything(), uri);
});

test('archives the database and its log under names that SQLite pairs', async () => {
  const { getUri, readFiles } = createDeviceStorage({
    'Data/trackfold.db': 'pages',
    'Data/trackfold.db-wal': 'log',
    'Data/trackfold.db.1.old': 'earlier archive',
  });
  vi.spyOn(Date, 'now').mockReturnValue(2);
  await createDatabaseFile({ prepareDataDirectory: async () => getUri('Data') }).archiveFile();
  expect(readFiles('Data')).toEqual({
    'trackfold.db.1.old': 'earlier archive',
    'trackfold.db.2.old': 'pages',
    'trackfold.db.2.old-wal': 'log',
  });
});
