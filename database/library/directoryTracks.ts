import { and, eq } from 'drizzle-orm';

import type { SortOrder } from '@/constants/sortOrders';

import { ALBUM_TRACK_ORDER } from './albums';
import type { Session } from '../database';
import { getDirectoryOrder, hasTracks, isInSubtree } from './directories';
import { isTrackAvailable } from './tracks';
import { directories } from '../schema/directories';
import { tracks } from '../schema/tracks';
import {
  jsonArray,
  jsonObject,
  listObjects,
  listValues,
  type ColumnQuery,
} from '../sql/jsonQueries';
import { applyDirection } from '../sql/sortedIds';
import type { TrackId } from '../track';

export interface DirectoryNode {
  id: number;
  parentId: number | null;
  /** The directory's own available tracks. */
  trackIds: TrackId[];
}

const SORT_COLUMNS = {
  fileName: [tracks.fileNameKey],
  title: [tracks.titleKey, tracks.fileNameKey],
  trackNumber: ALBUM_TRACK_ORDER,
  dateAdded: [tracks.addedAtMs, tracks.fileNameKey],
};

function selectOwnTrackIds(
  session: Session,
  directoryId: number | typeof directories.id,
  { field, direction }: SortOrder<'directorySort'>,
): ColumnQuery<TrackId> {
  return session
    .select({ id: tracks.id })
    .from(tracks)
    .where(and(eq(tracks.directoryId, directoryId), isTrackAvailable))
    .orderBy(...applyDirection([...SORT_COLUMNS[field], tracks.id], direction));
}

/** Lists the available tracks of the directory itself, without those of its subdirectories. */
export function listOwnTrackIds(
  session: Session,
  directoryId: number,
  sortOrder: SortOrder<'directorySort'>,
): Promise<TrackId[]> {
  return listValues(session, selectOwnTrackIds(session, directoryId, sortOrder));
}

/** Lists the directory and its descendants. Siblings, and the tracks of each, are in sortOrder. */
export function listSubtreeNodes(
  session: Session,
  directoryPath: string,
  sortOrder: SortOrder<'directorySort'>,
): Promise<DirectoryNode[]> {
  const { id, parentId } = directories;
  const trackIds = jsonArray(selectOwnTrackIds(session, id, sortOrder));
  return listObjects(
    session,
    session
      .select(jsonObject({ id, parentId, trackIds }))
      .from(directories)
      .where(and(isInSubtree(directoryPath), hasTracks))
      .orderBy(...getDirectoryOrder(sortOrder)),
  );
}
