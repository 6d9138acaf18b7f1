import { describe, expect, test } from 'vitest';

import english from './en.json';
import { FALLBACK_LANGUAGE, LANGUAGES } from './languages';
import { TRANSLATION_LOADERS } from './translations';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const COUNT_PLACEHOLDER = '{{count, number}}';

/** Each message quotes the label of a control. */
const LABEL_KEYS_BY_MESSAGE_KEY = {
  'playlists.emptyMessage': 'actions.addToPlaylist',
  'queue.emptyMessage': 'actions.addToQueue',
  'equalizer.deleteMessage': 'equalizer.preset.normal',
  'settings.showFileNamesDescription': 'navigation.folders',
  'albums.emptyMessage': 'navigation.tracks',
};

function listEntries(resource, keyPrefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : listEntries(value, `${keyPrefix}${key}.`),
  );
}

const listPlaceholders = (text) => new Set(text.match(/\{+[^}]*\}+/g));

const englishTexts = new Map(listEntries(english));

describe.each(LANGUAGES.filter((language) => language !== FALLBACK_LANGUAGE))(
  '%s',
  async (language) => {
    const texts = new Map(listEntries((await TRANSLATION_LOADERS[language]()).default));

    test('has exactly the English keys, in each of its own plural categories', () => {
      const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
      const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
        pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
      );

      expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
    });

    test('has text with the English placeholders for each key', () => {
      for (const [key, text] of texts) {
        const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'));
        const placeholders = listPlaceholders(text);
        // These Arabic categories match one count each, which the noun's form can express.
        if (language === 'ar' && /_(zero|one|two)$/.test(key)) placeholders.add(COUNT_PLACEHOLDER);

        expect(text.trim(), key).not.toBe('');
        expect(placeholders, key).toEqual(listPlaceholders(englishText));
      }
    });

    test('quotes controls by their labels', () => {
      for (const [messageKey, labelKey] of Object.entries(LABEL_KEYS_BY_MESSAGE_KEY)) {
        expect(texts.get(messageKey)).toContain(texts.get(labelKey));
      }
    });
  },
);
