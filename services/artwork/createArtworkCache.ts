import { MAX_ARTWORK_CACHE_BYTES } from '@/constants/limits';

import type { ArtworkCache } from '../artworkCache';
import type { EmbeddedImage } from '../tagReader';
import { createConcurrencyLimiter } from './concurrencyLimiter';
import type { ImageStorage, StoredImage } from './imageStorage';

function formatHex(buffer: ArrayBuffer): string {
  return Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Returns how many of the first images must go for the others to fit in availableBytes. */
function countExcessImages(images: readonly StoredImage[], availableBytes: number): number {
  let remainingBytes = images.reduce((total, image) => total + image.sizeBytes, 0);
  for (const [index, image] of images.entries()) {
    if (remainingBytes <= availableBytes) return index;
    remainingBytes -= image.sizeBytes;
  }
  return images.length;
}

export function createArtworkCache(imageStorage: ImageStorage): ArtworkCache {
  const runExclusively = createConcurrencyLimiter(1);
  /** Oldest first. Listed by the first write, so that a launch does no work on the cache. */
  let storedImages: StoredImage[] | undefined;

  async function addImage(key: string, image: EmbeddedImage): Promise<void> {
    if ((await imageStorage.findImageUri(key)) !== null) return;
    storedImages ??= (await imageStorage.listImages()).sort((a, b) => a.storedAtMs - b.storedAtMs);

    const sizeBytes = image.bytes.length;
    const otherImages = storedImages.filter((storedImage) => storedImage.key !== key);
    const excessCount = countExcessImages(otherImages, MAX_ARTWORK_CACHE_BYTES - sizeBytes);
    for (const excessImage of otherImages.splice(0, excessCount)) {
      await imageStorage.deleteImage(excessImage.key);
    }
    await imageStorage.writeImage(key, image);
    storedImages = [...otherImages, { key, sizeBytes, storedAtMs: Date.now() }];
  }

  return {
    async storeImage(image) {
      // The parser returns a view into the whole tag; native code receives a buffer of its own.
      const bytes = new Uint8Array(image.bytes);
      const key = formatHex(await imageStorage.computeSha256(bytes));
      await runExclusively(() => addImage(key, { ...image, bytes }));
      return key;
    },
    getImageUri: (artworkKey) => imageStorage.findImageUri(artworkKey),
  };
}
