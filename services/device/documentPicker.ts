import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DocumentPicker } from '../documentPicker';

export function createDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      // Every type is offered, because providers disagree on the type of a playlist file. Without
      // a copy, an oversized file is refused before any of it is read.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return {
        fileName: asset.name,
        sizeBytes: asset.size ?? file.size,
        readBytes: () => file.bytes(),
      };
    },
    async shareDocument({ fileName, mimeType, text }) {
      // The receiving app may read the file after the share sheet closes, so it stays in the cache.
      const directory = new Directory(Paths.cache, 'exports');
      directory.create({ idempotent: true });
      const file = new File(directory.uri + encodeURIComponent(fileName.replaceAll('/', '_')));
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
