import type { PlaybackDependencies } from '../playbackDependencies';
import type { QueueEntryId } from '../playbackState';
import type { TrackProgress } from './trackPlayer';

/** Bounds one pass over a long queue whose storage was removed to a few seconds. */
const MAX_FAILURE_COUNT = 500;
/** While paused, as at launch, nobody is waiting for sound. */
const MAX_PAUSED_FAILURE_COUNT = 10;
/** Keeps one sequence from evicting the rest of the error log. */
const MAX_LOGGED_FAILURE_COUNT = 5;

export interface EntryFailure {
  entryId: QueueEntryId;
  progress: TrackProgress;
}

/** The entries that have failed since audio last played. The whole sequence gets one notice. */
export interface FailureSequence {
  addFailure(failure: EntryFailure, error: unknown): void;
  canAttempt(entryId: QueueEntryId): boolean;
  /** Returns the first failure that is still queued. `stopped`: no entry was left to attempt. */
  endSequence(outcome: 'skipped' | 'stopped'): EntryFailure | null;
}

export function createFailureSequence({
  errorReporter,
  playbackStore,
}: PlaybackDependencies<'errorReporter' | 'playbackStore'>): FailureSequence {
  const failuresByEntry = new Map<QueueEntryId, EntryFailure>();
  let isNoticeDue = false;

  return {
    addFailure(failure, error) {
      failuresByEntry.set(failure.entryId, failure);
      if (failuresByEntry.size <= MAX_LOGGED_FAILURE_COUNT)
        errorReporter.logError('loadTrack', error);
      isNoticeDue ||= playbackStore.getState().isPlaying;
    },
    canAttempt(entryId) {
      const { isPlaying } = playbackStore.getState();
      const maxCount = isPlaying ? MAX_FAILURE_COUNT : MAX_PAUSED_FAILURE_COUNT;
      return failuresByEntry.size < maxCount && !failuresByEntry.has(entryId);
    },
    endSequence(outcome) {
      const { visibleEntryIds } = playbackStore.getState();
      const firstFailure = [...failuresByEntry.values()].find(({ entryId }) =>
        visibleEntryIds.includes(entryId),
      );
      if (isNoticeDue) {
        const isWholePass = outcome === 'stopped' && failuresByEntry.size > 1;
        errorReporter.showNotice(isWholePass ? 'noPlayableTracks' : 'unplayableFile');
      }
      failuresByEntry.clear();
      isNoticeDue = false;
      return firstFailure ?? null;
    },
  };
}
