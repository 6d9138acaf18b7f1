import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArtistList } from '@/components/artists/ArtistList';
import { LibraryGate } from '@/components/library/LibraryGate';
import { ListToolbar } from '@/components/library/ListToolbar';
import { RescanControl } from '@/components/library/RescanControl';
import { ScanProgress } from '@/components/library/ScanProgress';
import { SortButton } from '@/components/library/SortButton';
import { TabLayout } from '@/components/navigation/TabLayout';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { useArtistIds } from '@/hooks/useArtistIds';
import { useSetting } from '@/hooks/useStores';

export function ArtistsScreen(): ReactElement {
  const { t } = useTranslation();
  const [isFiltered, setIsFiltered] = useSetting('showsAlbumArtistsOnly');
  const artistIds = useArtistIds();

  const filterChip = (
    <Chip
      role="checkbox"
      label={t('artists.albumArtistsOnly')}
      isSelected={isFiltered}
      onPress={() => setIsFiltered(!isFiltered)}
    />
  );
  const emptyState = (
    <EmptyState
      icon="person"
      title={t('artists.emptyTitle')}
      message={t('artists.emptyMessage')}
      action={{ label: t('artists.showAll'), onPress: () => setIsFiltered(false) }}
      refreshControl={<RescanControl />}
    />
  );

  return (
    <TabLayout title={t('navigation.artists')}>
      <LibraryGate isEmpty={artistIds?.length === 0} emptyState={isFiltered && emptyState}>
        <ListToolbar leading={filterChip}>
          <SortButton settingKey="artistSort" />
        </ListToolbar>
        <ScanProgress />
        {artistIds && <ArtistList artistIds={artistIds} />}
      </LibraryGate>
    </TabLayout>
  );
}
