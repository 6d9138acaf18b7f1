import { expect, it, vi } from 'vitest';

import { createI18n } from './createI18n';
import { TRANSLATION_LOADERS } from './translations';

// As on Hermes for Android.
vi.hoisted(() => delete Intl.PluralRules);

vi.mock('./translations', () => {
  const createLoader = (common) => vi.fn(async () => ({ default: { common } }));
  return {
    TRANSLATION_LOADERS: {
      'pt-BR': createLoader({ back: 'Voltar' }),
      'zh-Hans': createLoader({ back: '返回' }),
      pl: createLoader({
        trackCount_one: '{{count, number}} utwór',
        trackCount_few: '{{count, number}} utwory',
        trackCount_many: '{{count, number}} utworów',
      }),
    },
  };
});

it('loads a language when it becomes active, and falls back to English', async () => {
  const i18n = await createI18n('pt-BR');
  expect([i18n.t('common.back'), i18n.t('common.cancel')]).toEqual(['Voltar', 'Cancel']);
  expect(TRANSLATION_LOADERS['zh-Hans']).not.toHaveBeenCalled();

  await i18n.changeLanguage('zh-Hans');
  expect(i18n.t('common.back')).toBe('返回');
});

it('selects plural forms without a built-in Intl.PluralRules', async () => {
  const { t } = await createI18n('pl');

  const texts = [1, 3, 5].map((count) => t('common.trackCount', { count }));

  expect(texts).toEqual(['1 utwór', '3 utwory', '5 utworów']);
});

it.each(['AC/DC & <b>', '$t(common.back)', '{{name}}', "$& $'"])(
  'keeps %s as text',
  async (name) => {
    const { t } = await createI18n('en');

    expect(t('common.moreOptionsFor', { name })).toBe(`More options for ${name}`);
  },
);
