import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/artwork/Artwork';
import { Icon } from '@/components/ui/Icon';
import { Surface } from '@/components/ui/Surface';
import type { NowPlaying } from '@/hooks/useNowPlaying';

interface NowPlayingArtworkProps {
  nowPlaying: NowPlaying;
  size: number;
  radius: number;
}

export function NowPlayingArtwork({
  nowPlaying,
  size,
  radius,
}: NowPlayingArtworkProps): ReactElement {
  if (nowPlaying.type === 'track') {
    const { id, album, title } = nowPlaying.track;
    return <Artwork trackId={id} name={album ?? title} size={size} radius={radius} />;
  }
  return (
    <Surface
      tone="primaryContainer"
      radius={radius}
      style={[styles.station, { width: size, height: size }]}
    >
      <Icon name="radio" size={size / 2} color="onPrimaryContainer" />
    </Surface>
  );
}

const styles = StyleSheet.create({
  station: { alignItems: 'center', justifyContent: 'center' },
});
