import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { ArtistHeader } from '@/components/artists/ArtistHeader';
import { ArtistSheet } from '@/components/artists/ArtistSheet';
import { SourceLayout } from '@/components/library/SourceLayout';
import { TrackList } from '@/components/tracks/TrackList';
import type { BrowsableTrackSource } from '@/core/library/trackSource';
import { useArtistAlbumIds } from '@/hooks/useAlbums';
import { useRecord } from '@/hooks/useRecord';
import { useScrollLabel } from '@/hooks/useScrollLabel';
import { useTrackIds } from '@/hooks/useTrackIds';
import { useTrackList } from '@/hooks/useTrackList';
import { useTrackSourceName } from '@/hooks/useTrackSourceName';

export function ArtistScreen({ route }: ScreenProps<'Artist'>): ReactElement {
  const { artistId } = route.params;
  const trackSource: BrowsableTrackSource = { type: 'artist', artistId };
  const artist = useRecord('artist', artistId);
  const artistName = useTrackSourceName(trackSource);
  const albumIds = useArtistAlbumIds(artistId);
  const trackIds = useTrackIds(trackSource);
  const trackList = useTrackList({ origin: trackSource, trackIds });
  const getScrollLabel = useScrollLabel('track', 'year');

  return (
    <SourceLayout
      title={artistName}
      hasDetailHeader
      trackList={trackList}
      isUnavailable={artist === null}
      renderMenu={artist && ((close) => <ArtistSheet artist={artist} onClose={close} />)}
    >
      {artist && albumIds && trackIds && (
        <TrackList
          trackList={trackList}
          header={<ArtistHeader artist={artist} albumIds={albumIds} />}
          appearance={{ omittedArtist: artist.name }}
          getScrollLabel={getScrollLabel}
        />
      )}
    </SourceLayout>
  );
}
