import { listArtistIds } from '@/database/library/artists';

import { useListQuery } from './useListQuery';
import { useSetting } from './useStores';

export function useArtistIds(): readonly number[] | undefined {
  const [sortOrder] = useSetting('artistSort');
  const [showsAlbumArtistsOnly] = useSetting('showsAlbumArtistsOnly');

  return useListQuery({
    queryKey: ['artistIds', sortOrder, showsAlbumArtistsOnly],
    topics: ['library'],
    read: (session) => listArtistIds(session, sortOrder, showsAlbumArtistsOnly),
    getRecordIds: (artistIds) => ({ artist: artistIds }),
  });
}
