import {
  CouldNotDetermineFileTypeError,
  parseFromTokenizer,
  UnsupportedFileTypeError,
  type IAudioMetadata,
} from 'music-metadata';

import { MAX_TAG_READ_BYTES } from '@/constants/limits';

import type { ReadMetadataOptions } from '../tagReader';
import { BoundedTokenizer } from './boundedTokenizer';
import type { ByteSource } from './byteSource';
import { ByteSourceTokenizer, FileReadError } from './byteSourceTokenizer';
import { hasTaggedMpegSignature } from './mpegSignature';

interface ParseMode {
  isCountingFrames: boolean;
  maxTokenCount: number;
}

const HEADERS_ONLY: ParseMode = { isCountingFrames: false, maxTokenCount: 10_000 };
/** Enough for 16 minutes of MP3 frames. A longer file gets its duration when it is played. */
const ALL_FRAMES: ParseMode = { isCountingFrames: true, maxTokenCount: 150_000 };

function isDetectionError(error: unknown): boolean {
  return (
    error instanceof CouldNotDetermineFileTypeError || error instanceof UnsupportedFileTypeError
  );
}

function ignoreContentError(error: unknown): null {
  if (error instanceof FileReadError) throw error;
  return null;
}

/**
 * The content selects the parser, because an extension can be wrong. The extension decides only
 * where detection fails: an MP3 file with padding before its first frame, an M4A file of brand 3GP.
 */
async function parseFile(
  file: ByteSourceTokenizer,
  path: string,
  { isCountingFrames, maxTokenCount }: ParseMode,
): Promise<IAudioMetadata | null> {
  const tokenizer = new BoundedTokenizer(file, maxTokenCount);
  const options = { duration: isCountingFrames };
  // The library tests for MPEG after every other format, which is a quarter of an MP3 file's parse.
  if (await hasTaggedMpegSignature(tokenizer)) tokenizer.fileInfo.mimeType = 'audio/mpeg';
  try {
    return await parseFromTokenizer(tokenizer, options);
  } catch (error) {
    if (!isDetectionError(error)) throw error;
    tokenizer.fileInfo.path = path;
    const metadata = await parseFromTokenizer(tokenizer, options);
    // The MPEG parser finds frame headers in any bytes: only a tag or a track proves the format.
    const { tagTypes, trackInfo } = metadata.format;
    return tagTypes.length > 0 || trackInfo.length > 0 ? metadata : null;
  }
}

/** Resolves to null for content that cannot be parsed, and rejects only with FileReadError. */
export async function parseByteSource(
  source: ByteSource,
  path: string,
  { isDurationRequired }: ReadMetadataOptions,
): Promise<IAudioMetadata | null> {
  const file = new ByteSourceTokenizer(source);
  const metadata = await parseFile(file, path, HEADERS_ONLY).catch(ignoreContentError);
  const canCountFrames = isDurationRequired && source.sizeBytes <= MAX_TAG_READ_BYTES;
  if (metadata === null || metadata.format.duration !== undefined || !canCountFrames)
    return metadata;
  return (await parseFile(file, path, ALL_FRAMES).catch(ignoreContentError)) ?? metadata;
}
