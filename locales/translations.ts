import type { ResourceLanguage } from 'i18next';

import type { FALLBACK_LANGUAGE, Language } from './languages';

export type TranslatedLanguage = Exclude<Language, typeof FALLBACK_LANGUAGE>;

type LoadTranslation = () => Promise<{ default: ResourceLanguage }>;

/** Dynamic imports, so that a language's file is evaluated only when it becomes active. */
export const TRANSLATION_LOADERS: Record<TranslatedLanguage, LoadTranslation> = {
  es: () => import('./es.json'),
  'pt-BR': () => import('./pt-BR.json'),
  fr: () => import('./fr.json'),
  de: () => import('./de.json'),
  it: () => import('./it.json'),
  pl: () => import('./pl.json'),
  ru: () => import('./ru.json'),
  tr: () => import('./tr.json'),
  id: () => import('./id.json'),
  hi: () => import('./hi.json'),
  ar: () => import('./ar.json'),
  ja: () => import('./ja.json'),
  ko: () => import('./ko.json'),
  'zh-Hans': () => import('./zh-Hans.json'),
};
