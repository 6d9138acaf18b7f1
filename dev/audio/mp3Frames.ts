import { SAMPLE_RATE_HZ } from './pcm';

export const SAMPLES_PER_FRAME = 1152;
export const SOURCE_BITRATE_KBPS = 64;
/** The next MPEG-1 bitrate. Its spare bytes keep the bit reservoir full for any following frame. */
const SPLICED_BITRATE_KBPS = 80;

/** The header and the side information of a mono MPEG-1 Layer III frame. */
const PREFIX_BYTES = 21;
const BITRATE_INDEX_OFFSET = 2;
const BITRATE_INDEX_INCREMENT = 0x10;
/** main_data_begin is the upper 9 of the 16 bits at this offset. */
const RESERVOIR_FIELD_OFFSET = 4;
const MAX_RESERVOIR_BYTES = 511;

/** A frame together with its own audio data, part of which a stream stores in earlier frames. */
export interface Mp3Frame {
  prefix: Buffer;
  mainData: Buffer;
}

function getPayloadBytes(bitrateKbps: number): number {
  return (SAMPLES_PER_FRAME * bitrateKbps * 1000) / 8 / SAMPLE_RATE_HZ - PREFIX_BYTES;
}

/** Splits a stream encoded at SOURCE_BITRATE_KBPS into frames that can be joined in any order. */
export function splitFrames(stream: Buffer): Mp3Frame[] {
  const payloadBytes = getPayloadBytes(SOURCE_BITRATE_KBPS);
  const frameBytes = PREFIX_BYTES + payloadBytes;
  const frames = Array.from({ length: stream.length / frameBytes }, (_, index) =>
    stream.subarray(index * frameBytes, (index + 1) * frameBytes),
  );
  const payloads = Buffer.concat(frames.map((frame) => frame.subarray(PREFIX_BYTES)));
  const dataOffsets = frames.map(
    (frame, index) => index * payloadBytes - (frame.readUInt16BE(RESERVOIR_FIELD_OFFSET) >> 7),
  );
  return frames.map((frame, index) => ({
    prefix: frame.subarray(0, PREFIX_BYTES),
    mainData: payloads.subarray(dataOffsets[index], dataOffsets[index + 1]),
  }));
}

/** Builds a gapless constant-bitrate stream, so that a repeated passage is encoded only once. */
export function joinFrames(frames: readonly Mp3Frame[]): Buffer {
  const payloadBytes = getPayloadBytes(SPLICED_BITRATE_KBPS);
  const frameBytes = PREFIX_BYTES + payloadBytes;
  const stream = Buffer.alloc(frames.length * frameBytes);
  const payloads = Buffer.alloc(frames.length * payloadBytes);

  let dataEnd = 0;
  for (const [index, { prefix, mainData }] of frames.entries()) {
    const reservoirBytes = Math.min(index * payloadBytes - dataEnd, MAX_RESERVOIR_BYTES);
    if (reservoirBytes < 0) throw new RangeError(`joinFrames overflowed: frameIndex=${index - 1}`);
    const dataOffset = index * payloadBytes - reservoirBytes;
    payloads.set(mainData, dataOffset);
    dataEnd = dataOffset + mainData.length;

    const frame = stream.subarray(index * frameBytes);
    const bitrateByte = prefix.readUInt8(BITRATE_INDEX_OFFSET) + BITRATE_INDEX_INCREMENT;
    const adjacentBits = prefix.readUInt16BE(RESERVOIR_FIELD_OFFSET) & 0x7f;
    frame.set(prefix);
    frame.writeUInt8(bitrateByte, BITRATE_INDEX_OFFSET);
    frame.writeUInt16BE((reservoirBytes << 7) | adjacentBits, RESERVOIR_FIELD_OFFSET);
  }
  for (const index of frames.keys()) {
    const payload = payloads.subarray(index * payloadBytes, (index + 1) * payloadBytes);
    stream.set(payload, index * frameBytes + PREFIX_BYTES);
  }
  return stream;
}
