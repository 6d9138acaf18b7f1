import type { TrackId } from '@/database/track';

import type { TrackProgress } from './trackPlayer';
import type { PlaybackDependencies } from '../playbackDependencies';
import type { QueueEntryId } from '../playbackState';
import { getEntryTrackId } from '../queue/queue';
import type { QueueModel } from '../queue/queueModel';

/**
 * The entry and the position that playback left because the entry failed, was hidden or was removed.
 * Its file may have been moved, its storage may return, and a removal may be undone.
 */
export interface ResumePoint {
  /** Saves the current entry, unless an entry saved earlier is still queued. */
  savePoint(): void;
  clearPoint(): void;
  /** null while no point is saved, or its entry is not visible. */
  getTrackId(): TrackId | null;
  /** Makes the entry current without loading it. A hidden entry never replaces a visible one. */
  restorePoint(): void;
}

export function createResumePoint(
  { playbackStore }: PlaybackDependencies<'playbackStore'>,
  model: QueueModel,
): ResumePoint {
  let entryId: QueueEntryId | null = null;
  let progress: TrackProgress | undefined;

  const isQueued = (): boolean =>
    entryId !== null && model.getState().queue.originalEntryIds.includes(entryId);
  const isVisible = (): boolean =>
    entryId !== null && playbackStore.getState().visibleEntryIds.includes(entryId);

  return {
    savePoint() {
      const { currentEntryId } = model.getState();
      if (currentEntryId === null || isQueued()) return;
      const { positionMs, durationMs } = playbackStore.getState();
      entryId = currentEntryId;
      progress = { positionMs, durationMs };
    },
    clearPoint() {
      entryId = null;
    },
    getTrackId: () => (isVisible() ? getEntryTrackId(model.getState().queue, entryId) : null),
    restorePoint() {
      const hasVisibleEntry = playbackStore.getState().visibleEntryIds.length > 0;
      const canRestore = hasVisibleEntry ? isVisible() : isQueued();
      if (canRestore) model.setState({ currentEntryId: entryId }, progress);
    },
  };
}
