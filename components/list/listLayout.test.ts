import { expect, test } from 'vitest';

import { computeListLayout, findRowAtOffset, getRowAtIndex } from './listLayout';

const grid = { key: 'grid', itemKeys: [1, 2, 3, 4, 5], rowHeight: 200, columnCount: 2 };
const empty = { key: 'empty', itemKeys: [], rowHeight: 40 };
const rows = { key: 'rows', itemKeys: [1, 2], rowHeight: 64 };
const layout = computeListLayout([grid, empty, rows], 100);

test('counts a partial grid row and the header', () => {
  expect(layout).toMatchObject({ rowCount: 5, contentHeight: 100 + 3 * 200 + 2 * 64 });
});

test('maps a row index to its section, first item and offset', () => {
  expect(getRowAtIndex(layout, 2)).toEqual({ section: grid, firstItemIndex: 4, offset: 500 });
  expect(getRowAtIndex(layout, 4)).toEqual({ section: rows, firstItemIndex: 1, offset: 764 });
  expect(() => getRowAtIndex(layout, 5)).toThrow('rowIndex=5');
});

test.each([
  [-20, 0],
  [299, 0],
  [300, 1],
  [700, 3],
  [827, 4],
])('finds at offset %i the row %i', (scrollOffset, rowIndex) => {
  expect(findRowAtOffset(layout, scrollOffset)).toEqual(getRowAtIndex(layout, rowIndex));
});

test('finds no row past the content', () => {
  expect(findRowAtOffset(layout, layout.contentHeight)).toBeNull();
});
