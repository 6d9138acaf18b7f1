import { expect, test } from 'vitest';

import { rankSpeechLocales } from './speechLocales';

const INSTALLED_LOCALES = 'cmn-Hant-TW cmn-Hans-CN de-AT de-DE en-AU en-US pt-PT pt-BR'.split(' ');

test.each([
  ['de', 'US', ['de-DE', 'de-AT']],
  ['de', 'AT', ['de-AT', 'de-DE']],
  ['en', null, ['en-US', 'en-AU']],
  ['pt-BR', 'PT', ['pt-BR', 'pt-PT']],
  ['zh-Hans', 'US', ['cmn-Hans-CN', 'cmn-Hant-TW']],
  ['ja', 'JP', []],
])('%s on a device in region %s prefers %j', (languageTag, regionCode, expectedLocales) => {
  expect(rankSpeechLocales(INSTALLED_LOCALES, languageTag, regionCode)).toEqual(expectedLocales);
});
