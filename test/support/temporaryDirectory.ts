import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

/** Creates an empty directory, for the duration of one test. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'trackfold-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
