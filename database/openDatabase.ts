import type { DatabaseFile, SqlConnection } from '@/services/databaseFile';

import { createDatabase, runAtomically, type Database } from './database';
import migrationScripts from './migrations/scripts.json';
import { getRootMessage } from './rootMessage';

/** `unavailable`: the file may be intact, as with a full disk or a lock held by another process. */
export type DatabaseOpenFailure = 'corrupt' | 'newerVersion' | 'unavailable';

export class DatabaseOpenError extends Error {
  constructor(
    readonly failure: DatabaseOpenFailure,
    detail: string,
  ) {
    super(`openDatabase failed: failure=${failure}, ${detail}`);
  }
}

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. */
const CORRUPTION_PATTERN = /disk image is malformed|malformed database schema|not a database/;

// A cache of 64 MB and in-memory temporary tables keep a 50,000-row scan off the disk until COMMIT.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA cache_size = -65536;
  PRAGMA temp_store = MEMORY;
  PRAGMA foreign_keys = ON;`;

export function isCorruptionError(error: unknown): boolean {
  return error instanceof Error && CORRUPTION_PATTERN.test(getRootMessage(error));
}

export function toDatabaseOpenError(error: unknown): DatabaseOpenError {
  if (error instanceof DatabaseOpenError) return error;
  const failure = isCorruptionError(error) ? 'corrupt' : 'unavailable';
  return new DatabaseOpenError(failure, `cause=${String(error)}`);
}

/** The schema version is the number of applied migrations, kept in `PRAGMA user_version`. */
async function prepareSchema(connection: SqlConnection): Promise<void> {
  const [versionRow] = await connection.executeQuery('PRAGMA user_version', []);
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrationScripts.length) {
    const detail = `storedVersion=${storedVersion}, supportedVersion=${migrationScripts.length}`;
    throw new DatabaseOpenError('newerVersion', detail);
  }

  await connection.executeScript(CONNECTION_PRAGMAS);
  for (const [offset, script] of migrationScripts.slice(storedVersion).entries()) {
    await runAtomically(connection, () =>
      connection.executeScript(`${script}\nPRAGMA user_version = ${storedVersion + offset + 1};`),
    );
  }
}

/** Opens and migrates the database. Rejects with DatabaseOpenError, leaving the file closed. */
export async function openDatabase(databaseFile: DatabaseFile): Promise<Database> {
  let connection: SqlConnection | undefined;
  try {
    connection = await databaseFile.openConnection();
    await prepareSchema(connection);
    return createDatabase(connection);
  } catch (error) {
    await Promise.allSettled([connection?.close()]);
    throw toDatabaseOpenError(error);
  }
}
