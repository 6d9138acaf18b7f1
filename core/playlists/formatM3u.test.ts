import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createEntryMatcher } from './entryMatcher';
import { formatM3u } from './formatM3u';
import { parseM3u } from './parseM3u';

const TRACK = { path: 'internal/Rock/a.mp3', title: 'Atlas', artist: 'Río', durationMs: 61_600 };
const getAbsolutePath = (path) => path.replace(/^internal/, '/storage/emulated/0');
const getRelativePath = (path) => path.replace(/^internal\//, '');

describe('formatM3u', () => {
  test('writes extended M3U with system paths', () => {
    const tracks = [TRACK, { ...TRACK, artist: null, durationMs: null }];

    expect(formatM3u('Drive', tracks, getAbsolutePath).split('\n')).toEqual([
      '#EXTM3U',
      '#PLAYLIST:Drive',
      '#EXTINF:62,Río - Atlas',
      '/storage/emulated/0/Rock/a.mp3',
      '#EXTINF:-1,Atlas',
      '/storage/emulated/0/Rock/a.mp3',
      '',
    ]);
  });

  test('adds no line for a line break in the name, a title, an artist or a path', () => {
    const track = { ...TRACK, path: 'internal/a\nb.mp3', title: 'A\r\nb.mp3', artist: 'C\u2028D' };

    expect(formatM3u('E\nF', [track], getAbsolutePath).split('\n')).toEqual([
      '#EXTM3U',
      '#PLAYLIST:E F',
      '#EXTINF:62,C D - A b.mp3',
      'file:///storage/emulated/0/a%0Ab.mp3',
      '',
    ]);
  });

  test('does not write a path that starts with # as a comment', () => {
    const text = formatM3u('Hits', [{ ...TRACK, path: 'internal/#1.mp3' }], getRelativePath);
    expect(parseM3u(text).entries).toEqual(['./#1.mp3']);
  });

  test('writes arbitrary titles and paths so that they import unchanged', () => {
    const fragments = [...'aAé #%"?+\\\n\r\t\u2028\ufeff🎵', 'e\u0301', '%20', 'file:', 'C:'];
    const text = fc.string({ unit: fc.constantFrom(...fragments), minLength: 1, maxLength: 4 });
    const path = fc
      .array(text, { minLength: 1, maxLength: 3 })
      .map((segments) => `internal/${segments.join('/')}.mp3`);

    fc.assert(
      fc.property(
        fc.uniqueArray(path, { minLength: 1 }),
        text,
        fc.constantFrom(getAbsolutePath, getRelativePath),
        (paths, title, getSystemPath) => {
          const tracks = paths.map((trackPath, id) => ({
            ...TRACK,
            id,
            title,
            path: trackPath,
            systemPath: getSystemPath(trackPath),
            isAvailable: id % 2 === 0,
          }));
          const { entries } = parseM3u(formatM3u(title, tracks, getSystemPath));

          expect(entries.map(createEntryMatcher(tracks))).toEqual([...paths.keys()]);
        },
      ),
      { seed: 4, numRuns: 1000 },
    );
  });
});
