import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  type INormalizedReadChunkOptions,
  type IRandomAccessFileInfo,
} from 'strtok3';

import { MAX_TAG_READ_BYTES } from '@/constants/limits';

import type { ByteSource } from './byteSource';

/** A failure of the storage, as opposed to a defect in the file's content. */
export class FileReadError extends Error {}

/** Adapts a ByteSource to music-metadata, and reads at most MAX_TAG_READ_BYTES from it in total. */
export class ByteSourceTokenizer extends AbstractRandomAccessTokenizer {
  readonly fileInfo: IRandomAccessFileInfo;
  private totalReadBytes = 0;

  constructor(private readonly source: ByteSource) {
    super();
    this.fileInfo = { size: source.sizeBytes };
  }

  protected async readAt(
    target: Uint8Array,
    { position, length, mayBeLess }: INormalizedReadChunkOptions,
  ): Promise<number> {
    const bytes = await this.readRange(position, Math.min(length, this.fileInfo.size - position));
    if (bytes.length < length && !mayBeLess) throw new EndOfStreamError();
    target.set(bytes);
    return bytes.length;
  }

  private async readRange(offset: number, length: number): Promise<Uint8Array> {
    if (length <= 0) return new Uint8Array(0);
    this.totalReadBytes += length;
    if (this.totalReadBytes > MAX_TAG_READ_BYTES) {
      throw new RangeError(`totalReadBytes=${this.totalReadBytes} exceeds ${MAX_TAG_READ_BYTES}`);
    }
    try {
      return await this.source.readBytes(offset, length);
    } catch (cause) {
      throw new FileReadError(`readBytes failed: offset=${offset}, length=${length}`, { cause });
    }
  }
}
