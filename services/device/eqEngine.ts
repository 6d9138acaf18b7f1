import type { EqConfiguration, EqEngine } from '../eqEngine';
import { getResponseDb } from '../eqResponse';
import type { EqResponseStep, SystemBridge } from './systemBridge';

/** The rate at which Android mixes its output. */
const SAMPLE_RATE_HZ = 48_000;
const MAX_CUTOFF_FREQUENCY_HZ = 20_000;
const THIRD_OCTAVE_RATIO = 2 ** (1 / 3);
/** 25 Hz to 20 kHz, with a step centered on each of the ten band frequencies. */
const STEP_FREQUENCIES_HZ = Array.from(
  { length: 30 },
  (_, index) => 1000 * THIRD_OCTAVE_RATIO ** (index - 16),
);

function sampleResponse({ bands, qualityFactor }: EqConfiguration): EqResponseStep[] {
  return STEP_FREQUENCIES_HZ.map((centerHz) => ({
    cutoffFrequencyHz: Math.min(centerHz * Math.sqrt(THIRD_OCTAVE_RATIO), MAX_CUTOFF_FREQUENCY_HZ),
    gainDb: getResponseDb(bands, qualityFactor, centerHz, SAMPLE_RATE_HZ),
  }));
}

export function createEqEngine(systemBridge: SystemBridge): EqEngine {
  return {
    setConfiguration: (configuration) =>
      systemBridge.setEqConfiguration(
        configuration && { ...configuration, responseSteps: sampleResponse(configuration) },
      ),
  };
}
