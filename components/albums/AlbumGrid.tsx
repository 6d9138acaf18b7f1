import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { RescanControl } from '@/components/library/RescanControl';
import type { ListSection } from '@/components/list/listSection';
import { useTileGrid } from '@/components/list/useTileGrid';
import { VirtualList } from '@/components/list/VirtualList';
import { useScrollLabel } from '@/hooks/useScrollLabel';
import { useSetting } from '@/hooks/useStores';

import { AlbumTile } from './AlbumTile';

interface AlbumGridProps {
  albumIds: readonly number[];
}

export function AlbumGrid({ albumIds }: AlbumGridProps): ReactElement {
  const { height } = useWindowDimensions();
  const { columnCount, tileWidth, rowHeight } = useTileGrid();
  const [sortOrder] = useSetting('albumSort');
  const getScrollLabel = useScrollLabel('album', sortOrder.field);

  const section: ListSection<number> = {
    key: 'albums',
    itemKeys: albumIds,
    columnCount,
    rowHeight,
    getScrollLabel,
    renderItem: (albumId) => <AlbumTile albumId={albumId} width={tileWidth} caption="artist" />,
  };

  return (
    <VirtualList
      sections={[section]}
      initialRowCount={Math.floor(height / rowHeight)}
      resetKey={sortOrder}
      refreshControl={<RescanControl />}
    />
  );
}
