import { expect, test } from 'vitest';

import { createVolumePaths } from './volumePaths';

const volumePaths = createVolumePaths('/storage/emulated/10');

test.each([
  ['internal', '/storage/emulated/10'],
  ['internal/Music/internal/a.mp3', '/storage/emulated/10/Music/internal/a.mp3'],
  ['1A2B-3C4D/Music/a.mp3', '/storage/1A2B-3C4D/Music/a.mp3'],
])('%s is %s, in both directions', (libraryPath, systemPath) => {
  expect(volumePaths.getSystemPath(libraryPath)).toBe(systemPath);
  expect(volumePaths.getLibraryPath(systemPath)).toBe(libraryPath);
});

test('a URI holds only characters that java.net.URI accepts, and decodes to the path', () => {
  const name = `#1? 100% %20 [a|b] {c} ^ 'd' "e" + \\ 🎵 e\u0301.mp3`;
  const uri = volumePaths.getFileUri(`internal/${name}/${name}`);
  expect(uri).toMatch(/^file:\/\/[\w/%.!~*'()-]+$/);
  expect(decodeURIComponent(new URL(uri).pathname)).toBe(`/storage/emulated/10/${name}/${name}`);
});
