import { File, FileMode } from 'expo-file-system';

import type { ByteSource } from '../tags/byteSource';

export async function openByteSource(fileUri: string): Promise<ByteSource> {
  // The default mode includes writing, which Android refuses for a file of another app.
  const handle = new File(fileUri).open(FileMode.ReadOnly);
  const sizeBytes = handle.size;
  if (sizeBytes === null) {
    handle.close();
    throw new Error(`openByteSource failed: size is unavailable, fileUri=${fileUri}`);
  }

  return {
    sizeBytes,
    readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}
