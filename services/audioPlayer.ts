import type { Subscribe } from './subscription';

export type AudioSource =
  { type: 'file'; uri: string } | { type: 'stream'; uri: string; bufferMs: number };

/** `network`: the connection failed. `source`: the source is absent, refused or undecodable. */
export type AudioErrorCode = 'network' | 'source';

export type AudioPlayerEvent =
  { type: 'loaded' } | { type: 'ended' } | { type: 'error'; code: AudioErrorCode; message: string };

export interface AudioPlayerStatus {
  positionMs: number;
  /** null before `loaded`, and for a live stream. */
  durationMs: number | null;
  /** End of the received audio, on the timeline of positionMs. */
  bufferedPositionMs: number;
}

/** Holds one source at a time. No event of a source is emitted after it is replaced or unloaded. */
export interface AudioPlayer {
  /** Replaces the source and stays paused at 0. Emits `loaded` or `error` asynchronously. */
  loadSource(source: AudioSource): void;
  /** Stops playback and closes the file or the connection. */
  unloadSource(): void;
  /** Before `loaded`, playback starts as soon as the source is ready. */
  play(): void;
  pause(): void;
  /** Valid after `loaded`. */
  seekTo(positionMs: number): Promise<void>;
  /** Linear gain from 0 to 1, kept across sources. */
  setVolume(volume: number): void;
  getStatus(): AudioPlayerStatus;
  subscribe: Subscribe<AudioPlayerEvent>;
}
