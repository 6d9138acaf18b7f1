import { expect, type Page } from '@playwright/test';

const SQLITE_SIGNATURE = 'SQLite format 3';

/** Closes the app, and replaces its database file with what `editBytes` leaves of it. */
export async function editDatabaseFile(page: Page, editBytes: (bytes: Buffer) => void) {
  await page.route('/blank', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await page.goto('/blank');
  const pool = await page.evaluateHandle(async () =>
    (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite'),
  );
  const files = await pool.evaluate(async (directory) =>
    Array.fromAsync(directory.values(), async (handle) => ({
      name: handle.name,
      bytes: new Uint8Array(await (await handle.getFile()).arrayBuffer()),
    })),
  );
  const file = files
    .map(({ name, bytes }) => ({ name, bytes: Buffer.from(bytes) }))
    .find(({ bytes }) => bytes.includes('.db\0') && bytes.includes(SQLITE_SIGNATURE));
  // Each file of expo-sqlite's pool begins with a header of its own.
  editBytes(file.bytes.subarray(file.bytes.indexOf(SQLITE_SIGNATURE)));

  // Retried until the closed app's worker has released its lock.
  await expect(() =>
    pool.evaluate(
      async (directory, { name, bytes }) => {
        const stream = await (await directory.getFileHandle(name)).createWritable();
        await stream.write(bytes);
        await stream.close();
      },
      { name: file.name, bytes: new Uint8Array(file.bytes) },
    ),
  ).toPass();
}
