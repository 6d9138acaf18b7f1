import type { Track } from '@/database/track';
import { createConcurrencyLimiter } from '@/services/artwork/concurrencyLimiter';

import { createCoverFileFinder, type CoverFileDependencies } from './coverFiles';
import { createEmbeddedArtwork, type EmbeddedArtworkDependencies } from './embeddedArtwork';

/** Each extraction holds a whole picture in memory and parses on the JavaScript thread. */
const MAX_CONCURRENT_EXTRACTION_COUNT = 2;

export interface ArtworkResolver {
  /**
   * Resolves to the embedded picture, else the directory's cover file, else null. Never rejects.
   * After `signal` aborts, no further step is started and the result may be null.
   */
  resolveArtworkUri(track: Track, signal?: AbortSignal): Promise<string | null>;
}

export function createArtworkResolver(
  dependencies: EmbeddedArtworkDependencies & CoverFileDependencies,
): ArtworkResolver {
  const { findCachedUri, extractUri } = createEmbeddedArtwork(dependencies);
  const findCoverUri = createCoverFileFinder(dependencies);
  const runExtraction = createConcurrencyLimiter(MAX_CONCURRENT_EXTRACTION_COUNT);

  /** Returns the lookups that apply to `track`, in order of preference. */
  function listLookups(track: Track, signal?: AbortSignal): (() => Promise<string | null>)[] {
    const findCached = (): Promise<string | null> => findCachedUri(track);
    const findCover = (): Promise<string | null> => findCoverUri(track.directoryPath);
    const extractEmbedded = (): Promise<string | null> =>
      runExtraction(async () => (signal?.aborted ? null : extractUri(track)));

    if (!track.isAvailable) return [findCached];
    return track.hasArtwork || track.isTagReadPending
      ? [findCached, extractEmbedded, findCover]
      : [findCover];
  }

  return {
    async resolveArtworkUri(track, signal) {
      for (const findUri of listLookups(track, signal)) {
        if (signal?.aborted) break;
        try {
          const uri = await findUri();
          if (uri !== null) return uri;
        } catch (error) {
          dependencies.errorReporter.logError('resolveArtworkUri', error);
        }
      }
      return null;
    },
  };
}
