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
  // The least recently used comes first. A query whose runs overlap has several statements.
  const idleStatements: { query: string; statement: SQLiteStatement }[] = [];

  function removeIdleStatement(query: string): SQLiteStatement | undefined {
    const index = idleStatements.findIndex((entry) => entry.query === query);
    return index === -1 ? undefined : idleStatements.splice(index, 1)[0]?.statement;
  }

  async function releaseStatement(query: string, statement: SQLiteStatement): Promise<void> {
    idleStatements.push({ query, statement });
    if (idleStatements.length > MAX_IDLE_STATEMENT_COUNT) {
      await idleStatements.shift()?.statement.finalizeAsync();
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
