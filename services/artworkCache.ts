import type { EmbeddedImage } from './tagReader';

/** Stores each distinct image once, and evicts the oldest images past its size limit. */
export interface ArtworkCache {
  /** Resolves to the image's key, which depends on its bytes alone. */
  storeImage(image: EmbeddedImage): Promise<string>;
  /** Resolves to null when the image has been evicted. */
  getImageUri(artworkKey: string): Promise<string | null>;
}
