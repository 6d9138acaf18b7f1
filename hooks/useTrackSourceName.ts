import { useTranslation } from 'react-i18next';

import type { BrowsableTrackSource } from '@/core/library/trackSource';
import { getPlaylist } from '@/database/playlists/playlists';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useDirectoryLabels } from './useDirectoryLabels';
import { useRecord } from './useRecord';

/** Returns undefined while loading, and for a source that is null or no longer exists. */
export function useTrackSourceName(source: BrowsableTrackSource | null): string | undefined {
  const { t } = useTranslation();
  const { getDirectoryName } = useDirectoryLabels();
  const album = useRecord('album', source?.type === 'album' ? source.albumId : null);
  const artist = useRecord('artist', source?.type === 'artist' ? source.artistId : null);
  const playlistId = source?.type === 'playlist' ? source.playlistId : null;
  const playlist = useDatabaseQuery({
    queryKey: ['sourcePlaylist', playlistId],
    topics: ['playlists'],
    read: async (session) => (playlistId === null ? null : getPlaylist(session, playlistId)),
  });

  switch (source?.type) {
    case 'library':
      return t('tracks.all');
    case 'directory':
      return getDirectoryName(source.directoryPath);
    case 'album':
      return album?.title;
    case 'artist':
      return artist ? (artist.name ?? t('common.unknownArtist')) : undefined;
    case 'playlist':
      return playlist?.name;
    case 'collection':
      return t(`collections.${source.collectionId}.title`);
    case 'search':
      return source.query;
    case undefined:
      return undefined;
  }
}
