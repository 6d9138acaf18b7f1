import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SIZES } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { Surface } from './Surface';

interface IconTileProps {
  icon: IconName;
  /** `square` replaces a row's artwork; `circle` leads a row in a RowGroup. */
  shape?: 'square' | 'circle';
  isHighlighted?: boolean;
}

export function IconTile({
  icon,
  shape = 'square',
  isHighlighted = false,
}: IconTileProps): ReactElement {
  return (
    <Surface
      tone={isHighlighted ? 'primary' : 'primaryContainer'}
      style={[styles.tile, styles[shape]]}
    >
      <Icon name={icon} color={isHighlighted ? 'onPrimary' : 'onPrimaryContainer'} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  square: { width: SIZES.rowArtwork, height: SIZES.rowArtwork, borderRadius: RADIUS.tile },
  circle: { width: 40, height: 40, borderRadius: RADIUS.full },
});
