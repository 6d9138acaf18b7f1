/** After a reload, the previous page can hold the lock for a moment. */
const BLOCKED_AFTER_MS = 700;

/**
 * Resolves when no other tab runs the app, and holds the lock until this one closes. A browser lets
 * only one tab at a time open the database.
 */
export function acquireTabLock(onBlocked: () => void): Promise<void> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(onBlocked, BLOCKED_AFTER_MS);
    void navigator.locks.request('database', () => {
      clearTimeout(timeoutId);
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
}
