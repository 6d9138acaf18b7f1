import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBars } from '@/components/navigation/BottomBars';
import { TabBar } from '@/components/navigation/TabBar';
import { TabButton } from '@/components/navigation/TabButton';

import { renderTab } from './layouts';
import { LibraryStack } from './LibraryStack';
import type { TabParams } from './routes';
import { usePreloadedTabCount } from './usePreloadedTabCount';

const Tabs = createBottomTabNavigator<TabParams>();

const TABS = [
  { name: 'Directories', icon: 'folder', labelKey: 'navigation.folders' },
  { name: 'Tracks', icon: 'music-note', labelKey: 'navigation.tracks' },
  { name: 'Albums', icon: 'album', labelKey: 'navigation.albums' },
  { name: 'Artists', icon: 'person', labelKey: 'navigation.artists' },
  { name: 'Playlists', icon: 'queue-music', labelKey: 'navigation.playlists' },
] as const;

const TAB_SCREENS = TABS.map(({ name }) => (
  <Tabs.Screen key={name} name={`${name}Tab`}>
    {() => <LibraryStack firstScreenName={name} />}
  </Tabs.Screen>
));

function LibraryTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();

  return (
    <TabBar>
      {TABS.map(({ name, icon, labelKey }, index) => (
        <TabButton
          key={name}
          icon={icon}
          label={t(labelKey)}
          isSelected={index === state.index}
          onPress={() => {
            // On tabPress, the stack of a tab that is already selected returns to its first screen.
            const target = state.routes[index]?.key;
            navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
            navigation.navigate(`${name}Tab`);
          }}
        />
      ))}
    </TabBar>
  );
}

function renderBars(props: BottomTabBarProps): ReactElement {
  return <BottomBars tabBar={<LibraryTabBar {...props} />} />;
}

export function LibraryTabs(): ReactElement {
  const preloadedTabs = TABS.slice(0, usePreloadedTabCount(TABS.length));

  return (
    <Tabs.Navigator
      tabBar={renderBars}
      screenLayout={renderTab}
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: !preloadedTabs.some(({ name }) => route.name === `${name}Tab`),
      })}
    >
      {TAB_SCREENS}
    </Tabs.Navigator>
  );
}
