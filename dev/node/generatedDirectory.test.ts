import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { createTemporaryDirectory } from '@/test/support/temporaryDirectory';

import { ensureGeneratedDirectory } from './generatedDirectory';

async function* generateFiles(error?) {
  yield { path: 'first', bytes: Buffer.alloc(1) };
  if (error) throw error;
  yield { path: 'second', bytes: Buffer.alloc(1) };
}

test('leaves nothing after a failed run', async () => {
  const parentDirectory = createTemporaryDirectory();

  const run = ensureGeneratedDirectory(
    join(parentDirectory, 'output'),
    generateFiles(new Error('ENOSPC')),
  );

  await expect(run).rejects.toThrow('ENOSPC');
  expect(readdirSync(parentDirectory)).toEqual([]);
});

test('leaves one complete directory after concurrent runs', async () => {
  const parentDirectory = createTemporaryDirectory();
  const outputDirectory = join(parentDirectory, 'output');

  await Promise.all([1, 2].map(() => ensureGeneratedDirectory(outputDirectory, generateFiles())));

  expect(readdirSync(parentDirectory)).toEqual(['output']);
  expect(readdirSync(outputDirectory).sort()).toEqual(['first', 'second']);
});
