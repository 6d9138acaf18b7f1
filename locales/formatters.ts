import type { TFunction } from 'i18next';

import { getFormatLocale } from './languages';

export interface Formatters {
  /** 1,240 */
  formatNumber: (value: number) => string;
  /** 3:07, 1:02:03 */
  formatClockTime: (durationMs: number) => string;
  /** 47 min, 1 h 12 min, 96 h */
  formatTotalDuration: (durationMs: number) => string;
  /** 8.4 MB */
  formatBytes: (sizeBytes: number) => string;
  /** Mar 5, 2024 */
  formatDate: (timeMs: number) => string;
  /** Mar 2024 */
  formatMonth: (timeMs: number) => string;
  /** Mar 5, 2024, 2:30 PM */
  formatDateTime: (timeMs: number) => string;
  /** just now, 4 minutes ago, 3 days ago */
  formatElapsedTime: (elapsedMs: number) => string;
}

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const BYTE_UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes'] as const;

const MONTH_OPTIONS = { year: 'numeric', month: 'short' } as const;
const DATE_OPTIONS = { ...MONTH_OPTIONS, day: 'numeric' } as const;
const DATE_TIME_OPTIONS = { ...DATE_OPTIONS, hour: 'numeric', minute: '2-digit' } as const;

/** Constructing an Intl formatter loads locale data, so it is done once and not at launch. */
function createLazyFormat(
  createFormatter: () => { format(value: number): string },
): (value: number) => string {
  let formatter: ReturnType<typeof createFormatter> | undefined;
  return (value) => (formatter ??= createFormatter()).format(value);
}

function formatClockTime(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Units come from the translations: Hermes has no Intl.RelativeTimeFormat or DurationFormat. */
export function createFormatters(t: TFunction, language: string): Formatters {
  const locale = getFormatLocale(language);
  const formatNumber = createLazyFormat(
    () => new Intl.NumberFormat(locale, { maximumFractionDigits: 1 }),
  );

  return {
    formatNumber,
    formatClockTime,
    formatDate: createLazyFormat(() => new Intl.DateTimeFormat(locale, DATE_OPTIONS)),
    formatMonth: createLazyFormat(() => new Intl.DateTimeFormat(locale, MONTH_OPTIONS)),
    formatDateTime: createLazyFormat(() => new Intl.DateTimeFormat(locale, DATE_TIME_OPTIONS)),

    formatTotalDuration: (durationMs) => {
      const seconds = Math.round(durationMs / SECOND_MS);
      if (seconds < 60) return t('units.seconds', { seconds });

      const totalMinutes = Math.round(durationMs / MINUTE_MS);
      const minutes = totalMinutes % 60;
      if (totalMinutes < 60) return t('units.minutes', { minutes });
      return minutes === 0 || durationMs >= DAY_MS
        ? t('units.hours', { hours: Math.round(totalMinutes / 60) })
        : t('units.hoursAndMinutes', { hours: Math.floor(totalMinutes / 60), minutes });
    },

    formatBytes: (sizeBytes) => {
      const unit = BYTE_UNITS.find((_, index) => sizeBytes < 1024 ** (index + 1)) ?? 'gigabytes';
      const size = formatNumber(sizeBytes / 1024 ** BYTE_UNITS.indexOf(unit));
      return t(`units.${unit}`, { size });
    },

    formatElapsedTime: (elapsedMs) => {
      const countUnits = (unitMs: number): number => Math.floor(elapsedMs / unitMs);
      if (elapsedMs >= DAY_MS) return t('units.daysAgo', { count: countUnits(DAY_MS) });
      if (elapsedMs >= HOUR_MS) return t('units.hoursAgo', { count: countUnits(HOUR_MS) });
      if (elapsedMs >= MINUTE_MS) return t('units.minutesAgo', { count: countUnits(MINUTE_MS) });
      return t('units.justNow');
    },
  };
}
