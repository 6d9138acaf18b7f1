import type { TFunction } from 'i18next';

import type { Album } from '@/database/library/albums';

export function getAlbumArtistName({ artist, isCompilation }: Album, t: TFunction): string {
  return artist ?? t(isCompilation ? 'albums.variousArtists' : 'common.unknownArtist');
}
