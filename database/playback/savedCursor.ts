import type { Session } from '../database';
import { savedCursor, type SavedCursor } from '../schema/savedCursor';

export async function getSavedCursor(session: Session): Promise<SavedCursor | null> {
  return (await session.select().from(savedCursor).get()) ?? null;
}

export async function saveCursor(session: Session, cursor: SavedCursor): Promise<void> {
  await session
    .insert(savedCursor)
    .values({ ...cursor, id: 1 })
    .onConflictDoUpdate({ target: savedCursor.id, set: cursor });
}
