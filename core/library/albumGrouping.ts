import type { AlbumGroupMember } from '@/database/scan/albumGroups';

import { getArtistId, hashText } from './ids';
import { normalizeText } from './normalizeText';
import { getBaseName, getParentPath, isVolumePath } from './paths';

interface NameCount {
  name: string;
  trackCount: number;
}

const DISC_DIRECTORY_PATTERN = /^(?:cd|dis[ck])[\s._-]*(\d{1,3})(?![\da-z])/i;

/** Returns the number of a directory named like `CD1` or `Disc 2 - Live`, else null. */
export function getDirectoryDiscNumber(directoryPath: string): number | null {
  const match = DISC_DIRECTORY_PATTERN.exec(getBaseName(directoryPath));
  return match === null || isVolumePath(directoryPath) ? null : Number(match[1]);
}

/** Identifies the tracks of one directory with one album title. A disc directory counts as its parent. */
export function getAlbumGroupId(directoryPath: string, normalizedAlbum: string): number {
  const isDisc = getDirectoryDiscNumber(directoryPath) !== null;
  return hashText(`${isDisc ? getParentPath(directoryPath) : directoryPath}\t${normalizedAlbum}`);
}

/** An album is its title and its artist. One by various artists, null, is its directory's own. */
export function getAlbumId(
  albumGroupId: number,
  normalizedAlbum: string,
  albumArtist: string | null,
): number {
  return albumArtist === null
    ? albumGroupId
    : hashText(`${normalizeText(albumArtist)}\n${normalizedAlbum}`);
}

/** Counts tracks by artist id. The smallest spelling stands for the others, whatever the row order. */
function countTracksByArtist(
  members: readonly AlbumGroupMember[],
  field: 'albumArtist' | 'firstArtist',
): Map<number, NameCount> {
  const counts = new Map<number, NameCount>();
  for (const { [field]: name, firstArtistId, trackIds } of members) {
    if (name === null) continue;
    const artistId = field === 'firstArtist' ? firstArtistId : getArtistId(name);
    const count = counts.get(artistId) ?? { name, trackCount: 0 };
    counts.set(artistId, {
      name: name < count.name ? name : count.name,
      trackCount: count.trackCount + trackIds.length,
    });
  }
  return counts;
}

function findCommonest(counts: ReadonlyMap<number, NameCount>): NameCount | undefined {
  let commonest: NameCount | undefined;
  for (const count of counts.values()) {
    commonest ??= count;
    const difference = count.trackCount - commonest.trackCount;
    if (difference > 0 || (difference === 0 && count.name < commonest.name)) commonest = count;
  }
  return commonest;
}

/** Returns the first artist of more than half of the tracks, unless one has the compilation flag. */
function findMajorityArtist(members: readonly AlbumGroupMember[]): string | null {
  if (members.some(({ isCompilation }) => isCompilation)) return null;
  const totalCount = members.reduce((count, { trackIds }) => count + trackIds.length, 0);
  const commonest = findCommonest(countTracksByArtist(members, 'firstArtist'));
  return commonest !== undefined && commonest.trackCount * 2 > totalCount ? commonest.name : null;
}

/**
 * Returns the function that gives each member of one album group its album artist: its own tag, else
 * another member's (preferably one that names its artist), else the majority's artist, else null.
 */
export function createAlbumArtistResolver(
  members: readonly AlbumGroupMember[],
): (member: AlbumGroupMember) => string | null {
  const taggedArtists = countTracksByArtist(members, 'albumArtist');
  const defaultArtist = findCommonest(taggedArtists)?.name ?? findMajorityArtist(members);

  return ({ albumArtist, firstArtistId }) =>
    albumArtist ?? taggedArtists.get(firstArtistId)?.name ?? defaultArtist;
}
