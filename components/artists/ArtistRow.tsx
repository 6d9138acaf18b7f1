import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/components/library/joinDetails';
import { LoadingRow } from '@/components/list/LoadingRow';
import { RowMenuButton } from '@/components/list/RowMenuButton';
import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/contexts/AppNavigationContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useRecord } from '@/hooks/useRecord';

import { ArtistArtwork } from './ArtistArtwork';
import { ArtistSheet } from './ArtistSheet';
import { describeArtist } from './describeArtist';

interface ArtistRowProps {
  artistId: number;
}

export const ArtistRow = memo(function ArtistRow({ artistId }: ArtistRowProps): ReactElement {
  const { t } = useTranslation();
  const { openArtist } = useAppNavigation();
  const { showOverlay } = useOverlay();
  const artist = useRecord('artist', artistId);
  if (!artist) return <LoadingRow />;

  const { title, subtitle } = describeArtist(artist, t);
  const showActions = (): void =>
    showOverlay((close) => <ArtistSheet artist={artist} onClose={close} />);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      aria-label={joinDetails([title, subtitle], ', ')}
      leading={<ArtistArtwork artist={artist} />}
      trailing={<RowMenuButton name={title} onPress={showActions} />}
      onPress={() => openArtist(artistId)}
      onLongPress={showActions}
    />
  );
});
