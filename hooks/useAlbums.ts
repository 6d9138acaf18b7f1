import {
  listAlbumDiscs,
  listAlbumIds,
  listArtistAlbumIds,
  type AlbumDisc,
} from '@/database/library/albums';

import { useListQuery } from './useListQuery';
import { useSetting } from './useStores';

export function useAlbumIds(): readonly number[] | undefined {
  const [sortOrder] = useSetting('albumSort');

  return useListQuery({
    queryKey: ['albumIds', sortOrder],
    topics: ['library'],
    read: (session) => listAlbumIds(session, sortOrder),
    getRecordIds: (albumIds) => ({ album: albumIds }),
  });
}

export function useArtistAlbumIds(artistId: number): readonly number[] | undefined {
  return useListQuery({
    queryKey: ['artistAlbumIds', artistId],
    topics: ['library'],
    read: (session) => listArtistAlbumIds(session, artistId),
    getRecordIds: (albumIds) => ({ album: albumIds }),
  });
}

export function useAlbumDiscs(albumId: number): readonly AlbumDisc[] | undefined {
  return useListQuery({
    queryKey: ['albumDiscs', albumId],
    topics: ['library'],
    read: (session) => listAlbumDiscs(session, albumId),
    getRecordIds: (discs) => ({ track: discs.flatMap((disc) => disc.trackIds) }),
  });
}
