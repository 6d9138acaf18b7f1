import { expect, test } from 'vitest';

import { joinDetails } from './joinDetails';

test('omits absent details', () => {
  expect(joinDetails([2023, null, '18 tracks', false, ''])).toBe('2023 · 18 tracks');
});

test('isolates each detail of a list with right-to-left text', () => {
  expect(joinDetails(['90s Mix!', '12 مقطعًا'])).toBe(
    '\u200f\u206890s Mix!\u2069 · \u206812 مقطعًا\u2069',
  );
});
