import {
  CouldNotDetermineFileTypeError,
  parseFromTokenizer,
  type IAudioMetadata,
} from 'music-metadata';
import { ReadAheadTokenizer, type IRandomAccessTokenizer } from 'strtok3';

import { BYTES_PER_MEGABYTE, MAX_TAG_READ_BYTES } from '@/constants/limits';

import type { ReadMetadataOptions } from '../tagReader';
import type { ByteSource } from './byteSource';
import { ByteSourceTokenizer, FileReadError } from './byteSourceTokenizer';

const READ_AHEAD_BYTES = 64 * 1024;
/** Leaves room for overlapping reads, so that counting frames never costs a file its tags. */
const MAX_FRAME_COUNT_FILE_BYTES = MAX_TAG_READ_BYTES - 2 * BYTES_PER_MEGABYTE;

/**
 * The content selects the parser, because an extension can be wrong. The extension decides only
 * where no signature is found, as in an MP3 file with padding before its first frame.
 */
async function parseByContentOrExtension(
  tokenizer: IRandomAccessTokenizer,
  path: string,
  canCountFrames: boolean,
): Promise<IAudioMetadata | null> {
  try {
    return await parseFromTokenizer(tokenizer, { duration: canCountFrames });
  } catch (error) {
    if (!(error instanceof CouldNotDetermineFileTypeError)) throw error;
    tokenizer.fileInfo.path = path;
    const metadata = await parseFromTokenizer(tokenizer, {});
    // The MPEG parser finds frame headers in any bytes: only a tag shows that the file is audio.
    return metadata.format.tagTypes.length > 0 ? metadata : null;
  }
}

/** Resolves to null for content that cannot be parsed, and rejects only with FileReadError. */
export async function parseByteSource(
  source: ByteSource,
  path: string,
  { isDurationRequired }: ReadMetadataOptions,
): Promise<IAudioMetadata | null> {
  const tokenizer = new ReadAheadTokenizer(new ByteSourceTokenizer(source), {
    windowSize: READ_AHEAD_BYTES,
    maxBufferSize: MAX_TAG_READ_BYTES,
  });
  const canCountFrames = isDurationRequired && source.sizeBytes <= MAX_FRAME_COUNT_FILE_BYTES;
  try {
    return await parseByContentOrExtension(tokenizer, path, canCountFrames);
  } catch (error) {
    if (error instanceof FileReadError) throw error;
    return null;
  }
}
