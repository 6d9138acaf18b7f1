import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

import { generateDemoFiles } from './generateDemoFiles';

/** Increment the version after changing the generator, so that every checkout regenerates. */
const DEMO_DIRECTORY = resolve(__dirname, '../../.cache/demo-library-v1');

async function writeDemoFiles(outputDirectory: string): Promise<void> {
  for await (const { path, bytes } of generateDemoFiles()) {
    const filePath = join(outputDirectory, 'Music', path);
    await mkdir(dirname(filePath), { recursive: true });
    await writeFile(filePath, bytes);
  }
}

/**
 * Resolves to the directory that holds the demo's Music directory. The first call generates it
 * under a temporary name, so that an interrupted or concurrent run never exposes a partial library.
 */
export async function ensureDemoLibrary(): Promise<string> {
  if (existsSync(DEMO_DIRECTORY)) return DEMO_DIRECTORY;
  await mkdir(dirname(DEMO_DIRECTORY), { recursive: true });
  const temporaryDirectory = await mkdtemp(`${DEMO_DIRECTORY}-incomplete-`);
  try {
    await writeDemoFiles(temporaryDirectory);
    await rename(temporaryDirectory, DEMO_DIRECTORY);
  } catch (error) {
    await rm(temporaryDirectory, { recursive: true });
    // rename fails when a concurrent run has finished first, with the same files.
    if (!existsSync(DEMO_DIRECTORY)) throw error;
  }
  return DEMO_DIRECTORY;
}
