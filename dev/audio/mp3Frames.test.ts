import { expect, test } from 'vitest';

import { createFrameEncoder } from './mp3Encoder';
import { joinFrames } from './mp3Frames';
import { renderTone } from './pcm';

const FRAME_BYTES = 360;
const PREFIX_BYTES = 21;

test('joins frames in any order so that a decoder finds the audio data of each', async () => {
  const encodeFrames = await createFrameEncoder();
  const frames = encodeFrames(renderTone({ durationMs: 2000, frequencyHz: 440 }));
  const rearrangedFrames = [...frames.slice(0, 40), ...frames.slice(10, 30), ...frames.slice(5)];

  const stream = joinFrames(rearrangedFrames);

  let reservoir = Buffer.alloc(0);
  expect(stream).toHaveLength(rearrangedFrames.length * FRAME_BYTES);
  for (const [index, { mainData }] of rearrangedFrames.entries()) {
    const frame = stream.subarray(index * FRAME_BYTES, (index + 1) * FRAME_BYTES);
    const dataOffset = reservoir.length - (frame.readUInt16BE(4) >> 7);
    reservoir = Buffer.concat([reservoir, frame.subarray(PREFIX_BYTES)]);

    expect(frame.toString('hex', 0, 3)).toBe('fffb68');
    expect(reservoir.subarray(dataOffset, dataOffset + mainData.length)).toEqual(mainData);
  }
});
