/** Tag values as stored in a file, trimmed. An absent or blank value is null. */
export interface AudioTags {
  title: string | null;
  /** One element per tag value, not split at any separator. */
  artists: string[];
  album: string | null;
  albumArtist: string | null;
  trackNumber: number | null;
  discNumber: number | null;
  year: number | null;
  isCompilation: boolean;
  hasArtwork: boolean;
}

export interface AudioMetadata {
  /** null when the file opens but is empty, damaged, of an unknown format or past the read limit. */
  tags: AudioTags | null;
  durationMs: number | null;
  sizeBytes: number;
}

export interface EmbeddedImage {
  bytes: Uint8Array;
  mimeType: string;
}

export interface ReadMetadataOptions {
  /** Permits reading the whole file when its header states no duration. */
  isDurationRequired: boolean;
}

/** Each method takes a library path, and rejects only when the file cannot be opened or read. */
export interface TagReader {
  /** How many reads are worth starting together: 1 where reading blocks the JavaScript thread. */
  concurrentReadCount: number;
  readMetadata(path: string, options: ReadMetadataOptions): Promise<AudioMetadata>;
  readArtwork(path: string): Promise<EmbeddedImage | null>;
}
