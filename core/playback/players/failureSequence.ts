import type { PlaybackDependencies } from '../playbackDependencies';
import type { QueueEntryId } from '../playbackState';

/** Bounds one pass over a long queue whose storage was removed to a few seconds. */
const MAX_FAILURE_COUNT = 500;
/** Applies while paused, as at launch, when no audio has been requested. */
const MAX_PAUSED_FAILURE_COUNT = 10;
/** Keeps one sequence from evicting the rest of the error log. */
const MAX_LOGGED_FAILURE_COUNT = 5;

/** The entries that have failed since audio last played. The whole sequence gets one notice. */
export interface FailureSequence {
  addFailure(entryId: QueueEntryId, error: unknown): void;
  canAttempt(entryId: QueueEntryId): boolean;
  /** `stopped`: no entry was left to attempt. */
  endSequence(outcome: 'skipped' | 'stopped'): void;
}

export function createFailureSequence({
  errorReporter,
  playbackStore,
}: PlaybackDependencies<'errorReporter' | 'playbackStore'>): FailureSequence {
  const failedEntryIds = new Set<QueueEntryId>();
  let isNoticeDue = false;

  return {
    addFailure(entryId, error) {
      if (failedEntryIds.size < MAX_LOGGED_FAILURE_COUNT) {
        errorReporter.logError('loadTrack', error);
      }
      failedEntryIds.add(entryId);
      isNoticeDue ||= playbackStore.getState().isPlaying;
    },
    canAttempt(entryId) {
      const { isPlaying } = playbackStore.getState();
      const maxCount = isPlaying ? MAX_FAILURE_COUNT : MAX_PAUSED_FAILURE_COUNT;
      return failedEntryIds.size < maxCount && !failedEntryIds.has(entryId);
    },
    endSequence(outcome) {
      if (isNoticeDue) {
        const isWholePass = outcome === 'stopped' && failedEntryIds.size > 1;
        errorReporter.showNotice(isWholePass ? 'noPlayableTracks' : 'unplayableFile');
      }
      failedEntryIds.clear();
      isNoticeDue = false;
    },
  };
}
