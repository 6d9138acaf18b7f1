import type { DatabaseFile, SqlConnection } from '@/services/databaseFile';
import { openSqlConnection } from '@/services/device/sqlConnection';

const STORAGE_KEY_PREFIX = 'device.database.';
const POOL_DIRECTORY_NAME = 'expo-sqlite';

/**
 * In a browser, expo-sqlite keeps every database and journal in a pool of six files that it never
 * grows, but it adopts each file that it finds in the pool's directory at startup. Without one more
 * file per database, the sixth music directory would fail to open.
 */
async function growFilePool(fileName: string): Promise<void> {
  const rootDirectory = await navigator.storage.getDirectory();
  const [poolResult] = await Promise.allSettled([
    rootDirectory.getDirectoryHandle(POOL_DIRECTORY_NAME),
  ]);
  // Before the first database there is no pool.
  if (poolResult.status === 'fulfilled')
    await poolResult.value.getFileHandle(fileName, { create: true });
}

/**
 * One database per music directory, which starts to open at once. A browser cannot rename one, so
 * archiving drops its name.
 */
export function createBrowserDatabaseFile(storageId: string): DatabaseFile {
  const storageKey = STORAGE_KEY_PREFIX + storageId;

  async function allocateDatabaseName(): Promise<string> {
    const databaseName = `${storageId}-${Date.now()}.db`;
    await growFilePool(databaseName);
    localStorage.setItem(storageKey, databaseName);
    return databaseName;
  }

  async function openConnection(): Promise<SqlConnection> {
    const databaseName = localStorage.getItem(storageKey) ?? (await allocateDatabaseName());
    const connection = await openSqlConnection(databaseName);
    // Each page is one slow call to the browser's file system, so the largest size is the fastest.
    await connection.executeScript('PRAGMA page_size = 65536');
    return connection;
  }

  const unclaimedConnections = [openConnection()];
  // The caller that claims the connection handles its rejection.
  void Promise.allSettled(unclaimedConnections);

  return {
    openConnection: () => unclaimedConnections.pop() ?? openConnection(),
    archiveFile: async () => localStorage.removeItem(storageKey),
  };
}
