import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AlbumScreen } from '@/app/screens/AlbumScreen';
import { AlbumsScreen } from '@/app/screens/AlbumsScreen';
import { ArtistScreen } from '@/app/screens/ArtistScreen';
import { ArtistsScreen } from '@/app/screens/ArtistsScreen';
import { CollectionScreen } from '@/app/screens/CollectionScreen';
import { DirectoriesScreen } from '@/app/screens/DirectoriesScreen';
import { DirectoryScreen } from '@/app/screens/DirectoryScreen';
import { PlaylistScreen } from '@/app/screens/PlaylistScreen';
import { PlaylistsScreen } from '@/app/screens/PlaylistsScreen';
import { SearchScreen } from '@/app/screens/SearchScreen';
import { TracksScreen } from '@/app/screens/TracksScreen';

import { renderScreenAboveBars } from './layouts';
import type { LibraryStackParams, TabName } from './routes';

interface LibraryStackProps {
  firstScreenName: TabName | 'Search';
}

const Stack = createNativeStackNavigator<LibraryStackParams>();

export function LibraryStack({ firstScreenName }: LibraryStackProps): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={firstScreenName}
      screenLayout={renderScreenAboveBars}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Directories" component={DirectoriesScreen} />
      <Stack.Screen name="Tracks" component={TracksScreen} />
      <Stack.Screen name="Albums" component={AlbumsScreen} />
      <Stack.Screen name="Artists" component={ArtistsScreen} />
      <Stack.Screen name="Playlists" component={PlaylistsScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />

      <Stack.Screen name="Directory" component={DirectoryScreen} />
      <Stack.Screen name="Album" component={AlbumScreen} />
      <Stack.Screen name="Artist" component={ArtistScreen} />
      <Stack.Screen name="Playlist" component={PlaylistScreen} />
      <Stack.Screen name="Collection" component={CollectionScreen} />
    </Stack.Navigator>
  );
}
