import type { IAudioMetadata } from 'music-metadata';

import type { AudioTags, EmbeddedImage } from '../tagReader';

const MAX_YEAR = 9999;
/** The artist field of ID3v2.2, ID3v2.3 and later, Vorbis comments and APE, MP4, RIFF and ASF. */
const ARTIST_TAG_ID_PATTERN = /^(TP1|TPE1|ARTIST|©ART|IART|AUTHOR)$/i;
const ALBUM_ARTIST_TAG_ID_PATTERN = /^(TP2|TPE2|ALBUM ?ARTIST|aART|WM\/AlbumArtist)$/i;

function parseTagText(value: unknown): string | null {
  return (typeof value === 'string' && value.trim()) || null;
}

function parseTagInteger(value: unknown, max = Number.MAX_SAFE_INTEGER): number | null {
  const isValid = typeof value === 'number' && Number.isInteger(value) && value > 0 && value <= max;
  return isValid ? value : null;
}

/**
 * Lists the values of the field that starts with firstValue. `common.artist` holds only that value,
 * and `common.artists` prefers MusicBrainz's separate ARTISTS field, which is not the artist as tagged.
 */
function listFieldValues(
  { native }: IAudioMetadata,
  tagIdPattern: RegExp,
  firstValue: unknown,
): unknown[] | null {
  for (const tags of Object.values(native)) {
    const firstTag = tags.find(({ id, value }) => value === firstValue && tagIdPattern.test(id));
    if (firstTag) return tags.filter(({ id }) => id === firstTag.id).map(({ value }) => value);
  }
  return null;
}

function parseTagNames(values: readonly unknown[] = []): string[] {
  return [...new Set(values.map(parseTagText))].filter((name) => name !== null);
}

export function extractTags(metadata: IAudioMetadata): AudioTags {
  const { common } = metadata;
  const artists = listFieldValues(metadata, ARTIST_TAG_ID_PATTERN, common.artist);
  const albumArtists = listFieldValues(metadata, ALBUM_ARTIST_TAG_ID_PATTERN, common.albumartist);
  return {
    title: parseTagText(common.title),
    artists: parseTagNames(artists ?? common.artists),
    album: parseTagText(common.album),
    albumArtist: parseTagNames(albumArtists ?? [common.albumartist]).join('; ') || null,
    trackNumber: parseTagInteger(common.track.no),
    discNumber: parseTagInteger(common.disk.no),
    year: parseTagInteger(common.year, MAX_YEAR),
    isCompilation: common.compilation === true,
    hasArtwork: extractArtwork(metadata) !== null,
  };
}

export function extractDurationMs({ format }: IAudioMetadata): number | null {
  return parseTagInteger(Math.round((format.duration ?? 0) * 1000));
}

/** Returns the front cover, else the first picture. */
export function extractArtwork({ common }: IAudioMetadata): EmbeddedImage | null {
  const pictures = common.picture ?? [];
  const picture = pictures.find(({ type }) => type === 'Cover (front)') ?? pictures[0];
  return picture ? { bytes: picture.data, mimeType: picture.format } : null;
}
