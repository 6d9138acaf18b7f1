import type { ReactElement } from 'react';

import { Artwork } from '@/components/artwork/Artwork';
import { SIZES } from '@/constants/tokens';
import type { Artist } from '@/database/library/artists';

interface ArtistArtworkProps {
  artist: Artist;
  size?: number;
}

export function ArtistArtwork({
  artist,
  size = SIZES.rowArtwork,
}: ArtistArtworkProps): ReactElement {
  return (
    <Artwork
      trackId={artist.artworkTrackId}
      name={artist.name ?? ''}
      size={size}
      radius={size / 2}
      placeholderIcon="person"
    />
  );
}
