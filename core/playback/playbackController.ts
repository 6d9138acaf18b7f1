import { createRadioDriver, type RadioDriver } from '@/core/radio/radioDriver';

import { prepareFallbackQueue } from './fallbackQueue';
import { startDucking } from './focus/ducking';
import { createTransport, type Transport } from './focus/transport';
import { createCommandBuffer, type CommandBuffer } from './persistence/commandBuffer';
import type { PlaybackDependencies } from './playbackDependencies';
import { getSourceStation } from './playbackSource';
import { createQueuePlayer, type QueuePlayer } from './players/queuePlayer';
import { createQueueModel, type QueueModel } from './queue/queueModel';

/** The two audio sources, and the transport that lets at most one of them play. */
export interface PlaybackController {
  model: QueueModel;
  queuePlayer: QueuePlayer;
  radio: RadioDriver;
  transport: Transport;
  /** At launch, waits for the saved track. */
  transportCommands: CommandBuffer;
  /** At launch, waits for the whole saved queue. */
  queueCommands: CommandBuffer;
  hasSource(): boolean;
}

const RADIO_EVENT_TYPES = { playing: 'resume', paused: 'pause', interrupted: 'interrupt' } as const;

export function createPlaybackController(dependencies: PlaybackDependencies): PlaybackController {
  const { errorReporter, playbackStore } = dependencies;
  const transportCommands = createCommandBuffer();
  const queueCommands = createCommandBuffer();
  const model = createQueueModel(dependencies);

  const queuePlayer = createQueuePlayer(dependencies, {
    model,
    queueCommands,
    onStop() {
      if (playbackStore.getState().radio.status === 'idle') transport.requestPause();
      else radio.dispatchEvent({ type: 'fallbackStopped' });
    },
  });

  const radio = createRadioDriver(dependencies, {
    onChange(state) {
      playbackStore.setState({ radio: state });
      updateOutputs();
    },
    onStop: () => transport.requestPause(),
    onStall: () =>
      queueCommands.runCommand(() => {
        prepareFallbackQueue(dependencies, { model, queuePlayer })
          .then((isReady) => isReady && radio.dispatchEvent({ type: 'fallbackStarted' }))
          .catch((error: unknown) => errorReporter.logError('prepareFallbackQueue', error));
      }),
  });

  const transport = createTransport(dependencies, () => {
    updateOutputs();
    // Read after updateOutputs, which pauses the transport when the queue has no visible entry.
    const status = transport.getStatus();
    playbackStore.setState({ isPlaying: status === 'playing' || status === 'requestingFocus' });
    if (status !== 'requestingFocus') radio.dispatchEvent({ type: RADIO_EVENT_TYPES[status] });
  });

  function updateOutputs(): void {
    const canPlay = transport.getStatus() === 'playing';
    queuePlayer.setPlaying(canPlay && getSourceStation(playbackStore.getState()) === null);
    radio.updateOutput(canPlay);
  }

  function hasSource(): boolean {
    const state = playbackStore.getState();
    return state.currentEntryId !== null || state.radio.status !== 'idle';
  }

  startDucking(dependencies, (gain) => {
    queuePlayer.setDuckingGain(gain);
    radio.setDuckingGain(gain);
  });
  return { model, queuePlayer, radio, transport, transportCommands, queueCommands, hasSource };
}
