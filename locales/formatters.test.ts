import { expect, test } from 'vitest';

import { createI18n } from './createI18n';
import { createFormatters } from './formatters';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const { t } = await createI18n('en');
const formatters = createFormatters(t, 'en');

test.each([
  [-20, '0:00'],
  [59_999, '0:59'],
  [83_000, '1:23'],
  [HOUR_MS + 123_000, '1:02:03'],
])('formats %i ms as the clock time %s', (durationMs, expectedText) => {
  expect(formatters.formatClockTime(durationMs)).toBe(expectedText);
});

test.each([
  [12_000, '12 s'],
  [59_600, '1 min'],
  [47 * MINUTE_MS, '47 min'],
  [HOUR_MS - 1000, '1 h'],
  [72 * MINUTE_MS, '1 h 12 min'],
  [3200.4 * HOUR_MS, '3,200 h'],
])('formats %i ms as the total duration %s', (durationMs, expectedText) => {
  expect(formatters.formatTotalDuration(durationMs)).toBe(expectedText);
});

test.each([
  [0, '0 B'],
  [1024, '1 KB'],
  [8_808_038, '8.4 MB'],
  [2 ** 41, '2,048 GB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(formatters.formatBytes(sizeBytes)).toBe(expectedText);
});

test.each([
  [-HOUR_MS, 'just now'],
  [MINUTE_MS, '1 minute ago'],
  [4.9 * MINUTE_MS, '4 minutes ago'],
  [2 * HOUR_MS, '2 hours ago'],
  [49 * HOUR_MS, '2 days ago'],
])('formats %i elapsed ms as %s', (elapsedMs, expectedText) => {
  expect(formatters.formatElapsedTime(elapsedMs)).toBe(expectedText);
});

test.each([
  ['de', ['1.240,5', '5. Mai 2024', '1 Std. 12 Min.', '8,4 MB', 'vor 2 Tagen']],
  ['fr', ['1 240,5', '5 mai 2024', '1 h 12 min', '8,4 Mo', 'il y a 2 jours']],
  ['ar', ['1,240.5', '5 مايو 2024', '1 س 12 د', '8.4 ميغابايت', 'قبل يومين']],
  ['ja', ['1,240.5', '2024年5月5日', '1時間12分', '8.4 MB', '2日前']],
])('formats numbers, dates and units in %s', async (language, expectedTexts) => {
  const localized = createFormatters((await createI18n(language)).t, language);

  const texts = [
    localized.formatNumber(1240.5),
    localized.formatDate(new Date(2024, 4, 5).getTime()),
    localized.formatTotalDuration(72 * MINUTE_MS),
    localized.formatBytes(8_808_038),
    localized.formatElapsedTime(49 * HOUR_MS),
  ];

  expect(texts.map((text) => text.replace(/\s/g, ' '))).toEqual(expectedTexts);
});
