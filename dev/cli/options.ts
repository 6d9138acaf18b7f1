import { opendirSync, realpathSync } from 'node:fs';
import { resolve } from 'node:path';

import type { NumberRange } from '@/constants/limits';

import { CommandError } from './runCommand';

const DIRECTORY_FAILURES: Record<string, string> = {
  ENOENT: 'does not exist',
  ENOTDIR: 'is not a directory',
};

/** npm runs a script in the project root, and passes the caller's directory as INIT_CWD. */
export function resolvePathArgument(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

/** Returns the real path of a readable directory. */
export function parseDirectoryArgument(argumentName: string, path: string): string {
  if (path === '') throw new CommandError(`${argumentName} must not be empty`);
  try {
    const directory = realpathSync(resolvePathArgument(path));
    opendirSync(directory).closeSync();
    return directory;
  } catch (error) {
    const code = String((error as NodeJS.ErrnoException).code);
    const failure = DIRECTORY_FAILURES[code] ?? `cannot be read (${code})`;
    throw new CommandError(`${argumentName} "${path}" ${failure}`);
  }
}

export function parseIntegerArgument(
  argumentName: string,
  text: string,
  { min, max }: NumberRange,
): number {
  const value = Number(text);
  if (/^\d+$/.test(text) && value >= min && value <= max) return value;
  throw new CommandError(`${argumentName} must be an integer from ${min} to ${max}, not "${text}"`);
}
