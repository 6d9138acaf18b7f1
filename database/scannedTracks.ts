import { and, ne } from 'drizzle-orm';

import { replaceGuestCredits } from './credits';
import type { Session } from './database';
import { insertRows, isInList, jsonObject, listObjects, updateRows } from './jsonQueries';
import type { GuestCredit } from './schema/guestCredits';
import { tracks, type TrackRow } from './schema/tracks';
import type { FileStatus, TrackId } from './track';
import { listTrackIdsWhere } from './tracks';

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

function saveGuestCredits(
  session: Session,
  rows: readonly (NewTrack | ReadTrack)[],
): Promise<void> {
  const credits = rows.flatMap(({ id, guestCredits }) =>
    guestCredits.map((credit, position) => ({ ...credit, trackId: id, position })),
  );
  return replaceGuestCredits(
    session,
    rows.map(({ id }) => id),
    credits,
  );
}

export async function insertTracks(session: Session, rows: readonly NewTrack[]): Promise<void> {
  await insertRows(session, tracks, rows);
  await saveGuestCredits(session, rows);
}

export async function updateReadTracks(
  session: Session,
  rows: readonly ReadTrack[],
): Promise<void> {
  await updateRows(session, tracks, rows);
  await saveGuestCredits(session, rows);
  await setFileStatus(
    session,
    rows.map(({ id }) => id),
    'present',
  );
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
): Promise<(FileVersion & Pick<TrackRow, 'fileStatus'>)[]> {
  const { id, modifiedAtMs, sizeBytes, hasNumberPrefix, fileStatus } = tracks;
  return listObjects(
    session,
    session
      .select(jsonObject({ id, modifiedAtMs, sizeBytes, hasNumberPrefix, fileStatus }))
      .from(tracks)
      .where(isInList(id, trackIds)),
  );
}

/** Lists the directories' own tracks whose files the last scan listed. */
export function listIndexedTrackIds(
  session: Session,
  directoryIds: readonly number[],
): Promise<TrackId[]> {
  return listTrackIdsWhere(
    session,
    and(isInList(tracks.directoryId, directoryIds), ne(tracks.fileStatus, 'missing')),
  );
}

/** Lists the directories' own tracks, unavailable ones included. */
export function listStoredTrackIds(
  session: Session,
  directoryIds: readonly number[],
): Promise<TrackId[]> {
  return listTrackIdsWhere(session, isInList(tracks.directoryId, directoryIds));
}
