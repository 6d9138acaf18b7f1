/** For the languages whose main region is not their own code in upper case, as DE is for de. */
const MAIN_REGION_CODES: Record<string, string> = { ar: 'SA', en: 'US', zh: 'CN' };

interface LocaleCodes {
  languageCode: string;
  regionCode: string | undefined;
}

function parseLanguageTag(languageTag: string): LocaleCodes {
  const [firstSubtag = '', ...subtags] = languageTag.split(/[-_]/);
  return {
    // Android's recognizer names Mandarin by its own code.
    languageCode: firstSubtag === 'cmn' ? 'zh' : firstSubtag,
    regionCode: subtags.find((subtag) => /^[A-Z]{2}$/.test(subtag)),
  };
}

/**
 * A recognizer accepts only its own locales, such as `de-DE` but not `de`. Returns those of the
 * language: first the region of `languageTag`, then that of the device, then the main one.
 */
export function rankSpeechLocales(
  installedLocales: readonly string[],
  languageTag: string,
  deviceRegionCode: string | null,
): string[] {
  const { languageCode, regionCode } = parseLanguageTag(languageTag);
  const mainRegionCode = MAIN_REGION_CODES[languageCode] ?? languageCode.toUpperCase();
  const locales = installedLocales.filter(
    (locale) => parseLanguageTag(locale).languageCode === languageCode,
  );
  const preferredLocales = [regionCode, deviceRegionCode, mainRegionCode]
    .filter(Boolean)
    .flatMap((code) => locales.filter((locale) => parseLanguageTag(locale).regionCode === code));
  return [...new Set([...preferredLocales, ...locales])];
}
