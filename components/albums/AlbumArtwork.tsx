import type { ReactElement } from 'react';

import { Artwork, type ArtworkShape } from '@/components/artwork/Artwork';
import type { Album } from '@/database/library/albums';

interface AlbumArtworkProps extends ArtworkShape {
  album: Album;
}

export function AlbumArtwork({ album, ...shape }: AlbumArtworkProps): ReactElement {
  return (
    <Artwork trackId={album.artworkTrackId} name={album.title} placeholderIcon="album" {...shape} />
  );
}
