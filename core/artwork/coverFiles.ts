import type { Database } from '@/database/database';
import type { MediaIndex } from '@/services/mediaIndex';

export interface CoverFileDependencies {
  database: Database;
  mediaIndex: Pick<MediaIndex, 'findCoverUri'>;
}

/** Returns a findCoverUri that lists each directory once between two changes of the library. */
export function createCoverFileFinder({
  database,
  mediaIndex,
}: CoverFileDependencies): MediaIndex['findCoverUri'] {
  const coverUris = new Map<string, Promise<string | null>>();
  database.subscribe((topics) => {
    if (topics.includes('library')) coverUris.clear();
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
