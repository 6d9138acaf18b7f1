import {
  appendItems,
  listItemIds,
  listItemPositions,
  markItemsRemoved,
  purgeRemovedItems,
  rotatePositions,
  saveItemOrder,
  type ItemPosition,
} from '@/database/playlists/playlistItems';
import type { PlaylistItemId } from '@/database/schema/playlistItems';
import type { TrackId } from '@/database/track';

import {
  runPlaylistEdit,
  UNDO_RETENTION_MS,
  type PlaylistDependencies,
  type UndoPlaylistEdit,
} from './playlistEdit';

export function addTracks(
  dependencies: PlaylistDependencies,
  playlistId: string,
  trackIds: readonly TrackId[],
): Promise<void> {
  return runPlaylistEdit(dependencies, playlistId, (session) =>
    appendItems(session, playlistId, trackIds),
  );
}

/** What "Skip" adds when some of `trackIds` are in the playlist already. */
export function omitDuplicates(
  trackIds: readonly TrackId[],
  playlistTrackIds: readonly TrackId[],
): TrackId[] {
  const existingTrackIds = new Set(playlistTrackIds);
  return trackIds.filter((trackId) => !existingTrackIds.has(trackId));
}

/**
 * Gives an item the position of the target item. Unlike an index on screen, an id stays valid when
 * a scan hides or reveals items before the transaction starts.
 */
export function moveItem(
  dependencies: PlaylistDependencies,
  playlistId: string,
  itemId: PlaylistItemId,
  targetItemId: PlaylistItemId,
): Promise<void> {
  return runPlaylistEdit(dependencies, playlistId, async (session) => {
    const items = await listItemPositions(session, [itemId, targetItemId]);
    const source = items.find((item) => item.id === itemId && item.removedAtMs === null);
    const target = items.find((item) => item.id === targetItemId && item.removedAtMs === null);
    if (source && target) {
      await rotatePositions(session, playlistId, source.position, target.position);
    }
  });
}

/** `removedItems` are in position order. Those past the end of `itemIds` are appended. */
function reinsertItems(
  itemIds: readonly PlaylistItemId[],
  removedItems: readonly ItemPosition[],
): PlaylistItemId[] {
  let startIndex = 0;
  const leadingIds = removedItems.flatMap(({ id, position }, insertedCount) => {
    const precedingIds = itemIds.slice(startIndex, Math.max(position - insertedCount, 0));
    startIndex += precedingIds.length;
    return [...precedingIds, id];
  });
  return leadingIds.concat(itemIds.slice(startIndex));
}

export async function removeItems(
  dependencies: PlaylistDependencies,
  playlistId: string,
  itemIds: readonly PlaylistItemId[],
): Promise<UndoPlaylistEdit> {
  await runPlaylistEdit(dependencies, playlistId, async (session, nowMs) => {
    await purgeRemovedItems(session, nowMs - UNDO_RETENTION_MS);
    await markItemsRemoved(session, itemIds, nowMs);
    await saveItemOrder(session, await listItemIds(session, playlistId));
  });

  return () =>
    runPlaylistEdit(dependencies, playlistId, async (session) => {
      const items = await listItemPositions(session, itemIds);
      const removedItems = items.filter((item) => item.removedAtMs !== null);
      const remainingIds = await listItemIds(session, playlistId);
      await saveItemOrder(session, reinsertItems(remainingIds, removedItems));
    });
}
