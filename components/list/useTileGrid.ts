import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';

import { GRID_GAP } from './listSection';
import { getTileHeight } from './Tile';

interface TileGrid {
  columnCount: number;
  tileWidth: number;
  rowHeight: number;
}

const MIN_COLUMN_COUNT = 2;
const MIN_TILE_WIDTH = 160;

export function useTileGrid(): TileGrid {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { fontScale } = useTheme();

  const gridWidth = width - insets.left - insets.right - GRID_GAP;
  const fittingCount = Math.floor(gridWidth / (MIN_TILE_WIDTH + GRID_GAP));
  const columnCount = Math.max(MIN_COLUMN_COUNT, fittingCount);
  const tileWidth = gridWidth / columnCount - GRID_GAP;

  return { columnCount, tileWidth, rowHeight: getTileHeight(tileWidth, fontScale) + GRID_GAP };
}
