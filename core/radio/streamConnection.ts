import type { PlaybackDependencies } from '@/core/playback/playbackDependencies';
import { createTimer } from '@/core/playback/scheduling/timer';
import type { AudioPlayer } from '@/services/audioPlayer';

import type { ConnectionEvent } from './radioMachine';
import { resolveStream } from './resolveStream';
import {
  addHealthSample,
  getCollectedMs,
  INITIAL_STREAM_HEALTH,
  isStreamStalled,
  type StreamHealth,
} from './streamHealth';

const PROBE_TIMEOUT_MS = 10_000;
/** A server that sends no initial burst needs several seconds to fill the player's decoder. */
const LOAD_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 250;

export type CloseConnection = () => void;

export type StreamConnectionDependencies = PlaybackDependencies<
  'scheduler' | 'settingsStore' | 'streamProbe'
>;

/**
 * One attempt to play stationUrl: probes it, loads it into `player`, fills the buffer, then watches
 * for a stall. The caller starts the player. No event follows the returned function's call.
 */
export function openStreamConnection(
  { scheduler, settingsStore, streamProbe }: StreamConnectionDependencies,
  player: AudioPlayer,
  stationUrl: string,
  onEvent: (event: ConnectionEvent) => void,
): CloseConnection {
  const bufferMs = settingsStore.getState().radioBufferSeconds * 1000;
  const probe = new AbortController();
  const timer = createTimer(scheduler);

  function scheduleFailure(timeoutMs: number): void {
    const reason = `timed out after timeoutMs=${timeoutMs}`;
    timer.scheduleTimeout(() => onEvent({ type: 'failed', reason }), timeoutMs);
  }

  function scheduleSample(health: StreamHealth, onSample: (health: StreamHealth) => void): void {
    timer.scheduleTimeout(
      () => onSample(addHealthSample(health, player.getStatus(), POLL_INTERVAL_MS)),
      POLL_INTERVAL_MS,
    );
  }

  function checkBuffer(health: StreamHealth, previousProgress = 0): void {
    const bufferProgress = Math.max(previousProgress, getCollectedMs(health) / bufferMs);
    if (bufferProgress < 1) {
      scheduleSample(health, (nextHealth) => checkBuffer(nextHealth, bufferProgress));
      onEvent({ type: 'bufferProgressed', bufferProgress });
    } else {
      scheduleSample({ ...health, timeSinceAdvanceMs: 0, timeSinceDataMs: 0 }, checkStall);
      onEvent({ type: 'bufferFilled' });
    }
  }

  function checkStall(health: StreamHealth): void {
    if (isStreamStalled(health)) onEvent({ type: 'connectionLost' });
    else scheduleSample(health, checkStall);
  }

  const unsubscribe = player.subscribe((event) => {
    if (event.type === 'loaded')
      checkBuffer(addHealthSample(INITIAL_STREAM_HEALTH, player.getStatus(), 0));
    else if (event.type === 'ended' || event.code === 'network')
      onEvent({ type: 'connectionLost' });
    else onEvent({ type: 'failed', reason: event.message });
  });

  scheduleFailure(PROBE_TIMEOUT_MS);
  void resolveStream(streamProbe, stationUrl, probe.signal).then((resolution) => {
    if (probe.signal.aborted) return;
    if (resolution.type === 'failed') return onEvent(resolution);
    scheduleFailure(LOAD_TIMEOUT_MS);
    player.loadSource({ type: 'stream', uri: resolution.url, bufferMs });
    onEvent({ type: 'probeSucceeded' });
  });

  return () => {
    probe.abort();
    timer.cancelTimeout();
    unsubscribe();
    player.unloadSource();
  };
}
