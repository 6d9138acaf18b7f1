import { createTagReader } from '@/services/tags/createTagReader';

/** Gives the real TagReader one file in memory, and records what it does with the file. */
export function createMemoryFile(bytes, fileName = 'track.mp3') {
  const usage = { readCount: 0, totalReadBytes: 0, openHandleCount: 0 };
  const tagReader = createTagReader(async () => {
    usage.openHandleCount += 1;
    return {
      sizeBytes: bytes.length,
      readBytes(offset, length) {
        if (offset < 0 || length <= 0 || offset + length > bytes.length) {
          throw new RangeError(`offset=${offset}, length=${length}, sizeBytes=${bytes.length}`);
        }
        usage.readCount += 1;
        usage.totalReadBytes += length;
        return bytes.subarray(offset, offset + length);
      },
      close: () => void (usage.openHandleCount -= 1),
    };
  });

  return {
    usage,
    readMetadata: (options = { isDurationRequired: true }) =>
      tagReader.readMetadata(fileName, options),
    readArtwork: () => tagReader.readArtwork(fileName),
  };
}

export function readFileMetadata(bytes, fileName?) {
  return createMemoryFile(bytes, fileName).readMetadata();
}
