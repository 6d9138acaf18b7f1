import * as z from 'zod/mini';

import { parseStoredJson } from '@/core/settings/storedJson';
import { getRootMessage } from '@/database/rootMessage';
import type { Services } from '@/services/services';

const STORAGE_KEY = 'errorLog';
const MAX_ENTRY_COUNT = 100;
const MAX_MESSAGE_LENGTH = 500;

const entrySchema = z.object({ timeMs: z.number(), operation: z.string(), message: z.string() });

export type ErrorLogEntry = z.infer<typeof entrySchema>;

export interface ErrorLog {
  logError(operation: string, error: unknown): void;
  /** Newest first. */
  listEntries(): Promise<ErrorLogEntry[]>;
  clearEntries(): Promise<void>;
}

/** The log is stored outside the database, so that it can record the database's own failures. */
export function createErrorLog({
  keyValueStorage,
  scheduler,
}: Pick<Services, 'keyValueStorage' | 'scheduler'>): ErrorLog {
  let cachedEntries: Promise<ErrorLogEntry[]> | undefined;

  function listEntries(): Promise<ErrorLogEntry[]> {
    cachedEntries ??= keyValueStorage.getItem(STORAGE_KEY).then(
      (json) => parseStoredJson(json, z.array(entrySchema), []),
      () => [],
    );
    return cachedEntries;
  }

  async function updateEntries(
    getNextEntries: (entries: ErrorLogEntry[]) => ErrorLogEntry[],
  ): Promise<void> {
    cachedEntries = listEntries().then(async (entries) => {
      const nextEntries = getNextEntries(entries);
      // When the storage is full too, the entries remain readable from memory.
      await Promise.allSettled([keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(nextEntries))]);
      return nextEntries;
    });
    await cachedEntries;
  }

  return {
    listEntries,
    clearEntries: () => updateEntries(() => []),
    logError(operation, error) {
      const fullMessage = error instanceof Error ? getRootMessage(error) : String(error);
      const message = fullMessage.slice(0, MAX_MESSAGE_LENGTH);
      const entry = { timeMs: scheduler.getTimeMs(), operation, message };
      void updateEntries((entries) => [entry, ...entries].slice(0, MAX_ENTRY_COUNT));
    },
  };
}
