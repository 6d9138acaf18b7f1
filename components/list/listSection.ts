import type { ReactNode } from 'react';

import { SPACING } from '@/constants/tokens';

/** Between the columns of a grid, and at its sides. */
export const GRID_GAP = SPACING.md;

export type ItemKey = string | number;

export type ScrollLabel = string | Promise<string>;

/** A run of rows of one height. Items are named by key only, and load their own content. */
export interface ListSection<Key extends ItemKey = ItemKey> {
  key: string;
  /** Unique within the section. */
  itemKeys: readonly Key[];
  rowHeight: number;
  /** Items per row of a grid. */
  columnCount?: number;
  renderItem(itemKey: Key, index: number): ReactNode;
  /** The text of the fast-scroll bubble. Omitted: the item's position in the section. */
  getScrollLabel?(itemKey: Key, index: number): ScrollLabel;
}
