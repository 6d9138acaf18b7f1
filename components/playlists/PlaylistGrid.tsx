import type { ReactElement } from 'react';

import type { Playlist } from '@/database/schema/playlists';

import { PlaylistsHeader } from './PlaylistsHeader';
import { PlaylistTile } from './PlaylistTile';
import { RescanControl } from '../library/RescanControl';
import type { ListSection } from '../list/listSection';
import { useTileGrid } from '../list/useTileGrid';
import { VirtualList } from '../list/VirtualList';

/** The rows that fit below the collections. */
const INITIAL_ROW_COUNT = 2;

export function PlaylistGrid({ playlists }: { playlists: readonly Playlist[] }): ReactElement {
  const { columnCount, tileWidth, rowHeight } = useTileGrid();
  const section: ListSection<string> = {
    key: 'playlists',
    itemKeys: playlists.map(({ id }) => id),
    columnCount,
    rowHeight,
    renderItem: (_, index) => (
      <PlaylistTile playlist={playlists[index] as Playlist} width={tileWidth} />
    ),
  };

  return (
    <VirtualList
      header={<PlaylistsHeader hasPlaylists={playlists.length > 0} />}
      sections={[section]}
      initialRowCount={INITIAL_ROW_COUNT}
      refreshControl={<RescanControl />}
    />
  );
}
