import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LibraryGate } from '@/components/library/LibraryGate';
import { ScanProgress } from '@/components/library/ScanProgress';
import { TabLayout } from '@/components/navigation/TabLayout';
import { PlaylistGrid } from '@/components/playlists/PlaylistGrid';
import { usePlaylists } from '@/hooks/usePlaylists';

export function PlaylistsScreen(): ReactElement {
  const { t } = useTranslation();
  const playlists = usePlaylists();

  return (
    <TabLayout title={t('navigation.playlists')}>
      <LibraryGate>
        <ScanProgress />
        {playlists && <PlaylistGrid playlists={playlists} />}
      </LibraryGate>
    </TabLayout>
  );
}
