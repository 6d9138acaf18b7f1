import { shallow } from 'zustand/vanilla/shallow';

import type { MediaSessionState } from '@/services/mediaSession';

import type { PlaybackDependencies } from '../playbackDependencies';
import { getSourceStation } from '../playbackSource';
import type { PlaybackState } from '../playbackState';
import {
  watchTrackMetadata,
  type TrackMetadata,
  type TrackMetadataDependencies,
} from './trackMetadata';

const MAX_POSITION_DRIFT_MS = 1000;

function getSessionState(
  state: PlaybackState,
  metadata: TrackMetadata | null,
): MediaSessionState | null {
  const { currentTrackId, isPlaying, positionMs, durationMs, radio } = state;
  if (getSourceStation(state) === null && currentTrackId !== null && metadata !== null) {
    return { ...metadata, isPlaying, positionMs, durationMs, canSkip: true };
  }
  if (radio.status === 'idle') return null;
  const stationMetadata = {
    title: radio.station.name,
    artist: null,
    album: null,
    artworkUri: null,
  };
  return { ...stationMetadata, isPlaying, positionMs: 0, durationMs: null, canSkip: false };
}

/** Whether the system, extrapolating from sentState for elapsedMs, already shows `state`. */
function isExtrapolated(
  state: MediaSessionState,
  sentState: MediaSessionState,
  elapsedMs: number,
): boolean {
  if (!state.isPlaying || !state.canSkip) return shallow(state, sentState);
  const driftMs = Math.abs(sentState.positionMs + elapsedMs - state.positionMs);
  return (
    driftMs <= MAX_POSITION_DRIFT_MS &&
    shallow(state, { ...sentState, positionMs: state.positionMs })
  );
}

/** Mirrors the playback state to the notification and the lock screen. */
export function startMediaSessionSync(
  dependencies: TrackMetadataDependencies & PlaybackDependencies<'mediaSession' | 'scheduler'>,
): void {
  const { mediaSession, playbackStore, scheduler } = dependencies;
  // Outlives its track until the next one is read: a null state would stop the background service.
  let metadata: TrackMetadata | null = null;
  let sentState: MediaSessionState | null = null;
  let sentAtMs = 0;

  function updateSession(): void {
    const state = getSessionState(playbackStore.getState(), metadata);
    const nowMs = scheduler.getTimeMs();
    if (state === sentState) return;
    if (state && sentState && isExtrapolated(state, sentState, nowMs - sentAtMs)) return;
    sentState = state;
    sentAtMs = nowMs;
    mediaSession.setState(state);
  }

  playbackStore.subscribe(updateSession);
  watchTrackMetadata(dependencies, (newMetadata) => {
    metadata = newMetadata;
    updateSession();
  });
}
