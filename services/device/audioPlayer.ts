import {
  createAudioPlayer,
  type AudioStatus,
  type AudioPlayer as ExpoAudioPlayer,
} from 'expo-audio';

import type {
  AudioErrorCode,
  AudioPlayer,
  AudioPlayerEvent,
  AudioSource,
} from '@/services/audioPlayer';
import { createEmitter } from '@/services/subscription';

/** What expo-audio lacks, for one of its players. */
export interface PlayerExtension {
  /** Called for streams only. */
  getBufferedPositionMs(): number;
  /** Classifies the error that the player has just reported. */
  getErrorCode(): AudioErrorCode;
  /** Called once, before the player is released. */
  release(): void;
}

/** Called once per source, directly after its player is created. */
export type AttachExtension = (player: ExpoAudioPlayer, source: AudioSource) => PlayerExtension;

interface OpenSource {
  player: ExpoAudioPlayer;
  extension: PlayerExtension;
  isStream: boolean;
  isLoaded: boolean;
  hasEnded: boolean;
}

/** The position is polled, so periodic status events carry nothing that is needed. */
const STATUS_INTERVAL_MS = 60_000;

/**
 * Creates one expo-audio player per source instead of calling `replace`. On a phone `replace`
 * rejects null, so it cannot close a connection; it drops the buffer option; and queued status
 * events of the old source cannot be told from those of the new one.
 */
export function createExpoAudioPlayer(attachExtension: AttachExtension): AudioPlayer {
  const events = createEmitter<AudioPlayerEvent>();
  let openSource: OpenSource | null = null;
  let requestedSource: AudioSource | null = null;
  let isPlayRequested = false;
  let volume = 1;

  /** iOS throws for a malformed URL, and when the audio session cannot be activated. */
  function runNativeCall(nativeCall: () => void): void {
    const source = requestedSource;
    try {
      nativeCall();
    } catch (error) {
      queueMicrotask(() => {
        if (requestedSource !== source) return;
        events.emit({ type: 'error', code: 'source', message: String(error) });
      });
    }
  }

  function handleStatus(source: OpenSource, status: AudioStatus): void {
    if (status.error) {
      events.emit({ type: 'error', code: source.extension.getErrorCode(), message: status.error });
      return;
    }
    // On iOS expo-audio resumes by itself after an interruption, even after a pause during it.
    if (status.playing && !isPlayRequested) source.player.pause();
    if (status.isLoaded && !source.isLoaded) {
      source.isLoaded = true;
      if (isPlayRequested) play();
      events.emit({ type: 'loaded' });
    }
    // The browser repeats didJustFinish, and ExoPlayer would resume at the next seek.
    if (status.didJustFinish && !source.hasEnded && source === openSource) {
      source.hasEnded = true;
      pause();
      events.emit({ type: 'ended' });
    }
  }

  function createOpenSource(source: AudioSource): OpenSource {
    const isStream = source.type === 'stream';
    const player = createAudioPlayer(source.uri, {
      updateInterval: STATUS_INTERVAL_MS,
      keepAudioSessionActive: true,
      preferredForwardBufferDuration: isStream ? source.bufferMs / 1000 : 0,
    });
    const extension = attachExtension(player, source);
    const created = { player, extension, isStream, isLoaded: false, hasEnded: false };
    player.volume = volume;
    player.addListener('playbackStatusUpdate', (status) => {
      if (created === openSource) handleStatus(created, status);
    });
    return created;
  }

  function unloadSource(): void {
    const closedSource = openSource;
    pause();
    openSource = null;
    requestedSource = null;
    if (closedSource === null) return;
    closedSource.player.removeAllListeners('playbackStatusUpdate');
    closedSource.extension.release();
    // On Android only `remove` takes the player out of the module's registry.
    closedSource.player.remove();
    closedSource.player.release();
  }

  function play(): void {
    isPlayRequested = true;
    if (openSource?.isLoaded) runNativeCall(() => openSource?.player.play());
  }

  function pause(): void {
    isPlayRequested = false;
    openSource?.player.pause();
  }

  return {
    subscribe: events.subscribe,
    unloadSource,
    play,
    pause,
    loadSource(source) {
      unloadSource();
      requestedSource = source;
      runNativeCall(() => {
        openSource = createOpenSource(source);
      });
    },
    async seekTo(positionMs) {
      if (openSource === null) return;
      openSource.hasEnded = false;
      // Without zero tolerances, AVPlayer may land seconds from the target.
      await openSource.player.seekTo(positionMs / 1000, 0, 0);
    },
    setVolume(newVolume) {
      if (openSource !== null && newVolume !== volume) openSource.player.volume = newVolume;
      volume = newVolume;
    },
    getStatus() {
      if (!openSource?.isLoaded) return { positionMs: 0, durationMs: null, bufferedPositionMs: 0 };
      const { player, extension, isStream } = openSource;
      // On Android each property read blocks on the main thread, so both values come from one.
      const { currentTime, duration } = player.currentStatus;
      const durationMs = isStream || duration <= 0 ? null : Math.round(duration * 1000);
      return {
        positionMs: Math.round(currentTime * 1000),
        durationMs,
        bufferedPositionMs: isStream ? extension.getBufferedPositionMs() : (durationMs ?? 0),
      };
    },
  };
}
