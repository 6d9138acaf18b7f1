import { nanoid } from 'nanoid/non-secure';

import { validateName } from '@/core/names';
import { appendItems } from '@/database/playlists/playlistItems';
import {
  insertPlaylist,
  listPlaylistNames,
  purgeDeletedPlaylists,
  updatePlaylist,
} from '@/database/playlists/playlists';
import type { Playlist } from '@/database/schema/playlists';
import type { TrackId } from '@/database/track';

import {
  runPlaylistEdit,
  UNDO_RETENTION_MS,
  type PlaylistDependencies,
  type UndoPlaylistEdit,
} from './playlistEdit';
import { createUniqueName } from './uniqueName';

/** Never replaces a playlist: a name that is in use gets a number. */
export function createPlaylist(
  { database, scheduler }: PlaylistDependencies,
  preferredName: string,
  trackIds: readonly TrackId[] = [],
): Promise<Playlist> {
  const nowMs = scheduler.getTimeMs();

  return database.runTransaction(['playlists'], async (session) => {
    const playlist: Playlist = {
      id: nanoid(),
      name: createUniqueName(preferredName, await listPlaylistNames(session)),
      createdAtMs: nowMs,
      updatedAtMs: nowMs,
      deletedAtMs: null,
    };
    await insertPlaylist(session, playlist);
    await appendItems(session, playlist.id, trackIds);
    return playlist;
  });
}

export function renamePlaylist(
  dependencies: PlaylistDependencies,
  playlistId: string,
  name: string,
): Promise<void> {
  return runPlaylistEdit(dependencies, playlistId, async (session) => {
    const nameError = validateName(name, await listPlaylistNames(session, playlistId));
    if (nameError !== null) {
      throw new Error(`renamePlaylist failed: playlistId=${playlistId}, nameError=${nameError}`);
    }
    await updatePlaylist(session, playlistId, { name: name.trim() });
  });
}

export async function deletePlaylist(
  dependencies: PlaylistDependencies,
  { id, name }: Pick<Playlist, 'id' | 'name'>,
): Promise<UndoPlaylistEdit> {
  await runPlaylistEdit(dependencies, id, async (session, nowMs) => {
    await purgeDeletedPlaylists(session, nowMs - UNDO_RETENTION_MS);
    await updatePlaylist(session, id, { deletedAtMs: nowMs });
  });

  return () =>
    dependencies.database.runTransaction(['playlists'], async (session) => {
      const restoredName = createUniqueName(name, await listPlaylistNames(session, id));
      await updatePlaylist(session, id, { name: restoredName, deletedAtMs: null });
    });
}
