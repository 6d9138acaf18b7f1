import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlbumCarousel } from '@/components/albums/AlbumCarousel';
import { DetailHeader } from '@/components/library/DetailHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Artist } from '@/database/library/artists';

import { ArtistArtwork } from './ArtistArtwork';
import { describeArtist } from './describeArtist';

interface ArtistHeaderProps {
  artist: Artist;
  albumIds: readonly number[];
}

const ARTWORK_SIZE = 96;

/** Everything above an artist's tracks. */
export function ArtistHeader({ artist, albumIds }: ArtistHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { title, subtitle } = describeArtist(artist, t);

  return (
    <>
      <DetailHeader
        artwork={<ArtistArtwork artist={artist} size={ARTWORK_SIZE} />}
        title={title}
        summary={subtitle}
        trackSource={{ type: 'artist', artistId: artist.id }}
      />
      {albumIds.length > 0 && (
        <>
          <SectionHeader title={t('navigation.albums')} />
          <AlbumCarousel albumIds={albumIds} />
        </>
      )}
      <SectionHeader title={t('navigation.tracks')} />
    </>
  );
}
