import type { TrackRelinks } from '@/core/library/library';
import { getTracks } from '@/database/library/tracks';
import type { Track, TrackId } from '@/database/track';

import type { PlaybackDependencies } from '../playbackDependencies';
import type { PlaybackState } from '../playbackState';
import { saveMissingDuration } from './saveMissingDuration';

export type TrackPlayerStatus = 'empty' | 'loading' | 'ready' | 'ended' | 'failed';

export type TrackProgress = Pick<PlaybackState, 'positionMs' | 'durationMs'>;

/** An AudioPlayer that takes track ids, and accepts every command while it is still loading. */
export interface TrackPlayer {
  getTrackId(): TrackId | null;
  getStatus(): TrackPlayerStatus;
  getProgress(): TrackProgress;
  /** The cause of the last `failed` status. */
  getFailure(): Error | null;
  loadTrack(trackId: TrackId, positionMs: number): void;
  unloadTrack(): void;
  /** Closes the file and reports `failed`. */
  failTrack(reason: string): void;
  relinkTrack(relinks: TrackRelinks): void;
  /** Kept across tracks. */
  setPlaying(isPlaying: boolean): void;
  seekTo(positionMs: number): void;
  setVolume(volume: number): void;
}

export type TrackPlayerDependencies = PlaybackDependencies<
  'createAudioPlayer' | 'database' | 'errorReporter' | 'mediaIndex'
>;

export function createTrackPlayer(
  dependencies: TrackPlayerDependencies,
  onSettled: () => void,
): TrackPlayer {
  const { createAudioPlayer, database, mediaIndex } = dependencies;
  const player = createAudioPlayer();
  let trackId: TrackId | null = null;
  /** The row whose file is open. Its id differs from trackId after a relink. */
  let openTrack: Track | null = null;
  let status: TrackPlayerStatus = 'empty';
  let progress: TrackProgress = { positionMs: 0, durationMs: null };
  let failure: Error | null = null;
  let isPlaying = false;
  let pendingOperation: Promise<unknown> | null = null;

  /** Drops the result when another operation, a failure or an unload has superseded it. */
  function awaitOperation<Result>(
    operation: Promise<Result>,
    onResult?: (result: Result) => void,
  ): void {
    pendingOperation = operation;
    operation.then(
      (result) => {
        if (operation !== pendingOperation) return;
        pendingOperation = null;
        onResult?.(result);
      },
      (error: unknown) => {
        if (operation === pendingOperation) failTrack(`cause=${String(error)}`);
      },
    );
  }

  function settleStatus(newStatus: TrackPlayerStatus): void {
    status = newStatus;
    if (status === 'ready' && isPlaying) player.play();
    onSettled();
  }

  function getProgress(): TrackProgress {
    if (status === 'ready' && pendingOperation === null) {
      const { positionMs, durationMs } = player.getStatus();
      progress = { positionMs, durationMs: durationMs ?? progress.durationMs };
    }
    return progress;
  }

  function closeFile(): void {
    pendingOperation = null;
    openTrack = null;
    player.unloadSource();
  }

  function loadTrack(newTrackId: TrackId, positionMs: number): void {
    closeFile();
    trackId = newTrackId;
    status = 'loading';
    progress = { positionMs, durationMs: null };
    awaitOperation(getTracks(database.session, [newTrackId]), ([track]) => {
      if (track === undefined) return failTrack('code=UNKNOWN_TRACK');
      openTrack = track;
      progress = { ...progress, durationMs: track.durationMs };
      player.loadSource({ type: 'file', uri: mediaIndex.getFileUri(track.path) });
    });
  }

  function failTrack(reason: string): void {
    if (trackId !== null && openTrack !== null && openTrack.id !== trackId) {
      // The file was moved while it played, and has a new path to continue from.
      return loadTrack(trackId, progress.positionMs);
    }
    const detail = `trackId=${trackId}, path=${openTrack?.path}, ${reason}`;
    failure = new Error(`loadTrack failed: ${detail}`);
    closeFile();
    settleStatus('failed');
  }

  /** Repeats when the listener seeks again before the track is ready. */
  function seekToStartPosition(playerPositionMs: number): void {
    const { positionMs } = progress;
    if (positionMs === playerPositionMs) settleStatus('ready');
    else awaitOperation(player.seekTo(positionMs), () => seekToStartPosition(positionMs));
  }

  player.subscribe((event) => {
    if (event.type === 'error') {
      failTrack(`code=${event.code}, message=${event.message}`);
    } else if (event.type === 'ended') {
      // Without this check, a repeating queue of files with no samples would loop endlessly.
      const isEmpty = pendingOperation === null && getProgress().positionMs === 0;
      pendingOperation = null;
      if (isEmpty) failTrack('code=NO_AUDIO');
      else settleStatus('ended');
    } else if (openTrack !== null) {
      saveMissingDuration(dependencies, openTrack, player);
      seekToStartPosition(0);
    }
  });

  return {
    getTrackId: () => trackId,
    getStatus: () => status,
    getFailure: () => failure,
    getProgress,
    loadTrack,
    failTrack,
    setVolume: (volume) => player.setVolume(volume),
    unloadTrack() {
      closeFile();
      trackId = null;
      status = 'empty';
    },
    relinkTrack(relinks) {
      const newTrackId = trackId === null ? undefined : relinks.get(trackId);
      if (newTrackId === undefined) return;
      // An open file outlives its path, so a playing track is reloaded only if it fails.
      if (status === 'ready' && isPlaying) trackId = newTrackId;
      else loadTrack(newTrackId, getProgress().positionMs);
    },
    setPlaying(newIsPlaying) {
      if (newIsPlaying === isPlaying) return;
      isPlaying = newIsPlaying;
      if (!isPlaying) player.pause();
      else if (status === 'ready') player.play();
    },
    seekTo(positionMs) {
      progress = { ...progress, positionMs };
      if (status === 'ready') awaitOperation(player.seekTo(positionMs));
    },
  };
}
