import { expect, it } from 'vitest';

import { resolveLanguage } from './languages';

it.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['zh-Hans-CN'], 'zh-Hans'],
  [['sv-SE', 'fr-CA', 'en-US'], 'fr'],
  [['kok-IN'], 'en'],
  [[], 'en'],
])('resolves the system languages %j to %s', (systemLanguageTags, expectedLanguage) => {
  expect(resolveLanguage('system', systemLanguageTags)).toBe(expectedLanguage);
});

it('prefers a chosen language to the system languages', () => {
  expect(resolveLanguage('ar', ['de-DE'])).toBe('ar');
});
