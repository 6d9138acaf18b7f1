import { createArtworkCache } from '@/services/artwork/createArtworkCache';
import type { StoredImage } from '@/services/artwork/imageStorage';
import type { ArtworkCache } from '@/services/artworkCache';

const STORED_IMAGE_HEADER = 'x-stored-image';

function openCache(): Promise<Cache> {
  return caches.open('artwork');
}

function getRequestPath(key: string): string {
  return `/artwork/${key}`;
}

/** Keeps the images in Cache Storage, and gives each one object URL for the life of the page. */
export function createBrowserArtworkCache(): ArtworkCache {
  const objectUrls = new Map<string, string>();

  async function loadObjectUrl(key: string): Promise<string | null> {
    const response = await (await openCache()).match(getRequestPath(key));
    const blob = await response?.blob();
    if (blob && !objectUrls.has(key)) objectUrls.set(key, URL.createObjectURL(blob));
    return objectUrls.get(key) ?? null;
  }

  return createArtworkCache({
    computeSha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
    async listImages() {
      const responses = await (await openCache()).matchAll();
      return responses.map(
        ({ headers }) => JSON.parse(String(headers.get(STORED_IMAGE_HEADER))) as StoredImage,
      );
    },
    findImageUri: async (key) => objectUrls.get(key) ?? loadObjectUrl(key),
    async writeImage(key, { bytes, mimeType }) {
      const storedImage: StoredImage = { key, sizeBytes: bytes.length, storedAtMs: Date.now() };
      const response = new Response(new Blob([bytes as BlobPart], { type: mimeType }), {
        headers: { [STORED_IMAGE_HEADER]: JSON.stringify(storedImage) },
      });
      await (await openCache()).put(getRequestPath(key), response);
    },
    async deleteImage(key) {
      const objectUrl = objectUrls.get(key);
      if (objectUrl) URL.revokeObjectURL(objectUrl);
      objectUrls.delete(key);
      await (await openCache()).delete(getRequestPath(key));
    },
  });
}
