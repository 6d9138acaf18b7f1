import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { QueueEntryId } from '@/core/playback/playbackState';
import type { TrackId } from '@/database/track';

import type { EntryEditor } from './entryEditor';
import { usePlaybackState } from './useStores';
import { useUndoSnackbar } from './useUndoSnackbar';

interface QueueEditor extends EntryEditor {
  playIndex: (index: number) => void;
  clearQueue: () => void;
}

export function useQueueEditor(): QueueEditor {
  const { t } = useTranslation();
  const { playback } = useRuntime();
  const offerUndo = useUndoSnackbar();
  const entryIds = usePlaybackState((state) => state.visibleEntryIds);
  const trackIdsByEntry = usePlaybackState((state) => state.trackIdsByEntry);
  const entries = useMemo(
    () => ({ entryIds, trackIds: entryIds.map((entryId) => trackIdsByEntry[entryId] as TrackId) }),
    [entryIds, trackIdsByEntry],
  );

  return {
    entries,
    removeLabel: t('queue.remove'),
    moveEntry: ({ entryId, targetEntryId }) =>
      playback.moveEntry(entryId, entryIds.indexOf(targetEntryId)),
    removeEntries: (removedIds) =>
      offerUndo(t('queue.removed'), playback.removeEntries(removedIds)),
    playIndex: (index) => playback.playEntry(entryIds[index] as QueueEntryId),
    clearQueue: () => offerUndo(t('queue.cleared'), playback.clearQueue()),
  };
}
