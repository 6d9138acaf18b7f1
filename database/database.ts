import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '@/services/databaseFile';
import { createEmitter, type Subscribe } from '@/services/subscription';

/** The first parameter of every query function. */
export type Session = SqliteRemoteDatabase;

/** A transaction names the topics that it changes; a cached read names those that it depends on. */
export type DataTopic = 'library' | 'favorites' | 'history' | 'playlists' | 'stations' | 'presets';

export interface Database {
  /** For reads. Every write goes through runTransaction. */
  session: Session;
  /**
   * Runs `operation` atomically, after all earlier transactions. A failed attempt is rolled back
   * and repeated once, so `operation` must have no effect outside the database. Must not be nested.
   */
  runTransaction<Result>(
    topics: readonly DataTopic[],
    operation: (session: Session) => Promise<Result>,
  ): Promise<Result>;
  /** Whether a transaction is queued behind the running one. */
  hasQueuedTransaction(): boolean;
  subscribe: Subscribe<readonly DataTopic[]>;
  /** Closes the connection after the pending transactions. */
  close(): Promise<void>;
}

export async function runAtomically<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.executeScript('BEGIN IMMEDIATE');
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back (SQLITE_FULL); `error` remains the cause.
    await Promise.allSettled([connection.executeScript('ROLLBACK')]);
    throw error;
  }
}

export function createDatabase(connection: SqlConnection): Database {
  const changes = createEmitter<readonly DataTopic[]>();
  // drizzle's Expo driver is synchronous and would run every query on the JavaScript thread.
  const session = drizzle(async (query, parameters: SqlValue[], method) => {
    const rows = await connection.executeQuery(query, parameters);
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
  // Statements share one connection, so an unserialized write would join the open transaction.
  let lastTransaction: Promise<unknown> = Promise.resolve();
  let unfinishedTransactionCount = 0;

  return {
    session,
    hasQueuedTransaction: () => unfinishedTransactionCount > 1,
    subscribe: changes.subscribe,
    close: () => lastTransaction.then(() => connection.close()),
    runTransaction<Result>(
      topics: readonly DataTopic[],
      operation: (session: Session) => Promise<Result>,
    ): Promise<Result> {
      const runAttempt = (): Promise<Result> => runAtomically(connection, () => operation(session));
      unfinishedTransactionCount += 1;
      const transaction = lastTransaction
        .then(runAttempt)
        .catch(runAttempt)
        .finally(() => {
          unfinishedTransactionCount -= 1;
          // Also after a failure: a concurrent read may have seen rows that were then rolled back.
          changes.emit(topics);
        });
      lastTransaction = Promise.allSettled([transaction]);
      return transaction;
    },
  };
}
