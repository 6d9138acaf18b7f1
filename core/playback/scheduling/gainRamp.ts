import type { Scheduler } from '@/services/scheduler';

import { createTimer } from './timer';

const RAMP_STEP_MS = 25;

/** A gain that starts at 1. Each method interrupts the ramp in progress. */
export interface GainRamp {
  getGain(): number;
  setGain(gain: number): void;
  /** Moves linearly from the current gain. */
  rampGain(targetGain: number, durationMs: number, onComplete?: () => void): void;
}

export function createGainRamp(scheduler: Scheduler, onChange: (gain: number) => void): GainRamp {
  const timer = createTimer(scheduler);
  let gain = 1;

  function setGain(newGain: number): void {
    timer.cancelTimeout();
    gain = newGain;
    onChange(gain);
  }

  function rampGain(targetGain: number, durationMs: number, onComplete?: () => void): void {
    const startTimeMs = scheduler.getTimeMs();
    const stepMs = Math.min(RAMP_STEP_MS, durationMs);

    timer.scheduleTimeout(() => {
      // A late step catches up; the lower bound keeps a clock that is set back from stalling it.
      const elapsedMs = Math.max(scheduler.getTimeMs() - startTimeMs, stepMs);
      if (elapsedMs >= durationMs) {
        setGain(targetGain);
        onComplete?.();
      } else {
        setGain(gain + ((targetGain - gain) * elapsedMs) / durationMs);
        rampGain(targetGain, durationMs - elapsedMs, onComplete);
      }
    }, stepMs);
  }

  return { getGain: () => gain, setGain, rampGain };
}
