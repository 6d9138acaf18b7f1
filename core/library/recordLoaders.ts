import type { Database } from '@/database/database';
import { getAlbums, type Album } from '@/database/library/albums';
import { getArtists, type Artist } from '@/database/library/artists';
import { getTracks } from '@/database/library/tracks';
import type { Track } from '@/database/track';

import { createBatchLoader, type LoadRecord } from './batchLoader';
import type { Library } from './library';

export const RECORD_TYPES = ['track', 'album', 'artist'] as const;

export type RecordType = (typeof RECORD_TYPES)[number];

export interface RecordsByType {
  track: Track;
  album: Album;
  artist: Artist;
}

/** Each row loads its own record, and the rows that mount together share one query. */
export type RecordLoaders = { [Type in RecordType]: LoadRecord<RecordsByType[Type]> };

interface RecordLoaderDependencies {
  database: Database;
  library: Pick<Library, 'prioritizeTracks'>;
}

export function createRecordLoaders({
  database: { session },
  library,
}: RecordLoaderDependencies): RecordLoaders {
  return {
    album: createBatchLoader((albumIds) => getAlbums(session, albumIds)),
    artist: createBatchLoader((artistIds) => getArtists(session, artistIds)),
    track: createBatchLoader(async (trackIds) => {
      const tracks = await getTracks(session, trackIds);
      const pendingIds = tracks.filter((track) => track.isTagReadPending).map(({ id }) => id);
      if (pendingIds.length > 0) library.prioritizeTracks(pendingIds);
      return tracks;
    }),
  };
}
