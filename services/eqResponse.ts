import type { EqBand } from './eqEngine';

/** The magnitude response of a cascade of peaking biquads. */
export function getResponseDb(
  bands: EqBand[],
  qualityFactor: number,
  frequencyHz: number,
  sampleRateHz: number,
): number {
  const warpFrequency = (hertz: number): number => Math.tan((Math.PI * hertz) / sampleRateHz);

  return bands.reduce((responseDb, band) => {
    const ratio = warpFrequency(frequencyHz) / warpFrequency(band.frequencyHz);
    const detuning = (qualityFactor * (ratio - 1 / ratio)) ** 2;
    const gain = 10 ** (band.gainDb / 20);
    return responseDb + 10 * Math.log10((detuning + gain) / (detuning + 1 / gain));
  }, 0);
}
