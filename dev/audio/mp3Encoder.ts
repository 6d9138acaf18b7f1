import { createMp3Encoder } from 'wasm-media-encoders';

import {
  joinFrames,
  SAMPLES_PER_FRAME,
  SOURCE_BITRATE_KBPS,
  splitFrames,
  type Mp3Frame,
} from './mp3Frames';
import { countSamples, renderTone, SAMPLE_RATE_HZ, type Tone } from './pcm';

/** A whole number of frames, and of periods at any integer frequency. */
const TONE_LOOP_MS = 9000;
const TONE_LOOP_FRAME_COUNT = countSamples(TONE_LOOP_MS) / SAMPLES_PER_FRAME;
/** The frames that hold the encoder's delay and the onset of the tone, which are not repeated. */
const ONSET_FRAME_COUNT = 8;

export type FrameEncoder = (samples: Float32Array) => Mp3Frame[];

export async function createFrameEncoder(): Promise<FrameEncoder> {
  const encoder = await createMp3Encoder();
  return (samples) => {
    encoder.configure({
      channels: 1,
      sampleRate: SAMPLE_RATE_HZ,
      outputSampleRate: SAMPLE_RATE_HZ,
      bitrate: SOURCE_BITRATE_KBPS,
    });
    // Each call overwrites the buffer that the previous one returned.
    const body = Buffer.from(encoder.encode([samples]));
    return splitFrames(Buffer.concat([body, encoder.finalize()]));
  };
}

/** Resolves to an untagged constant-bitrate MP3 stream, within 18 ms of `durationMs`. */
export async function encodeTone({ durationMs, frequencyHz }: Tone): Promise<Uint8Array> {
  const encodedMs = Math.min(durationMs, TONE_LOOP_MS) + 500;
  const encodeFrames = await createFrameEncoder();
  const frames = encodeFrames(renderTone({ durationMs: encodedMs, frequencyHz }));
  const onset = frames.slice(0, ONSET_FRAME_COUNT);
  const loop = frames.slice(ONSET_FRAME_COUNT, ONSET_FRAME_COUNT + TONE_LOOP_FRAME_COUNT);
  const loops = Array.from({ length: Math.ceil(durationMs / TONE_LOOP_MS) }, () => loop);
  const frameCount = Math.round(countSamples(durationMs) / SAMPLES_PER_FRAME);
  return joinFrames([onset, ...loops].flat().slice(0, frameCount));
}
