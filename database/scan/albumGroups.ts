import { and, sql } from 'drizzle-orm';

import type { Session } from '../database';
import { isTrackAvailable } from '../library/tracks';
import { tracks, type TrackRow } from '../schema/tracks';
import { isInList, jsonObject, listObjects, updateRows } from '../sql/jsonQueries';
import type { TrackId } from '../track';

export type AlbumAssignment = Pick<TrackRow, 'id' | 'albumId' | 'resolvedAlbumArtist'>;

/** The available tracks of an album group that agree in everything on which their album depends. */
export interface AlbumGroupMember extends Pick<
  TrackRow,
  'albumArtist' | 'firstArtist' | 'firstArtistId' | 'isCompilation' | 'resolvedAlbumArtist'
> {
  albumGroupId: number;
  albumId: number;
  album: string;
  trackIds: TrackId[];
}

export function listAlbumGroupMembers(
  session: Session,
  albumGroupIds: readonly number[],
): Promise<AlbumGroupMember[]> {
  const { albumArtist, firstArtist, firstArtistId, isCompilation, resolvedAlbumArtist } = tracks;
  const groupFields = {
    albumGroupId: sql<number>`${tracks.albumGroupId}`,
    albumId: sql<number>`${tracks.albumId}`,
    albumArtist,
    firstArtist,
    firstArtistId,
    isCompilation,
    resolvedAlbumArtist,
  };
  const album = sql<string>`min(${tracks.album})`;
  const trackIds = sql<TrackId[]>`json_group_array(${tracks.id})`;
  return listObjects(
    session,
    session
      .select(jsonObject({ ...groupFields, album, trackIds }))
      .from(tracks)
      .where(and(isInList(tracks.albumGroupId, albumGroupIds), isTrackAvailable))
      .groupBy(...Object.values(groupFields)),
  );
}

export function assignAlbums(
  session: Session,
  assignments: readonly AlbumAssignment[],
): Promise<void> {
  return updateRows(session, tracks, assignments);
}
