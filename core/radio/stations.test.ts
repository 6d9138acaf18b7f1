import fc from 'fast-check';
import { expect, test } from 'vitest';

import { listStations, recordStationPlay } from '@/database/radioStations';
import { openTestDatabase } from '@/test/support/testDatabase';

import { parseStationUrl, saveStation } from './stations';

test.each([
  [' HTTP://Radio.Example:80/Live?Key=A \n', { url: 'http://radio.example/Live?Key=A' }],
  ['https://radio.example:8000/;', { url: 'https://radio.example:8000/;' }],
  ['http://radio.example/my stream', { url: 'http://radio.example/my%20stream' }],
  ['http://a.example/'.padEnd(2048, 'x'), { url: 'http://a.example/'.padEnd(2048, 'x') }],
  ['http://a.example/'.padEnd(2049, 'x'), { error: 'tooLong' }],
  ['ftp://x', { error: 'invalid' }],
  ['radio.example/live', { error: 'invalid' }],
  ['http:radio.example', { error: 'invalid' }],
  ['http://', { error: 'invalid' }],
  ['http://radio.example:99999', { error: 'invalid' }],
  ['http://a.example/1\nhttp://a.example/2', { error: 'invalid' }],
  ['', { error: 'invalid' }],
])('parseStationUrl case %#', (input, expectedResult) => {
  expect(parseStationUrl(input)).toEqual(expectedResult);
});

test('parseStationUrl returns an error or a canonical HTTP URL for arbitrary input', () => {
  const prefixes = fc.constantFrom('', 'http://', 'HTTPS://a.example/');
  const suffixes = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));

  fc.assert(
    fc.property(prefixes, suffixes, (prefix, suffix) => {
      const result = parseStationUrl(prefix + suffix);
      if ('error' in result) return;
      expect(result.url).toMatch(/^https?:\/\/\S+$/);
      expect(parseStationUrl(result.url)).toEqual(result);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('saveStation reports both fields and saves nothing', async () => {
  const { session } = await openTestDatabase();

  const errors = await saveStation(session, { name: ' ', url: 'ftp://x' }, 1);

  expect(errors).toEqual({ name: 'empty', url: 'invalid' });
  expect(await listStations(session)).toEqual([]);
});

test('saveStation rejects a URL that differs only in the case of scheme and host', async () => {
  const { session } = await openTestDatabase();
  await saveStation(session, { name: 'A', url: 'http://a.example/live' }, 1);

  expect(await saveStation(session, { name: 'B', url: 'HTTP://A.example/live' }, 2)).toEqual({
    name: null,
    url: 'duplicate',
  });
  expect(await saveStation(session, { name: 'B', url: 'http://a.example/LIVE' }, 2)).toBeNull();
});

test('saveStation edits a station and keeps its timestamps', async () => {
  const { session } = await openTestDatabase();
  await saveStation(session, { name: 'A', url: 'http://a.example/live' }, 1);
  const [station] = await listStations(session);
  await recordStationPlay(session, station.id, 2);

  await saveStation(session, { ...station, name: ' B ' }, 3);

  expect(await listStations(session)).toEqual([{ ...station, name: 'B', lastPlayedAtMs: 2 }]);
});
