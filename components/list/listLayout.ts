import type { ListSection } from './listSection';

interface SectionLayout {
  section: ListSection;
  columnCount: number;
  firstRowIndex: number;
  rowCount: number;
  offset: number;
}

/** The geometry of a list. Its size depends on the section count, not on the row count. */
export interface ListLayout {
  /** Excludes empty sections. */
  sections: readonly SectionLayout[];
  rowCount: number;
  contentHeight: number;
}

export interface RowLayout {
  section: ListSection;
  firstItemIndex: number;
  offset: number;
}

export function computeListLayout(
  sections: readonly ListSection[],
  headerHeight: number,
): ListLayout {
  const sectionLayouts: SectionLayout[] = [];
  let firstRowIndex = 0;
  let offset = headerHeight;

  for (const section of sections.filter(({ itemKeys }) => itemKeys.length > 0)) {
    const columnCount = section.columnCount ?? 1;
    const rowCount = Math.ceil(section.itemKeys.length / columnCount);
    sectionLayouts.push({ section, columnCount, firstRowIndex, rowCount, offset });
    firstRowIndex += rowCount;
    offset += rowCount * section.rowHeight;
  }
  return { sections: sectionLayouts, rowCount: firstRowIndex, contentHeight: offset };
}

export function getSectionRow(
  { section, columnCount, offset }: SectionLayout,
  sectionRowIndex: number,
): RowLayout {
  return {
    section,
    firstItemIndex: sectionRowIndex * columnCount,
    offset: offset + sectionRowIndex * section.rowHeight,
  };
}

export function getRowAtIndex(layout: ListLayout, rowIndex: number): RowLayout {
  const sectionLayout = layout.sections.find(
    ({ firstRowIndex, rowCount }) => rowIndex < firstRowIndex + rowCount,
  );
  if (sectionLayout === undefined) {
    throw new RangeError(`rowIndex=${rowIndex} is not below rowCount=${layout.rowCount}`);
  }
  return getSectionRow(sectionLayout, rowIndex - sectionLayout.firstRowIndex);
}

/** Returns the first row that ends after `scrollOffset`, or null when there is none. */
export function findRowAtOffset(layout: ListLayout, scrollOffset: number): RowLayout | null {
  for (const sectionLayout of layout.sections) {
    const { section, offset, rowCount } = sectionLayout;
    const sectionRowIndex = Math.max(0, Math.floor((scrollOffset - offset) / section.rowHeight));
    if (sectionRowIndex < rowCount) return getSectionRow(sectionLayout, sectionRowIndex);
  }
  return null;
}
