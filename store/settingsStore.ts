import { createStore, type StoreApi } from 'zustand/vanilla';

import { createCoalescedTask } from '@/core/coalescedTask';
import { reportSaveFailure, type ErrorReporter } from '@/core/errors/errorReporter';
import { parseSettings, type Settings } from '@/core/settings/settings';
import type { Database } from '@/database/database';
import { getSettingsJson, saveSettingsJson } from '@/database/settings';

/** Returns a store of the saved settings that writes every change back. */
export async function loadSettingsStore(
  database: Database,
  errorReporter: ErrorReporter,
): Promise<StoreApi<Settings>> {
  const storedSettings = parseSettings(await getSettingsJson(database.session));
  const store = createStore(() => storedSettings);
  // Changes made during a write, as by a dragged slider, share the next one.
  const saveSettings = createCoalescedTask(async () => {
    try {
      const json = JSON.stringify(store.getState());
      await database.runTransaction([], (session) => saveSettingsJson(session, json));
    } catch (error) {
      reportSaveFailure(errorReporter, 'saveSettingsJson', error);
    }
  });

  store.subscribe(saveSettings);
  return store;
}
