import { describe, expect, test } from 'vitest';

import { MAX_PLAYLIST_FILE_ENTRY_COUNT } from '@/constants/limits';

import { parseM3u } from './parseM3u';

describe('parseM3u', () => {
  test.each([
    ['plain lines', 'Rock/a.mp3\nRock/b.mp3'],
    ['extended M3U', '#EXTM3U\n#EXTINF:1,A\nRock/a.mp3\n#EXTINF:-1,B\nRock/b.mp3\n'],
    ['CRLF', 'Rock/a.mp3\r\nRock/b.mp3\r\n'],
    ['CR, as iTunes writes it', '#EXTM3U\rRock/a.mp3\rRock/b.mp3\r'],
    ['blank lines and padding', '\n\n  Rock/a.mp3 \t\n \n\u00a0Rock/b.mp3\n\n'],
    ['comments', '# Made by hand\nRock/a.mp3\n  # Rock/c.mp3\nRock/b.mp3'],
    ['quoted paths', '"Rock/a.mp3"\n"Rock/b.mp3"'],
    ['two concatenated files', '#EXTM3U\nRock/a.mp3\n\ufeff#EXTM3U\nRock/b.mp3\n'],
  ])('reads %s', (_, text) => {
    expect(parseM3u(text)).toEqual({ name: null, entries: ['Rock/a.mp3', 'Rock/b.mp3'] });
  });

  test('keeps repeated entries and a # inside a path', () => {
    expect(parseM3u('Hits/#1.mp3\nHits/#1.mp3').entries).toEqual(['Hits/#1.mp3', 'Hits/#1.mp3']);
  });

  test('reads the declared name, unless it is blank', () => {
    expect(parseM3u('#PLAYLIST:AC/DC\na.mp3').name).toBe('AC/DC');
    expect(parseM3u('#PLAYLIST:  \na.mp3').name).toBeNull();
  });

  test.each([
    ['prose', 'Dear Sam,\nhere is the song:\nRock/a.mp3\nSee you'],
    ['XSPF', '<playlist>\n<location>Rock/a.mp3</location>\n</playlist>'],
    ['PLS', '[playlist]\nFile1=Rock/a.mp3\nFile2=Rock/b.mp3\nNumberOfEntries=2'],
    ['JSON', '{"tracks":["Rock/a.mp3"]}'],
  ])('refuses %s', (_, text) => {
    expect(parseM3u(text)).toEqual({ refusal: 'notPlaylist' });
  });

  test.each(['', ' \r\n', '#EXTM3U\n#EXTINF:1,A\n'])('refuses %j, which has no entry', (text) => {
    expect(parseM3u(text)).toEqual({ refusal: 'noEntries' });
  });

  test('accepts the maximum entry count and refuses one more', () => {
    const text = 'a.mp3\n'.repeat(MAX_PLAYLIST_FILE_ENTRY_COUNT);

    expect(parseM3u(text).entries).toHaveLength(MAX_PLAYLIST_FILE_ENTRY_COUNT);
    expect(parseM3u(`${text}a.mp3`)).toEqual({ refusal: 'tooManyEntries' });
  });
});
