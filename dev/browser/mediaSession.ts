import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MediaSession, MediaSessionState, RemoteCommand } from '@/services/mediaSession';
import { createEmitter } from '@/services/subscription';

export interface PublishedSession extends MediaSessionState {
  publishedAtMs: number;
}

export interface BrowserMediaSession extends MediaSession {
  store: StoreApi<PublishedSession | null>;
  sendCommand(command: RemoteCommand): void;
}

const ACTION_COMMANDS = [
  ['play', 'play'],
  ['pause', 'pause'],
  ['stop', 'stop'],
  ['nexttrack', 'next'],
  ['previoustrack', 'previous'],
] as const;

function publishToBrowser(state: MediaSessionState): void {
  const { title, artist, album, artworkUri, isPlaying, positionMs, durationMs } = state;
  navigator.mediaSession.metadata = new MediaMetadata({
    title,
    artist: artist ?? '',
    album: album ?? '',
    artwork: artworkUri === null ? [] : [{ src: artworkUri }],
  });
  navigator.mediaSession.playbackState = isPlaying ? 'playing' : 'paused';
  navigator.mediaSession.setPositionState(
    durationMs === null
      ? undefined
      : { duration: durationMs / 1000, position: Math.min(positionMs, durationMs) / 1000 },
  );
}

function removeFromBrowser(): void {
  navigator.mediaSession.metadata = null;
  navigator.mediaSession.playbackState = 'none';
}

/** Serves the keyboard's media keys, and the lock screen and headset of the device panel. */
export function createBrowserMediaSession(): BrowserMediaSession {
  const commands = createEmitter<RemoteCommand>();
  const store = createStore<PublishedSession | null>(() => null);

  for (const [action, type] of ACTION_COMMANDS) {
    navigator.mediaSession.setActionHandler(action, () => commands.emit({ type }));
  }
  navigator.mediaSession.setActionHandler('seekto', ({ seekTime = 0 }) =>
    commands.emit({ type: 'seek', positionMs: Math.round(seekTime * 1000) }),
  );

  return {
    store,
    subscribe: commands.subscribe,
    sendCommand: commands.emit,
    setState(state) {
      store.setState(state && { ...state, publishedAtMs: Date.now() }, true);
      if (state === null) removeFromBrowser();
      else publishToBrowser(state);
    },
  };
}
