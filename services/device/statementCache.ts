import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

export const MAX_IDLE_STATEMENT_COUNT = 100;

export interface StatementCache {
  /** A statement has one cursor, so `operation` has the only reference to it until it settles. */
  runWithStatement<Result>(
    query: string,
    operation: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result>;
}

/** Saves a repeated query the two round trips of preparing and finalizing its statement. */
export function createStatementCache(database: SQLiteDatabase): StatementCache {
  // A Map iterates in insertion order, so the first key is the least recently used.
  const idleStatements = new Map<string, SQLiteStatement>();

  function removeIdleStatement(query: string): SQLiteStatement | undefined {
    const statement = idleStatements.get(query);
    idleStatements.delete(query);
    return statement;
  }

  async function releaseStatement(query: string, statement: SQLiteStatement): Promise<void> {
    if (idleStatements.has(query)) return statement.finalizeAsync();
    idleStatements.set(query, statement);
    if (idleStatements.size > MAX_IDLE_STATEMENT_COUNT) {
      const [oldestQuery = query] = idleStatements.keys();
      await removeIdleStatement(oldestQuery)?.finalizeAsync();
    }
  }

  return {
    async runWithStatement(query, operation) {
      const statement = removeIdleStatement(query) ?? (await database.prepareAsync(query));
      const result = await operation(statement).catch(async (error: unknown) => {
        // sqlite3_finalize frees a failed statement and reports its error a second time.
        await Promise.allSettled([statement.finalizeAsync()]);
        throw error;
      });
      await releaseStatement(query, statement);
      return result;
    },
  };
}
