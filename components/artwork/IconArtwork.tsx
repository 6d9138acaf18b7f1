import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Surface } from '@/components/ui/Surface';
import { SIZES } from '@/constants/tokens';

import type { ArtworkShape } from './Artwork';

interface IconArtworkProps extends Required<ArtworkShape> {
  icon: IconName;
}

const ICON_SIZE_RATIO = 0.4;

/** The artwork of a collection, a station and a playlist without tracks. */
export function IconArtwork({ icon, size, radius }: IconArtworkProps): ReactElement {
  const iconSize = Math.max(SIZES.icon, size * ICON_SIZE_RATIO);

  return (
    <Surface
      tone="primaryContainer"
      radius={radius}
      style={[styles.frame, { width: size, height: size }]}
    >
      <Icon name={icon} size={iconSize} color="onPrimaryContainer" />
    </Surface>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
