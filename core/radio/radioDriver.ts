import type { PlaybackDependencies } from '@/core/playback/playbackDependencies';
import { createTimer } from '@/core/playback/scheduling/timer';
import { computeVolume } from '@/core/playback/volume';
import { getStation, recordStationPlay } from '@/database/radioStations';

import {
  IDLE_RADIO_STATE,
  isRadioRunning,
  reduceRadioState,
  type RadioEvent,
  type RadioMachineState,
} from './radioMachine';
import type { RadioState } from './radioState';
import {
  openStreamConnection,
  type CloseConnection,
  type StreamConnectionDependencies,
} from './streamConnection';

const RETRY_INTERVAL_MS = 10_000;

/** Runs the radio state machine against a player, the network and the station table. */
export interface RadioDriver {
  dispatchEvent(event: RadioEvent): void;
  /** Starts or pauses a buffered stream. Must also be called after each state change. */
  updateOutput(canPlay: boolean): void;
  setDuckingGain(gain: number): void;
}

interface RadioListener {
  onChange(state: RadioState): void;
  /** The stream has stalled, and local music should take over. */
  onStall(): void;
  /** The station was refused or deleted. */
  onStop(): void;
}

type Dependencies = StreamConnectionDependencies &
  PlaybackDependencies<'createAudioPlayer' | 'database' | 'errorReporter' | 'networkMonitor'>;

function getRunningUrl(state: RadioMachineState): string | null {
  return state.status !== 'idle' && isRadioRunning(state) ? state.station.url : null;
}

function isRetrying(state: RadioMachineState): boolean {
  return state.status !== 'idle' && isRadioRunning(state) && state.isReconnecting;
}

export function createRadioDriver(
  dependencies: Dependencies,
  listener: RadioListener,
): RadioDriver {
  const { createAudioPlayer, database, errorReporter, networkMonitor, scheduler } = dependencies;
  const player = createAudioPlayer();
  const retryTimer = createTimer(scheduler);
  let state = IDLE_RADIO_STATE;
  let closeActiveConnection: CloseConnection | null = null;
  let isStarted = false;

  function closeConnection(): void {
    retryTimer.cancelTimeout();
    closeActiveConnection?.();
    closeActiveConnection = null;
    isStarted = false;
  }

  function openConnection(): void {
    closeConnection();
    const url = getRunningUrl(state);
    if (url === null) return;
    if (!networkMonitor.isConnected()) return dispatchEvent({ type: 'connectionLost' });
    closeActiveConnection = openStreamConnection(dependencies, player, url, dispatchEvent);
  }

  function recordPlay(stationId: string): void {
    const playedAtMs = scheduler.getTimeMs();
    database
      .runTransaction(['stations'], (session) => recordStationPlay(session, stationId, playedAtMs))
      .catch((error: unknown) => errorReporter.logError('recordStationPlay', error));
  }

  function reportRefusal(stationId: string, reason: string): void {
    const error = new Error(`playStation failed: stationId=${stationId}, ${reason}`);
    errorReporter.logError('playStation', error);
    errorReporter.showNotice('streamUnavailable');
    listener.onStop();
  }

  function dispatchEvent(event: RadioEvent): void {
    const previous = state;
    const next = reduceRadioState(previous, event);
    if (next === previous) return;
    state = next;
    const isNewTarget = event.type === 'select' || getRunningUrl(next) !== getRunningUrl(previous);
    const isAttemptOver = event.type === 'connectionLost' || event.type === 'failed';

    // The stream is closed before onChange, which may start local music.
    if (isNewTarget || isAttemptOver) closeConnection();
    listener.onChange(next);
    if (isRetrying(next) && !isRetrying(previous)) listener.onStall();

    if (event.type === 'failed' && next.status === 'error')
      reportRefusal(next.station.id, event.reason);
    else if (event.type === 'bufferFilled' && next.status === 'playing')
      recordPlay(next.station.id);
    else if (isAttemptOver) retryTimer.scheduleTimeout(openConnection, RETRY_INTERVAL_MS);
    else if (isNewTarget) openConnection();
  }

  async function refreshStation(stationId: string): Promise<void> {
    const station = await getStation(database.session, stationId);
    if (state.status === 'idle' || state.station.id !== stationId) return;
    if (station !== null) return dispatchEvent({ type: 'stationEdited', station });
    if (!state.isFallbackActive) listener.onStop();
    dispatchEvent({ type: 'stop' });
  }

  networkMonitor.subscribe((isConnected) => {
    if (!isConnected) dispatchEvent({ type: 'connectionLost' });
    else if (state.status === 'stalled') openConnection();
  });
  database.subscribe((topics) => {
    if (state.status === 'idle' || !topics.includes('stations')) return;
    refreshStation(state.station.id).catch((error: unknown) =>
      errorReporter.logError('refreshStation', error),
    );
  });

  return {
    dispatchEvent,
    setDuckingGain: (duckingGain) =>
      player.setVolume(computeVolume({ crossfadeGain: 1, duckingGain })),
    updateOutput(canPlay) {
      const shouldPlay = canPlay && state.status === 'playing';
      if (shouldPlay === isStarted) return;
      isStarted = shouldPlay;
      if (shouldPlay) player.play();
      else player.pause();
    },
  };
}
