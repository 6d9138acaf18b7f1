import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '@/contexts/OverlayContext';
import type { TrackId } from '@/database/track';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { AddToPlaylistSheet } from '../playlists/AddToPlaylistSheet';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

interface QueueActionsProps {
  trackIds: readonly TrackId[];
  onClear: () => void;
}

export function QueueActions({ trackIds, onClear }: QueueActionsProps): ReactElement {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();
  const isNarrow = useIsNarrow();

  const showPicker = (): void =>
    showOverlay((close) => (
      <AddToPlaylistSheet trackSource={{ type: 'selection', trackIds }} onClose={close} />
    ));

  return (
    <>
      <IconButton icon="playlist-add" label={t('queue.addToPlaylist')} onPress={showPicker} />
      {isNarrow ? (
        <IconButton icon="delete-sweep" label={t('queue.clear')} onPress={onClear} />
      ) : (
        <Button variant="text" label={t('queue.clear')} onPress={onClear} />
      )}
    </>
  );
}
