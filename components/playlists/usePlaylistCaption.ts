import { useTranslation } from 'react-i18next';

import { usePlaylistCounts } from '@/hooks/usePlaylists';

/** A playlist whose storage is removed does not read "0 tracks", as if it had been emptied. */
export function usePlaylistCaption(playlistId: string): string | undefined {
  const { t } = useTranslation();
  const counts = usePlaylistCounts(playlistId);
  if (counts === undefined) return undefined;

  return counts.trackCount === 0 && counts.unavailableCount > 0
    ? t('playlists.unavailableCount', { count: counts.unavailableCount })
    : t('common.trackCount', { count: counts.trackCount });
}
