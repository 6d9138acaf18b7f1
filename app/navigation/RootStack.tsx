import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
  type NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AboutScreen } from '@/app/screens/AboutScreen';
import { EqualizerScreen } from '@/app/screens/EqualizerScreen';
import { ErrorLogScreen } from '@/app/screens/ErrorLogScreen';
import { ExcludedDirectoriesScreen } from '@/app/screens/ExcludedDirectoriesScreen';
import { LicensesScreen } from '@/app/screens/LicensesScreen';
import { NowPlayingScreen } from '@/app/screens/NowPlayingScreen';
import { QueueScreen } from '@/app/screens/QueueScreen';
import { RadioScreen } from '@/app/screens/RadioScreen';
import { SettingsScreen } from '@/app/screens/SettingsScreen';

import {
  renderScreen,
  renderScreenWithMiniPlayer,
  renderSlidingScreen,
  renderStackWithMiniPlayer,
  renderTabs,
} from './layouts';
import { LibraryStack } from './LibraryStack';
import { LibraryTabs } from './LibraryTabs';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

// A `contained` modal stays inside the root view on iOS, beneath the overlays and the snackbar.
const NOW_PLAYING_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'none',
  gestureEnabled: false,
};

/** iOS would push a card beneath Now Playing, so a screen that opens above it is a modal too. */
function getPlayerScreenOptions({
  navigation,
}: {
  navigation: Pick<NativeStackNavigationProp<RootStackParams>, 'getState'>;
}): NativeStackNavigationOptions {
  const isNowPlayingOpen = navigation.getState().routes.some(({ name }) => name === 'NowPlaying');
  return { presentation: isNowPlayingOpen ? 'containedModal' : 'card' };
}

function SearchStack(): ReactElement {
  return <LibraryStack firstScreenName="Search" />;
}

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenLayout={renderScreen} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Library" component={LibraryTabs} layout={renderTabs} />
      <Stack.Screen name="SearchStack" component={SearchStack} layout={renderStackWithMiniPlayer} />
      <Stack.Screen name="Radio" component={RadioScreen} layout={renderScreenWithMiniPlayer} />

      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ExcludedDirectories" component={ExcludedDirectoriesScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="ErrorLog" component={ErrorLogScreen} />

      <Stack.Screen
        name="NowPlaying"
        component={NowPlayingScreen}
        layout={renderSlidingScreen}
        options={NOW_PLAYING_OPTIONS}
      />
      <Stack.Group screenOptions={getPlayerScreenOptions}>
        <Stack.Screen name="Queue" component={QueueScreen} />
        <Stack.Screen name="Equalizer" component={EqualizerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
