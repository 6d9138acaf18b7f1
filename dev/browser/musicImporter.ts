import { isAudioFileName } from '@/services/files/fileNames';
import { INTERNAL_VOLUME_ID } from '@/services/mediaIndex';
import type {
  ImportProgressListener,
  MusicImporter,
  MusicImportResult,
} from '@/services/musicImporter';

import { pickFiles } from './filePicker';
import { requestJson } from './serverRequests';
import { getPathUrl, ROUTES } from '../server/protocol';

async function uploadFile(file: File): Promise<keyof MusicImportResult> {
  const path = `${INTERNAL_VOLUME_ID}/${file.webkitRelativePath || file.name}`;
  return requestJson<boolean>(getPathUrl(ROUTES.file, path), { method: 'PUT', body: file }).then(
    (isCopied) => (isCopied && isAudioFileName(file.name) ? 'importedCount' : 'skippedCount'),
    () => 'failedCount',
  );
}

async function uploadFiles(
  files: File[],
  onProgress: ImportProgressListener,
): Promise<MusicImportResult | null> {
  if (files.length === 0) return null;
  const result = { importedCount: 0, skippedCount: 0, failedCount: 0 };
  for (const [fileIndex, file] of files.entries()) {
    onProgress({ fileName: file.name, fileIndex, fileCount: files.length });
    result[await uploadFile(file)] += 1;
  }
  return result;
}

export function createBrowserMusicImporter(): MusicImporter {
  return {
    importFiles: async (onProgress) => uploadFiles(await pickFiles({ multiple: true }), onProgress),
    importDirectory: async (onProgress) =>
      uploadFiles(await pickFiles({ webkitdirectory: true }), onProgress),
  };
}
