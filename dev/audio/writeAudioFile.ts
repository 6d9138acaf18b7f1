import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, extname } from 'node:path';

import { encodeId3Tag, type FileTags } from './id3Encoder';
import { encodeTone } from './mp3Encoder';
import { renderTone, type Tone } from './pcm';
import { encodeRiffChunk, encodeWav } from './wavEncoder';
import { DEFAULT_ARTWORK_DESIGN, renderArtwork } from '../artwork/renderArtwork';

const ARTWORK_WIDTH_PX = 300;

export interface AudioFileOptions {
  durationMs: number;
  frequencyHz?: number;
  tags?: FileTags;
  hasArtwork?: boolean;
}

async function encodeFile(extension: string, tone: Tone, id3Tag: Buffer): Promise<Buffer> {
  switch (extension.toLowerCase()) {
    case '.mp3':
      return Buffer.concat([id3Tag, await encodeTone(tone)]);
    case '.wav':
      return encodeWav(
        renderTone(tone),
        id3Tag.length > 0 ? [encodeRiffChunk('id3 ', id3Tag)] : [],
      );
    default:
      throw new Error(`writeAudioFile failed: extension=${extension} is neither .mp3 nor .wav`);
  }
}

/** Writes a sine tone in the format of the file's extension, creating its parent directories. */
export async function writeAudioFile(
  filePath: string,
  { durationMs, frequencyHz = 440, tags = {}, hasArtwork = false }: AudioFileOptions,
): Promise<void> {
  const image = hasArtwork
    ? await renderArtwork(DEFAULT_ARTWORK_DESIGN, ARTWORK_WIDTH_PX)
    : undefined;
  const id3Tag = encodeId3Tag(tags, image);
  const bytes = await encodeFile(extname(filePath), { durationMs, frequencyHz }, id3Tag);
  await mkdir(dirname(filePath), { recursive: true });
  await writeFile(filePath, bytes);
}
