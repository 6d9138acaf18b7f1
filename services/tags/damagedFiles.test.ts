import { afterEach, expect, test, vi } from 'vitest';

import { MAX_TAG_READ_BYTES } from '@/constants/limits';
import { createRandom } from '@/dev/node/random';
import { encodeBigEndian, encodeLittleEndian, joinBytes } from '@/test/support/containers/bytes';
import { createMemoryFile } from '@/test/support/memoryFile';
import { buildSampleFile, SAMPLE_CONTENT, SAMPLE_EXTENSIONS } from '@/test/support/sampleFiles';

const MUTATION_COUNT = 2000;
/** Every sample file has all of its headers and tags within this distance of one of its ends. */
const STRUCTURE_BYTES = 1100;
const FILLER_BYTES = 4_000_000;
const FORGED_LENGTHS = [0, 1, 7, 0xffff, 0x01ffffff, 0x7f7f7f7f, 0x80000000, 0xffffffff];

function replaceBytes(bytes, offset, removedCount, insertedBytes) {
  return joinBytes(bytes.subarray(0, offset), insertedBytes, bytes.subarray(offset + removedCount));
}

function mutateFile(bytes, random) {
  const distance = random.pickInteger(0, Math.min(bytes.length, STRUCTURE_BYTES));
  const offset = random.pickElement([distance, distance, bytes.length - distance]);
  const noise = Array.from({ length: random.pickInteger(1, 16) }, () => random.pickInteger(0, 255));
  const encodeLength = random.pickElement([encodeBigEndian, encodeLittleEndian]);
  const [removedCount, insertedBytes] = random.pickElement([
    [1, noise.slice(0, 1)],
    [noise.length, noise],
    [0, noise],
    [noise.length, []],
    [4, encodeLength(random.pickElement(FORGED_LENGTHS))],
    [Infinity, []],
  ]);
  return replaceBytes(bytes, offset, removedCount, insertedBytes);
}

/** Records the largest length passed to the constructor of Uint8Array or of Array. */
function trackAllocations() {
  const allocations = { maxBytes: 0 };
  for (const [name, bytesPerElement] of [
    ['Uint8Array', 1],
    ['Array', 8],
  ]) {
    const construct = (constructor, parameters) => {
      const sizeBytes = typeof parameters[0] === 'number' ? parameters[0] * bytesPerElement : 0;
      allocations.maxBytes = Math.max(allocations.maxBytes, sizeBytes);
      if (sizeBytes > MAX_TAG_READ_BYTES) throw new RangeError(`sizeBytes=${sizeBytes}`);
      return new constructor(...parameters);
    };
    vi.stubGlobal(name, new Proxy(globalThis[name], { construct }));
  }
  return allocations;
}

function isValidMetadata({ tags, durationMs }) {
  const numbers = [durationMs, ...(tags ? [tags.trackNumber, tags.discNumber, tags.year] : [])];
  const texts = tags ? [tags.title, tags.album, tags.albumArtist, ...tags.artists] : [];
  return (
    numbers.every((value) => value === null || (Number.isSafeInteger(value) && value > 0)) &&
    texts.every((text) => text === null || text.length > 0)
  );
}

async function readDamagedFile(bytes, fileName, allocations) {
  const file = createMemoryFile(bytes, fileName);
  const metadata = await file.readMetadata();

  expect(isValidMetadata(metadata), fileName).toBe(true);
  expect(file.usage.openHandleCount, fileName).toBe(0);
  expect(Math.max(file.usage.totalReadBytes, allocations.maxBytes), fileName).toBeLessThanOrEqual(
    MAX_TAG_READ_BYTES,
  );
  return metadata;
}

afterEach(() => void vi.unstubAllGlobals());

test(`reads ${MUTATION_COUNT} seeded mutations within the limits`, async () => {
  const random = createRandom(1);
  const samples = SAMPLE_EXTENSIONS.map((extension) => [extension, buildSampleFile(extension)]);
  const allocations = trackAllocations();
  let untaggedCount = 0;

  for (let index = 0; index < MUTATION_COUNT; index += 1) {
    let [extension, bytes] = random.pickElement(samples);
    for (let count = random.pickInteger(1, 3); count > 0; count -= 1)
      bytes = mutateFile(bytes, random);
    const { tags } = await readDamagedFile(bytes, `mutation-${index}.${extension}`, allocations);
    if (tags === null) untaggedCount += 1;
  }

  expect(untaggedCount).toBeGreaterThan(MUTATION_COUNT * 0.1);
  expect(untaggedCount).toBeLessThan(MUTATION_COUNT * 0.9);
});

test.each(['flac', 'opus', 'm4a'])(
  'reads a %s file with a forged length at any offset within the limits',
  async (extension) => {
    const bytes = buildSampleFile(extension);
    const allocations = trackAllocations();

    for (const offset of bytes.keys()) {
      const forgedBytes = replaceBytes(bytes, offset, 4, encodeBigEndian(0x7f7f7f7f));
      await readDamagedFile(forgedBytes, `offset-${offset}.${extension}`, allocations);
    }
  },
);

test.each(['mp3', 'aac', 'aiff', 'flac', 'ogg', 'opus'])(
  'keeps the tags of a %s file that is truncated in its audio data',
  async (extension) => {
    const file = createMemoryFile(buildSampleFile(extension).subarray(0, -150));

    expect((await file.readMetadata()).tags).toEqual(SAMPLE_CONTENT.tags);
  },
);

test.each([
  ['mp3', 0xff, Buffer.alloc(0)],
  ['wav', 0x00, joinBytes('RIFF', encodeLittleEndian(FILLER_BYTES), 'WAVE')],
])('stops early in a %s file filled with the byte %i', async (extension, fillByte, header) => {
  const file = createMemoryFile(
    joinBytes(header, Buffer.alloc(FILLER_BYTES, fillByte)),
    `track.${extension}`,
  );

  expect((await file.readMetadata()).tags).toBeNull();
  expect(file.usage.totalReadBytes).toBeLessThan(FILLER_BYTES / 10);
});
