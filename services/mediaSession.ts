import type { Subscribe } from './subscription';

export interface MediaSessionState {
  title: string;
  artist: string | null;
  album: string | null;
  artworkUri: string | null;
  isPlaying: boolean;
  /** The system extrapolates from this value while isPlaying is true. */
  positionMs: number;
  /** null for a live stream or an unknown duration, which disables seeking. */
  durationMs: number | null;
  /** Enables the next and previous commands. */
  canSkip: boolean;
}

export type RemoteCommand =
  | { type: 'play' | 'pause' | 'togglePlayback' | 'stop' | 'next' | 'previous' }
  | { type: 'seek'; positionMs: number };

/** The media notification, the lock screen and the headset buttons. */
export interface MediaSession {
  /** null removes the notification. */
  setState(state: MediaSessionState | null): void;
  subscribe: Subscribe<RemoteCommand>;
}
