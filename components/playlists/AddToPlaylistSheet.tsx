import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/tokens';
import type { TrackSource } from '@/core/library/trackSource';
import type { Playlist } from '@/database/schema/playlists';
import { usePlaylists } from '@/hooks/usePlaylists';

import { PlaylistArtwork } from './PlaylistArtwork';
import { useAddToPlaylist } from './useAddToPlaylist';
import { usePlaylistCaption } from './usePlaylistCaption';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface AddToPlaylistSheetProps {
  trackSource: TrackSource;
  onClose: () => void;
}

function PlaylistRow({
  playlist,
  onPress,
}: {
  playlist: Playlist;
  onPress: () => void;
}): ReactElement {
  return (
    <ListRow
      title={playlist.name}
      subtitle={usePlaylistCaption(playlist.id)}
      leading={<PlaylistArtwork playlistId={playlist.id} radius={RADIUS.tile} />}
      onPress={onPress}
    />
  );
}

export function AddToPlaylistSheet({
  trackSource,
  onClose,
}: AddToPlaylistSheetProps): ReactElement {
  const { t } = useTranslation();
  const playlists = usePlaylists();
  const { addToPlaylist, addToNewPlaylist } = useAddToPlaylist(trackSource);

  const choosePlaylist = (playlist: Playlist | null): void => {
    onClose();
    if (playlist) addToPlaylist(playlist);
    else addToNewPlaylist();
  };

  return (
    <Sheet title={t('actions.addToPlaylist')} hasOwnScrolling onClose={onClose}>
      <FlatList
        data={playlists}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <ListRow
            title={t('playlists.new')}
            leading={<IconTile icon="add" isHighlighted />}
            onPress={() => choosePlaylist(null)}
          />
        }
        renderItem={({ item }) => (
          <PlaylistRow playlist={item} onPress={() => choosePlaylist(item)} />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.sm },
});
