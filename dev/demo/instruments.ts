import { countSamples, SAMPLE_RATE_HZ } from '../audio/pcm';
import { createRandom } from '../node/random';

const PITCHED_WAVEFORM_MS = 4000;
const DRUM_WAVEFORM_MS = 300;

type Overtone = readonly [frequencyRatio: number, amplitude: number, decaySeconds: number];

export interface Instrument {
  renderWaveform(frequencyHz: number): Float32Array;
  /** The fade-out after the end of a note. */
  releaseMs: number;
}

/** Adds a decaying sine as a two-term recurrence, which is ten times faster than Math.sin. */
function addOvertone(samples: Float32Array, fundamentalHz: number, overtone: Overtone): void {
  const [frequencyRatio, amplitude, decaySeconds] = overtone;
  const radiansPerSample = (2 * Math.PI * fundamentalHz * frequencyRatio) / SAMPLE_RATE_HZ;
  if (radiansPerSample >= Math.PI) return;
  const decay = Math.exp(-1 / (decaySeconds * SAMPLE_RATE_HZ));
  const coefficient = 2 * decay * Math.cos(radiansPerSample);
  let previous = 0;
  let current = amplitude * Math.sin(radiansPerSample);
  for (let index = 1; index < samples.length; index += 1) {
    samples[index] = (samples[index] as number) + current;
    const next = coefficient * current - decay * decay * previous;
    previous = current;
    current = next;
  }
}

function createPitchedInstrument(
  attackMs: number,
  releaseMs: number,
  overtones: readonly Overtone[],
): Instrument {
  return {
    releaseMs,
    renderWaveform(frequencyHz) {
      const samples = new Float32Array(countSamples(PITCHED_WAVEFORM_MS));
      for (const overtone of overtones) addOvertone(samples, frequencyHz, overtone);
      const attack = samples.subarray(0, countSamples(attackMs));
      attack.set(attack.map((sample, index) => (sample * index) / attack.length));
      return samples;
    },
  };
}

function createDrum(getSample: (seconds: number, noise: number) => number): Instrument {
  return {
    releaseMs: 100,
    renderWaveform() {
      const random = createRandom(1);
      return new Float32Array(countSamples(DRUM_WAVEFORM_MS)).map((_, index) =>
        getSample(index / SAMPLE_RATE_HZ, random.pickInteger(-1000, 1000) / 1000),
      );
    },
  };
}

/** The harmonics of a string: each is weaker than the one below it, and decays faster. */
function listHarmonics(count: number, rolloff: number, decaySeconds: number): Overtone[] {
  return Array.from({ length: count }, (_, index) => {
    const harmonicNumber = index + 1;
    return [harmonicNumber, harmonicNumber ** -rolloff, decaySeconds / harmonicNumber ** 0.8];
  });
}

// prettier-ignore
export const INSTRUMENTS = {
  piano: createPitchedInstrument(4, 350, listHarmonics(7, 1.6, 1.4)),
  guitar: createPitchedInstrument(3, 250, listHarmonics(10, 1.2, 0.8)),
  bass: createPitchedInstrument(8, 70, listHarmonics(5, 1.3, 1.1)),
  pluck: createPitchedInstrument(2, 150, listHarmonics(9, 1, 0.25)),
  electricPiano: createPitchedInstrument(4, 220, [[1, 0.8, 1.5], [1.004, 0.3, 1.5], [2, 0.3, 0.7], [4, 0.12, 0.25], [7, 0.05, 0.08]]),
  vibraphone: createPitchedInstrument(3, 500, [[1, 0.9, 1.3], [1.008, 0.2, 1.3], [4, 0.2, 0.3], [10, 0.03, 0.06]]),
  marimba: createPitchedInstrument(2, 250, [[1, 1.4, 0.32], [3.93, 0.35, 0.07], [9.2, 0.08, 0.02]]),
  flute: createPitchedInstrument(60, 140, [[1, 0.7, 4], [1.009, 0.08, 4], [2, 0.16, 3], [3, 0.06, 2]]),
  strings: createPitchedInstrument(450, 600, [[0.998, 0.3, 6], [1.002, 0.5, 6], [2.003, 0.22, 5], [2.995, 0.1, 4], [4.006, 0.05, 3]]),
  kick: createDrum((seconds) => Math.sin(320 * seconds - 14 * Math.expm1(-45 * seconds)) * Math.exp(-18 * seconds)),
  snare: createDrum((seconds, noise) => (0.22 * noise + 0.25 * Math.sin(1200 * seconds)) * Math.exp(-26 * seconds)),
  hiHat: createDrum((seconds, noise) => 0.09 * noise * Math.exp(-85 * seconds)),
} satisfies Record<string, Instrument>;

export type InstrumentName = keyof typeof INSTRUMENTS;
