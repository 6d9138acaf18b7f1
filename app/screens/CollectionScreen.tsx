import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconArtwork } from '@/components/artwork/IconArtwork';
import { DETAIL_ARTWORK_SIZE } from '@/components/library/DetailHeader';
import { SourceLayout } from '@/components/library/SourceLayout';
import { COLLECTION_ICONS } from '@/components/playlists/collectionIcons';
import { SummaryHeader } from '@/components/playlists/SummaryHeader';
import { useBrowseAction } from '@/components/playlists/useBrowseAction';
import { TrackList } from '@/components/tracks/TrackList';
import { TrackSourceSheet } from '@/components/tracks/TrackSourceSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { RADIUS } from '@/constants/tokens';
import { useTrackIds } from '@/hooks/useTrackIds';
import { useTrackList } from '@/hooks/useTrackList';

import type { ScreenProps } from '../navigation/routes';

export function CollectionScreen({ route }: ScreenProps<'Collection'>): ReactElement {
  const { t } = useTranslation();
  const browseAction = useBrowseAction();
  const { collectionId } = route.params;
  const trackSource = { type: 'collection', collectionId } as const;
  const trackIds = useTrackIds(trackSource);
  const trackList = useTrackList({ origin: trackSource, trackIds });
  const title = t(`collections.${collectionId}.title`);
  const icon = COLLECTION_ICONS[collectionId];

  if (trackIds?.length === 0) {
    return (
      <SourceLayout title={title} trackList={trackList}>
        <EmptyState
          icon={icon}
          title={t(`collections.${collectionId}.emptyTitle`)}
          message={t(`collections.${collectionId}.emptyMessage`)}
          action={browseAction}
        />
      </SourceLayout>
    );
  }

  const header = (
    <SummaryHeader
      trackSource={trackSource}
      trackCount={trackList.trackIds.length}
      title={title}
      artwork={<IconArtwork icon={icon} size={DETAIL_ARTWORK_SIZE} radius={RADIUS.card} />}
    />
  );
  return (
    <SourceLayout
      title={title}
      hasDetailHeader
      trackList={trackList}

      renderMenu={(close) => (
        <TrackSourceSheet trackSource={trackSource} title={title} onClose={close} />
      )}
    >
      {trackIds && <TrackList trackList={trackList} header={header} />}
    </SourceLayout>
  );
}
