import { describe, expect, test } from 'vitest';

import { BYTES_PER_MEGABYTE, MAX_TAG_READ_BYTES } from '@/constants/limits';
import { joinBytes } from '@/test/support/containers/bytes';
import { buildId3Tag, buildPictureFrame, buildTextFrame } from '@/test/support/containers/id3';
import { createMemoryFile, readFileMetadata } from '@/test/support/memoryFile';
import {
  buildMp3Stream,
  buildSampleFile,
  SAMPLE_CONTENT,
  SAMPLE_EXTENSIONS,
} from '@/test/support/sampleFiles';

import { createTagReader } from './createTagReader';

function buildMp3(...frames) {
  return joinBytes(buildId3Tag(4, joinBytes(...frames)), buildMp3Stream());
}

async function readTextFrames(textById) {
  const frames = Object.entries(textById).map(([id, text]) => buildTextFrame(4, id, text));
  return (await readFileMetadata(buildMp3(...frames))).tags;
}

describe.each(SAMPLE_EXTENSIONS)('%s', (extension) => {
  const bytes = buildSampleFile(extension);

  test('reads every tag, the duration and the picture, and closes the file', async () => {
    const file = createMemoryFile(bytes, `track.${extension}`);

    const { tags, durationMs, sizeBytes } = await file.readMetadata();
    const image = await file.readArtwork();

    expect(tags).toEqual(SAMPLE_CONTENT.tags);
    expect(durationMs).toBeCloseTo(SAMPLE_CONTENT.durationMs, -2);
    expect(sizeBytes).toBe(bytes.length);
    expect(image).toEqual({ bytes: new Uint8Array(SAMPLE_CONTENT.image), mimeType: 'image/png' });
    expect(file.usage.openHandleCount).toBe(0);
  });

  test('reads the tags under a wrong extension', async () => {
    expect((await readFileMetadata(bytes, 'track.wma')).tags).toEqual(SAMPLE_CONTENT.tags);
  });

  test('needs at most three reads for a file with a small picture', async () => {
    const file = createMemoryFile(buildSampleFile(extension, { durationMs: 30_000 }));

    await file.readMetadata({ isDurationRequired: false });

    expect(file.usage.readCount).toBeLessThanOrEqual(3);
  });
});

test('reads a FLAC stream behind an ID3v2 tag as FLAC, also under the extension mp3', async () => {
  const id3Tag = buildId3Tag(4, buildTextFrame(4, 'TCON', 'Folk'));
  const bytes = joinBytes(id3Tag, buildSampleFile('flac'));

  expect((await readFileMetadata(bytes, 'track.mp3')).tags).toEqual(SAMPLE_CONTENT.tags);
});

describe('tag values', () => {
  test('treats blank text and zero or non-numeric numbers as absent', async () => {
    const tags = await readTextFrames({
      TIT2: ' \t',
      TPE1: ' ',
      TALB: ' Maps ',
      TDRC: '0000',
      TRCK: '0',
      TPOS: 'A',
    });

    expect(tags).toMatchObject({
      title: null,
      artists: [],
      album: 'Maps',
      year: null,
      trackNumber: null,
      discNumber: null,
    });
  });

  test('joins the values of the album artist field', async () => {
    const tags = await readTextFrames({ TPE2: 'Fern\0Field' });

    expect(tags.albumArtist).toBe('Fern; Field');
  });

  test('prefers the artist field to the ARTISTS field', async () => {
    const tags = await readTextFrames({ TPE1: 'Fern & Field', TXXX: 'ARTISTS\0Fern\0Field' });

    expect(tags.artists).toEqual(['Fern & Field']);
  });

  test('uses the ARTISTS field when there is no other', async () => {
    expect((await readTextFrames({ TXXX: 'ARTISTS\0Fern\0Field' })).artists).toEqual([
      'Fern',
      'Field',
    ]);
  });

  test('prefers the front cover to an earlier picture', async () => {
    const backCoverType = 4;
    const bytes = buildMp3(buildPictureFrame([1], backCoverType), buildPictureFrame([2]));

    expect([...(await createMemoryFile(bytes).readArtwork()).bytes]).toEqual([2]);
  });
});

describe('undetected formats', () => {
  test('reads an MP3 file with padding between its tag and its first frame', async () => {
    const bytes = joinBytes(
      buildId3Tag(4, buildTextFrame(4, 'TIT2', 'Atlas')),
      Buffer.alloc(700),
      buildMp3Stream(),
    );

    expect(await readFileMetadata(bytes)).toMatchObject({
      tags: { title: 'Atlas' },
      durationMs: 2016,
    });
  });

  test('reads an M4A file of brand 3GP, as voice recorders write it', async () => {
    const { tags } = await readFileMetadata(buildSampleFile('m4a', { brand: '3gp4' }), 'note.m4a');

    expect(tags).toEqual(SAMPLE_CONTENT.tags);
  });

  test.each(SAMPLE_EXTENSIONS)(
    'finds no tags in an empty, text or image file named .%s',
    async (extension) => {
      const jpegImage = joinBytes([0xff, 0xd8, 0xff, 0xe0], Buffer.alloc(5000, 0xfb));
      for (const bytes of [Buffer.alloc(0), Buffer.from('<p>404</p>'.repeat(99)), jpegImage]) {
        const file = createMemoryFile(bytes, `track.${extension}`);

        expect(await file.readMetadata()).toEqual({
          tags: null,
          durationMs: null,
          sizeBytes: bytes.length,
        });
        expect(await file.readArtwork()).toBeNull();
      }
    },
  );
});

describe('the read limit', () => {
  test('admits a picture just under it', async () => {
    const image = Buffer.alloc(MAX_TAG_READ_BYTES - BYTES_PER_MEGABYTE);

    expect((await readFileMetadata(buildSampleFile('mp3', { image }))).tags).toEqual(
      SAMPLE_CONTENT.tags,
    );
  });

  test.each(['mp3', 'm4a', 'opus'])(
    'discards the tags of an oversized %s file',
    async (extension) => {
      const file = createMemoryFile(
        buildSampleFile(extension, { image: Buffer.alloc(MAX_TAG_READ_BYTES) }),
      );

      expect((await file.readMetadata()).tags).toBeNull();
      expect(file.usage.totalReadBytes).toBeLessThanOrEqual(MAX_TAG_READ_BYTES);
    },
  );

  test('does not count audio data that precedes the tags', async () => {
    const bytes = buildSampleFile('m4a', { audioPacket: Buffer.alloc(MAX_TAG_READ_BYTES + 1) });

    expect((await readFileMetadata(bytes)).tags).toEqual(SAMPLE_CONTENT.tags);
  });

  test('keeps the tags of a file that is too large for counting its frames', async () => {
    const metadata = await readFileMetadata(buildSampleFile('aac', { durationMs: 2 * 3_600_000 }));

    expect(metadata.sizeBytes).toBeGreaterThan(MAX_TAG_READ_BYTES);
    expect(metadata).toMatchObject({ tags: SAMPLE_CONTENT.tags, durationMs: null });
  });
});

describe('storage failures', () => {
  test('rejects when the file cannot be opened', async () => {
    const tagReader = createTagReader(() => Promise.reject(new Error('ENOENT')));

    await expect(tagReader.readArtwork('track.mp3')).rejects.toThrow('ENOENT');
  });

  test.each(SAMPLE_EXTENSIONS)(
    'rejects and closes a %s file when any one read fails',
    async (extension) => {
      const bytes = buildSampleFile(extension, { image: Buffer.alloc(200_000) });
      const intactFile = createMemoryFile(bytes);
      await intactFile.readArtwork();

      for (let failingIndex = 0; failingIndex < intactFile.usage.readCount; failingIndex += 1) {
        let readIndex = 0;
        let isClosed = false;
        const tagReader = createTagReader(async () => ({
          sizeBytes: bytes.length,
          readBytes: (offset, length) =>
            readIndex++ === failingIndex
              ? Promise.reject(new Error('EIO'))
              : bytes.subarray(offset, offset + length),
          close: () => void (isClosed = true),
        }));

        await expect(tagReader.readArtwork('track')).rejects.toThrow('readBytes failed');
        expect(isClosed).toBe(true);
      }
    },
  );
});
