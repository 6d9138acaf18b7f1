import { useMemo, type ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { AlbumSheet } from '@/components/albums/AlbumSheet';
import { AlbumTrackList } from '@/components/albums/AlbumTrackList';
import { SourceLayout } from '@/components/library/SourceLayout';
import { useAlbumDiscs } from '@/hooks/useAlbums';
import { useRecord } from '@/hooks/useRecord';
import { useTrackList } from '@/hooks/useTrackList';

export function AlbumScreen({ route }: ScreenProps<'Album'>): ReactElement {
  const { albumId } = route.params;
  const album = useRecord('album', albumId);
  const discs = useAlbumDiscs(albumId);
  const trackIds = useMemo(() => discs?.flatMap((disc) => disc.trackIds), [discs]);
  const trackList = useTrackList({ origin: { type: 'album', albumId }, trackIds });

  return (
    <SourceLayout
      title={album?.title}
      hasDetailHeader
      trackList={trackList}
      isUnavailable={album === null}
      renderMenu={album && ((close) => <AlbumSheet album={album} onClose={close} />)}
    >
      {album && discs && <AlbumTrackList album={album} discs={discs} trackList={trackList} />}
    </SourceLayout>
  );
}
