import { createStore, type StoreApi } from 'zustand/vanilla';

import { INITIAL_PLAYBACK_STATE, type PlaybackState } from '@/core/playback/playbackState';

/** Written by the playback controller alone. */
export function createPlaybackStore(): StoreApi<PlaybackState> {
  return createStore(() => INITIAL_PLAYBACK_STATE);
}
