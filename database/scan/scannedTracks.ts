import { and, eq, ne, sql } from 'drizzle-orm';

import type { Session } from '../database';
import { deleteGuestCredits, insertGuestCredits } from '../library/credits';
import { listTrackIdsWhere } from '../library/tracks';
import type { GuestCredit } from '../schema/guestCredits';
import { reversibleRelinks } from '../schema/reversibleRelinks';
import { tracks, type TrackRow } from '../schema/tracks';
import { insertRows, isInList, jsonObject, listObjects, updateRows } from '../sql/jsonQueries';
import type { FileStatus, TrackId } from '../track';

/** What a track's tags and path determine. */
export type TrackDescription = Pick<
  TrackRow,
  | 'title'
  | 'titleKey'
  | 'artist'
  | 'artistKey'
  | 'artistSource'
  | 'firstArtist'
  | 'firstArtistId'
  | 'album'
  | 'albumArtist'
  | 'albumGroupId'
  | 'albumId'
  | 'resolvedAlbumArtist'
  | 'isCompilation'
  | 'trackNumber'
  | 'discNumber'
  | 'year'
  | 'hasArtwork'
  | 'searchText'
> & { guestCredits: readonly Pick<GuestCredit, 'artistId' | 'name'>[] };

export type NewTrack = typeof tracks.$inferInsert & TrackDescription;

export type ReadTrack = TrackDescription &
  Pick<TrackRow, 'id' | 'durationMs' | 'sizeBytes' | 'isTagReadPending'>;

/** What a scan compares to decide whether a file has to be read again. */
export type FileVersion = Pick<TrackRow, 'id' | 'modifiedAtMs' | 'sizeBytes' | 'hasNumberPrefix'>;

export interface StoredFile extends FileVersion, Pick<TrackRow, 'fileStatus'> {
  /** Set for the source of a reversible relink. */
  relinkTargetId: TrackId | null;
}

function listGuestCredits(rows: readonly (NewTrack | ReadTrack)[]): GuestCredit[] {
  return rows.flatMap(({ id, guestCredits }) =>
    guestCredits.map((credit, position) => ({ ...credit, trackId: id, position })),
  );
}

export async function insertTracks(session: Session, rows: readonly NewTrack[]): Promise<void> {
  await insertRows(session, tracks, rows);
  await insertGuestCredits(session, listGuestCredits(rows));
}

export async function deleteTracks(session: Session, trackIds: readonly TrackId[]): Promise<void> {
  await deleteGuestCredits(session, trackIds);
  await session.delete(tracks).where(isInList(tracks.id, trackIds));
}

export async function updateReadTracks(
  session: Session,
  rows: readonly ReadTrack[],
): Promise<void> {
  const trackIds = rows.map(({ id }) => id);
  await updateRows(session, tracks, rows);
  await setFileStatus(session, trackIds, 'present');
  await deleteGuestCredits(session, trackIds);
  await insertGuestCredits(session, listGuestCredits(rows));
}

/** The tracks keep their description until their tags have been read again. */
export function updateChangedFiles(
  session: Session,
  files: readonly (FileVersion & Pick<TrackRow, 'durationMs'>)[],
): Promise<void> {
  const rows = files.map(({ id, modifiedAtMs, sizeBytes, durationMs, hasNumberPrefix }) => ({
    id,
    modifiedAtMs,
    sizeBytes,
    durationMs,
    hasNumberPrefix,
    isTagReadPending: true,
  }));
  return updateRows(session, tracks, rows);
}

/** Skips the rows that already have fileStatus, since assigning it rewrites most indexes. */
export async function setFileStatus(
  session: Session,
  trackIds: readonly TrackId[],
  fileStatus: FileStatus,
): Promise<void> {
  await session
    .update(tracks)
    .set({ fileStatus })
    .where(and(isInList(tracks.id, trackIds), ne(tracks.fileStatus, fileStatus)));
}

export async function setTracksExcluded(
  session: Session,
  trackIds: readonly TrackId[],
  isExcluded: boolean,
): Promise<void> {
  await session.update(tracks).set({ isExcluded }).where(isInList(tracks.id, trackIds));
}

export function listStoredFiles(
  session: Session,
  trackIds: readonly TrackId[],
): Promise<StoredFile[]> {
  const { id, modifiedAtMs, sizeBytes, hasNumberPrefix, fileStatus } = tracks;
  const relinkTargetId = sql<TrackId | null>`${reversibleRelinks.targetId}`;
  return listObjects(
    session,
    session
      .select(
        jsonObject({ id, modifiedAtMs, sizeBytes, hasNumberPrefix, fileStatus, relinkTargetId }),
      )
      .from(tracks)
      .leftJoin(reversibleRelinks, eq(reversibleRelinks.sourceId, id))
      .where(isInList(id, trackIds)),
  );
}

/** Lists the directories' own tracks, unavailable ones included. */
export function listStoredTrackIds(
  session: Session,
  directoryIds: readonly number[],
): Promise<TrackId[]> {
  return listTrackIdsWhere(session, isInList(tracks.directoryId, directoryIds));
}
