import { expect, test } from 'vitest';

import { DEFAULT_SETTINGS, parseSettings } from './settings';

test('has the documented defaults', () => {
  expect(DEFAULT_SETTINGS).toMatchObject({
    isResumeEnabled: true,
    isDuckingEnabled: true,
    isCrossfadeEnabled: false,
    crossfadeSeconds: 4,
    isSkipShortEnabled: false,
    skipShortSeconds: 30,
    radioBufferSeconds: 5,
    isEqEnabled: false,
    eqBandCount: 5,
    eqPresetId: 'normal',
    directorySort: { field: 'fileName', direction: 'ascending' },
  });
});

test('replaces each invalid field and keeps the valid ones', () => {
  const validFields = {
    isCrossfadeEnabled: true,
    albumSort: { field: 'year', direction: 'descending' },
  };
  const invalidFields = {
    crossfadeSeconds: 13,
    isResumeEnabled: 'yes',
    trackSort: { field: 'year', direction: 'descending' },
    eqCustomGainsDb: [1, 2, 3],
    unknownField: 1,
  };

  const settings = parseSettings(JSON.stringify({ ...validFields, ...invalidFields }));

  expect(settings).toEqual({ ...DEFAULT_SETTINGS, ...validFields });
});

test.each([null, '', '{"isEqEnabled":tr', 'null', '[]'])('returns the defaults for %j', (json) => {
  expect(parseSettings(json)).toEqual(DEFAULT_SETTINGS);
});
