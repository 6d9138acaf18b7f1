import { isAudioFileName } from '@/services/files/fileNames';
import { INTERNAL_VOLUME_ID } from '@/services/mediaIndex';
import type { MusicImporter, MusicImportResult } from '@/services/musicImporter';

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

async function uploadFiles(files: File[]): Promise<MusicImportResult | null> {
  if (files.length === 0) return null;
  const result = { importedCount: 0, skippedCount: 0, failedCount: 0 };
  for (const file of files) result[await uploadFile(file)] += 1;
  return result;
}

export function createBrowserMusicImporter(): MusicImporter {
  return {
    importFiles: async () => uploadFiles(await pickFiles({ multiple: true })),
    importDirectory: async () => uploadFiles(await pickFiles({ webkitdirectory: true })),
  };
}
