import type { TrackRelinks } from '@/core/library/library';
import type { TrackId } from '@/database/track';
import { createEmitter, type Subscribe } from '@/services/subscription';

import type { PlaybackDependencies } from '../playbackDependencies';
import { createTrackPlayer, type TrackPlayer, type TrackPlayerDependencies } from './trackPlayer';
import { createGainRamp } from '../scheduling/gainRamp';
import { computeVolume } from '../volume';

/**
 * The active player holds the current track. The standby player holds the next one, paused, except
 * during a crossfade, when it plays out the previous one. Every command that changes what is heard
 * first ends the crossfade, so two players are never audible outside one.
 */
export interface PlayerPair extends Pick<
  TrackPlayer,
  'getStatus' | 'getProgress' | 'getFailure' | 'failTrack' | 'setPlaying' | 'seekTo'
> {
  /** null until the preloaded track is ready. */
  getPreloadedDurationMs(): number | null;
  startTrack(trackId: TrackId, positionMs: number): void;
  /** Makes the preloaded track current. Requires it to be ready. */
  startCrossfade(durationMs: number): void;
  preloadTrack(trackId: TrackId | null): void;
  unloadTracks(): void;
  relinkTracks(relinks: TrackRelinks): void;
  setDuckingGain(gain: number): void;
  /** Emits when the current track becomes ready, ends or fails. */
  subscribe: Subscribe<void>;
}

export function createPlayerPair(
  dependencies: TrackPlayerDependencies & PlaybackDependencies<'scheduler'>,
): PlayerPair {
  const statusChanges = createEmitter<void>();
  const fadeIn = createGainRamp(dependencies.scheduler, applyVolumes);
  let active = createPlayer();
  let standby = createPlayer();
  let nextTrackId: TrackId | null = null;
  let isPlaying = false;
  let isCrossfading = false;
  let duckingGain = 1;

  function createPlayer(): TrackPlayer {
    const player = createTrackPlayer(dependencies, () => {
      if (player !== active) return;
      updateStandby();
      statusChanges.emit();
    });
    return player;
  }

  function applyVolumes(): void {
    active.setVolume(computeVolume({ crossfadeGain: fadeIn.getGain(), duckingGain }));
    if (!isCrossfading) return;
    standby.setVolume(computeVolume({ crossfadeGain: 1 - fadeIn.getGain(), duckingGain }));
  }

  /** Waits for the current track, so that a preload never delays its start. */
  function updateStandby(): void {
    if (isCrossfading || active.getStatus() !== 'ready') return;
    if (standby.getTrackId() === nextTrackId) return;
    if (nextTrackId === null) standby.unloadTrack();
    else standby.loadTrack(nextTrackId, 0);
  }

  function swapPlayers(crossfadeGain: number): void {
    [active, standby] = [standby, active];
    fadeIn.setGain(crossfadeGain);
    active.setPlaying(isPlaying);
  }

  function resetStandby(): void {
    standby.setPlaying(false);
    standby.unloadTrack();
  }

  function endCrossfade(): void {
    if (!isCrossfading) return;
    isCrossfading = false;
    resetStandby();
    fadeIn.setGain(1);
    updateStandby();
  }

  return {
    subscribe: statusChanges.subscribe,
    getStatus: () => active.getStatus(),
    getProgress: () => active.getProgress(),
    getFailure: () => active.getFailure(),
    failTrack: (reason) => active.failTrack(reason),
    getPreloadedDurationMs: () =>
      !isCrossfading && standby.getStatus() === 'ready' ? standby.getProgress().durationMs : null,
    startTrack(trackId, positionMs) {
      endCrossfade();
      const isPreloaded = standby.getTrackId() === trackId && standby.getStatus() !== 'failed';
      if (isPreloaded && positionMs === 0) {
        active.setPlaying(false);
        swapPlayers(1);
        // Closing the previous file takes time, so it follows the start of the next.
        resetStandby();
      } else {
        active.loadTrack(trackId, positionMs);
      }
    },
    startCrossfade(durationMs) {
      isCrossfading = true;
      swapPlayers(0);
      fadeIn.rampGain(1, durationMs, endCrossfade);
    },
    preloadTrack(trackId) {
      nextTrackId = trackId;
      updateStandby();
    },
    unloadTracks() {
      active.unloadTrack();
      endCrossfade();
      resetStandby();
    },
    relinkTracks(relinks) {
      active.relinkTrack(relinks);
      standby.relinkTrack(relinks);
    },
    setPlaying(newIsPlaying) {
      isPlaying = newIsPlaying;
      active.setPlaying(isPlaying);
      if (!isPlaying) endCrossfade();
    },
    seekTo(positionMs) {
      endCrossfade();
      active.seekTo(positionMs);
    },
    setDuckingGain(gain) {
      duckingGain = gain;
      applyVolumes();
    },
  };
}
