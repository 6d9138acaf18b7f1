import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ErrorReporter } from '@/core/errors/errorReporter';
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
  let isSaving = false;

  /** Changes made during a write, as by a dragged slider, share the next one. */
  async function saveSettings(settings: Settings): Promise<void> {
    if (isSaving) return;
    isSaving = true;
    try {
      await database.runTransaction([], (session) =>
        saveSettingsJson(session, JSON.stringify(settings)),
      );
    } catch (error) {
      errorReporter.logError('saveSettingsJson', error);
      errorReporter.showNotice('saveFailed');
    }
    isSaving = false;
    if (store.getState() !== settings) await saveSettings(store.getState());
  }

  store.subscribe(saveSettings);
  return store;
}
