import type { BrowsableTrackSource } from '@/core/library/trackSource';
import type { RadioState } from '@/core/radio/radioState';
import type { TrackId } from '@/database/track';

export type RepeatMode = 'off' | 'all' | 'one';

/** Identifies one occurrence of a track in the queue. */
export type QueueEntryId = number;

export interface PlaybackState {
  /** The entries of available tracks, in play order. Keeps its identity across track changes. */
  visibleEntryIds: readonly QueueEntryId[];
  /** Indexed by QueueEntryId. */
  trackIdsByEntry: ArrayLike<TrackId>;
  currentEntryId: QueueEntryId | null;
  currentTrackId: TrackId | null;
  origin: BrowsableTrackSource | null;
  /** Whether sound is requested, from a track or a station; true while either is still loading. */
  isPlaying: boolean;
  isShuffled: boolean;
  repeatMode: RepeatMode;
  positionMs: number;
  durationMs: number | null;
  radio: RadioState;
}

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  visibleEntryIds: [],
  trackIdsByEntry: [],
  currentEntryId: null,
  currentTrackId: null,
  origin: null,
  isPlaying: false,
  isShuffled: false,
  repeatMode: 'off',
  positionMs: 0,
  durationMs: null,
  radio: { status: 'idle' },
};
