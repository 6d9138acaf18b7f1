import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrackId } from '@/database/track';
import { MOSAIC_TILE_COUNT, useMosaicTrackIds } from '@/hooks/usePlaylists';
import { useTrack } from '@/hooks/useTrack';

import { IconCover, type CoverShape } from './IconCover';
import { Artwork } from '../artwork/Artwork';

function MosaicTile({ trackId, size }: { trackId: TrackId; size: number }): ReactElement {
  const track = useTrack(trackId);
  return (
    <Artwork trackId={trackId} name={track?.album ?? track?.title ?? ''} size={size} radius={0} />
  );
}

/** The covers of the playlist's first four albums, or of the first one when it has fewer. */
export function PlaylistCover({
  playlistId,
  size,
  radius,
}: CoverShape & { playlistId: string }): ReactElement {
  const trackIds = useMosaicTrackIds(playlistId);
  if (trackIds?.length === 0) return <IconCover icon="queue-music" size={size} radius={radius} />;

  const isMosaic = trackIds?.length === MOSAIC_TILE_COUNT;
  return (
    <View style={[styles.mosaic, { width: size, height: size, borderRadius: radius }]}>
      {(isMosaic ? trackIds : trackIds?.slice(0, 1))?.map((trackId) => (
        <MosaicTile key={trackId} trackId={trackId} size={isMosaic ? size / 2 : size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
});
