import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RootScreenName } from '@/contexts/AppNavigationContext';
import type { CollectionId } from '@/core/library/trackSource';

export type TabName = 'Directories' | 'Tracks' | 'Albums' | 'Artists' | 'Playlists';

export type DetailParams = {
  Directory: { directoryPath: string };
  Album: { albumId: number };
  Artist: { artistId: number };
  Playlist: { playlistId: string };
  Collection: { collectionId: CollectionId };
};

/** Each tab has one such stack, and so has Search: one first screen, then any detail screens. */
export type LibraryStackParams = Record<TabName, undefined> & {
  Search: { query: string } | undefined;
} & DetailParams;

export type TabParams = Record<`${TabName}Tab`, NavigatorScreenParams<LibraryStackParams>>;

export type RootStackParams = Record<RootScreenName, undefined> & {
  Library: NavigatorScreenParams<TabParams>;
  SearchStack: NavigatorScreenParams<LibraryStackParams>;
};

export type ScreenProps<Name extends keyof LibraryStackParams> = NativeStackScreenProps<
  LibraryStackParams,
  Name
>;
