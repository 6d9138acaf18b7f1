import type { DocumentPicker } from '@/services/documentPicker';

import { pickFiles } from './filePicker';

/** A file input stands in for the system's picker, and a download for its share sheet. */
export function createBrowserDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      const [file] = await pickFiles();
      if (file === undefined) return null;
      return {
        fileName: file.name,
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      };
    },
    async shareDocument({ fileName, mimeType, text }) {
      const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      URL.revokeObjectURL(href);
    },
  };
}
