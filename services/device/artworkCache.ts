import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { createArtworkCache } from '../artwork/createArtworkCache';
import type { StoredImage } from '../artwork/imageStorage';
import type { ArtworkCache } from '../artworkCache';

const TEMPORARY_FILE_NAME = 'incomplete';

function describeFile(file: File): StoredImage {
  return { key: file.name, sizeBytes: file.size ?? 0, storedAtMs: file.lastModified ?? 0 };
}

/** One file per image, named by its key, in the cache directory, which the system may empty. */
export function createDeviceArtworkCache(): ArtworkCache {
  const directory = new Directory(Paths.cache, 'artwork');

  return createArtworkCache({
    computeSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
    async listImages() {
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map(describeFile);
    },
    async findImageUri(key) {
      const file = new File(directory, key);
      return file.exists ? file.uri : null;
    },
    async writeImage(key, image) {
      directory.create({ idempotent: true, intermediates: true });
      const file = new File(directory, TEMPORARY_FILE_NAME);
      file.write(image.bytes);
      file.rename(key);
    },
    async deleteImage(key) {
      const file = new File(directory, key);
      if (file.exists) file.delete();
    },
  });
}
