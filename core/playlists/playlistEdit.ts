import type { Database, Session } from '@/database/database';
import { getPlaylist, updatePlaylist } from '@/database/playlists/playlists';
import type { Scheduler } from '@/services/scheduler';

export interface PlaylistDependencies {
  database: Database;
  scheduler: Scheduler;
}

export type UndoPlaylistEdit = () => Promise<void>;

/** How long removed items and deleted playlists stay in their tables for Undo. */
export const UNDO_RETENTION_MS = 24 * 60 * 60 * 1000;

/** Runs `edit` as one transaction. Rejects, with nothing changed, when it cannot be saved. */
export function runPlaylistEdit<Result>(
  { database, scheduler }: PlaylistDependencies,
  playlistId: string,
  edit: (session: Session, nowMs: number) => Promise<Result>,
): Promise<Result> {
  const nowMs = scheduler.getTimeMs();

  return database.runTransaction(['playlists'], async (session) => {
    if ((await getPlaylist(session, playlistId)) === null) {
      throw new Error(`runPlaylistEdit failed: no playlist has playlistId=${playlistId}`);
    }
    await updatePlaylist(session, playlistId, { updatedAtMs: nowMs });
    return edit(session, nowMs);
  });
}
