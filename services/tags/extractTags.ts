import type { IAudioMetadata } from 'music-metadata';

import type { AudioTags, EmbeddedImage } from '../tagReader';

const MAX_YEAR = 9999;
/** The artist field of ID3v2.2, ID3v2.3 and later, Vorbis comments and APE, MP4, RIFF and ASF. */
const ARTIST_TAG_ID_PATTERN = /^(TP1|TPE1|ARTIST|©ART|IART|AUTHOR)$/i;

function cleanText(value: unknown): string | null {
  return (typeof value === 'string' && value.trim()) || null;
}

function cleanInteger(value: unknown, max = Number.MAX_SAFE_INTEGER): number | null {
  const isValid = typeof value === 'number' && Number.isInteger(value) && value > 0 && value <= max;
  return isValid ? value : null;
}

/**
 * `common.artist` holds only the field's first value, and `common.artists` prefers MusicBrainz's
 * separate ARTISTS field, which is not the artist as tagged.
 */
function listArtistValues({ common, native }: IAudioMetadata): unknown[] {
  const valuesByTagType = Object.values(native).map((tags) =>
    tags.filter((tag) => ARTIST_TAG_ID_PATTERN.test(tag.id)).map((tag) => tag.value),
  );
  return valuesByTagType.find((values) => values.includes(common.artist)) ?? common.artists ?? [];
}

export function extractTags(metadata: IAudioMetadata): AudioTags {
  const { common } = metadata;
  return {
    title: cleanText(common.title),
    artists: [...new Set(listArtistValues(metadata).flatMap((value) => cleanText(value) ?? []))],
    album: cleanText(common.album),
    albumArtist: cleanText(common.albumartist),
    trackNumber: cleanInteger(common.track.no),
    discNumber: cleanInteger(common.disk.no),
    year: cleanInteger(common.year, MAX_YEAR),
    isCompilation: common.compilation === true,
    hasArtwork: extractArtwork(metadata) !== null,
  };
}

export function extractDurationMs({ format }: IAudioMetadata): number | null {
  return cleanInteger(Math.round((format.duration ?? 0) * 1000));
}

/** Returns the front cover, else the first picture. */
export function extractArtwork({ common }: IAudioMetadata): EmbeddedImage | null {
  const pictures = common.picture ?? [];
  const picture = pictures.find(({ type }) => type === 'Cover (front)') ?? pictures[0];
  return picture ? { bytes: picture.data, mimeType: picture.format } : null;
}
