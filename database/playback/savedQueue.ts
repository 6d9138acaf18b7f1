import type { Session } from '../database';
import { getSavedCursor, saveCursor } from './savedCursor';
import { savedQueue, type SavedQueue } from '../schema/savedQueue';
import type { TrackId } from '../track';

export async function getSavedQueue(session: Session): Promise<SavedQueue | null> {
  return (await session.select().from(savedQueue).get()) ?? null;
}

export async function saveQueue(session: Session, queue: SavedQueue): Promise<void> {
  // An upsert would serialize and bind each array twice.
  await session.delete(savedQueue);
  await session.insert(savedQueue).values({ ...queue, id: 1 });
}

/** `relinks` maps the id of each moved track to its new id. */
export async function relinkSavedQueue(
  session: Session,
  relinks: ReadonlyMap<TrackId, TrackId>,
): Promise<void> {
  const queue = await getSavedQueue(session);
  if (!queue?.trackIdsByEntry.some((trackId) => relinks.has(trackId))) return;
  const trackIdsByEntry = queue.trackIdsByEntry.map((trackId) => relinks.get(trackId) ?? trackId);
  await session.update(savedQueue).set({ trackIdsByEntry });

  const cursor = await getSavedCursor(session);
  if (cursor === null || cursor.entryId === null) return;
  await saveCursor(session, { ...cursor, trackId: trackIdsByEntry[cursor.entryId] ?? null });
}
