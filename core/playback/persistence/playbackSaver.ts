import { createCoalescedTask } from '@/core/coalescedTask';
import { reportSaveFailure } from '@/core/errors/errorReporter';
import type { Session } from '@/database/database';
import { saveCursor } from '@/database/playback/savedCursor';
import { saveQueue } from '@/database/playback/savedQueue';

import type { PlaybackDependencies } from '../playbackDependencies';
import { getSourceStation } from '../playbackSource';
import type { PlaybackState } from '../playbackState';
import { getEntryTrackId, type Queue, type QueueSnapshot } from '../queue/queue';
import { createTimer } from '../scheduling/timer';

const SAVE_INTERVAL_MS = 5000;
/** Lets a new track start before a long queue is serialized. */
const TRACK_START_DELAY_MS = 250;

type Dependencies = PlaybackDependencies<
  'appLifecycle' | 'database' | 'errorReporter' | 'playbackStore' | 'scheduler'
>;

function getStationId({ radio }: PlaybackState): string | null {
  return radio.status === 'idle' ? null : radio.station.id;
}

function isPlayingTrack(state: PlaybackState): boolean {
  return state.isPlaying && getSourceStation(state) === null;
}

function isStartingTrack(state: PlaybackState, previous: PlaybackState): boolean {
  if (!isPlayingTrack(state)) return false;
  return (
    !isPlayingTrack(previous) ||
    state.currentEntryId !== previous.currentEntryId ||
    state.currentTrackId !== previous.currentTrackId
  );
}

/** The position of a playing track is left to the periodic save. */
function isSaveDue(state: PlaybackState, previous: PlaybackState): boolean {
  return (
    state.isPlaying !== previous.isPlaying ||
    state.currentEntryId !== previous.currentEntryId ||
    state.visibleEntryIds !== previous.visibleEntryIds ||
    state.trackIdsByEntry !== previous.trackIdsByEntry ||
    state.repeatMode !== previous.repeatMode ||
    getStationId(state) !== getStationId(previous) ||
    (!state.isPlaying && state.positionMs !== previous.positionMs)
  );
}

/** Saves the playback state from now on. storedQueue is the queue that the database holds. */
export function startPlaybackSaver(
  { appLifecycle, database, errorReporter, playbackStore, scheduler }: Dependencies,
  getSnapshot: () => QueueSnapshot,
  storedQueue: Queue | null,
): void {
  const timer = createTimer(scheduler);
  let reportedQueue: Queue | null = null;
  let observedState = playbackStore.getState();

  /** A changed queue shares the cursor's transaction, so the two always agree after a crash. */
  async function writeState(session: Session): Promise<Queue> {
    const { queue, currentEntryId, positionMs } = getSnapshot();
    const state = playbackStore.getState();
    if (queue !== storedQueue) {
      const { origin, ...columns } = queue;
      await saveQueue(session, { ...columns, originJson: JSON.stringify(origin) });
    }
    await saveCursor(session, {
      entryId: currentEntryId,
      trackId: getEntryTrackId(queue, currentEntryId),
      positionMs,
      isShuffled: state.isShuffled,
      repeatMode: state.repeatMode,
      stationId: getStationId(state),
    });
    return queue;
  }

  const requestWrite = createCoalescedTask(async () => {
    try {
      storedQueue = await database.runTransaction([], writeState);
      reportedQueue = null;
    } catch (error) {
      // A full disk fails every periodic save, so a failure is reported once per queue change.
      const { queue } = getSnapshot();
      if (queue === reportedQueue) return;
      reportedQueue = queue;
      reportSaveFailure(errorReporter, 'savePlaybackState', error);
    }
  });

  function savePlaybackState(): void {
    void requestWrite();
    if (!isPlayingTrack(playbackStore.getState())) timer.cancelTimeout();
    else timer.scheduleTimeout(savePlaybackState, SAVE_INTERVAL_MS);
  }

  // One command can update the store several times, so they are compared as one change.
  const observeState = createCoalescedTask(async () => {
    const previousState = observedState;
    observedState = playbackStore.getState();
    if (isStartingTrack(observedState, previousState)) {
      timer.scheduleTimeout(savePlaybackState, TRACK_START_DELAY_MS);
    } else if (isSaveDue(observedState, previousState)) {
      savePlaybackState();
    }
  });

  playbackStore.subscribe(() => void observeState());
  appLifecycle.subscribe((event) => {
    if (event === 'background') savePlaybackState();
  });
  if (observedState.isPlaying) timer.scheduleTimeout(savePlaybackState, TRACK_START_DELAY_MS);
}
