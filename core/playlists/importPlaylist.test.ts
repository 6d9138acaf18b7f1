import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';

import { MAX_PLAYLIST_FILE_BYTES } from '@/constants/limits';
import { getDirectoryPath } from '@/test/support/testPlayback';
import { createDocument, createTestPlaylist, readPlaylists } from '@/test/support/testPlaylists';

import { exportPlaylist } from './exportPlaylist';
import { importPlaylist } from './importPlaylist';
import { readPlaylistFile } from './readPlaylistFile';

describe('importPlaylist', () => {
  test('reads a file as Windows saves it, and reports what did not match', async () => {
    const fixture = await createTestPlaylist('');
    const text = '\ufeffD:\\Music\\C\\C.mp3\r\nD:\\Music\\G\\G.mp3\r\n\r\n..\\a\\a.MP3\r\n';

    const report = await importPlaylist(fixture, createDocument(text, 'Mix vol. 2.m3u8'));

    expect(report.unmatchedEntries).toEqual([{ entry: 'D:\\Music\\G\\G.mp3', cause: 'notFound' }]);
    expect(await readPlaylists(fixture.session)).toEqual({ Drive: '', 'Mix vol. 2': 'CA' });
  });

  test('does not overwrite a playlist of the same name', async () => {
    const fixture = await createTestPlaylist('AB');

    await importPlaylist(fixture, createDocument('C.mp3', 'drive.m3u'));

    expect(await readPlaylists(fixture.session)).toEqual({ Drive: 'AB', 'drive (2)': 'C' });
  });

  test('imports the ASCII entries of Latin-1 text, and names the encoding for the others', async () => {
    const fixture = await createTestPlaylist('');

    const report = await importPlaylist(
      fixture,
      createDocument(Buffer.from('A.mp3\nCafé.mp3', 'latin1')),
    );

    expect(report.trackIds).toEqual(fixture.toTrackIds('A'));
    expect(report.unmatchedEntries).toEqual([{ entry: 'Caf\ufffd.mp3', cause: 'notUtf8' }]);
  });

  test.each([
    ['UTF-16', Buffer.from('\ufeffA.mp3', 'utf16le'), { refusal: 'notText' }],
    ['binary data', 'ID3\u0004\0\0\nA.mp3', { refusal: 'notText' }],
    ['prose', 'Buy milk', { refusal: 'notPlaylist' }],
    ['an empty file', '', { refusal: 'noEntries' }],
    ['100,001 entries', 'A.mp3\n'.repeat(100_001), { refusal: 'tooManyEntries' }],
    ['entries that match nothing', 'G.mp3', { playlist: null, trackIds: [] }],
  ])('creates nothing from %s', async (_, content, expected) => {
    const fixture = await createTestPlaylist('');

    expect(await importPlaylist(fixture, createDocument(content))).toMatchObject(expected);
    expect(await readPlaylists(fixture.session)).toEqual({ Drive: '' });
  });

  test('refuses an oversized file without reading it', async () => {
    const fixture = await createTestPlaylist('');
    const document = {
      fileName: 'a.m3u',
      sizeBytes: MAX_PLAYLIST_FILE_BYTES + 1,
      readBytes: vi.fn(),
    };

    expect(await importPlaylist(fixture, document)).toEqual({ refusal: 'tooLarge' });
    expect(document.readBytes).not.toHaveBeenCalled();
  });

  test('refuses a file that cannot be read', async () => {
    const fixture = await createTestPlaylist('');
    const document = { ...createDocument(''), readBytes: () => Promise.reject(new Error('EIO')) };

    expect(await importPlaylist(fixture, document)).toEqual({ refusal: 'unreadable' });
  });

  test('imports an export unchanged, with its name and its unavailable tracks', async () => {
    const fixture = await createTestPlaylist('CABA');
    const shareDocument = vi.fn();
    fixture.storage.removePath(getDirectoryPath('A'));
    await fixture.library.scanLibrary();
    await exportPlaylist(
      { ...fixture, documentPicker: { shareDocument } },
      { id: fixture.playlist.id, name: '../AC/DC?' },
    );
    const [{ text, fileName }] = shareDocument.mock.lastCall;

    await importPlaylist(fixture, createDocument(text, fileName));

    expect(fileName).toBe('_._AC_DC_.m3u8');
    expect(await readPlaylists(fixture.session)).toEqual({ Drive: 'CABA', '../AC/DC?': 'CABA' });
  });
});

describe('readPlaylistFile', () => {
  test('refuses arbitrary input, or accounts for each of its entries', async () => {
    const fixture = await createTestPlaylist('');
    const syntax = ['#EXTM3U\n', '#PLAYLIST:', 'file://', 'http://', 'A.mp3\n', '%C3', '..', 'C:'];
    const chunk = fc.oneof(
      { weight: 6, arbitrary: fc.constantFrom(...syntax, ...'\r\n/\\%"# \ufeff') },
      fc.string({ unit: 'binary', maxLength: 4 }),
      fc.uint8Array({ maxLength: 4 }),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(chunk, { maxLength: 40, size: 'max' }), async (chunks) => {
        const bytes = Buffer.concat(chunks.map((value) => Buffer.from(value)));
        const lines = bytes.toString().split(/[\r\n]/);
        const entryCount = lines.filter((line) => /^[^#]/.test(line.trim())).length;

        const result = await readPlaylistFile(fixture, createDocument(bytes));

        if (bytes.includes(0)) expect(result).toEqual({ refusal: 'notText' });
        else if (entryCount === 0) expect(result).toEqual({ refusal: 'noEntries' });
        else if (result.refusal) expect(result).toEqual({ refusal: 'notPlaylist' });
        else expect(result.trackIds.length + result.unmatchedEntries.length).toBe(entryCount);
      }),
      { seed: 4, numRuns: 1000 },
    );
  });

  test.each([' ', '\n', 'a/', '%41', '"', '../'])('reads 2 MB of repeated %j', async (unit) => {
    const fixture = await createTestPlaylist('');
    const text = `#EXTM3U\nx${unit.repeat(2_000_000 / unit.length)}x\nA.mp3`;

    const { trackIds } = await readPlaylistFile(fixture, createDocument(text));

    expect(trackIds).toEqual(fixture.toTrackIds('A'));
  });
});
