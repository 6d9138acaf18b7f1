import { accessSync, constants, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import {
  BYTES_PER_MEGABYTE,
  MAX_PLAYLIST_FILE_BYTES,
  MAX_PLAYLIST_FILE_ENTRY_COUNT,
} from '@/constants/limits';
import { readPlaylistFile, type PlaylistFileRefusal } from '@/core/playlists/readPlaylistFile';
import type { PickedDocument } from '@/services/documentPicker';

import type { ScannedDirectory } from './scanDirectory';
import type { GetTrackPaths } from './trackPaths';
import { resolvePathArgument } from '../cli/options';
import { CommandError } from '../cli/runCommand';

export interface PlaylistReport {
  trackPaths: string[];
  unmatchedEntries: string[];
}

const REFUSAL_MESSAGES: Record<PlaylistFileRefusal, string> = {
  tooLarge: `is larger than ${MAX_PLAYLIST_FILE_BYTES / BYTES_PER_MEGABYTE} MB`,
  tooManyEntries: `has more than ${MAX_PLAYLIST_FILE_ENTRY_COUNT.toLocaleString('en')} entries`,
  unreadable: 'cannot be read',
  notText: 'is not UTF-8 text',
  notPlaylist: 'is not an M3U playlist',
  noEntries: 'has no entries',
};

export function openPlaylistDocument(pathArgument: string): PickedDocument {
  const filePath = resolvePathArgument(pathArgument);
  try {
    accessSync(filePath, constants.R_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const failure = code === 'ENOENT' ? 'does not exist' : `cannot be read (${code})`;
    throw new CommandError(`--playlist "${pathArgument}" ${failure}`);
  }
  const stats = statSync(filePath);
  if (!stats.isFile()) throw new CommandError(`--playlist "${pathArgument}" is not a file`);
  return {
    fileName: basename(filePath),
    sizeBytes: stats.size,
    readBytes: () => readFile(filePath),
  };
}

/** The report has no field for causes, so an encoding problem is named on stderr. */
export async function createPlaylistReport(
  scannedDirectory: ScannedDirectory,
  document: PickedDocument,
  getTrackPaths: GetTrackPaths,
): Promise<PlaylistReport> {
  const content = await readPlaylistFile(scannedDirectory, document);
  if ('refusal' in content) {
    throw new CommandError(
      `--playlist "${document.fileName}" ${REFUSAL_MESSAGES[content.refusal]}`,
    );
  }
  if (content.unmatchedEntries.some(({ cause }) => cause === 'notUtf8')) {
    console.error(`Warning: "${document.fileName}" has entries that are not UTF-8 text`);
  }
  return {
    trackPaths: getTrackPaths(content.trackIds),
    unmatchedEntries: content.unmatchedEntries.map(({ entry }) => entry),
  };
}
