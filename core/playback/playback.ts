import type { BrowsableTrackSource } from '@/core/library/trackSource';
import type { RadioStation } from '@/database/schema/radioStations';
import type { TrackId } from '@/database/track';

import type { QueueEntryId } from './playbackState';

export interface PlayRequest {
  trackIds: readonly TrackId[];
  origin: BrowsableTrackSource | null;
  /** The index of the track that the listener picked, which plays even when it is short. */
  startIndex?: number;
  /** Omitted: the shuffle mode stays as it is. */
  isShuffled?: boolean;
}

export type UndoEdit = () => void;

/** Every playback command of the screens and the media session. */
export interface Playback {
  /** Replaces the queue. Resolves to an undo only when the replaced queue had been edited. */
  playTracks(request: PlayRequest): Promise<UndoEdit | null>;
  togglePlayback(): void;
  skipToNext(): void;
  /** Restarts the track after 3 s, unless `canRestart` is false. */
  skipToPrevious(options?: { canRestart: boolean }): void;
  seekTo(positionMs: number): void;
  toggleShuffle(): void;
  cycleRepeatMode(): void;

  insertNext(trackIds: readonly TrackId[]): void;
  appendTracks(trackIds: readonly TrackId[]): void;
  playEntry(entryId: QueueEntryId): void;
  /** `toIndex` is the entry's resulting index in visibleEntryIds. */
  moveEntry(entryId: QueueEntryId, toIndex: number): void;
  removeEntries(entryIds: readonly QueueEntryId[]): UndoEdit;
  clearQueue(): UndoEdit;

  playStation(station: RadioStation): void;
  /** Returns the radio to idle, with the local queue paused. */
  stopRadio(): void;
}
