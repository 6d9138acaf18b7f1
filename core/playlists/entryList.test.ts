import { describe, expect, test } from 'vitest';

import { applyMove, applyRemoval, resolveDrop } from './entryList';

const ENTRIES = { entryIds: [1, 2, 3, 4], trackIds: [10, 20, 10, 40] };

describe('applyMove', () => {
  test('gives the entry the index of the target, in either direction', () => {
    expect(applyMove(ENTRIES, { entryId: 4, targetEntryId: 2 })).toEqual({
      entryIds: [1, 4, 2, 3],
      trackIds: [10, 40, 20, 10],
    });
    expect(applyMove(ENTRIES, { entryId: 1, targetEntryId: 3 }).entryIds).toEqual([2, 3, 1, 4]);
  });
});

describe('applyRemoval', () => {
  test('keeps other entries of the same track', () => {
    expect(applyRemoval(ENTRIES, [1, 4])).toEqual({ entryIds: [2, 3], trackIds: [20, 10] });
  });
});

describe('resolveDrop', () => {
  test.each([
    ['is unchanged', [1, 2, 3, 4], { entryId: 4, targetEntryId: 2 }],
    ['has gained entries', [9, 1, 8, 2, 3, 4], { entryId: 4, targetEntryId: 2 }],
    ['has lost an earlier entry', [2, 3, 4], { entryId: 4, targetEntryId: 2 }],
    ['has lost the target', [1, 3, 4], { entryId: 4, targetEntryId: 3 }],
    ['has lost every passed entry', [1, 4], null],
    ['has lost the dragged entry', [1, 2, 3], null],
  ])('resolves a drop when the list %s', (_, currentEntryIds, expected) => {
    expect(resolveDrop(ENTRIES.entryIds, currentEntryIds, 3, 1)).toEqual(expected);
  });
});
