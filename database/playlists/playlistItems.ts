import { and, between, eq, isNull, lt, sql, type SQL } from 'drizzle-orm';

import type { Session } from '../database';
import { isTrackAvailable } from '../library/tracks';
import { playlistItems, type PlaylistItemId } from '../schema/playlistItems';
import { tracks } from '../schema/tracks';
import {
  insertRows,
  isInList,
  jsonEach,
  jsonObject,
  listObjects,
  listValues,
} from '../sql/jsonQueries';
import type { TrackId } from '../track';

const { id, trackId, position, removedAtMs } = playlistItems;

export interface ItemPosition {
  id: PlaylistItemId;
  /** Of a removed item: the position that it had. */
  position: number;
  removedAtMs: number | null;
}

export function isInPlaylist(playlistId: string): SQL | undefined {
  return and(eq(playlistItems.playlistId, playlistId), isNull(removedAtMs));
}

/** Available tracks only. */
export function listPlaylistTrackIds(session: Session, playlistId: string): Promise<TrackId[]> {
  return listValues(
    session,
    session
      .select({ trackId })
      .from(playlistItems)
      .innerJoin(tracks, eq(tracks.id, trackId))
      .where(and(isInPlaylist(playlistId), isTrackAvailable))
      .orderBy(position),
  );
}

/** Includes the items of unavailable tracks. */
export function listItemIds(session: Session, playlistId: string): Promise<PlaylistItemId[]> {
  return listValues(
    session,
    session.select({ id }).from(playlistItems).where(isInPlaylist(playlistId)).orderBy(position),
  );
}

/** Includes removed items. */
export function listItemPositions(
  session: Session,
  itemIds: readonly PlaylistItemId[],
): Promise<ItemPosition[]> {
  return listObjects(
    session,
    session
      .select(jsonObject({ id, position, removedAtMs }))
      .from(playlistItems)
      .where(isInList(id, itemIds))
      .orderBy(position),
  );
}

export async function appendItems(
  session: Session,
  playlistId: string,
  trackIds: readonly TrackId[],
): Promise<void> {
  const itemCount = await session.$count(playlistItems, isInPlaylist(playlistId));
  await insertRows(
    session,
    playlistItems,
    trackIds.map((value, index) => ({ playlistId, trackId: value, position: itemCount + index })),
  );
}

/** Moves one item, and shifts those that it passes by one position. */
export async function rotatePositions(
  session: Session,
  playlistId: string,
  fromPosition: number,
  toPosition: number,
): Promise<void> {
  const shift = Math.sign(fromPosition - toPosition);
  const isInRange = between(
    position,
    Math.min(fromPosition, toPosition),
    Math.max(fromPosition, toPosition),
  );
  await session
    .update(playlistItems)
    .set({
      position: sql`iif(${position} = ${fromPosition}, ${toPosition}, ${position} + ${shift})`,
    })
    .where(and(isInPlaylist(playlistId), isInRange));
}

/** Numbers `itemIds` from 0 and restores the removed ones among them. Writes changed rows only. */
export async function saveItemOrder(
  session: Session,
  itemIds: readonly PlaylistItemId[],
): Promise<void> {
  await session
    .update(playlistItems)
    .set({ position: sql`list.key`, removedAtMs: null })
    .from(sql`${jsonEach(itemIds)} as list`)
    .where(sql`${id} = list.value and (${position} <> list.key or ${removedAtMs} is not null)`);
}

export async function markItemsRemoved(
  session: Session,
  itemIds: readonly PlaylistItemId[],
  nowMs: number,
): Promise<void> {
  await session.update(playlistItems).set({ removedAtMs: nowMs }).where(isInList(id, itemIds));
}

export async function purgeRemovedItems(session: Session, beforeMs: number): Promise<void> {
  await session.delete(playlistItems).where(lt(removedAtMs, beforeMs));
}

export async function relinkPlaylistItems(
  session: Session,
  relinks: ReadonlyMap<TrackId, TrackId>,
): Promise<void> {
  await session
    .update(playlistItems)
    .set({ trackId: sql`relink.value ->> 1` })
    .from(sql`${jsonEach([...relinks])} as relink`)
    .where(eq(trackId, sql`relink.value ->> 0`));
}
