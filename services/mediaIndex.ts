/**
 * The first segment of a library path is a volume id: this value for the primary volume (Android's
 * shared storage, the Documents directory on iOS), else the id of a removable volume. A library path
 * is `/`-separated, has no leading or trailing separator, and is not percent-encoded:
 * `internal/Music/Rock/01 Intro.mp3`, `1A2B-3C4D/Podcasts`. The parent of every volume is `''`.
 */
export const INTERNAL_VOLUME_ID = 'internal';

/** `blocked`: the system shows no further prompt, so only its settings can grant the permission. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface MediaFile {
  /** Library path. */
  path: string;
  /** Integer epoch milliseconds. */
  modifiedAtMs: number;
  /** null where the index does not report it. */
  sizeBytes: number | null;
  /** null where the index does not report it. */
  durationMs: number | null;
}

export interface MediaIndex {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
  /** Lists every audio file without opening one. Rejects instead of returning a partial list. */
  listAudioFiles(): Promise<MediaFile[]>;
  /** Returns the URI of the directory's readable `cover`, `folder` or `front` image, else null. */
  findCoverUri(directoryPath: string): Promise<string | null>;
  /** Returns the percent-encoded URI from which an AudioPlayer loads a library path. */
  getFileUri(path: string): string;
  /** Returns a library path as other apps know it, for display and for playlist export. */
  getSystemPath(path: string): string;
}
