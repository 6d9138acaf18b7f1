import type { ReactElement } from 'react';

import { useSetting } from '@/hooks/useStores';

import { RescanControl } from '../library/RescanControl';
import { VirtualList } from '../list/VirtualList';
import { useArtistSection } from './useArtistSection';

interface ArtistListProps {
  artistIds: readonly number[];
}

export function ArtistList({ artistIds }: ArtistListProps): ReactElement {
  const [sortOrder] = useSetting('artistSort');
  const section = useArtistSection(artistIds, sortOrder.field);

  return (
    <VirtualList sections={[section]} resetKey={sortOrder} refreshControl={<RescanControl />} />
  );
}
