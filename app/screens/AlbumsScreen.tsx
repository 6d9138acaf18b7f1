import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlbumGrid } from '@/components/albums/AlbumGrid';
import { LibraryGate } from '@/components/library/LibraryGate';
import { ListToolbar } from '@/components/library/ListToolbar';
import { RescanControl } from '@/components/library/RescanControl';
import { ScanProgress } from '@/components/library/ScanProgress';
import { SortButton } from '@/components/library/SortButton';
import { TabLayout } from '@/components/navigation/TabLayout';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/contexts/AppNavigationContext';
import { useAlbumIds } from '@/hooks/useAlbums';

export function AlbumsScreen(): ReactElement {
  const { t } = useTranslation();
  const { openTrackSource } = useAppNavigation();
  const albumIds = useAlbumIds();
  const countText = albumIds && t('albums.count', { count: albumIds.length });

  const emptyState = (
    <EmptyState
      icon="album"
      title={t('albums.emptyTitle')}
      message={t('albums.emptyMessage')}
      action={{
        label: t('albums.showTracks'),
        onPress: () => openTrackSource({ type: 'library' }),
      }}
      refreshControl={<RescanControl />}
    />
  );

  return (
    <TabLayout title={t('navigation.albums')}>
      <LibraryGate isEmpty={albumIds?.length === 0} emptyState={emptyState}>
        <ListToolbar leading={<Text variant="secondary">{countText}</Text>}>
          <SortButton settingKey="albumSort" />
        </ListToolbar>
        <ScanProgress />
        {albumIds && <AlbumGrid albumIds={albumIds} />}
      </LibraryGate>
    </TabLayout>
  );
}
