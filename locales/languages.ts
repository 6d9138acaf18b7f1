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

function getPrimarySubtag(languageTag: string): string {
  return languageTag.replace(/-.*/, '');
}

/** `systemLanguageTags` is in the order of the user's preference. */
export function resolveLanguage(
  setting: LanguageSetting,
  systemLanguageTags: readonly string[],
): Language {
  if (setting !== 'system') return setting;
  const [language] = systemLanguageTags.flatMap((tag) =>
    LANGUAGES.filter((candidate) => getPrimarySubtag(candidate) === getPrimarySubtag(tag)),
  );
  return language ?? FALLBACK_LANGUAGE;
}
