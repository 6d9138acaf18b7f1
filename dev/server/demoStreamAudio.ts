import type { StreamAudio } from './liveStream';
import { createFrameEncoder } from '../audio/mp3Encoder';
import { SAMPLES_PER_FRAME, splitFrames } from '../audio/mp3Frames';
import { SAMPLE_RATE_HZ } from '../audio/pcm';
import { encodeSong } from '../demo/encodeSong';
import { STYLES } from '../demo/styles';
import { createSynthesizer } from '../demo/synthesizer';
import { createRandom } from '../node/random';

const SEED = 2;

/** One song that the demo library lacks, so that the stream can be told from the fallback. */
export async function encodeDemoStreamAudio(): Promise<StreamAudio> {
  const dependencies = {
    synthesizer: createSynthesizer(),
    encodeFrames: await createFrameEncoder(),
    random: createRandom(SEED),
  };
  const bytes = encodeSong(dependencies, STYLES.electronic);
  const sampleCount = splitFrames(bytes).length * SAMPLES_PER_FRAME;
  return { bytes, durationMs: (sampleCount * 1000) / SAMPLE_RATE_HZ };
}
