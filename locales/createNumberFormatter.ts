import { FALLBACK_LANGUAGE, getFormatLocale } from './languages';

type FormatNumber = (
  value: number,
  language: string | undefined,
  options: Pick<Intl.NumberFormatOptions, 'style'>,
) => string;

/**
 * Formats `{{value, number}}`. i18next's own formatter keys its cache by the interpolated values,
 * so it constructs and retains an Intl.NumberFormat for each distinct count or duration.
 */
export function createNumberFormatter(): FormatNumber {
  const numberFormats = new Map<string, Intl.NumberFormat>();

  return (value, language = FALLBACK_LANGUAGE, { style = 'decimal' }) => {
    const cacheKey = `${language} ${style}`;
    const numberFormat =
      numberFormats.get(cacheKey) ?? new Intl.NumberFormat(getFormatLocale(language), { style });
    numberFormats.set(cacheKey, numberFormat);
    return numberFormat.format(value);
  };
}
