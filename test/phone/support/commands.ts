import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { afterAll } from 'vitest';

export const PROJECT_DIRECTORY = join(import.meta.dirname, '../../..');

/** Resolves to the standard output. */
export async function runExecutable(executablePath, commandArguments, cwd = PROJECT_DIRECTORY) {
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const options = { cwd, env, maxBuffer: Infinity };
  return (await promisify(execFile)(executablePath, commandArguments, options)).stdout;
}

export function runPackageBinary(name, commandArguments, cwd = PROJECT_DIRECTORY) {
  return runExecutable(join(PROJECT_DIRECTORY, 'node_modules/.bin', name), commandArguments, cwd);
}

/** The directory is deleted after the tests of the calling file or suite. */
export function createTemporaryDirectory() {
  const directoryPath = mkdtempSync(join(tmpdir(), 'trackfold-phone-'));
  afterAll(() => rmSync(directoryPath, { recursive: true }));
  return directoryPath;
}

/** npm has no Hermes compiler or VM for Linux on Arm. */
export const HAS_HERMES_BINARIES = process.platform !== 'linux' || process.arch === 'x64';
