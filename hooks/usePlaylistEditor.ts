import { startTransition, useOptimistic } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import { applyMove, applyRemoval, type EntryList } from '@/core/playlists/entryList';
import { moveItem, removeItems } from '@/core/playlists/playlistItems';
import { listPlaylistEntries } from '@/database/playlists/playlistTracks';

import type { EntryEditor } from './entryEditor';
import { useListQuery } from './useListQuery';
import { usePlaylistDependencies } from './usePlaylistDependencies';
import { usePlaylist } from './usePlaylists';
import { useSaveAction } from './useSaveAction';
import { useUndoableEdit } from './useUndoableEdit';

/** Returns undefined while loading. An edit that cannot be saved is reverted on screen. */
export function usePlaylistEditor(playlistId: string): EntryEditor | undefined {
  const { t } = useTranslation();
  const { queryClient } = useRuntime();
  const dependencies = usePlaylistDependencies();
  const playlist = usePlaylist(playlistId);
  const save = useSaveAction();
  const saveUndoableEdit = useUndoableEdit();

  const queryKey = ['playlistEntries', playlistId];
  const savedEntries = useListQuery<EntryList>({
    queryKey,
    topics: ['playlists', 'library'],
    read: async (session) => {
      const rows = await listPlaylistEntries(session, playlistId);
      return { entryIds: rows.map((row) => row[0]), trackIds: rows.map((row) => row[1]) };
    },
    getRecordIds: ({ trackIds }) => ({ track: trackIds }),
  });
  const [entries, showEntries] = useOptimistic(savedEntries);
  if (!entries || !playlist) return undefined;

  const runEdit = (editedEntries: EntryList, saveEdit: () => Promise<boolean>): void =>
    startTransition(async () => {
      showEntries(editedEntries);
      // Bridges the time until the query has been read again, in which the old order would show.
      if (await saveEdit()) queryClient.setQueryData(queryKey, editedEntries);
    });

  return {
    entries,
    removeLabel: t('playlists.remove'),
    moveEntry: (move) =>
      runEdit(applyMove(entries, move), () =>
        save('moveItem', () =>
          moveItem(dependencies, playlistId, move.entryId, move.targetEntryId),
        ),
      ),
    removeEntries: (entryIds) =>
      runEdit(applyRemoval(entries, entryIds), () =>
        saveUndoableEdit(
          'removeItems',
          () => removeItems(dependencies, playlistId, entryIds),
          t('playlists.removed', { name: playlist.name }),
        ),
      ),
  };
}
