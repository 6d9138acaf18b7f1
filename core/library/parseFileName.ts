import type { AudioFormat } from '@/database/track';

import { splitFileName } from './paths';

interface ParsedFileName {
  title: string;
  artist: string | null;
  trackNumber: number | null;
  discNumber: number | null;
}

const NUMBER_PREFIX_PATTERN = /^(\d{1,3})[\s._\-–—]+/;
/** `1-03 Intro`, but not the date in `12-25-2020`. */
const DISC_PREFIX_PATTERN = /^(\d{1,2})-(\d{2})(?!-\d)(?:[\s._\-–—]+|$)/;
/** Zero-padded, followed by `. `, or the N of `N - Artist - Title`. */
const UNAMBIGUOUS_PREFIX_PATTERN = /^(?:0\d|\d+\. |\d+ [-–—] .+ [-–—] )/;
const ARTIST_SEPARATOR_PATTERN = / [-–—] /;
const ARTIST_SEPARATOR_LENGTH = 3;

const FORMATS_BY_EXTENSION: ReadonlyMap<string, AudioFormat> = new Map([
  ['mp3', 'mp3'],
  ['flac', 'flac'],
  ['aac', 'aac'],
  ['m4a', 'm4a'],
  ['m4b', 'm4a'],
  ['wav', 'wav'],
  ['ogg', 'ogg'],
  ['oga', 'ogg'],
  ['opus', 'opus'],
]);

export function getAudioFormat(fileName: string): AudioFormat {
  return FORMATS_BY_EXTENSION.get(splitFileName(fileName).extension) ?? 'other';
}

/** Removes the extension. In a name without spaces, underscores are spaces. */
function getSpacedName(fileName: string): string {
  const { stem } = splitFileName(fileName);
  return (stem.includes(' ') ? stem : stem.replace(/_+/g, ' ')).trim();
}

export function getLeadingNumber(fileName: string): number | null {
  const match = NUMBER_PREFIX_PATTERN.exec(getSpacedName(fileName));
  return match && Number(match[1]);
}

/**
 * Whether at least half of a directory's files start with a number, unless several do and all with
 * the same one, which is then part of a name: `40 Winks`. Takes each file's getLeadingNumber.
 */
export function isDirectoryNumbered(leadingNumbers: readonly (number | null)[]): boolean {
  const numbers = leadingNumbers.filter((number) => number !== null);
  const isNumberShared = numbers.length > 1 && numbers.every((number) => number === numbers[0]);
  return numbers.length * 2 >= leadingNumbers.length && !isNumberShared;
}

/** Whether fileName starts with a track number, as opposed to a number that is part of a name. */
export function hasNumberPrefix(fileName: string, isInNumberedDirectory: boolean): boolean {
  const name = getSpacedName(fileName);
  return (
    NUMBER_PREFIX_PATTERN.test(name) &&
    (isInNumberedDirectory ||
      UNAMBIGUOUS_PREFIX_PATTERN.test(name) ||
      DISC_PREFIX_PATTERN.test(name))
  );
}

function parseNumberPrefix(
  name: string,
): { length: number; trackNumber: number; discNumber?: number } | null {
  const discMatch = DISC_PREFIX_PATTERN.exec(name);
  if (discMatch !== null) {
    const [{ length }, discNumber, trackNumber] = discMatch;
    return { length, trackNumber: Number(trackNumber), discNumber: Number(discNumber) };
  }
  const match = NUMBER_PREFIX_PATTERN.exec(name);
  return match && { length: match[0].length, trackNumber: Number(match[1]) };
}

/** `stripsNumberPrefix` is the file's hasNumberPrefix. The title is never empty. */
export function parseFileName(fileName: string, stripsNumberPrefix: boolean): ParsedFileName {
  const name = getSpacedName(fileName);
  const prefix = stripsNumberPrefix ? parseNumberPrefix(name) : null;
  const text = name.slice(prefix?.length) || name;
  const separatorIndex = text.search(ARTIST_SEPARATOR_PATTERN);
  const hasArtist = separatorIndex > 0;
  const title = hasArtist ? text.slice(separatorIndex + ARTIST_SEPARATOR_LENGTH).trim() : text;

  return {
    title: title || fileName,
    artist: hasArtist ? text.slice(0, separatorIndex).trim() : null,
    trackNumber: prefix?.trackNumber ?? null,
    discNumber: prefix?.discNumber ?? null,
  };
}
