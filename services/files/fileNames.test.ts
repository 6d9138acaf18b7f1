import { expect, test } from 'vitest';

import { findCoverFileName } from './fileNames';

test.each([
  [['Front.PNG', 'folder.jpeg', 'COVER.jpg'], 'COVER.jpg'],
  [['Front.PNG', 'folder.jpeg'], 'folder.jpeg'],
  [['a.mp3', 'Front.PNG'], 'Front.PNG'],
  [['back.jpg', 'cover.gif', '._cover.jpg'], null],
])('the cover among %j is %s', (fileNames, expectedName) => {
  expect(findCoverFileName(fileNames)).toBe(expectedName);
});
