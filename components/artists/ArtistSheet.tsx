import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrackSourceSheet } from '@/components/tracks/TrackSourceSheet';
import type { Artist } from '@/database/library/artists';

import { ArtistArtwork } from './ArtistArtwork';
import { describeArtist } from './describeArtist';

interface ArtistSheetProps {
  artist: Artist;
  onClose: () => void;
}

export function ArtistSheet({ artist, onClose }: ArtistSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <TrackSourceSheet
      {...describeArtist(artist, t)}
      trackSource={{ type: 'artist', artistId: artist.id }}
      leading={<ArtistArtwork artist={artist} />}
      onClose={onClose}
    />
  );
}
