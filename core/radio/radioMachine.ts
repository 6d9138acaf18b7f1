import type { RadioStation } from '@/database/schema/radioStations';

import type { RadioState } from './radioState';

type ActiveState = Exclude<RadioState, { status: 'idle' }> & {
  /** True from a stall until the stream plays again. Every failure is then retried. */
  isReconnecting: boolean;
};

export type RadioMachineState = { status: 'idle' } | ActiveState;

/** `failed`: an HTTP error, an unreachable host or an unsupported format. */
export type ConnectionEvent =
  | { type: 'probeSucceeded' | 'bufferFilled' | 'connectionLost' }
  | { type: 'bufferProgressed'; bufferProgress: number }
  | { type: 'failed'; reason: string };

export type RadioEvent =
  | ConnectionEvent
  | { type: 'select' | 'restore' | 'stationEdited'; station: RadioStation }
  /** `pause` comes from the listener, `interrupt` from a transient loss of the audio focus. */
  | { type: 'resume' | 'pause' | 'interrupt' | 'stop' }
  | { type: 'fallbackStarted' | 'fallbackStopped' };

export const IDLE_RADIO_STATE: RadioMachineState = { status: 'idle' };

function createState(status: ActiveState['status'], station: RadioStation): ActiveState {
  return { status, station, bufferProgress: 0, isFallbackActive: false, isReconnecting: false };
}

/** Whether playback of the station is requested. */
export function isRadioRunning({ status }: RadioMachineState): boolean {
  return status === 'buffering' || status === 'playing' || status === 'stalled';
}

function reduceRunningState(state: ActiveState, event: RadioEvent): RadioMachineState {
  const { status, station, isReconnecting, isFallbackActive } = state;
  const stalledState: ActiveState = {
    ...state,
    status: 'stalled',
    bufferProgress: 0,
    isReconnecting: true,
  };

  switch (event.type) {
    case 'probeSucceeded':
      return status === 'stalled' ? { ...state, status: 'buffering' } : state;
    case 'bufferProgressed':
      return status === 'buffering' ? { ...state, bufferProgress: event.bufferProgress } : state;
    case 'bufferFilled':
      return status === 'buffering'
        ? { ...createState('playing', station), bufferProgress: 1 }
        : state;
    case 'connectionLost':
      return stalledState;
    case 'failed':
      return isReconnecting || status === 'playing' ? stalledState : createState('error', station);
    case 'fallbackStarted':
      return isReconnecting && !isFallbackActive ? { ...state, isFallbackActive: true } : state;
    case 'interrupt':
      return { ...state, status: 'paused', bufferProgress: 0 };
    default:
      return state;
  }
}

/** Returns `state` itself for an event that does not apply to it. */
export function reduceRadioState(state: RadioMachineState, event: RadioEvent): RadioMachineState {
  if (event.type === 'select') return createState('buffering', event.station);
  if (event.type === 'restore') return createState('paused', event.station);
  if (state.status === 'idle') return state;

  switch (event.type) {
    case 'stop':
      return IDLE_RADIO_STATE;
    case 'pause':
      // The listener paused the local track, so a returning connection must not replace it.
      if (state.isFallbackActive) return IDLE_RADIO_STATE;
      return state.status === 'error' ? state : createState('paused', state.station);
    case 'resume':
      if (isRadioRunning(state)) return state;
      return { ...state, status: state.isReconnecting ? 'stalled' : 'buffering' };
    case 'stationEdited':
      return event.station.url !== state.station.url && isRadioRunning(state)
        ? createState('buffering', event.station)
        : { ...state, station: event.station };
    case 'fallbackStopped':
      return state.isFallbackActive ? { ...state, isFallbackActive: false } : state;
    default:
      return isRadioRunning(state) ? reduceRunningState(state, event) : state;
  }
}
