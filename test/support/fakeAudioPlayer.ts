import { createEmitter } from '@/services/subscription';

export const LOAD_DELAY_MS = 20;

/**
 * An AudioPlayer on the clock of `scheduler`. `openSource(source)` returns null for a source that
 * cannot be played, `{ durationMs }` for a file, or `{ getReceivedMs }` for a stream.
 */
export function createFakeAudioPlayer(scheduler, openSource, onOutputChange = () => undefined) {
  const events = createEmitter();
  let source = null;
  let media = null;
  let isPlayRequested = false;
  let volume = 1;
  let anchor = { positionMs: 0, timeMs: 0 };
  let cancelTimeout = () => undefined;

  const isPlaying = () => isPlayRequested && media !== null;
  const getBufferedPositionMs = () => media?.durationMs ?? media?.getReceivedMs() ?? 0;

  function getPositionMs() {
    const elapsedMs = isPlaying() ? scheduler.getTimeMs() - anchor.timeMs : 0;
    return Math.min(anchor.positionMs + elapsedMs, getBufferedPositionMs());
  }

  function updatePlayer(applyChange, positionMs = getPositionMs()) {
    applyChange();
    anchor = { positionMs, timeMs: scheduler.getTimeMs() };
    if (media !== null) cancelTimeout();
    if (isPlaying() && media.durationMs !== undefined) {
      cancelTimeout = scheduler.scheduleTimeout(
        endSource,
        Math.max(1, media.durationMs - positionMs),
      );
    }
    onOutputChange();
  }

  function endSource() {
    updatePlayer(() => (isPlayRequested = false));
    events.emit({ type: 'ended' });
  }

  function failSource(code = 'source') {
    updatePlayer(() => (isPlayRequested = false));
    events.emit({ type: 'error', code, message: 'simulated failure' });
  }

  function unloadSource() {
    cancelTimeout();
    updatePlayer(() => ([source, media, isPlayRequested] = [null, null, false]), 0);
  }

  return {
    subscribe: events.subscribe,
    unloadSource,
    loadSource(newSource) {
      unloadSource();
      source = newSource;
      cancelTimeout = scheduler.scheduleTimeout(() => {
        const openedMedia = openSource(source);
        if (openedMedia === null) return failSource();
        updatePlayer(() => (media = openedMedia));
        events.emit({ type: 'loaded' });
      }, LOAD_DELAY_MS);
    },
    play: () => updatePlayer(() => (isPlayRequested = true)),
    pause: () => updatePlayer(() => (isPlayRequested = false)),
    async seekTo(positionMs) {
      if (media === null) throw new Error(`seekTo failed: positionMs=${positionMs}, not loaded`);
      updatePlayer(() => undefined, positionMs);
    },
    setVolume(newVolume) {
      if (!(newVolume >= 0 && newVolume <= 1))
        throw new RangeError(`setVolume failed: volume=${newVolume}`);
      volume = newVolume;
      onOutputChange();
    },
    getStatus: () => ({
      positionMs: getPositionMs(),
      durationMs: media?.durationMs ?? null,
      bufferedPositionMs: getBufferedPositionMs(),
    }),

    endSource,
    failSource,
    getOutput: () =>
      source && { source, isPlaying: isPlaying(), volume, positionMs: getPositionMs() },
  };
}
