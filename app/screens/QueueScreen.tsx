import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailLayout } from '@/components/navigation/DetailLayout';
import { useBrowseAction } from '@/components/playlists/useBrowseAction';
import { QueueActions } from '@/components/queue/QueueActions';
import { QueueSummary } from '@/components/queue/QueueSummary';
import { createRemoveAction } from '@/components/reorder/createRemoveAction';
import { ReorderableTrackList } from '@/components/reorder/ReorderableTrackList';
import { SelectionBar } from '@/components/tracks/SelectionBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { useQueueEditor } from '@/hooks/useQueueEditor';
import { usePlaybackState } from '@/hooks/useStores';
import { useTrackList } from '@/hooks/useTrackList';

export function QueueScreen(): ReactElement {
  const { t } = useTranslation();
  const browseAction = useBrowseAction();
  const currentEntryId = usePlaybackState((state) => state.currentEntryId);
  const editor = useQueueEditor();
  const { entryIds, trackIds } = editor.entries;
  const trackList = useTrackList({
    origin: null,
    trackIds,
    entryKeys: entryIds,
    onPlay: editor.playIndex,
  });
  const removeAction = createRemoveAction(editor, trackList.selectedKeys);

  if (entryIds.length === 0) {
    return (
      <DetailLayout title={t('queue.title')}>
        <EmptyState
          icon="queue-music"
          title={t('queue.emptyTitle')}
          message={t('queue.emptyMessage')}
          action={browseAction}
        />
      </DetailLayout>
    );
  }

  return (
    <DetailLayout
      title={t('queue.title')}
      actions={<QueueActions trackIds={trackIds} onClear={editor.clearQueue} />}
      header={
        trackList.isSelecting && (
          <SelectionBar trackList={trackList} extraActions={[removeAction]} />
        )
      }
    >
      <QueueSummary />
      <ReorderableTrackList editor={editor} trackList={trackList} currentEntryId={currentEntryId} />
    </DetailLayout>
  );
}
