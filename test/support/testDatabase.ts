import { openDatabase } from '@/database/openDatabase';
import { createNodeDatabaseFile } from '@/dev/node/databaseFile';

const WRITE_PATTERN = /\b(insert|update|delete|create|commit)\b/i;

export function openTestDatabase() {
  return openDatabase(createNodeDatabaseFile());
}

/**
 * An in-memory DatabaseFile that keeps its content across connections, so that opening it again
 * simulates a restart, and whose write statements can be made to fail.
 */
export async function createFaultInjectingDatabaseFile() {
  const connection = await createNodeDatabaseFile().openConnection();
  const statements = [];
  let fault = null;

  function recordStatement(query, parameters = []) {
    statements.push({ query, parameters });
    if (fault === null || !WRITE_PATTERN.test(query)) return;
    if (fault.skipCount-- > 0 || fault.failureCount-- <= 0) return;
    fault.injectedCount += 1;
    throw new Error('database or disk is full');
  }

  return {
    /** Every statement run so far. */
    statements,
    /** Lets skipCount writes pass, then fails failureCount of them. The result counts the failures. */
    failWrites({ skipCount = 0, failureCount = Infinity } = {}) {
      fault = { skipCount, failureCount, injectedCount: 0 };
      return fault;
    },
    restoreWrites() {
      fault = null;
    },
    openConnection: async () => ({
      async executeScript(script) {
        recordStatement(script);
        return connection.executeScript(script);
      },
      async executeQuery(query, parameters) {
        recordStatement(query, parameters);
        return connection.executeQuery(query, parameters);
      },
      close: async () => undefined,
    }),
  };
}
