import { Image } from 'expo-image';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PLACEHOLDER_TINTS } from '@/constants/themes/placeholderTints';
import { RADIUS, SIZES } from '@/constants/tokens';
import { hashText } from '@/core/library/ids';
import type { TrackId } from '@/database/track';
import { useArtworkUri } from '@/hooks/useArtworkUri';

export interface ArtworkShape {
  size?: number;
  radius?: number;
}

interface ArtworkProps extends ArtworkShape {
  trackId: TrackId | null;
  /** Selects the tint of the placeholder. */
  name: string;
  placeholderIcon?: IconName;
}

const PLACEHOLDER_ICON_RATIO = 0.45;

/** Decorative: the text beside it names the music. The defaults are those of a row. */
export const Artwork = memo(function Artwork({
  trackId,
  name,
  size = SIZES.rowArtwork,
  radius = RADIUS.artwork,
  placeholderIcon = 'music-note',
}: ArtworkProps): ReactElement {
  const styles = useStyles();
  const artworkUri = useArtworkUri(trackId);
  const [undecodableUri, setUndecodableUri] = useState<string | null>(null);
  const frameStyle = [styles.frame, { width: size, height: size, borderRadius: radius }];

  if (artworkUri === undefined) return <View style={frameStyle} />;

  if (artworkUri === null || artworkUri === undecodableUri) {
    const backgroundColor = PLACEHOLDER_TINTS[hashText(name) % PLACEHOLDER_TINTS.length];
    const iconSize = Math.round(size * PLACEHOLDER_ICON_RATIO);
    return (
      <View style={[frameStyle, styles.placeholder, { backgroundColor }]}>
        <Icon name={placeholderIcon} size={iconSize} color="onSurfaceVariant" />
      </View>
    );
  }

  return (
    <Image
      source={artworkUri}
      // Clears the previous cover at once, instead of showing it until this one is decoded.
      recyclingKey={artworkUri}
      // The URI already names a local file.
      cachePolicy="memory"
      accessibilityLabel=""
      draggable={false}
      onError={() => setUndecodableUri(artworkUri)}
      style={frameStyle}
    />
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { backgroundColor: colors.surface },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
}));
