import { and, eq, isNull, lt } from 'drizzle-orm';

import type { Session } from '../database';
import { playlists, type Playlist } from '../schema/playlists';

const isNotDeleted = isNull(playlists.deletedAtMs);

export async function listPlaylists(session: Session): Promise<Playlist[]> {
  return session.select().from(playlists).where(isNotDeleted);
}

export async function listPlaylistNames(
  session: Session,
  excludedPlaylistId?: string,
): Promise<string[]> {
  const rows = await listPlaylists(session);
  return rows.filter(({ id }) => id !== excludedPlaylistId).map(({ name }) => name);
}

export async function getPlaylist(session: Session, playlistId: string): Promise<Playlist | null> {
  const query = session
    .select()
    .from(playlists)
    .where(and(eq(playlists.id, playlistId), isNotDeleted));
  return (await query.get()) ?? null;
}

export async function insertPlaylist(session: Session, playlist: Playlist): Promise<void> {
  await session.insert(playlists).values(playlist);
}

export async function updatePlaylist(
  session: Session,
  playlistId: string,
  changes: Partial<Omit<Playlist, 'id'>>,
): Promise<void> {
  await session.update(playlists).set(changes).where(eq(playlists.id, playlistId));
}

/** Cascades to their items. */
export async function purgeDeletedPlaylists(session: Session, beforeMs: number): Promise<void> {
  await session.delete(playlists).where(lt(playlists.deletedAtMs, beforeMs));
}
