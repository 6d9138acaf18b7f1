import type { SortOrders } from '@/constants/sortOrders';
import type { Session } from '@/database/database';
import { listAlbumDiscs } from '@/database/library/albums';
import { listArtistTrackIds } from '@/database/library/artists';
import { filterAvailableTrackIds, listLibraryTrackIds } from '@/database/library/tracks';
import { listPlaylistTrackIds } from '@/database/playlists/playlistItems';
import type { TrackId } from '@/database/track';

import { listCollectionTrackIds } from './collections';
import { listSubtreeTrackIds } from './directoryListing';
import { searchLibrary } from './search';
import type { TrackSource } from './trackSource';

interface ListOptions {
  sortOrders: Pick<SortOrders, 'trackSort' | 'directorySort'>;
  nowMs: number;
}

/** Resolves a source to its available tracks, in play order. */
export async function listTrackIds(
  session: Session,
  trackSource: TrackSource,
  { sortOrders, nowMs }: ListOptions,
): Promise<readonly TrackId[]> {
  switch (trackSource.type) {
    case 'library':
      return listLibraryTrackIds(session, sortOrders.trackSort);
    case 'directory':
      return listSubtreeTrackIds(session, trackSource.directoryPath, sortOrders.directorySort);
    case 'album':
      return (await listAlbumDiscs(session, trackSource.albumId)).flatMap((disc) => disc.trackIds);
    case 'artist':
      return listArtistTrackIds(session, trackSource.artistId);
    case 'playlist':
      return listPlaylistTrackIds(session, trackSource.playlistId);
    case 'collection':
      return listCollectionTrackIds(session, trackSource.collectionId, nowMs);
    case 'search':
      return (await searchLibrary(session, trackSource.query)).trackIds;
    case 'selection':
      return filterAvailableTrackIds(session, trackSource.trackIds);
  }
}
