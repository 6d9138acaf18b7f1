export function createFakeImageStorage(initialImages = []) {
  const images = new Map(initialImages.map((image) => [image.key, image]));

  return {
    images,
    computeSha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
    listImages: async () => [...images.values()],
    findImageUri: async (key) => (images.has(key) ? `cache:${images.get(key).text}` : null),
    async writeImage(key, { bytes }) {
      const text = Buffer.from(bytes).toString();
      images.set(key, { key, text, sizeBytes: bytes.length, storedAtMs: Date.now() });
    },
    deleteImage: async (key) => void images.delete(key),
  };
}

/** The fake storage gives this image the URI `cache:${text}`. */
export function createTextImage(text) {
  return { bytes: Buffer.from(text), mimeType: 'image/png' };
}
