import { Fragment, useMemo, type ReactElement } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
  VirtualizedList,
  type ListRenderItemInfo,
  type ScrollViewProps,
} from 'react-native';

import { SPACING } from '@/constants/tokens';

import { FastScroller } from './FastScroller';
import {
  computeListLayout,
  findRowAtOffset,
  getRowAtIndex,
  type ListLayout,
  type RowLayout,
} from './listLayout';
import { GRID_GAP, type ListSection, type ScrollLabel } from './listSection';
import { useListScroll } from './useListScroll';
import { useMeasuredHeight } from './useMeasuredHeight';

export interface VirtualListProps extends Pick<ScrollViewProps, 'refreshControl'> {
  sections: readonly ListSection[];
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** The list returns to its top when this changes: a sort order, a search query. */
  resetKey?: unknown;
  /** About one screen of rows. */
  initialRowCount?: number;
}

/** The viewport, and one more above and below it. */
const WINDOW_SIZE = 3;

/** The one long list: it holds keys, mounts only the rows near the viewport, and scrolls fast. */
export function VirtualList({
  sections,
  header,
  resetKey,
  initialRowCount = 11,
  refreshControl,
}: VirtualListProps): ReactElement {
  const [headerHeight, measureHeader] = useMeasuredHeight();
  const layout = useMemo(() => computeListLayout(sections, headerHeight), [sections, headerHeight]);
  const { listRef, scrollOffset, scrollTo, scrollHandlers } = useListScroll(layout, resetKey);

  return (
    <View style={styles.container}>
      <FastScroller
        scrollOffset={scrollOffset}
        contentHeight={layout.contentHeight + SPACING.sm}
        onScrollTo={scrollTo}
        getLabel={(offset) => getScrollLabel(layout, offset)}
      />
      <VirtualizedList<RowLayout>
        ref={listRef}
        data={layout}
        getItem={getRowAtIndex}
        getItemCount={getRowCount}
        getItemLayout={getRowFrame}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        renderScrollComponent={renderScrollView}
        ListHeaderComponent={header && <View onLayout={measureHeader}>{header}</View>}
        initialNumToRender={initialRowCount}
        windowSize={WINDOW_SIZE}
        scrollEventThrottle={1}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        {...scrollHandlers}
      />
    </View>
  );
}

/** In a browser, a list that is hidden just after a scroll reports a last offset of 0. */
function renderScrollView({ onScroll, ...props }: ScrollViewProps): ReactElement<ScrollViewProps> {
  return (
    <ScrollView
      {...props}
      onScroll={(event) => {
        if (event.nativeEvent.layoutMeasurement.height > 0) onScroll?.(event);
      }}
    />
  );
}

function getRowCount(layout: ListLayout): number {
  return layout.rowCount;
}

function getRowFrame(
  layout: ListLayout,
  index: number,
): { index: number; offset: number; length: number } {
  const { section, offset } = getRowAtIndex(layout, index);
  return { index, offset, length: section.rowHeight };
}

function getRowKey({ section, firstItemIndex }: RowLayout): string {
  return `${section.key}:${section.itemKeys[firstItemIndex]}`;
}

function renderRow({ item: row }: ListRenderItemInfo<RowLayout>): ReactElement {
  const { section, firstItemIndex } = row;
  const items = section.itemKeys
    .slice(firstItemIndex, firstItemIndex + (section.columnCount ?? 1))
    .map((itemKey, columnIndex) => (
      <Fragment key={itemKey}>{section.renderItem(itemKey, firstItemIndex + columnIndex)}</Fragment>
    ));

  if (section.columnCount === undefined) return <>{items}</>;
  return <View style={[styles.gridRow, { height: section.rowHeight }]}>{items}</View>;
}

function getScrollLabel(layout: ListLayout, offset: number): ScrollLabel {
  const row = findRowAtOffset(layout, offset);
  const itemKey = row?.section.itemKeys[row.firstItemIndex];
  if (row === null || itemKey === undefined) return '';
  return (
    row.section.getScrollLabel?.(itemKey, row.firstItemIndex) ?? String(row.firstItemIndex + 1)
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: SPACING.sm },
  gridRow: { flexDirection: 'row', gap: GRID_GAP, paddingHorizontal: GRID_GAP },
});
