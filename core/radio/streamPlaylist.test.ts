import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_STREAM_PLAYLIST_BYTES } from '@/constants/limits';

import { findFirstStreamUrl } from './streamPlaylist';

test.each([
  [
    '[playlist]\nTitle1=http://localhost/title\nFile1=http://localhost/a\nFile2=http://localhost/b',
    'http://localhost/a',
  ],
  ['[Playlist]\r\nfile1 = HTTPS://localhost:8000/A?b=c;d\r\n', 'https://localhost:8000/A?b=c;d'],
  ['\uFEFFhttp://localhost/a', 'http://localhost/a'],
  ['#EXTM3U\r#EXTINF:-1,http://localhost/title\r\r  http://localhost/a  \r', 'http://localhost/a'],
  ['file:///music/a.mp3\nmms://localhost/a\nhttp://localhost/b', 'http://localhost/b'],
  ['File1=content://media/1\nhttp:///a\n<a href="http://localhost/">', null],
  ['', null],
])('the first stream of %j is %s', (text, expectedUrl) => {
  expect(findFirstStreamUrl(text)).toBe(expectedUrl);
});

test.each(['http://a', 'file1', 'file1 ', ' '])(
  'a line of repeated %j at the size limit has no stream',
  (text) => {
    expect(findFirstStreamUrl(text.repeat(MAX_STREAM_PLAYLIST_BYTES / text.length))).toBeNull();
  },
);

test('arbitrary text gives null or one http URL within the length limit', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\n', '\r\n', 'File1=', 'http://', 'HTTPS://', 'file://', '#', ' ', 'host/a'),
  );
  const property = fc.property(fc.array(fragment, { maxLength: 30 }), (fragments) => {
    expect(findFirstStreamUrl(fragments.join('')) ?? 'none').toMatch(
      /^(none|https?:\/\/\S{1,2041})$/,
    );
  });
  fc.assert(property, { seed: 20270107, numRuns: 2000 });
});
