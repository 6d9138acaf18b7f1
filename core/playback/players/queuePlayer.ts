import type { TrackRelinks } from '@/core/library/library';

import { createFailureSequence } from './failureSequence';
import { createPlayerPair } from './playerPair';
import { createProgressMonitor, type ProgressMonitorDependencies } from './progressMonitor';
import { createResumePoint } from './resumePoint';
import type { TrackPlayerDependencies } from './trackPlayer';
import type { CommandBuffer } from '../persistence/commandBuffer';
import type { Playback } from '../playback';
import type { QueueEntryId, RepeatMode } from '../playbackState';
import type { Direction } from '../queue/findEntry';
import { getEntryTrackId, relinkQueue, type QueueSnapshot } from '../queue/queue';
import { removeQueueEntries } from '../queue/queueEdits';
import type { QueueModel, QueueModelState } from '../queue/queueModel';
import { createQueueNavigator, type EntryPredicate } from '../queue/queueNavigator';

const RESTART_THRESHOLD_MS = 3000;
const NEXT_REPEAT_MODES: Record<RepeatMode, RepeatMode> = { off: 'all', all: 'one', one: 'off' };

/** Decides which entry is current, and keeps it and its successor loaded. */
export interface QueuePlayer extends Pick<
  Playback,
  'skipToNext' | 'skipToPrevious' | 'seekTo' | 'cycleRepeatMode'
> {
  loadSnapshot(snapshot: QueueSnapshot): void;
  selectEntry(entryId: QueueEntryId): void;
  /** Leaves the current track playing, unless `changes` hide it or restore the resume point. */
  updateQueue(changes: Partial<QueueModelState>): void;
  removeEntries(entryIds: ReadonlySet<QueueEntryId>): void;
  relinkTracks(relinks: TrackRelinks): void;
  setPlaying(isPlaying: boolean): void;
  setDuckingGain(gain: number): void;
}

interface QueuePlayerOptions {
  model: QueueModel;
  /** Defers the end or failure of a restored track until the rest of its queue has been read. */
  queueCommands: CommandBuffer;
  /** Called when no entry is left to play. */
  onStop: () => void;
}

export function createQueuePlayer(
  dependencies: TrackPlayerDependencies & ProgressMonitorDependencies,
  { model, queueCommands, onStop }: QueuePlayerOptions,
): QueuePlayer {
  const { playbackStore } = dependencies;
  const { findAdjacentEntry, findUpcomingEntry, findNearestEntry } = createQueueNavigator(
    dependencies,
    model,
  );
  const players = createPlayerPair(dependencies);
  const failures = createFailureSequence(dependencies);
  const resumePoint = createResumePoint(dependencies, model);
  const monitor = createProgressMonitor(dependencies, players, {
    onAudioPlayed: resetSkipState,
    onCrossfadeDue(durationMs) {
      players.startCrossfade(durationMs);
      publishEntry(findUpcomingEntry());
    },
  });
  /** The direction in which an unplayable entry is skipped. */
  let skipDirection: Direction = 'forward';
  let isPlaying = false;

  function preloadUpcomingEntry(): void {
    players.preloadTrack(getEntryTrackId(model.getState().queue, findUpcomingEntry()));
  }

  function publishEntry(currentEntryId: QueueEntryId | null): void {
    monitor.resetListenedTime();
    model.setState({ currentEntryId }, players.getProgress());
    preloadUpcomingEntry();
  }

  function startEntry(entryId: QueueEntryId, positionMs = 0): void {
    const trackId = getEntryTrackId(model.getState().queue, entryId);
    if (trackId === null) return;
    players.startTrack(trackId, positionMs);
    publishEntry(entryId);
  }

  /** Called when audio plays, and when the listener chooses an entry or a position. */
  function resetSkipState(direction: Direction = 'forward'): void {
    skipDirection = direction;
    failures.endSequence('skipped');
    resumePoint.clearPoint();
  }

  function selectEntry(entryId: QueueEntryId, direction?: Direction): void {
    resetSkipState(direction);
    startEntry(entryId);
  }

  function seekTo(requestedPositionMs: number): void {
    const { currentEntryId, durationMs } = playbackStore.getState();
    if (currentEntryId === null || !Number.isFinite(requestedPositionMs)) return;
    const positionMs = Math.round(
      Math.max(0, Math.min(requestedPositionMs, durationMs ?? Infinity)),
    );
    resetSkipState();
    playbackStore.setState({ positionMs });
    players.seekTo(positionMs);
  }

  /** After the last entry, playback stops at the start of that entry. */
  function advanceToEntry(entryId: QueueEntryId | null): void {
    if (entryId === null) onStop();
    const nextEntryId = entryId ?? playbackStore.getState().currentEntryId;
    if (nextEntryId !== null) selectEntry(nextEntryId);
  }

  function unloadAtResumePoint(): void {
    failures.endSequence('stopped');
    players.unloadTracks();
    resumePoint.restorePoint();
  }

  function skipFailedEntry(entryId: QueueEntryId): void {
    resumePoint.savePoint();
    failures.addFailure(entryId, players.getFailure());
    const nextEntryId =
      findAdjacentEntry(skipDirection, failures.canAttempt) ??
      findAdjacentEntry('forward', failures.canAttempt);
    if (nextEntryId === null) {
      unloadAtResumePoint();
      return onStop();
    }
    // On removed storage, a preloaded track would play its buffer and so clear the resume point.
    players.unloadTracks();
    startEntry(nextEntryId);
  }

  /** Returns false when no visible entry satisfies isRemaining. */
  function leaveCurrentEntry(isRemaining: EntryPredicate): boolean {
    const nextEntryId = findAdjacentEntry('forward', isRemaining);
    if (nextEntryId === null) onStop();
    resumePoint.savePoint();
    const entryId = nextEntryId ?? findNearestEntry(isRemaining);
    if (entryId === null) unloadAtResumePoint();
    else startEntry(entryId);
    return entryId !== null;
  }

  function updateQueue(changes: Partial<QueueModelState>): void {
    const hadCurrentEntry = playbackStore.getState().currentEntryId !== null;
    const previousResumeTrackId = resumePoint.getTrackId();
    model.setState(changes);

    const resumeTrackId = resumePoint.getTrackId();
    const canResume = resumeTrackId !== null && resumeTrackId !== previousResumeTrackId;
    if (canResume) resumePoint.restorePoint();
    const hasCurrentEntry = playbackStore.getState().currentEntryId !== null;
    if (hadCurrentEntry && hasCurrentEntry && !canResume) preloadUpcomingEntry();
    else loadCurrentEntry();
  }

  function loadCurrentEntry(): void {
    const { currentEntryId, positionMs } = playbackStore.getState();
    if (currentEntryId === null) leaveCurrentEntry(() => true);
    else startEntry(currentEntryId, positionMs);
  }

  players.subscribe(() => {
    monitor.sampleProgress();
    queueCommands.runCommand(() => {
      const { currentEntryId } = model.getState();
      const status = players.getStatus();
      if (status === 'ended') advanceToEntry(findUpcomingEntry());
      else if (status === 'failed' && currentEntryId !== null) skipFailedEntry(currentEntryId);
    });
  });
  playbackStore.subscribe(({ repeatMode, radio }, previous) => {
    if (repeatMode !== previous.repeatMode || radio.status !== previous.radio.status) {
      preloadUpcomingEntry();
    }
  });

  return {
    selectEntry,
    seekTo,
    updateQueue,
    setDuckingGain: players.setDuckingGain,
    skipToNext: () => advanceToEntry(findAdjacentEntry('forward')),
    skipToPrevious(options) {
      const canRestart = options?.canRestart ?? true;
      const isRestart = canRestart && playbackStore.getState().positionMs > RESTART_THRESHOLD_MS;
      const entryId = isRestart ? null : findAdjacentEntry('backward');
      if (entryId === null) seekTo(0);
      else selectEntry(entryId, 'backward');
    },
    cycleRepeatMode() {
      playbackStore.setState(({ repeatMode }) => ({ repeatMode: NEXT_REPEAT_MODES[repeatMode] }));
    },
    loadSnapshot({ queue, currentEntryId, positionMs }) {
      resetSkipState();
      const generation = model.getState().generation + 1;
      model.setState({ queue, generation, currentEntryId }, { positionMs, durationMs: null });
      loadCurrentEntry();
    },
    removeEntries(entryIds) {
      const { queue, currentEntryId } = model.getState();
      const isCurrentRemoved = currentEntryId !== null && entryIds.has(currentEntryId);
      if (isCurrentRemoved && !leaveCurrentEntry((entryId) => !entryIds.has(entryId))) {
        model.setState({ currentEntryId: null }, { positionMs: 0, durationMs: null });
      }
      updateQueue({ queue: removeQueueEntries(queue, entryIds) });
    },
    relinkTracks(relinks) {
      players.relinkTracks(relinks);
      updateQueue({ queue: relinkQueue(model.getState().queue, relinks) });
    },
    setPlaying(newIsPlaying) {
      if (newIsPlaying === isPlaying) return;
      isPlaying = newIsPlaying;
      players.setPlaying(isPlaying);
      monitor.setPolling(isPlaying);
      if (!isPlaying) monitor.sampleProgress();
      else if (players.getStatus() === 'empty') loadCurrentEntry();
    },
  };
}
