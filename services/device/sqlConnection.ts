import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../databaseFile';
import { createReadWriteLock } from './readWriteLock';
import { createStatementCache } from './statementCache';

const READ_QUERY_PATTERN = /^\s*select\b/i;

/** `directoryUri` defaults to expo-sqlite's own directory, the only one in a browser. */
export async function openSqlConnection(
  databaseName: string,
  directoryUri?: string,
): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName, { useNewConnection: true }, directoryUri);
  const { runWithStatement } = createStatementCache(database);
  // expo-sqlite runs calls on a thread pool and fetches the first row apart from the others. A write
  // between those two calls could repeat or drop a row, so only reads may overlap.
  const { runShared, runExclusive } = createReadWriteLock();

  return {
    executeScript: (script) => runExclusive(() => database.execAsync(script)),
    executeQuery(query, parameters) {
      const runLocked = READ_QUERY_PATTERN.test(query) ? runShared : runExclusive;
      return runLocked(() =>
        runWithStatement(query, async (statement) => {
          // Raw rows are arrays, in which columns with the same name stay distinct.
          const result =
            await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
          return result.getAllAsync();
        }),
      );
    },
    // closeAsync finalizes the cached statements.
    close: () => runExclusive(() => database.closeAsync()),
  };
}
