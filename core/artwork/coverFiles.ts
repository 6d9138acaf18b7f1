import type { MediaIndex } from '@/services/mediaIndex';

import type { ScanContext } from '../library/scan/scanContext';

export type CoverFileDependencies = Pick<ScanContext, 'mediaIndex' | 'scanStore'>;

/** Returns a findCoverUri that lists each directory once between two scans. */
export function createCoverFileFinder({
  mediaIndex,
  scanStore,
}: CoverFileDependencies): MediaIndex['findCoverUri'] {
  const coverUris = new Map<string, Promise<string | null>>();
  scanStore.subscribe((state, previousState) => {
    if (state.lastScanAtMs !== previousState.lastScanAtMs) coverUris.clear();
  });

  return async (directoryPath) => {
    const coverUri = coverUris.get(directoryPath) ?? mediaIndex.findCoverUri(directoryPath);
    coverUris.set(directoryPath, coverUri);
    try {
      return await coverUri;
    } catch (error) {
      coverUris.delete(directoryPath);
      throw error;
    }
  };
}
