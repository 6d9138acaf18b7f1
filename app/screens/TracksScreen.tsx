import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LibraryGate } from '@/components/library/LibraryGate';
import { ListToolbar } from '@/components/library/ListToolbar';
import { RescanControl } from '@/components/library/RescanControl';
import { ScanProgress } from '@/components/library/ScanProgress';
import { SortButton } from '@/components/library/SortButton';
import { TabLayout } from '@/components/navigation/TabLayout';
import { PlayButtons } from '@/components/tracks/PlayButtons';
import { SelectionBar } from '@/components/tracks/SelectionBar';
import { TrackList } from '@/components/tracks/TrackList';
import type { BrowsableTrackSource } from '@/core/library/trackSource';
import { useScrollLabel } from '@/hooks/useScrollLabel';
import { useSetting } from '@/hooks/useStores';
import { usePrefetchTrackOrder, useTrackIds } from '@/hooks/useTrackIds';
import { useTrackList } from '@/hooks/useTrackList';

const LIBRARY_SOURCE: BrowsableTrackSource = { type: 'library' };

export function TracksScreen(): ReactElement {
  const { t } = useTranslation();
  const [sortOrder] = useSetting('trackSort');
  const trackIds = useTrackIds(LIBRARY_SOURCE);
  const trackList = useTrackList({ origin: LIBRARY_SOURCE, trackIds });
  const prefetchOrder = usePrefetchTrackOrder();
  const getScrollLabel = useScrollLabel('track', sortOrder.field);

  return (
    <TabLayout
      title={t('navigation.tracks')}
      header={trackList.isSelecting && <SelectionBar trackList={trackList} />}
    >
      <LibraryGate isEmpty={trackIds?.length === 0}>
        <ListToolbar leading={<PlayButtons trackSource={LIBRARY_SOURCE} isCollapsible />}>
          <SortButton settingKey="trackSort" prefetchOrder={prefetchOrder} />
        </ListToolbar>
        <ScanProgress />
        {trackIds && (
          <TrackList
            trackList={trackList}
            getScrollLabel={getScrollLabel}
            resetKey={sortOrder}
            refreshControl={<RescanControl />}
          />
        )}
      </LibraryGate>
    </TabLayout>
  );
}
