// Hermes on Android has no Intl.PluralRules. The polyfill installs itself only where it is missing.
import 'intl-pluralrules';

import { createInstance, type BackendModule, type i18n as I18n } from 'i18next';

import { createNumberFormatter } from './createNumberFormatter';
import english from './en.json';
import { FALLBACK_LANGUAGE, type Language } from './languages';
import { TRANSLATION_LOADERS, type TranslatedLanguage } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const translationBackend: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (language, _namespace, callback) => {
    TRANSLATION_LOADERS[language as TranslatedLanguage]().then(
      (translation) => callback(null, translation.default),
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
    resources: { [FALLBACK_LANGUAGE]: { translation: english } },
    partialBundledLanguages: true,
    // React renders interpolated values as text.
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });
  i18n.services.formatter?.add('number', createNumberFormatter());
  return i18n;
}
