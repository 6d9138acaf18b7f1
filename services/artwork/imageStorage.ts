import type { EmbeddedImage } from '../tagReader';

export interface StoredImage {
  key: string;
  sizeBytes: number;
  storedAtMs: number;
}

/** The platform's part of the artwork cache. The system may delete any image at any time. */
export interface ImageStorage {
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
  listImages(): Promise<StoredImage[]>;
  findImageUri(key: string): Promise<string | null>;
  /** Stores the whole image or nothing. */
  writeImage(key: string, image: EmbeddedImage): Promise<void>;
  /** Has no effect for a key that is not stored. */
  deleteImage(key: string): Promise<void>;
}
