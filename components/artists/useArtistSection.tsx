import type { ListSection } from '@/components/list/listSection';
import type { SortField } from '@/constants/sortOrders';
import { useTheme } from '@/contexts/ThemeContext';
import { useScrollLabel } from '@/hooks/useScrollLabel';

import { ArtistRow } from './ArtistRow';

export function useArtistSection(
  artistIds: readonly number[],
  sortField: SortField<'artistSort'>,
): ListSection<number> {
  return {
    key: 'artists',
    itemKeys: artistIds,
    rowHeight: useTheme().rowHeight,
    getScrollLabel: useScrollLabel('artist', sortField),
    renderItem: (artistId) => <ArtistRow artistId={artistId} />,
  };
}
