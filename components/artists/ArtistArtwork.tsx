import type { ReactElement } from 'react';

import { SIZES } from '@/constants/tokens';
import type { Artist } from '@/database/artists';

import { Artwork } from '../artwork/Artwork';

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
