import type { Note } from './composeSong';
import { INSTRUMENTS } from './instruments';
import { countSamples } from '../audio/pcm';

const TAIL_MS = 1500;
const PEAK_AMPLITUDE = 0.7;
const REVERB_DELAYS_MS = [43.1, 59.3, 73.7, 97.9];
const REVERB_FEEDBACK = 0.68;
const REVERB_GAIN = 0.09;

export interface Synthesizer {
  renderNotes(notes: readonly Note[], samplesPerStep: number): Float32Array;
}

/** Parallel feedback comb filters. */
function addReverb(drySamples: Float32Array): Float32Array {
  const samples = drySamples.slice();
  for (const delay of REVERB_DELAYS_MS.map(countSamples)) {
    const echoes = drySamples.slice();
    for (let index = delay; index < samples.length; index += 1) {
      const echo = echoes[index - delay] as number;
      echoes[index] = (echoes[index] as number) + REVERB_FEEDBACK * echo;
      samples[index] = (samples[index] as number) + REVERB_GAIN * echo;
    }
  }
  return samples;
}

function normalizePeak(samples: Float32Array): Float32Array {
  let peak = 0;
  for (let index = 0; index < samples.length; index += 1) {
    const amplitude = Math.abs(samples[index] as number);
    if (amplitude > peak) peak = amplitude;
  }
  const gain = PEAK_AMPLITUDE / peak;
  for (let index = 0; index < samples.length; index += 1) {
    samples[index] = (samples[index] as number) * gain;
  }
  return samples;
}

function addNote(
  samples: Float32Array,
  waveform: Float32Array,
  note: Note,
  samplesPerStep: number,
): void {
  const offset = Math.round(note.startStep * samplesPerStep);
  const releaseLength = countSamples(INSTRUMENTS[note.instrument].releaseMs);
  const length = Math.min(note.stepCount * samplesPerStep + releaseLength, waveform.length);
  const releaseStep = note.gain / releaseLength;
  let { gain } = note;
  for (let index = 0; index < length; index += 1) {
    if (index >= length - releaseLength) gain -= releaseStep;
    samples[offset + index] =
      (samples[offset + index] as number) + gain * (waveform[index] as number);
  }
}

/** Renders each pitch of each instrument once, and mixes every later note from that waveform. */
export function createSynthesizer(): Synthesizer {
  const waveforms = new Map<string, Float32Array>();

  function getWaveform({ instrument, midiPitch }: Note): Float32Array {
    const key = `${instrument}:${midiPitch}`;
    const frequencyHz = 440 * 2 ** ((midiPitch - 69) / 12);
    const waveform = waveforms.get(key) ?? INSTRUMENTS[instrument].renderWaveform(frequencyHz);
    waveforms.set(key, waveform);
    return waveform;
  }

  return {
    renderNotes(notes, samplesPerStep) {
      const endStep = Math.max(...notes.map((note) => note.startStep + note.stepCount));
      const samples = new Float32Array(Math.ceil(endStep * samplesPerStep) + countSamples(TAIL_MS));
      for (const note of notes) addNote(samples, getWaveform(note), note, samplesPerStep);
      return normalizePeak(addReverb(samples));
    },
  };
}
