import { canCrossfade } from './crossfade';
import type { PlaybackDependencies } from '../playbackDependencies';
import { createPlayCounter, type PlayCounterDependencies } from './playCounter';
import type { PlayerPair } from './playerPair';
import { createTimer } from '../scheduling/timer';

const POLL_INTERVAL_MS = 250;
const MIN_POLL_INTERVAL_MS = 10;
/** A read from removed storage can hang, and AVPlayer stops on a damaged frame without an error. */
const STALL_TIMEOUT_MS = 15_000;

/** Polls the current track while it plays, publishes its progress and counts the time listened. */
export interface ProgressMonitor {
  setPolling(isPolling: boolean): void;
  /** Counts the advance since the last published position as time listened. */
  sampleProgress(): void;
  resetListenedTime(): void;
}

interface ProgressListener {
  onAudioPlayed(): void;
  onCrossfadeDue(durationMs: number): void;
}

export type ProgressMonitorDependencies = PlayCounterDependencies &
  PlaybackDependencies<'settingsStore'>;

export function createProgressMonitor(
  dependencies: ProgressMonitorDependencies,
  players: PlayerPair,
  listener: ProgressListener,
): ProgressMonitor {
  const { playbackStore, scheduler, settingsStore } = dependencies;
  const playCounter = createPlayCounter(dependencies);
  const timer = createTimer(scheduler);
  let stalledMs = 0;

  function sampleProgress(): void {
    if (players.getStatus() === 'empty') return;
    const progress = players.getProgress();
    const advanceMs = progress.positionMs - playbackStore.getState().positionMs;
    playbackStore.setState(progress);
    if (advanceMs <= 0) return;
    stalledMs = 0;
    playCounter.addListenedTime(advanceMs);
    listener.onAudioPlayed();
  }

  function checkCrossfade(): void {
    const { positionMs, durationMs, repeatMode } = playbackStore.getState();
    const settings = settingsStore.getState();
    const remainingMs = (durationMs ?? Infinity) - positionMs;
    const delayMs = remainingMs - settings.crossfadeSeconds * 1000;
    if (remainingMs <= 0 || delayMs >= POLL_INTERVAL_MS || players.getStatus() !== 'ready') return;
    if (!canCrossfade(settings, repeatMode, [durationMs, players.getPreloadedDurationMs()])) return;

    if (delayMs < MIN_POLL_INTERVAL_MS) listener.onCrossfadeDue(remainingMs);
    else schedulePoll(delayMs);
  }

  function schedulePoll(delayMs: number): void {
    timer.scheduleTimeout(() => {
      schedulePoll(POLL_INTERVAL_MS);
      stalledMs += delayMs;
      sampleProgress();
      if (stalledMs < STALL_TIMEOUT_MS) return checkCrossfade();
      stalledMs = 0;
      players.failTrack(`code=STALLED, timeoutMs=${STALL_TIMEOUT_MS}`);
    }, delayMs);
  }

  return {
    sampleProgress,
    setPolling(isPolling) {
      stalledMs = 0;
      if (isPolling) schedulePoll(POLL_INTERVAL_MS);
      else timer.cancelTimeout();
    },
    resetListenedTime() {
      stalledMs = 0;
      playCounter.resetListenedTime();
    },
  };
}
