import type { FileVersion, NewTrack } from '@/database/scan/scannedTracks';
import type { TrackId } from '@/database/track';

import { getDirectoryId, getTrackId } from '../ids';
import { interpretTags, type TrackLocation } from '../interpretTags';
import { createSortKey, normalizeText } from '../normalizeText';
import {
  getAudioFormat,
  getLeadingNumber,
  hasNumberPrefix,
  isDirectoryNumbered,
} from '../parseFileName';
import { getBaseName, splitFileName } from '../paths';
import type { IndexedDirectory } from './changedDirectories';
import type { TimeSlicer } from './timeSlicer';

/** All that is known about a file without opening it. */
export interface IndexedFile extends FileVersion, TrackLocation {
  directoryId: number;
  durationMs: number | null;
}

/** A map, since Android's media index can list one path twice. */
export async function indexFilesById(
  slicer: TimeSlicer,
  directories: readonly IndexedDirectory[],
): Promise<Map<TrackId, IndexedFile>> {
  const filesById = new Map<TrackId, IndexedFile>();
  for (const { path: directoryPath, files } of directories) {
    const directoryId = getDirectoryId(directoryPath);
    const leadingNumbers = await slicer.flatMapChunks(files, (chunk) =>
      chunk.map(({ path }) => getLeadingNumber(getBaseName(path))),
    );
    const isNumbered = isDirectoryNumbered(leadingNumbers);

    await slicer.forEachItem(files, ({ path, modifiedAtMs, sizeBytes, durationMs }) => {
      const id = getTrackId(path);
      const fileName = getBaseName(path);
      filesById.set(id, {
        id,
        directoryId,
        directoryPath,
        fileName,
        hasNumberPrefix: hasNumberPrefix(fileName, isNumbered),
        modifiedAtMs,
        sizeBytes,
        durationMs,
      });
    });
  }
  return filesById;
}

/** The stored size can come from reading the file, so an index without sizes is no change. */
export function hasFileChanged(file: IndexedFile, storedFile: FileVersion): boolean {
  return (
    file.modifiedAtMs !== storedFile.modifiedAtMs ||
    (file.sizeBytes !== null && file.sizeBytes !== storedFile.sizeBytes) ||
    file.hasNumberPrefix !== storedFile.hasNumberPrefix
  );
}

/** A tab sorts before any other character, so `Intro.mp3` precedes `Intro (Live).mp3`. */
function createFileNameKey(fileName: string): string {
  const { stem, extension } = splitFileName(fileName);
  return `${createSortKey(normalizeText(stem))}\t${extension}`;
}

export function createNewTrack(
  file: IndexedFile,
  addedAtMs: number,
  isExcluded: boolean,
): NewTrack {
  // Spreading this many fields costs more than deriving them.
  return Object.assign(interpretTags(file, null), file, {
    fileNameKey: createFileNameKey(file.fileName),
    format: getAudioFormat(file.fileName),
    addedAtMs,
    isExcluded,
  });
}
