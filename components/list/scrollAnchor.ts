import { findRowAtOffset, getSectionRow, type ListLayout } from './listLayout';
import type { ItemKey } from './listSection';

/** Odd, so that the median is the shift of one of them. */
const ANCHOR_ITEM_COUNT = 5;

/**
 * Returns how far the items at `scrollOffset` moved between two layouts. It is the median over
 * several items, so that the list does not follow one that new tags have sorted elsewhere.
 */
export function computeAnchorShift(
  previousLayout: ListLayout,
  layout: ListLayout,
  scrollOffset: number,
): number {
  const anchorRow = findRowAtOffset(previousLayout, scrollOffset);
  const isBeforeFirstRow = scrollOffset <= (previousLayout.sections[0]?.offset ?? 0);
  if (anchorRow === null || isBeforeFirstRow) return 0;

  const { section, firstItemIndex } = anchorRow;
  const shifts = section.itemKeys
    .slice(firstItemIndex, firstItemIndex + ANCHOR_ITEM_COUNT)
    .flatMap((itemKey) => {
      const previousOffset = findItemOffset(previousLayout, section.key, itemKey);
      const offset = findItemOffset(layout, section.key, itemKey);
      return previousOffset === null || offset === null ? [] : [offset - previousOffset];
    })
    .sort((first, second) => first - second);

  return shifts[Math.floor((shifts.length - 1) / 2)] ?? 0;
}

function findItemOffset(layout: ListLayout, sectionKey: string, itemKey: ItemKey): number | null {
  const sectionLayout = layout.sections.find(({ section }) => section.key === sectionKey);
  const index = sectionLayout?.section.itemKeys.indexOf(itemKey) ?? -1;
  if (sectionLayout === undefined || index === -1) return null;
  return getSectionRow(sectionLayout, Math.floor(index / sectionLayout.columnCount)).offset;
}
