export type CancelTimeout = () => void;

/** The clock of all playback and scan logic: JavaScript timers stop in Android's background. */
export interface Scheduler {
  /** Epoch milliseconds. */
  getTimeMs(): number;
  scheduleTimeout(callback: () => void, delayMs: number): CancelTimeout;
}

export function createTimerScheduler(): Scheduler {
  return {
    getTimeMs: () => Date.now(),
    scheduleTimeout: (callback, delayMs) => {
      const timeoutId = setTimeout(callback, delayMs);
      return () => clearTimeout(timeoutId);
    },
  };
}
