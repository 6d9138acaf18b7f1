import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { findCoverFileName, isAudioFileName, isTrashDirectoryName } from '../files/fileNames';
import type { MusicImporter, MusicImportResult } from '../musicImporter';
import { copyIntoDirectory } from './fileImport';

type ImportOutcome = 'imported' | 'skipped' | 'failed';

const PICKER_CANCELLED_CODE = 'ERR_FILE_PICKING_CANCELLED';

function countOutcomes(outcomes: ImportOutcome[]): MusicImportResult {
  const result = { importedCount: 0, skippedCount: 0, failedCount: 0 };
  for (const outcome of outcomes) result[`${outcome}Count`]++;
  return result;
}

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

/** Copies the tree of `source` into `parent`. A cover image goes with its music, uncounted. */
async function importTree(source: Directory, parent: Directory): Promise<ImportOutcome[]> {
  const destination = new Directory(parent, source.name);
  const entries = source.list();
  const files = entries.filter((entry) => entry instanceof File);
  const coverFileName = findCoverFileName(files.map((file) => file.name));
  const coverFile = files.find((file) => file.name === coverFileName);

  let outcomes: ImportOutcome[] = [];
  for (const file of files) {
    if (file !== coverFile) outcomes.push(await importFile(file, destination));
  }
  if (coverFile && outcomes.includes('imported')) {
    await copyIntoDirectory(coverFile, destination).catch(() => outcomes.push('failed'));
  }
  for (const entry of entries) {
    if (entry instanceof File || isTrashDirectoryName(entry.name)) continue;
    outcomes = outcomes.concat(await importTree(entry, destination).catch(() => 'failed' as const));
  }
  return outcomes;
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
    async importFiles() {
      // Every type is offered, because iOS does not class every supported format as audio.
      const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
      if (!assets) return null;
      const outcomes: ImportOutcome[] = [];
      for (const { uri } of assets) outcomes.push(await importFile(new File(uri), Paths.document));
      return countOutcomes(outcomes);
    },
    async importDirectory() {
      const directory = await pickDirectory();
      return directory && countOutcomes(await importTree(directory, Paths.document));
    },
  };
}
