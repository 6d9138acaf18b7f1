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

  store.subscribe((settings) => {
    database
      .runTransaction([], (session) => saveSettingsJson(session, JSON.stringify(settings)))
      .catch((error: unknown) => {
        errorReporter.logError('saveSettingsJson', error);
        errorReporter.showNotice('saveFailed');
      });
  });
  return store;
}
