import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type FlatList, type LayoutChangeEvent } from 'react-native';
import { useAnimatedReaction, useAnimatedScrollHandler } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { useFormatters } from '@/contexts/FormattersContext';
import { useScrollOffset } from '@/contexts/ScrollOffsetContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { EntryId } from '@/core/playlists/entryList';
import type { TrackId } from '@/database/track';
import type { EntryEditor } from '@/hooks/entryEditor';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { TrackListController } from '@/hooks/useTrackList';

import { ReorderableTrackRow } from './ReorderableTrackRow';
import { useDragSession } from './useDragSession';
import { useHandleMove } from './useHandleMove';
import { FastScroller } from '../list/FastScroller';
import { useMeasuredHeight } from '../list/useMeasuredHeight';

interface ReorderableTrackListProps {
  editor: EntryEditor;
  trackList: TrackListController;
  /** The list opens at this entry and marks it. Omitted: every row of the current track is marked. */
  currentEntryId?: EntryId | null;
  /** Scrolls with the rows. */
  header?: ReactElement;
}

/** The viewport, and one more above and below it. */
const WINDOW_SIZE = 3;
/** A dragged row draws its own card, in place of the library's fade and zoom. */
const CELL_ANIMATIONS = { opacity: 1, transform: [] };

export function ReorderableTrackList({
  editor,
  trackList,
  currentEntryId,
  header,
}: ReorderableTrackListProps): ReactElement {
  const { rowHeight } = useTheme();
  const { formatNumber } = useFormatters();
  const { displayedEntries, moveIndex, dragProps } = useDragSession(editor);
  const { entryIds, trackIds } = displayedEntries;
  const removeEntries = useStableCallback(editor.removeEntries);

  const listRef = useRef<FlatList<EntryId>>(null);
  const handleMove = useHandleMove(listRef, moveIndex);
  const [headerHeight, measureHeader] = useMeasuredHeight();
  const scrollOffset = useScrollOffset();
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const getScrollLabel = (offset: number): string =>
    formatNumber(Math.max(0, Math.floor((offset - headerHeight) / rowHeight)) + 1);

  // FlatList leaves out the rows above an initialScrollIndex to which it cannot scroll.
  const [initialIndex, setInitialIndex] = useState(currentEntryId === undefined ? 0 : null);
  const computeInitialIndex = ({ nativeEvent }: LayoutChangeEvent): void => {
    const maxIndex = entryIds.length - Math.floor(nativeEvent.layout.height / rowHeight);
    const currentIndex = entryIds.findIndex((entryId) => entryId === currentEntryId);
    setInitialIndex(Math.max(0, Math.min(currentIndex - 1, maxIndex)));
  };
  // With an initialScrollIndex, react-native-web mounts no further rows at offset 0.
  useAnimatedReaction(
    () => scrollOffset.get() === 0,
    (isAtTop, wasAtTop) => {
      if (isAtTop && wasAtTop === false) scheduleOnRN(setInitialIndex, 0);
    },
  );
  if (initialIndex === null) {
    return <View key="probe" onLayout={computeInitialIndex} style={styles.container} />;
  }

  return (
    <View style={styles.container}>
      <FastScroller
        scrollOffset={scrollOffset}
        contentHeight={headerHeight + entryIds.length * rowHeight}
        onScrollTo={(offset) => listRef.current?.scrollToOffset({ offset, animated: false })}
        getLabel={getScrollLabel}
      />
      <ReorderableList
        ref={listRef}
        data={entryIds as EntryId[]}
        keyExtractor={String}
        getItemLayout={(_, index) => ({
          index,
          length: rowHeight,
          offset: headerHeight + index * rowHeight,
        })}
        renderItem={({ item: entryId, index }) => (
          <ReorderableTrackRow
            {...trackList.getRowProps(index)}
            entryId={entryId}
            trackId={trackIds[index] as TrackId}
            isCurrent={currentEntryId === undefined ? undefined : entryId === currentEntryId}
            rowCount={entryIds.length}
            onMove={moveIndex}
            {...handleMove}
            removeLabel={editor.removeLabel}
            removeEntries={removeEntries}
          />
        )}
        ListHeaderComponent={header && <View onLayout={measureHeader}>{header}</View>}
        initialScrollIndex={initialIndex}
        windowSize={WINDOW_SIZE}
        showsVerticalScrollIndicator={false}
        onScroll={handleScroll}
        cellAnimations={CELL_ANIMATIONS}
        shouldUpdateActiveItem
        {...dragProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
