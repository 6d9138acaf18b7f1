import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { findCoverFileName, isAudioFileName, isTrashDirectoryName } from '../files/fileNames';
import type { ImportProgressListener, MusicImporter, MusicImportResult } from '../musicImporter';
import { copyIntoDirectory } from './fileImport';

type ImportOutcome = 'imported' | 'skipped' | 'failed';

interface ImportBatch {
  files: File[];
  /** Copied only together with music, and not counted. */
  coverFile?: File;
  destination: Directory;
}

const PICKER_CANCELLED_CODE = 'ERR_FILE_PICKING_CANCELLED';

/** `/var` is a link to `/private/var`, and the system uses both. */
function getCanonicalUri({ uri }: File | Directory): string {
  return uri.replace('file:///private/', 'file:///');
}

async function importFile(file: File, destination: Directory): Promise<ImportOutcome> {
  const isInLibrary = getCanonicalUri(file).startsWith(getCanonicalUri(Paths.document));
  if (isInLibrary || !isAudioFileName(file.name)) return 'skipped';
  return copyIntoDirectory(file, destination).then(
    (isCopied) => (isCopied ? 'imported' : 'skipped'),
    () => 'failed',
  );
}

/** Returns one batch for each directory in the tree of `source`, which is mirrored in `parent`. */
async function listBatches(source: Directory, parent: Directory): Promise<(ImportBatch | null)[]> {
  const destination = new Directory(parent, source.name);
  const entries = source.list();
  const files = entries.filter((entry) => entry instanceof File);
  const coverFileName = findCoverFileName(files.map((file) => file.name));
  const coverFile = files.find((file) => file.name === coverFileName);

  const nestedBatches = await Promise.all(
    entries
      .filter((entry) => entry instanceof Directory)
      .filter(({ name }) => !isTrashDirectoryName(name))
      .map((subdirectory) => listBatches(subdirectory, destination).catch(() => null)),
  );
  const batch = { files: files.filter((file) => file !== coverFile), coverFile, destination };
  return [batch, ...nestedBatches.flat()];
}

/** A null batch is a directory that could not be listed, and counts as one failure. */
async function importBatches(
  listedBatches: (ImportBatch | null)[],
  onProgress: ImportProgressListener,
): Promise<MusicImportResult> {
  const batches = listedBatches.filter((batch) => batch !== null);
  const failedCount = listedBatches.length - batches.length;
  const result = { importedCount: 0, skippedCount: 0, failedCount };
  const fileCount = batches.reduce((count, { files }) => count + files.length, 0);
  let fileIndex = 0;

  for (const { files, coverFile, destination } of batches) {
    const previousImportedCount = result.importedCount;
    for (const file of files) {
      onProgress({ fileName: file.name, fileIndex: fileIndex++, fileCount });
      result[`${await importFile(file, destination)}Count`]++;
    }
    if (coverFile && result.importedCount > previousImportedCount) {
      await copyIntoDirectory(coverFile, destination).catch(() => result.failedCount++);
    }
  }
  return result;
}

function pickDirectory(): Promise<Directory | null> {
  return Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code === PICKER_CANCELLED_CODE) return null;
    throw error;
  });
}

/** For iOS, where the library is the Documents directory. */
export function createMusicImporter(): MusicImporter {
  return {
    async importFiles(onProgress) {
      // Every type is offered, because iOS does not class every supported format as audio.
      const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
      if (!assets) return null;
      const files = assets.map(({ uri }) => new File(uri));
      return importBatches([{ files, destination: Paths.document }], onProgress);
    },
    async importDirectory(onProgress) {
      const directory = await pickDirectory();
      return directory && importBatches(await listBatches(directory, Paths.document), onProgress);
    },
  };
}
