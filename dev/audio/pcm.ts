/** All generated audio is mono, with samples from -1 to 1. */
export const SAMPLE_RATE_HZ = 32_000;

const TONE_AMPLITUDE = 0.25;

export interface Tone {
  durationMs: number;
  /** An integer. */
  frequencyHz: number;
}

export function countSamples(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

export function renderTone({ durationMs, frequencyHz }: Tone): Float32Array {
  const radiansPerSample = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  const samples = new Float32Array(countSamples(durationMs));
  return samples.map((_, index) => TONE_AMPLITUDE * Math.sin(index * radiansPerSample));
}
