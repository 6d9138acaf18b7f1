import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CollapsibleButton } from '@/components/library/CollapsibleButton';
import { useOverlay } from '@/contexts/OverlayContext';
import type { TrackId } from '@/database/track';

import { AddToPlaylistSheet } from '../playlists/AddToPlaylistSheet';
import { IconButton } from '../ui/IconButton';

interface QueueActionsProps {
  trackIds: readonly TrackId[];
  onClear: () => void;
}

export function QueueActions({ trackIds, onClear }: QueueActionsProps): ReactElement {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();

  const showPicker = (): void =>
    showOverlay((close) => (
      <AddToPlaylistSheet trackSource={{ type: 'selection', trackIds }} onClose={close} />
    ));

  return (
    <>
      <IconButton icon="playlist-add" label={t('queue.addToPlaylist')} onPress={showPicker} />
      <CollapsibleButton
        variant="text"
        icon="delete-sweep"
        label={t('queue.clear')}
        onPress={onClear}
      />
    </>
  );
}
