import { afterEach, expect, test, vi } from 'vitest';

import { shuffleValues } from './shuffle';

afterEach(() => vi.restoreAllMocks());

test('each of the 24 equally likely sequences of draws gives a different permutation of 4 values', () => {
  const permutations = Array.from({ length: 24 }, (_, index) => {
    const draws = [0, (index % 2) / 2, (Math.floor(index / 2) % 3) / 3, Math.floor(index / 6) / 4];
    vi.spyOn(Math, 'random').mockImplementation(() => draws.shift());
    return shuffleValues([0, 1, 2, 3]);
  });

  expect(new Set(permutations.map(String)).size).toBe(24);
  expect(new Set(permutations.map((values) => String(values.toSorted())))).toEqual(
    new Set(['0,1,2,3']),
  );
});
