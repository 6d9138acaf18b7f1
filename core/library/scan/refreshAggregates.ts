import type { Session } from '@/database/database';
import type { Artist } from '@/database/library/artists';
import { listAlbumArtistIds, replaceAlbumCredits } from '@/database/library/credits';
import type { AggregateKind } from '@/database/scan/aggregateIds';
import {
  assignAlbums,
  listAlbumGroupMembers,
  type AlbumAssignment,
} from '@/database/scan/albumGroups';
import { computeAlbumTotals, replaceAlbums, type AlbumTotals } from '@/database/scan/albumTotals';
import { computeArtistTotals, replaceArtists } from '@/database/scan/artistTotals';
import { refreshDirectoryTotals } from '@/database/scan/directoryTotals';
import type { AlbumRow } from '@/database/schema/albums';
import type { ArtistRow } from '@/database/schema/artists';

import { createAlbumArtistResolver, getAlbumId } from '../albumGrouping';
import { groupValues } from '../multimap';
import { createSortKey, normalizeText } from '../normalizeText';
import { parseCredits } from '../parseCredits';
import type { TimeSlicer } from './timeSlicer';

export type StaleIds = Record<AggregateKind, Set<number>>;

/** Returns the tracks that are in the wrong album, and adds both of their albums to staleAlbumIds. */
async function findAlbumReassignments(
  session: Session,
  albumGroupIds: readonly number[],
  staleAlbumIds: Set<number>,
): Promise<AlbumAssignment[]> {
  const members = await listAlbumGroupMembers(session, albumGroupIds);
  return [...groupValues(members, ({ albumGroupId }) => albumGroupId).values()].flatMap((group) => {
    const resolveAlbumArtist = createAlbumArtistResolver(group);
    return group.flatMap((member) => {
      const resolvedAlbumArtist = resolveAlbumArtist(member);
      if (resolvedAlbumArtist === member.resolvedAlbumArtist) return [];

      const normalizedAlbum = normalizeText(member.album);
      const albumId = getAlbumId(member.albumGroupId, normalizedAlbum, resolvedAlbumArtist);
      staleAlbumIds.add(member.albumId).add(albumId);
      return member.trackIds.map((id) => ({ id, albumId, resolvedAlbumArtist }));
    });
  });
}

function createAlbumRow({
  compilationTrackCount,
  firstArtistIds,
  ...album
}: AlbumTotals): AlbumRow {
  const credits = parseCredits(album.artist);
  return {
    ...album,
    titleKey: createSortKey(normalizeText(album.title)),
    artistKey: album.artist && createSortKey(normalizeText(album.artist)),
    artistId: credits[0]?.artistId ?? null,
    isCompilation:
      compilationTrackCount > 0 ||
      !credits.some(({ artistId }) => firstArtistIds.includes(artistId)),
  };
}

/** Adds the albums' former and current artists to staleArtistIds. */
async function refreshAlbums(
  session: Session,
  albumIds: readonly number[],
  staleArtistIds: Set<number>,
): Promise<void> {
  const albums = await computeAlbumTotals(session, albumIds);
  const credits = albums.flatMap(({ id, artist }) =>
    parseCredits(artist).map((credit) => ({ ...credit, albumId: id })),
  );
  for (const artistId of await listAlbumArtistIds(session, albumIds)) staleArtistIds.add(artistId);
  for (const { artistId } of credits) staleArtistIds.add(artistId);

  await replaceAlbums(session, albumIds, albums.map(createAlbumRow));
  await replaceAlbumCredits(session, albumIds, credits);
}

function createArtistRow(artist: Artist): ArtistRow {
  const searchText = artist.name && normalizeText(artist.name);
  return { ...artist, searchText, nameKey: searchText && createSortKey(searchText) };
}

async function refreshArtists(session: Session, artistIds: readonly number[]): Promise<void> {
  const artists = await computeArtistTotals(session, artistIds);
  await replaceArtists(session, artistIds, artists.map(createArtistRow));
}

/** Recomputes from the available tracks. Album groups determine albums, and albums artists. */
export async function refreshAggregates(
  session: Session,
  slicer: TimeSlicer,
  staleIds: StaleIds,
): Promise<void> {
  await refreshDirectoryTotals(session, [...staleIds.directories]);
  await slicer.forEachChunk([...staleIds.albumGroups], async (ids) => {
    const reassignments = await findAlbumReassignments(session, ids, staleIds.albums);
    await slicer.forEachChunk(reassignments, (chunk) => assignAlbums(session, chunk));
  });
  await slicer.forEachChunk([...staleIds.albums], (ids) =>
    refreshAlbums(session, ids, staleIds.artists),
  );
  await slicer.forEachChunk([...staleIds.artists], (ids) => refreshArtists(session, ids));
}
