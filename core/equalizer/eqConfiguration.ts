import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Settings } from '@/core/settings/settings';
import type { EqConfiguration, EqEngine } from '@/services/eqEngine';
import { getResponseDb } from '@/services/eqResponse';

import { getActiveGains, type EqSettings } from './activePreset';
import { BAND_FREQUENCIES_HZ, type BandCount } from './bands';

/** Bandwidths of two octaves and of one octave: the spacing of the bands. */
const QUALITY_FACTORS: Record<BandCount, number> = { 5: 0.67, 10: 1.41 };
const SAMPLE_RATES_HZ = [44_100, 48_000];
/** 20 Hz to 20 kHz, in steps of a twelfth of an octave. */
const PROBE_FREQUENCIES_HZ = Array.from({ length: 120 }, (_, index) => 20 * 2 ** (index / 12));

export function createEqConfiguration(settings: EqSettings): EqConfiguration {
  const gainsDb = getActiveGains(settings);
  const qualityFactor = QUALITY_FACTORS[settings.eqBandCount];
  const frequenciesHz = BAND_FREQUENCIES_HZ[settings.eqBandCount];
  const bands = frequenciesHz.map((frequencyHz, index) => ({
    frequencyHz,
    gainDb: gainsDb[index] ?? 0,
  }));
  // Adjacent boosts overlap, so the peak of the response can exceed the largest band gain.
  const responsesDb = SAMPLE_RATES_HZ.flatMap((sampleRateHz) =>
    [...frequenciesHz, ...PROBE_FREQUENCIES_HZ].map((frequencyHz) =>
      getResponseDb(bands, qualityFactor, frequencyHz, sampleRateHz),
    ),
  );

  return { bands, qualityFactor, preampDb: -Math.max(0, ...responsesDb) };
}

/** Keeps the engine in step with the settings, from now on. */
export function startEqualizer(eqEngine: EqEngine, settingsStore: StoreApi<Settings>): void {
  let appliedGainsDb: number[] | null = null;

  function applySettings(settings: Settings): void {
    const gainsDb = settings.isEqEnabled ? getActiveGains(settings) : null;
    if (shallow(gainsDb, appliedGainsDb)) return;
    appliedGainsDb = gainsDb;
    eqEngine.setConfiguration(gainsDb && createEqConfiguration(settings));
  }

  applySettings(settingsStore.getState());
  settingsStore.subscribe(applySettings);
}
