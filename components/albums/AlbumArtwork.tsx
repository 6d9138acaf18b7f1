import type { ReactElement } from 'react';

import type { Album } from '@/database/albums';

import { Artwork, type ArtworkShape } from '../artwork/Artwork';

interface AlbumArtworkProps extends ArtworkShape {
  album: Album;
}

export function AlbumArtwork({ album, ...shape }: AlbumArtworkProps): ReactElement {
  return (
    <Artwork trackId={album.artworkTrackId} name={album.title} placeholderIcon="album" {...shape} />
  );
}
