import { expect, test } from 'vitest';

import { getTrackId } from './ids';

test('track ids use 53 bits and do not collide among 200,000 similar paths', () => {
  const ids = Array.from({ length: 200_000 }, (_, index) =>
    getTrackId(`internal/Music/${index % 500}/${Math.floor(index / 500)}.mp3`),
  );

  expect(new Set(ids).size).toBe(ids.length);
  expect(ids.every(Number.isSafeInteger)).toBe(true);
  expect(ids.filter((id) => id >= 2 ** 52).length / ids.length).toBeCloseTo(0.5, 2);
  expect(ids.filter((id) => id % 2 === 1).length / ids.length).toBeCloseTo(0.5, 2);
});

test('the id of a path never changes, since playlists store it', () => {
  expect(getTrackId('internal/Music/Rock/01 Intro.mp3')).toMatchInlineSnapshot(`5720691037662954`);
});
