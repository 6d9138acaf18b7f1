import type { AudioPlayerStatus } from '@/services/audioPlayer';

const NO_DATA_TIMEOUT_MS = 5000;
const UNDERRUN_TIMEOUT_MS = 500;

/** The last sample of a stream's player, and when each of its values last changed. */
export interface StreamHealth extends Pick<AudioPlayerStatus, 'positionMs' | 'bufferedPositionMs'> {
  timeSinceAdvanceMs: number;
  timeSinceDataMs: number;
}

export const INITIAL_STREAM_HEALTH: StreamHealth = {
  positionMs: 0,
  bufferedPositionMs: 0,
  timeSinceAdvanceMs: 0,
  timeSinceDataMs: 0,
};

export function addHealthSample(
  health: StreamHealth,
  { positionMs, bufferedPositionMs }: AudioPlayerStatus,
  elapsedMs: number,
): StreamHealth {
  const hasAdvanced = positionMs !== health.positionMs;
  const hasReceivedData = bufferedPositionMs !== health.bufferedPositionMs;
  return {
    positionMs,
    bufferedPositionMs,
    timeSinceAdvanceMs: hasAdvanced ? 0 : health.timeSinceAdvanceMs + elapsedMs,
    timeSinceDataMs: hasReceivedData ? 0 : health.timeSinceDataMs + elapsedMs,
  };
}

/**
 * A paused player stops reporting more audio at its own read-ahead limit, which can be below the
 * buffer setting. From then on, a live stream accumulates in real time.
 */
export function getCollectedMs(health: StreamHealth): number {
  return Math.max(0, health.bufferedPositionMs - health.positionMs) + health.timeSinceDataMs;
}

/** Buffered audio is played out first: a healthy HLS stream also receives nothing between segments. */
export function isStreamStalled(health: StreamHealth): boolean {
  return (
    health.timeSinceDataMs >= NO_DATA_TIMEOUT_MS && health.timeSinceAdvanceMs >= UNDERRUN_TIMEOUT_MS
  );
}
