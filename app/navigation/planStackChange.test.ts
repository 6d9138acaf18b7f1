import { expect, test } from 'vitest';

import { planStackChange } from './planStackChange';

const createDirectoryRoute = (directoryPath) => ({ name: 'Directory', params: { directoryPath } });
const createAlbumRoute = (albumId) => ({ name: 'Album', params: { albumId } });

test.each([
  ['a subdirectory', ['m'], 'm/Rock', 0, true],
  ['the current directory', ['m', 'm/Rock'], 'm/Rock', 0, false],
  ['an ancestor that is in the stack', ['m', 'm/Rock', 'm/Rock/Live'], 'm', 2, false],
  ['an ancestor that was skipped', ['m', 'm/Rock/Live'], 'm/Rock', 1, true],
  ['a sibling whose name is a prefix', ['m/Rockabilly'], 'm/Rock', 0, true],
])('opens %s', (_description, stackPaths, targetPath, popCount, shouldPush) => {
  const routes = [{ name: 'Directories' }, ...stackPaths.map(createDirectoryRoute)];

  expect(planStackChange(routes, createDirectoryRoute(targetPath))).toEqual({
    popCount,
    shouldPush,
  });
});

test('pushes an album unless it is the top screen', () => {
  const routes = [{ name: 'Albums' }, createAlbumRoute(1)];

  expect(planStackChange(routes, createAlbumRoute(1))).toEqual({ popCount: 0, shouldPush: false });
  expect(planStackChange(routes, createAlbumRoute(2))).toEqual({ popCount: 0, shouldPush: true });
});
