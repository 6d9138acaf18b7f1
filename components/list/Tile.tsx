import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { joinDetails } from '@/components/library/joinDetails';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING, TYPOGRAPHY } from '@/constants/tokens';

interface TileProps {
  title: string;
  caption: string | number | null | undefined;
  artwork: ReactNode;
  width: number;
  onPress: () => void;
  onLongPress: () => void;
}

export function getTileHeight(width: number, fontScale: number): number {
  const textHeight = TYPOGRAPHY.rowTitle.lineHeight + TYPOGRAPHY.secondary.lineHeight;
  return Math.ceil(width + SPACING.sm + textHeight * fontScale);
}

export function Tile({ title, caption, artwork, width, ...pressProps }: TileProps): ReactElement {
  return (
    <PressableSurface
      aria-label={joinDetails([title, caption], ', ')}
      radius={RADIUS.card}
      style={[styles.tile, { width }]}
      {...pressProps}
    >
      {artwork}
      <Text variant="rowTitle" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <Text variant="secondary" numberOfLines={1}>
        {caption}
      </Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  // The artwork would cover a focus ring inside the tile.
  tile: { alignSelf: 'flex-start', outlineOffset: SPACING.xs },
  title: { marginTop: SPACING.sm },
});
