import type { ResourceLanguage } from 'i18next';

import type { Language } from './languages';

type LoadTranslation = () => Promise<{ default: ResourceLanguage }>;

/** One line per language, as in `de: () => import('./de.json')`, so that only the active one loads. */
export const TRANSLATION_LOADERS: Partial<Record<Language, LoadTranslation>> = {};
