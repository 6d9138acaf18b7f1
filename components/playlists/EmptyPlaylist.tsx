import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBrowseAction } from './useBrowseAction';
import { useRescanAction } from '../library/useRescanAction';
import { EmptyState } from '../ui/EmptyState';

export function EmptyPlaylist({ unavailableCount }: { unavailableCount: number }): ReactElement {
  const { t } = useTranslation();
  const browseAction = useBrowseAction();
  const rescanAction = useRescanAction();

  return unavailableCount > 0 ? (
    <EmptyState
      icon="music-off"
      title={t('playlists.unavailableCount', { count: unavailableCount })}
      message={t('playlists.unavailableMessage')}
      action={rescanAction}
    />
  ) : (
    <EmptyState
      icon="queue-music"
      title={t('playlists.emptyTitle')}
      message={t('playlists.emptyMessage')}
      action={browseAction}
    />
  );
}
