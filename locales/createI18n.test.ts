import { afterEach, expect, test, vi } from 'vitest';

import { createI18n } from './createI18n';
import { LANGUAGES } from './languages';
import { TRANSLATION_LOADERS } from './translations';

// Every test here runs without the engine's Intl.PluralRules, as on Hermes.
const BuiltInPluralRules = vi.hoisted(() => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  return PluralRules;
});

afterEach(() => vi.restoreAllMocks());

test('loads a language only when it becomes active', async () => {
  const languages = Object.keys(TRANSLATION_LOADERS);
  const loaders = languages.map((language) => vi.spyOn(TRANSLATION_LOADERS, language));
  const listLoadedLanguages = () =>
    languages.filter((_, index) => loaders[index].mock.calls.length > 0);

  const i18n = await createI18n('pt-BR');
  expect(i18n.t('common.back')).toBe('Voltar');
  expect(listLoadedLanguages()).toEqual(['pt-BR']);

  await i18n.changeLanguage('zh-Hans');
  expect(i18n.t('common.back')).toBe('返回');
  expect(listLoadedLanguages()).toEqual(['pt-BR', 'zh-Hans']);
});

test('falls back to English when a language fails to load', async () => {
  vi.spyOn(TRANSLATION_LOADERS, 'de').mockRejectedValue(new Error('import failed'));

  expect((await createI18n('de')).t('common.back')).toBe('Back');
});

test.each(LANGUAGES)('polyfills the plural rules of %s as ICU defines them', (language) => {
  const counts = [...Array(200).keys(), 1000, 1001, 1003, 1011, 50_000, 1_000_000];
  const selectCategories = (rules) => counts.map((count) => rules.select(count));

  expect(Intl.PluralRules).not.toBe(BuiltInPluralRules);
  expect(selectCategories(new Intl.PluralRules(language))).toEqual(
    selectCategories(new BuiltInPluralRules(language)),
  );
});

test.each([
  ['en', 1240, '1,240 tracks'],
  ['fr', 0, '0 titre'],
  ['es', 1_000_000, '1.000.000 de pistas'],
  ['pl', 1, '1 utwór'],
  ['pl', 22, '22 utwory'],
  ['pl', 12, '12 utworów'],
  ['ru', 21, '21 трек'],
  ['ru', 11, '11 треков'],
  ['hi', 100_000, '1,00,000 गाने'],
  ['ar', 2, 'مقطعان'],
  ['ar', 3, '3 مقاطع'],
  ['ar', 11, '11 مقطعًا'],
  ['ar', 100, '100 مقطع'],
  ['ar', 1240, '1,240 مقطعًا'],
  ['ja', 1, '1曲'],
])('counts tracks in %s: %i', async (language, count, expectedText) => {
  const { t } = await createI18n(language);

  expect(t('common.trackCount', { count })).toBe(expectedText);
});

test.each([
  ['en', 'Buffering 40%'],
  ['de', 'Puffern 40\u00a0%'],
  ['tr', 'Yükleniyor %40'],
])('formats a percentage in %s', async (language, expectedText) => {
  const { t } = await createI18n(language);

  expect(t('radio.status.buffering', { progress: 0.4 })).toBe(expectedText);
});

test.each(['AC/DC & <b>', '$t(common.back)', '{{name}}', "$& $'"])(
  'keeps %s as text',
  async (name) => {
    const { t } = await createI18n('en');

    expect(t('common.moreOptionsFor', { name })).toBe(`More options for ${name}`);
  },
);
