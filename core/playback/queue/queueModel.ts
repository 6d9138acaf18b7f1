import type { PlaybackDependencies } from '../playbackDependencies';
import type { QueueEntryId } from '../playbackState';
import {
  createQueue,
  getEntryTrackId,
  isEntryInTrackSet,
  listVisibleEntryIds,
  type Queue,
  type QueueSnapshot,
} from './queue';
import { EMPTY_TRACK_FILTERS, type TrackFilters } from './trackFilters';
import type { TrackProgress } from '../players/trackPlayer';

export interface QueueModelState extends TrackFilters {
  queue: Queue;
  /** Counts replacements of the queue. An entry id is valid within one generation. */
  generation: number;
  /** Stays on a hidden entry while no entry is visible, so that it returns with its storage. */
  currentEntryId: QueueEntryId | null;
}

/** Holds the whole queue, and publishes its visible part to the playback store. */
export interface QueueModel {
  getState(): QueueModelState;
  /** `progress` is published in the same store update. */
  setState(changes: Partial<QueueModelState>, progress?: TrackProgress): void;
  getSnapshot(): QueueSnapshot;
}

export function createQueueModel({
  playbackStore,
}: PlaybackDependencies<'playbackStore'>): QueueModel {
  let state: QueueModelState = {
    ...EMPTY_TRACK_FILTERS,
    queue: createQueue([]),
    generation: 0,
    currentEntryId: null,
  };

  function isVisible(entryId: QueueEntryId | null): boolean {
    return entryId !== null && !isEntryInTrackSet(state.queue, entryId, state.hiddenTrackIds);
  }

  return {
    getState: () => state,
    getSnapshot: () => ({
      queue: state.queue,
      currentEntryId: state.currentEntryId,
      positionMs: playbackStore.getState().positionMs,
    }),
    setState(changes, progress) {
      const previous = state;
      state = { ...state, ...changes };
      const { queue, hiddenTrackIds } = state;
      const isListChanged = queue !== previous.queue || hiddenTrackIds !== previous.hiddenTrackIds;
      const currentEntryId = isVisible(state.currentEntryId) ? state.currentEntryId : null;

      playbackStore.setState({
        ...(isListChanged && { visibleEntryIds: listVisibleEntryIds(queue, hiddenTrackIds) }),
        ...progress,
        trackIdsByEntry: queue.trackIdsByEntry,
        currentEntryId,
        currentTrackId: getEntryTrackId(queue, currentEntryId),
        origin: queue.origin,
        isShuffled: queue.shuffledEntryIds !== null,
      });
    },
  };
}
