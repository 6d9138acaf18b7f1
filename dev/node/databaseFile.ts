import { rename } from 'node:fs/promises';

import Sqlite from 'libsql';

import type { DatabaseFile, SqlValue } from '@/services/databaseFile';

/** Native SQLite for Node. Like expo-sqlite, it binds every number as a double. */
export function createNodeDatabaseFile(filePath = ':memory:'): DatabaseFile {
  return {
    async openConnection() {
      const connection = new Sqlite(filePath);
      return {
        executeScript: async (script) => void connection.exec(script),
        async executeQuery(query, parameters) {
          const statement = connection.prepare(query);
          if (statement.columns().length > 0)
            return statement.raw().all(parameters) as SqlValue[][];
          statement.run(parameters);
          return [];
        },
        close: async () => void connection.close(),
      };
    },
    archiveFile: () => rename(filePath, `${filePath}.${Date.now()}.old`),
  };
}
