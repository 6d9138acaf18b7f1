import type { TFunction } from 'i18next';

import { joinDetails } from '@/components/library/joinDetails';
import type { Artist } from '@/database/library/artists';

export function describeArtist(
  { name, albumCount, trackCount }: Artist,
  t: TFunction,
): { title: string; subtitle: string } {
  return {
    title: name ?? t('common.unknownArtist'),
    subtitle: joinDetails([
      albumCount > 0 && t('albums.count', { count: albumCount }),
      t('common.trackCount', { count: trackCount }),
    ]),
  };
}
