import type { ReactElement } from 'react';

import { RescanControl } from '@/components/library/RescanControl';
import { VirtualList } from '@/components/list/VirtualList';
import { useSetting } from '@/hooks/useStores';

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
