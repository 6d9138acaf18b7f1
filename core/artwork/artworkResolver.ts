import type { Track } from '@/database/track';
import { createConcurrencyLimiter } from '@/services/artwork/concurrencyLimiter';

import { createCoverFileFinder, type CoverFileDependencies } from './coverFiles';
import { createEmbeddedArtwork, type EmbeddedArtworkDependencies } from './embeddedArtwork';

const MAX_CONCURRENT_LOOKUP_COUNT = 8;
/** Each extraction holds a whole picture in memory and parses on the JavaScript thread. */
const MAX_CONCURRENT_EXTRACTION_COUNT = 2;

export interface ArtworkResolver {
  /**
   * Resolves to the embedded picture, else the directory's cover file, else null. Never rejects.
   * After `signal` aborts, no further step is started and the result may be null.
   */
  resolveArtworkUri(track: Track, signal?: AbortSignal): Promise<string | null>;
}

type ResolveStep = ArtworkResolver['resolveArtworkUri'];

/** Each step has its own queue, so that a cached image never waits for an extraction. */
function createStep(maxRunningCount: number, findUri: ResolveStep): ResolveStep {
  const runTask = createConcurrencyLimiter(maxRunningCount);
  return (track, signal) => runTask(async () => (signal?.aborted ? null : findUri(track)));
}

export function createArtworkResolver(
  dependencies: EmbeddedArtworkDependencies & CoverFileDependencies,
): ArtworkResolver {
  const embeddedArtwork = createEmbeddedArtwork(dependencies);
  const findCoverUri = createCoverFileFinder(dependencies);

  const findCachedUri = createStep(MAX_CONCURRENT_LOOKUP_COUNT, embeddedArtwork.findCachedUri);
  const extractUri = createStep(MAX_CONCURRENT_EXTRACTION_COUNT, embeddedArtwork.extractUri);
  const findCoverFileUri = createStep(MAX_CONCURRENT_LOOKUP_COUNT, (track) =>
    findCoverUri(track.directoryPath),
  );

  const findEmbeddedUri: ResolveStep = async (track, signal) => {
    if (!track.hasArtwork && !track.isTagReadPending) return null;
    return (await findCachedUri(track, signal)) ?? extractUri(track, signal);
  };

  return {
    async resolveArtworkUri(track, signal) {
      try {
        if (!track.isAvailable) return await findCachedUri(track, signal);
        return (await findEmbeddedUri(track, signal)) ?? (await findCoverFileUri(track, signal));
      } catch (error) {
        dependencies.errorReporter.logError('resolveArtworkUri', error);
        return null;
      }
    },
  };
}
