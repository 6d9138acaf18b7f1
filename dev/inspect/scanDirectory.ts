import { createLibrary } from '@/core/library/createLibrary';
import type { Session } from '@/database/database';
import { openDatabase } from '@/database/openDatabase';
import type { MediaIndex } from '@/services/mediaIndex';
import { createTimerScheduler, type Scheduler } from '@/services/scheduler';
import { createEmitter } from '@/services/subscription';
import { createScanStore } from '@/store/scanStore';

import { CommandError } from '../cli/runCommand';
import { createNodeDatabaseFile } from '../node/databaseFile';
import { createNodeMediaIndex } from '../node/mediaIndex';
import { createNodeTagReader } from '../node/tagReader';

export interface ScannedDirectory {
  session: Session;
  mediaIndex: MediaIndex;
  scheduler: Scheduler;
}

/** Runs the app's scan of musicDirectory into an in-memory database. */
export async function scanDirectory(musicDirectory: string): Promise<ScannedDirectory> {
  const database = await openDatabase(createNodeDatabaseFile());
  const mediaIndex = createNodeMediaIndex(musicDirectory);
  const scheduler = createTimerScheduler();
  const errors: unknown[] = [];
  let hasFailed = false;

  await createLibrary({
    database,
    mediaIndex,
    tagReader: createNodeTagReader(musicDirectory),
    scheduler,
    appLifecycle: createEmitter(),
    scanStore: createScanStore(),
    errorReporter: {
      logError: (_operation, error) => errors.push(error),
      showNotice: () => (hasFailed = true),
    },
  }).scanLibrary();

  if (hasFailed) throw new CommandError(`the scan failed: ${String(errors.at(-1))}`);
  for (const error of errors) console.error(`Warning: skipped unreadable files: ${String(error)}`);
  return { session: database.session, mediaIndex, scheduler };
}
