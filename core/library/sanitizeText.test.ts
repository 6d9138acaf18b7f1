import { expect, test } from 'vitest';

import { sanitizeText } from './sanitizeText';

test.each(['', ' \t', '\0\0', '\u0001', '\u200b', '\u200e \ufeff', '\ud800'])(
  '%j is blank',
  (text) => {
    expect(sanitizeText(text)).toBeNull();
  },
);

test('a zero-width non-joiner inside a word is kept', () => {
  expect(sanitizeText(' می\u200cروم ')).toBe('می\u200cروم');
});
