import { File } from 'expo-file-system';

import type { DatabaseFile } from '../databaseFile';
import { openSqlConnection } from './sqlConnection';
import type { SystemBridge } from './systemBridge';

const DATABASE_NAME = 'trackfold.db';
/** The main file is last: SQLite would delete a log that an interruption left without its database. */
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

export function createDatabaseFile(systemBridge: SystemBridge): DatabaseFile {
  return {
    openConnection: async () =>
      openSqlConnection(DATABASE_NAME, await systemBridge.prepareDataDirectory()),
    async archiveFile() {
      const directoryUri = await systemBridge.prepareDataDirectory();
      const archiveName = `${DATABASE_NAME}.${Date.now()}.old`;
      for (const suffix of FILE_SUFFIXES) {
        const file = new File(directoryUri, DATABASE_NAME + suffix);
        if (file.exists) file.rename(archiveName + suffix);
      }
    },
  };
}
