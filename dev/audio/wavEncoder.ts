import { SAMPLE_RATE_HZ } from './pcm';

const BYTES_PER_SAMPLE = 2;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;

export function encodeRiffChunk(chunkId: string, ...parts: readonly Uint8Array[]): Buffer {
  const body = Buffer.concat(parts);
  const header = Buffer.alloc(8, chunkId);
  header.writeUInt32LE(body.length, 4);
  return Buffer.concat([header, body, Buffer.alloc(body.length % 2)]);
}

function encodeFormatChunk(): Buffer {
  const format = Buffer.alloc(16);
  format.writeUInt16LE(PCM_FORMAT_TAG, 0);
  format.writeUInt16LE(CHANNEL_COUNT, 2);
  format.writeUInt32LE(SAMPLE_RATE_HZ, 4);
  format.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 8);
  format.writeUInt16LE(BYTES_PER_SAMPLE, 12);
  format.writeUInt16LE(BYTES_PER_SAMPLE * 8, 14);
  return encodeRiffChunk('fmt ', format);
}

export function encodeWav(samples: Float32Array, tagChunks: readonly Buffer[] = []): Buffer {
  const integerSamples = new Int16Array(samples.map((sample) => sample * 0x7fff));
  const dataChunk = encodeRiffChunk('data', new Uint8Array(integerSamples.buffer));
  return encodeRiffChunk('RIFF', Buffer.from('WAVE'), encodeFormatChunk(), dataChunk, ...tagChunks);
}
