import { expect, test } from 'vitest';

import { encodeRiffChunk, encodeWav } from '@/dev/audio/wavEncoder';
import { encodeBigEndian, joinBytes } from '@/test/support/containers/bytes';
import { buildId3Tag, buildTextFrame, encodeSyncsafe } from '@/test/support/containers/id3';
import { buildFragment } from '@/test/support/containers/mp4';
import { createMemoryFile, readFileMetadata } from '@/test/support/memoryFile';
import { buildMp3Stream, buildSampleFile, SAMPLE_CONTENT } from '@/test/support/sampleFiles';

// Each test covers one correction in patches/, which can go when its test passes without it.

const UNSYNCHRONISATION_FLAG = 0x80;
const EXTENDED_HEADER_FLAG = 0x40;

async function readId3Tag(version, body, flags?) {
  return (await readFileMetadata(joinBytes(buildId3Tag(version, body, flags), buildMp3Stream())))
    .tags;
}

test.each([
  [2, 'TP1'],
  [3, 'TPE1'],
])('keeps a slash in an ID3v2.%i artist', async (version, frameId) => {
  const tags = await readId3Tag(version, buildTextFrame(version, frameId, 'AC/DC'));

  expect(tags.artists).toEqual(['AC/DC']);
});

test('reads RIFF INFO text as UTF-8 where it is valid, else as Latin-1', async () => {
  const infoChunk = encodeRiffChunk(
    'LIST',
    Buffer.from('INFO'),
    encodeRiffChunk('INAM', Buffer.from('Тихий вечер\0', 'utf8')),
    encodeRiffChunk('IART', Buffer.from('Río Lento\0', 'latin1')),
  );

  const { tags } = await readFileMetadata(encodeWav(new Float32Array(100), [infoChunk]));

  expect(tags).toMatchObject({ title: 'Тихий вечер', artists: ['Río Lento'] });
});

test('reverses the unsynchronisation of a whole ID3v2.3 tag', async () => {
  const frames = joinBytes(
    buildTextFrame(3, 'TIT2', 'ÿà la mode'),
    buildTextFrame(3, 'TALB', 'Maps'),
  );
  const body = Buffer.from([...frames].flatMap((byte) => (byte === 0xff ? [byte, 0] : [byte])));

  expect(await readId3Tag(3, body, UNSYNCHRONISATION_FLAG)).toMatchObject({
    title: 'ÿà la mode',
    album: 'Maps',
  });
});

test.each([
  [6, 4, joinBytes(encodeSyncsafe(6), [1, 0])],
  [14, 3, joinBytes(encodeBigEndian(10), [0x80, 0], Buffer.alloc(4), 'CRC!')],
])('skips a %i-byte ID3v2.%i extended header', async (_, version, extendedHeader) => {
  const body = joinBytes(extendedHeader, buildTextFrame(version, 'TIT2', 'Atlas'));

  expect((await readId3Tag(version, body, EXTENDED_HEADER_FLAG)).title).toBe('Atlas');
});

test('reads no frame from the padding of an ID3v2 tag', async () => {
  const body = joinBytes(
    buildTextFrame(4, 'TIT2', 'Atlas'),
    Buffer.alloc(20),
    buildTextFrame(4, 'TIT2', 'Stale'),
  );

  expect((await readId3Tag(4, body)).title).toBe('Atlas');
});

test.each(['TCMP', 'compilation'])(
  'reads the compilation flag from TXXX:%s',
  async (description) => {
    const tags = await readId3Tag(4, buildTextFrame(4, 'TXXX', `${description}\x001`));

    expect(tags.isCompilation).toBe(true);
  },
);

test('keeps a track number above 255 when an ID3v1 tag holds its lowest byte', async () => {
  const id3v1Tag = joinBytes('TAG', Buffer.alloc(123), [300 % 256, 0]);

  const { tags } = await readFileMetadata(joinBytes(buildSampleFile('mp3'), id3v1Tag));

  expect(tags.trackNumber).toBe(300);
});

test('reads an MP4 track number above 255', async () => {
  expect((await readFileMetadata(buildSampleFile('m4a'))).tags.trackNumber).toBe(300);
});

test('does not exhaust the heap for a forged MP4 sample count', async () => {
  const bytes = joinBytes(buildSampleFile('m4a'), buildFragment(0xffffffff));

  expect((await readFileMetadata(bytes)).tags).toBeNull();
});

test('reads the tags and the duration of FLAC in Ogg', async () => {
  const { tags, durationMs } = SAMPLE_CONTENT;

  expect(await readFileMetadata(buildSampleFile('oga'))).toMatchObject({ tags, durationMs });
});

test('takes the duration of a long Ogg file from its last page alone', async () => {
  const durationMs = 3_600_000;
  const file = createMemoryFile(
    buildSampleFile('opus', { durationMs, audioPacket: Buffer.alloc(2000) }),
  );

  expect((await file.readMetadata()).durationMs).toBe(durationMs);
  expect(file.usage.totalReadBytes).toBeLessThan(200_000);
});
