import type { ReactElement } from 'react';

import { Artwork, type ArtworkShape } from '@/components/artwork/Artwork';
import { getTrackArtworkProps } from '@/components/artwork/getTrackArtworkProps';
import { IconArtwork } from '@/components/artwork/IconArtwork';
import type { NowPlaying } from '@/hooks/useNowPlaying';

interface NowPlayingArtworkProps extends Required<ArtworkShape> {
  nowPlaying: NowPlaying;
}

export function NowPlayingArtwork({ nowPlaying, ...shape }: NowPlayingArtworkProps): ReactElement {
  return nowPlaying.type === 'track' ? (
    <Artwork {...getTrackArtworkProps(nowPlaying.track)} {...shape} />
  ) : (
    <IconArtwork icon="radio" {...shape} />
  );
}
