import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Artwork, type ArtworkShape } from '@/components/artwork/Artwork';
import { getTrackArtworkProps } from '@/components/artwork/getTrackArtworkProps';
import { IconArtwork } from '@/components/artwork/IconArtwork';
import { RADIUS, SIZES } from '@/constants/tokens';
import type { TrackId } from '@/database/track';
import { MOSAIC_TILE_COUNT, useMosaicTrackIds } from '@/hooks/usePlaylists';
import { useTrack } from '@/hooks/useTrack';

interface PlaylistArtworkProps extends ArtworkShape {
  playlistId: string;
}

/** A mosaic of the playlist's first four albums, or the first one alone when it has fewer. */
export function PlaylistArtwork({
  playlistId,
  size = SIZES.rowArtwork,
  radius = RADIUS.artwork,
}: PlaylistArtworkProps): ReactElement {
  const trackIds = useMosaicTrackIds(playlistId);
  if (trackIds?.length === 0) return <IconArtwork icon="queue-music" size={size} radius={radius} />;

  const isMosaic = trackIds?.length === MOSAIC_TILE_COUNT;
  return (
    <View style={[styles.mosaic, { width: size, height: size, borderRadius: radius }]}>
      {(isMosaic ? trackIds : trackIds?.slice(0, 1))?.map((trackId) => (
        <MosaicTile key={trackId} trackId={trackId} size={isMosaic ? size / 2 : size} />
      ))}
    </View>
  );
}

function MosaicTile({ trackId, size }: { trackId: TrackId; size: number }): ReactElement {
  const track = useTrack(trackId);

  if (!track) return <View style={{ width: size, height: size }} />;
  return <Artwork {...getTrackArtworkProps(track)} size={size} radius={0} />;
}

const styles = StyleSheet.create({
  mosaic: { flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
});
