// Hermes on Android has no Intl.PluralRules. The polyfill installs itself only where it is missing.
import 'intl-pluralrules';

import { createInstance, type BackendModule, type i18n as I18n } from 'i18next';

import { createNumberFormatter } from './createNumberFormatter';
import { ENGLISH_STRINGS } from './english';
import { FALLBACK_LANGUAGE, type Language } from './languages';
import { TRANSLATION_LOADERS } from './translations';

const translationBackend: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (language, _namespace, callback) => {
    Promise.resolve(TRANSLATION_LOADERS[language as Language]?.()).then(
      (translation) => callback(null, translation?.default ?? {}),
      (error: Error) => callback(error, false),
    );
  },
};

/** Resolves once the strings of `language` have loaded. */
export async function createI18n(language: Language): Promise<I18n> {
  const i18n = createInstance().use(translationBackend);
  await i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    load: 'currentOnly',
    resources: { [FALLBACK_LANGUAGE]: { translation: ENGLISH_STRINGS } },
    partialBundledLanguages: true,
    // React renders interpolated values as text.
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });
  i18n.services.formatter?.add('number', createNumberFormatter());
  return i18n;
}
