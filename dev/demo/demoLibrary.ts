import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

import type { Shard } from './shardWorker';
import {
  CACHE_DIRECTORY,
  ensureGeneratedDirectory,
  type GeneratedFile,
} from '../node/generatedDirectory';

/** Increment the version after changing the generator, so that every checkout regenerates. */
const DEMO_DIRECTORY = join(CACHE_DIRECTORY, 'demo-library-v1');
const MAX_WORKER_COUNT = 4;

async function runShardWorker(shard: Shard): Promise<GeneratedFile[]> {
  const worker = new Worker(require.resolve('./shardWorker.ts'), {
    execArgv: ['--require', require.resolve('tsx/cjs')],
    workerData: shard,
  });
  const [files] = (await once(worker, 'message')) as [GeneratedFile[]];
  return files;
}

async function* generateDemoFiles(): AsyncGenerator<GeneratedFile> {
  const shardCount = Math.min(availableParallelism(), MAX_WORKER_COUNT);
  const shards = Array.from({ length: shardCount }, (_, shardIndex) => ({
    shardIndex,
    shardCount,
  }));
  yield* (await Promise.all(shards.map(runShardWorker))).flat();
}

/** Resolves to the directory that holds the demo's Music directory, generating it on first use. */
export function ensureDemoLibrary(): Promise<string> {
  return ensureGeneratedDirectory(DEMO_DIRECTORY, generateDemoFiles());
}
