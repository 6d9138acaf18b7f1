import { expect, test } from 'vitest';

import { walkAudioFiles } from './directoryWalk';

/** An object is a directory, a number is a file of that size, and null is a deleted file. */
function walkTree(tree) {
  return walkAudioFiles('root', (directoryPath) => {
    const directory = directoryPath.split('/').reduce((node, name) => node[name], { root: tree });
    if (directory instanceof Error) throw directory;
    return Object.entries(directory).map(([name, node]) => ({
      name,
      isDirectory: node instanceof Object,
      readStats: () => (node === null ? null : { sizeBytes: node, modifiedAtMs: 1000.4 }),
    }));
  });
}

async function listPaths(tree) {
  return (await walkTree(tree)).map((file) => file.path);
}

test('reports the path, the size and an integer modification time', async () => {
  expect(await walkTree({ Rock: { Live: { 'a.mp3': 7 } } })).toEqual([
    { path: 'root/Rock/Live/a.mp3', sizeBytes: 7, modifiedAtMs: 1000, durationMs: null },
  ]);
});

test('takes every audio extension in any letter case', async () => {
  const extensions = 'mp3 FLAC aac M4a m4b wav ogg oga opus aif aiff wma'.split(' ');
  const tree = Object.fromEntries(extensions.map((extension) => [`a.${extension}`, 0]));
  expect(await listPaths({ ...tree, 'a.jpg': 1, 'a.mp3.part': 1, mp3: 1 })).toEqual(
    extensions.map((extension) => `root/a.${extension}`),
  );
});

test('skips AppleDouble files, trash, .nomedia subtrees and deleted files', async () => {
  const paths = await listPaths({
    '._a.mp3': 1,
    'deleted.mp3': null,
    '.Trash-1000': { 'a.mp3': 1 },
    Hidden: { 'a.mp3': 1, Nested: { 'b.mp3': 1 }, '.nomedia': 0 },
    '...And More': { '.intro.mp3': 1 },
  });
  expect(paths).toEqual(['root/...And More/.intro.mp3']);
});

test('rejects instead of returning a partial list', async () => {
  await expect(walkTree({ 'a.mp3': 1, Rock: new Error('EIO') })).rejects.toThrow('EIO');
});
