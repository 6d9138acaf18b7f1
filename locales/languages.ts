/** Each language by its BCP 47 tag, named in itself. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  pl: 'Polski',
  ru: 'Русский',
  tr: 'Türkçe',
  id: 'Bahasa Indonesia',
  hi: 'हिन्दी',
  ar: 'العربية',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;
export type LanguageSetting = Language | 'system';

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];
export const LANGUAGE_SETTINGS: readonly LanguageSetting[] = ['system', ...LANGUAGES];
export const FALLBACK_LANGUAGE = 'en' satisfies Language;

/** As on Android and iOS, Simplified Chinese is not a fallback for Traditional Chinese. */
const TRADITIONAL_CHINESE_PATTERN = /^zh-(Hant|TW|HK|MO)\b/;

function getLanguageCode(languageTag: string): string {
  const languageCode = languageTag.replace(/-.*/, '');
  // Java's legacy code for Indonesian.
  return languageCode === 'in' ? 'id' : languageCode;
}

/** `systemLanguageTags` is in the order of the user's preference. */
export function resolveLanguage(
  setting: LanguageSetting,
  systemLanguageTags: readonly string[],
): Language {
  if (setting !== 'system') return setting;
  const [language] = systemLanguageTags
    .filter((tag) => !TRADITIONAL_CHINESE_PATTERN.test(tag))
    .flatMap((tag) =>
      LANGUAGES.filter((candidate) => getLanguageCode(candidate) === getLanguageCode(tag)),
    );
  return language ?? FALLBACK_LANGUAGE;
}

/**
 * The locale for Intl. The default digits of `ar` depend on the device's ICU version, so they are
 * pinned to those of clock times, years and track numbers.
 */
export function getFormatLocale(language: string): string {
  return language === 'ar' ? 'ar-u-nu-latn' : language;
}
