import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

import { INTERNAL_VOLUME_ID } from '@/services/mediaIndex';
import type { TagReader } from '@/services/tagReader';
import type { ByteSource } from '@/services/tags/byteSource';
import { createTagReader } from '@/services/tags/createTagReader';

/** Synchronous, like the file handles of expo-file-system. */
function openByteSource(filePath: string): ByteSource {
  const fileDescriptor = openSync(filePath, 'r');
  return {
    sizeBytes: fstatSync(fileDescriptor).size,
    readBytes(offset, length) {
      const buffer = Buffer.allocUnsafe(length);
      return buffer.subarray(0, readSync(fileDescriptor, buffer, 0, length, offset));
    },
    close: () => closeSync(fileDescriptor),
  };
}

/** Reads library paths whose internal volume is `musicDirectory`. */
export function createNodeTagReader(musicDirectory: string): TagReader {
  return createTagReader(async (path) =>
    openByteSource(musicDirectory + path.slice(INTERNAL_VOLUME_ID.length)),
  );
}
