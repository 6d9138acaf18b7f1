import type { ReactElement } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';
import { useScrollLabel } from '@/hooks/useScrollLabel';
import { useSetting } from '@/hooks/useStores';

import { RescanControl } from '../library/RescanControl';
import { GRID_GAP, type ListSection } from '../list/listSection';
import { VirtualList } from '../list/VirtualList';
import { AlbumTile, getAlbumTileHeight } from './AlbumTile';

interface AlbumGridProps {
  albumIds: readonly number[];
}

const MIN_COLUMN_COUNT = 2;
const MIN_TILE_WIDTH = 160;

export function AlbumGrid({ albumIds }: AlbumGridProps): ReactElement {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { fontScale } = useTheme();
  const [sortOrder] = useSetting('albumSort');
  const getScrollLabel = useScrollLabel('album', sortOrder.field);

  const gridWidth = frame.width - insets.left - insets.right - GRID_GAP;
  const fittingCount = Math.floor(gridWidth / (MIN_TILE_WIDTH + GRID_GAP));
  const columnCount = Math.max(MIN_COLUMN_COUNT, fittingCount);
  const tileWidth = gridWidth / columnCount - GRID_GAP;

  const section: ListSection<number> = {
    key: 'albums',
    itemKeys: albumIds,
    columnCount,
    rowHeight: getAlbumTileHeight(tileWidth, fontScale) + GRID_GAP,
    getScrollLabel,
    renderItem: (albumId) => <AlbumTile albumId={albumId} width={tileWidth} caption="artist" />,
  };

  return (
    <VirtualList
      sections={[section]}
      initialRowCount={Math.floor(frame.height / section.rowHeight)}
      resetKey={sortOrder}
      refreshControl={<RescanControl />}
    />
  );
}
