import type { CancelTimeout, Scheduler } from '@/services/scheduler';

/** At most one pending timeout. */
export interface Timer {
  /** Replaces the pending timeout. */
  scheduleTimeout(callback: () => void, delayMs: number): void;
  cancelTimeout(): void;
}

export function createTimer(scheduler: Scheduler): Timer {
  let cancelPendingTimeout: CancelTimeout | null = null;

  function cancelTimeout(): void {
    cancelPendingTimeout?.();
    cancelPendingTimeout = null;
  }

  return {
    cancelTimeout,
    scheduleTimeout(callback, delayMs) {
      cancelTimeout();
      cancelPendingTimeout = scheduler.scheduleTimeout(() => {
        cancelPendingTimeout = null;
        callback();
      }, delayMs);
    },
  };
}
