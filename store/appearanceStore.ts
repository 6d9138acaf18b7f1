import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { THEME_IDS } from '@/constants/themes/palette';
import { reportSaveFailure, type ErrorReporter } from '@/core/errors/errorReporter';
import { parseStoredJson } from '@/core/settings/storedJson';
import { LANGUAGE_SETTINGS } from '@/locales/languages';
import type { KeyValueStorage } from '@/services/keyValueStorage';

const STORAGE_KEY = 'appearance';

const appearanceSchema = z.object({
  themeId: z.catch(z.literal(THEME_IDS), 'classic'),
  language: z.catch(z.literal(LANGUAGE_SETTINGS), 'system'),
});

export type Appearance = z.infer<typeof appearanceSchema>;

/** Kept outside the database, so that the first frame and the database's failure screen use it. */
export async function loadAppearanceStore(
  keyValueStorage: KeyValueStorage,
  errorReporter: ErrorReporter,
): Promise<StoreApi<Appearance>> {
  const json = await keyValueStorage.getItem(STORAGE_KEY).catch((error: unknown) => {
    errorReporter.logError('loadAppearanceStore', error);
    return null;
  });
  const store = createStore(() =>
    parseStoredJson(json, appearanceSchema, appearanceSchema.parse({})),
  );

  store.subscribe((appearance) => {
    keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(appearance)).catch((error: unknown) => {
      reportSaveFailure(errorReporter, 'saveAppearance', error);
    });
  });
  return store;
}
