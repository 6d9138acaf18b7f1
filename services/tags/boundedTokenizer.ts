import { ReadAheadTokenizer, type IRandomAccessTokenizer, type IReadChunkOptions } from 'strtok3';

import { MAX_TAG_READ_BYTES } from '@/constants/limits';

const READ_AHEAD_BYTES = 64 * 1024;
/** Consecutive reads double in size up to this, as across the many pages of a cover in Ogg. */
const MAX_READ_AHEAD_BYTES = 512 * 1024;

/**
 * Serves the parser's small reads from a few large ones, and fails after `maxTokenCount` of them:
 * the parser takes a minute to step through megabytes of 0x00 or 0xFF in a damaged file.
 */
export class BoundedTokenizer extends ReadAheadTokenizer {
  private tokenCount = 0;

  constructor(
    source: IRandomAccessTokenizer,
    private readonly maxTokenCount: number,
  ) {
    super(source, {
      windowSize: READ_AHEAD_BYTES,
      maxWindowSize: MAX_READ_AHEAD_BYTES,
      maxBufferSize: MAX_TAG_READ_BYTES,
    });
  }

  override peekBuffer(target: Uint8Array, options?: IReadChunkOptions): Promise<number> {
    this.tokenCount += 1;
    return this.tokenCount > this.maxTokenCount
      ? Promise.reject(new RangeError(`tokenCount exceeds maxTokenCount=${this.maxTokenCount}`))
      : super.peekBuffer(target, options);
  }
}
