import { expect, test } from 'vitest';

import { computeListLayout } from './listLayout';
import { computeAnchorShift } from './scrollAnchor';

function createLayout(itemKeys, { headerHeight = 0, columnCount = 1 } = {}) {
  const section = { key: 'items', itemKeys: [...itemKeys], rowHeight: 10, columnCount };
  return computeListLayout([section], headerHeight);
}

// At offset 25 the first visible item is `c`.
test.each([
  ['nothing changes', 'abcdefghij', 0],
  ['items are appended', 'abcdefghijXY', 0],
  ['items are inserted above', 'aXYbcdefghij', 20],
  ['an item above is removed', 'bcdefghij', -10],
  ['the first visible item sorts elsewhere', 'XYabdefghijc', 10],
  ['every visible item is removed', 'abhij', 0],
])('when %s, the layout %s shifts by %i', (_change, itemKeys, expectedShift) => {
  const shift = computeAnchorShift(createLayout('abcdefghij'), createLayout(itemKeys), 25);

  expect(shift).toBe(expectedShift);
});

test('a list at its top shows the items inserted there', () => {
  expect(computeAnchorShift(createLayout('abcdef'), createLayout('XYabcdef'), 0)).toBe(0);
});

test('follows a change of the header height', () => {
  const layout = createLayout('abcdefgh', { headerHeight: 30 });

  expect(computeAnchorShift(createLayout('abcdefgh'), layout, 25)).toBe(30);
});

test('shifts a grid by whole rows', () => {
  const previousLayout = createLayout('abcdefghij', { columnCount: 2 });
  const layout = createLayout('WXYZabcdefghij', { columnCount: 2 });

  expect(computeAnchorShift(previousLayout, layout, 15)).toBe(20);
});
