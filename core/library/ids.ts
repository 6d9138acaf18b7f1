import type { TrackId } from '@/database/track';

import { normalizeText } from './normalizeText';

const UNKNOWN_ARTIST_ID = 1;

/** MurmurHash3's finalizer: every input bit affects every output bit. */
function mixBits(value: number): number {
  const first = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
  return (second ^ (second >>> 16)) >>> 0;
}

/** Returns 53 bits, the most that a number holds exactly. Stored ids depend on every constant here. */
export function hashText(text: string): number {
  const { imul } = Math;
  let low = 0x811c9dc5;
  let high = text.length;
  for (let index = 0; index < text.length; index += 1) {
    low = imul(low ^ text.charCodeAt(index), 0x9e3779b1);
    high = imul(high ^ low ^ (low >>> 15), 0x27d4eb2f);
    low ^= high >>> 13;
  }
  return (mixBits(high ^ mixBits(low)) >>> 11) * 2 ** 32 + mixBits(low);
}

export function getTrackId(path: string): TrackId {
  return hashText(path);
}

export function getDirectoryId(directoryPath: string): number {
  return hashText(directoryPath);
}

/** Spellings that normalize alike are one artist. null is the unknown artist. */
export function getArtistId(name: string | null): number {
  return name === null ? UNKNOWN_ARTIST_ID : hashText(normalizeText(name));
}
