import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { DETAIL_ARTWORK_SIZE } from '@/components/library/DetailHeader';
import { SPACING } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { AlbumTile } from './AlbumTile';

interface AlbumCarouselProps {
  albumIds: readonly number[];
}

const CELL_PADDING = 6;

export function AlbumCarousel({ albumIds }: AlbumCarouselProps): ReactElement {
  const { isRightToLeft } = useTheme();

  return (
    <FlatList
      horizontal
      data={albumIds}
      keyExtractor={String}
      renderItem={({ item: albumId }) => (
        <View style={styles.cell}>
          <AlbumTile albumId={albumId} width={DETAIL_ARTWORK_SIZE} caption="year" />
        </View>
      )}
      // FlatList mirrors its offsets by I18nManager, which does not follow the app's language.
      initialNumToRender={isRightToLeft ? albumIds.length : undefined}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md - CELL_PADDING },
  cell: { paddingHorizontal: CELL_PADDING },
});
