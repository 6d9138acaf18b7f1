import type { IAudioMetadata } from 'music-metadata';

import type { ReadMetadataOptions, TagReader } from '../tagReader';
import type { ByteSource } from './byteSource';
import { extractArtwork, extractDurationMs, extractTags } from './extractTags';
import { parseByteSource } from './parseByteSource';

interface ParsedFile {
  metadata: IAudioMetadata | null;
  sizeBytes: number;
}

/** The TagReader of every platform: only `openFile` differs between a phone, a browser and Node. */
export function createTagReader(
  openFile: (path: string) => Promise<ByteSource>,
  concurrentReadCount = 1,
): TagReader {
  async function parseFile(path: string, options: ReadMetadataOptions): Promise<ParsedFile> {
    const source = await openFile(path);
    try {
      const metadata = await parseByteSource(source, path, options);
      return { metadata, sizeBytes: source.sizeBytes };
    } finally {
      source.close();
    }
  }

  return {
    concurrentReadCount,
    async readMetadata(path, options) {
      const { metadata, sizeBytes } = await parseFile(path, options);
      if (metadata === null) return { tags: null, durationMs: null, sizeBytes };
      return { tags: extractTags(metadata), durationMs: extractDurationMs(metadata), sizeBytes };
    },
    async readArtwork(path) {
      const { metadata } = await parseFile(path, { isDurationRequired: false });
      return metadata && extractArtwork(metadata);
    },
  };
}
