import { expect, test } from 'vitest';

import { resolveLanguage } from './languages';

test.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['zh-Hans-CN'], 'zh-Hans'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-Hant'], 'en'],
  [['zh-TW'], 'en'],
  [['zh-Hant-HK', 'ja-JP'], 'ja'],
  [['id-ID'], 'id'],
  [['in-ID'], 'id'],
  [['en-IN', 'hi-IN'], 'en'],
  [['es-419'], 'es'],
  [['ar-EG-u-nu-arab'], 'ar'],
  [['uk-UA'], 'en'],
  [['sv-SE', 'fr-CA', 'en-US'], 'fr'],
  [['kok-IN'], 'en'],
  [[], 'en'],
])('resolves the system languages %j to %s', (systemLanguageTags, expectedLanguage) => {
  expect(resolveLanguage('system', systemLanguageTags)).toBe(expectedLanguage);
});

test('prefers a chosen language to the system languages', () => {
  expect(resolveLanguage('ar', ['de-DE'])).toBe('ar');
});
