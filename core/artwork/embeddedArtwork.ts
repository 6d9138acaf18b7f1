import type { Database } from '@/database/database';
import { listTrackArtwork, saveTrackArtwork } from '@/database/library/trackArtwork';
import type { TrackArtwork } from '@/database/schema/trackArtwork';
import type { Track } from '@/database/track';
import type { ArtworkCache } from '@/services/artworkCache';
import type { TagReader } from '@/services/tagReader';

import type { ErrorReporter } from '../errors/errorReporter';
import { createBatchLoader } from '../library/batchLoader';

export interface EmbeddedArtworkDependencies {
  database: Database;
  tagReader: TagReader;
  artworkCache: ArtworkCache;
  errorReporter: ErrorReporter;
}

interface EmbeddedArtwork {
  /** Opens no audio file. Resolves to null before an extraction, and after a retag or an eviction. */
  findCachedUri(track: Track): Promise<string | null>;
  extractUri(track: Track): Promise<string | null>;
}

function getFileVersion(track: Track): string {
  return `${track.modifiedAtMs}:${track.sizeBytes}`;
}

export function createEmbeddedArtwork({
  database,
  tagReader,
  artworkCache,
  errorReporter,
}: EmbeddedArtworkDependencies): EmbeddedArtwork {
  const loadRow = createBatchLoader((trackIds) => listTrackArtwork(database.session, trackIds));
  /** Extractions whose result is not in the database yet, shared by all requests for the file. */
  const unsavedExtractions = new Map<string, Promise<TrackArtwork | null>>();

  async function extractImage(track: Track): Promise<TrackArtwork | null> {
    try {
      const image = await tagReader.readArtwork(track.path);
      if (image === null) return null;
      const artworkKey = await artworkCache.storeImage(image);
      return { id: track.id, fileVersion: getFileVersion(track), artworkKey };
    } catch (error) {
      errorReporter.logError('extractImage', error);
      return null;
    }
  }

  /** The result does not wait for the write, which may be queued behind a scan's transaction. */
  function startExtraction(extractionId: string, track: Track): Promise<TrackArtwork | null> {
    const extraction = extractImage(track);
    unsavedExtractions.set(extractionId, extraction);
    extraction
      .then(
        (row) => row && database.runTransaction([], (session) => saveTrackArtwork(session, row)),
      )
      .finally(() => unsavedExtractions.delete(extractionId))
      .catch((error: unknown) => errorReporter.logError('saveTrackArtwork', error));
    return extraction;
  }

  return {
    async findCachedUri(track) {
      const row = await loadRow(track.id);
      if (row?.fileVersion !== getFileVersion(track)) return null;
      return artworkCache.getImageUri(row.artworkKey);
    },
    async extractUri(track) {
      const extractionId = `${track.id}:${getFileVersion(track)}`;
      const row = await (unsavedExtractions.get(extractionId) ??
        startExtraction(extractionId, track));
      return row && artworkCache.getImageUri(row.artworkKey);
    },
  };
}
