/** A 53-bit hash of the library path. */
export type TrackId = number;

/** A missing track, and the track of the same file at another path. */
export type TrackMove = readonly [sourceId: TrackId, targetId: TrackId];

export type AudioFormat = 'mp3' | 'flac' | 'aac' | 'm4a' | 'wav' | 'ogg' | 'opus' | 'other';

export type ArtistSource = 'tag' | 'parsed' | 'unknown';

/** `unreadable`: the media index lists the file, but it could not be opened. */
export type FileStatus = 'present' | 'missing' | 'unreadable';

export interface Track {
  id: TrackId;
  /** Library path. */
  path: string;
  directoryPath: string;
  fileName: string;
  format: AudioFormat;
  title: string;
  /** null is shown as "Unknown artist". */
  artist: string | null;
  artistSource: ArtistSource;
  album: string | null;
  albumId: number | null;
  albumArtist: string | null;
  trackNumber: number | null;
  discNumber: number | null;
  year: number | null;
  durationMs: number | null;
  sizeBytes: number | null;
  addedAtMs: number;
  modifiedAtMs: number;
  /** Whether the file embeds a picture. false until its tags have been read. */
  hasArtwork: boolean;
  isFavorite: boolean;
  isTagReadPending: boolean;
  /** false while the file is missing or in an excluded directory. */
  isAvailable: boolean;
}
