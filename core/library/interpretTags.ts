import type { TrackDescription } from '@/database/scan/scannedTracks';
import type { ArtistSource } from '@/database/track';
import type { AudioTags } from '@/services/tagReader';

import { getAlbumGroupId, getAlbumId, getDirectoryDiscNumber } from './albumGrouping';
import { getArtistId } from './ids';
import { createSortKey, normalizeText } from './normalizeText';
import { parseCredits } from './parseCredits';
import { parseFileName } from './parseFileName';
import { getBaseName, isVolumePath } from './paths';
import { sanitizeText } from './sanitizeText';

export interface TrackLocation {
  directoryPath: string;
  fileName: string;
  hasNumberPrefix: boolean;
}

export const EMPTY_TAGS: AudioTags = {
  title: null,
  artists: [],
  album: null,
  albumArtist: null,
  trackNumber: null,
  discNumber: null,
  year: null,
  isCompilation: false,
  hasArtwork: false,
};

function getArtistSource(taggedArtist: string | null, parsedArtist: string | null): ArtistSource {
  if (taggedArtist !== null) return 'tag';
  return parsedArtist === null ? 'unknown' : 'parsed';
}

/**
 * Derives what the library shows, sorts and searches from a file's tags, filling what they lack from
 * its path. `fileTags` is null until they have been read, and when they cannot be parsed.
 */
export function interpretTags(
  { directoryPath, fileName, hasNumberPrefix }: TrackLocation,
  fileTags: AudioTags | null,
): TrackDescription {
  const tags = fileTags ?? EMPTY_TAGS;
  const parsedName = parseFileName(fileName, hasNumberPrefix);
  const title = sanitizeText(tags.title) ?? parsedName.title;
  const taggedArtist = sanitizeText(tags.artists.join('; '));
  const artist = taggedArtist ?? parsedName.artist;
  const album = sanitizeText(tags.album);
  const albumArtist = sanitizeText(tags.albumArtist);

  const credits = parseCredits(artist);
  const firstArtist = credits[0]?.name ?? null;
  const normalizedTitle = normalizeText(title);
  const normalizedArtist = normalizeText(artist ?? '');
  const normalizedAlbum = normalizeText(album ?? '');
  const directoryName = isVolumePath(directoryPath) ? '' : getBaseName(directoryPath);

  // The album of this track alone. Regrouping rewrites the row only where its group disagrees.
  const albumGroupId = album === null ? null : getAlbumGroupId(directoryPath, normalizedAlbum);
  const resolvedAlbumArtist = albumArtist ?? (tags.isCompilation ? null : firstArtist);

  return {
    title,
    titleKey: createSortKey(normalizedTitle),
    artist,
    artistKey: artist === null ? null : createSortKey(normalizedArtist),
    artistSource: getArtistSource(taggedArtist, parsedName.artist),
    firstArtist,
    firstArtistId: credits[0]?.artistId ?? getArtistId(null),
    guestCredits: credits.slice(1),
    album,
    albumArtist,
    albumGroupId,
    albumId:
      albumGroupId === null ? null : getAlbumId(albumGroupId, normalizedAlbum, resolvedAlbumArtist),
    resolvedAlbumArtist: album && resolvedAlbumArtist,
    isCompilation: tags.isCompilation,
    trackNumber: tags.trackNumber ?? parsedName.trackNumber,
    discNumber: tags.discNumber ?? getDirectoryDiscNumber(directoryPath) ?? parsedName.discNumber,
    year: tags.year,
    hasArtwork: tags.hasArtwork,
    searchText: `${normalizedTitle} ${normalizedArtist} ${normalizedAlbum} ${normalizeText(fileName)} ${normalizeText(directoryName)}`,
  };
}
