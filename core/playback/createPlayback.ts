import { startMediaSessionSync } from './mediaSession/mediaSessionSync';
import { startPersistence } from './persistence/startPersistence';
import type { Playback } from './playback';
import { createPlaybackController } from './playbackController';
import type { PlaybackDependencies } from './playbackDependencies';
import { getSourceStation } from './playbackSource';
import { createPlayTracksCommand } from './playTracks';
import { createQueueEditor } from './queue/queueEditor';

/** Restores the saved state in the background. Commands are accepted at once. */
export function createPlayback(dependencies: PlaybackDependencies): Playback {
  const { mediaSession, playbackStore, subscribeToRelinks } = dependencies;
  const controller = createPlaybackController(dependencies);
  const { queuePlayer, radio, transport, transportCommands, queueCommands } = controller;
  const savedSnapshot = startPersistence(dependencies, controller);

  function setPlaying(isPlaying: boolean): void {
    if (!isPlaying) transport.requestPause();
    else if (controller.hasSource()) transport.requestPlay();
  }

  /** A live stream cannot be skipped or sought. */
  function runTrackCommand(command: () => void): void {
    queueCommands.runCommand(() => {
      if (getSourceStation(playbackStore.getState()) === null) command();
    });
  }

  const playback: Playback = {
    ...createQueueEditor(dependencies, controller),
    playTracks: createPlayTracksCommand(dependencies, controller, savedSnapshot),
    togglePlayback: () =>
      transportCommands.runCommand(() => setPlaying(!playbackStore.getState().isPlaying)),
    skipToNext: () => runTrackCommand(queuePlayer.skipToNext),
    skipToPrevious: (options) => runTrackCommand(() => queuePlayer.skipToPrevious(options)),
    seekTo: (positionMs) => runTrackCommand(() => queuePlayer.seekTo(positionMs)),
    cycleRepeatMode: () => queueCommands.runCommand(queuePlayer.cycleRepeatMode),
    playEntry: (entryId) =>
      queueCommands.runCommand(() => {
        if (!playbackStore.getState().visibleEntryIds.includes(entryId)) return;
        queuePlayer.selectEntry(entryId);
        radio.dispatchEvent({ type: 'stop' });
        transport.requestPlay();
      }),
    playStation: (station) =>
      transportCommands.runCommand(() => {
        transport.requestPlay();
        radio.dispatchEvent({ type: 'select', station });
      }),
    stopRadio: () =>
      transportCommands.runCommand(() => {
        if (playbackStore.getState().radio.status === 'idle') return;
        transport.requestPause();
        radio.dispatchEvent({ type: 'stop' });
      }),
  };

  subscribeToRelinks((relinks) =>
    queueCommands.runCommand(() => queuePlayer.relinkTracks(relinks)),
  );
  startMediaSessionSync(dependencies);
  mediaSession.subscribe((command) => {
    switch (command.type) {
      case 'play':
      case 'pause':
        return transportCommands.runCommand(() => setPlaying(command.type === 'play'));
      case 'stop':
        playback.stopRadio();
        return transportCommands.runCommand(transport.requestPause);
      case 'togglePlayback':
        return playback.togglePlayback();
      case 'next':
        return playback.skipToNext();
      case 'previous':
        return playback.skipToPrevious();
      case 'seek':
        return playback.seekTo(command.positionMs);
    }
  });
  return playback;
}
