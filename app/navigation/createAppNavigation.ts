import {
  CommonActions,
  StackActions,
  type NavigationContainerRef,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';

import type { AppNavigation } from '@/contexts/AppNavigationContext';
import type { BrowsableTrackSource } from '@/core/library/trackSource';

import { planStackChange } from './planStackChange';
import type { DetailParams, LibraryStackParams, RootStackParams, TabName } from './routes';

const MODAL_NAMES: ReadonlySet<keyof RootStackParams> = new Set(['Queue', 'Equalizer']);

export function createAppNavigation(
  container: NavigationContainerRef<RootStackParams>,
): AppNavigation {
  /** Returns to the route when it is open. Otherwise only a modal goes above Now Playing. */
  function openRootRoute<Name extends keyof RootStackParams>(
    name: Name,
    params?: RootStackParams[Name],
  ): void {
    const routes = container.getRootState()?.routes ?? [];
    const isBeneathNowPlaying = routes.at(-1)?.name === 'NowPlaying' && !MODAL_NAMES.has(name);

    if (isBeneathNowPlaying && !routes.some((route) => route.name === name)) {
      const nextRoutes = [...routes.slice(0, -1), { name, params }, ...routes.slice(-1)];
      container.resetRoot({ routes: nextRoutes } as PartialState<NavigationState>);
    }
    container.dispatch(CommonActions.navigate(name, params, { pop: true }));
  }

  function openTab(name: TabName): void {
    openRootRoute('Library', { screen: `${name}Tab`, params: { screen: name, pop: true } });
  }

  function openSearch(params?: LibraryStackParams['Search']): void {
    openRootRoute('SearchStack', { screen: 'Search', params, pop: true });
  }

  /** Opens the screen in Search's stack while that is open, else in the selected tab's. */
  function openDetail<Name extends keyof DetailParams>(
    name: Name,
    params: DetailParams[Name],
  ): void {
    const rootRoutes = container.getRootState()?.routes ?? [];
    const searchStack = rootRoutes.find((route) => route.name === 'SearchStack')?.state;
    const tabs = rootRoutes[0]?.state;
    const stack = searchStack ?? tabs?.routes[tabs.index ?? 0]?.state;
    if (!stack) return;

    const { popCount, shouldPush } = planStackChange(stack.routes, { name, params });
    if (popCount > 0) container.dispatch({ ...StackActions.pop(popCount), target: stack.key });
    if (shouldPush) container.dispatch({ ...StackActions.push(name, params), target: stack.key });

    const hostName = searchStack ? 'SearchStack' : 'Library';
    if (rootRoutes.at(-1)?.name !== hostName) container.dispatch(StackActions.popTo(hostName));
  }

  function openTrackSource(source: BrowsableTrackSource): void {
    switch (source.type) {
      case 'library':
        return openTab('Tracks');
      case 'search':
        return openSearch({ query: source.query });
      case 'directory':
        return openDetail('Directory', { directoryPath: source.directoryPath });
      case 'album':
        return openDetail('Album', { albumId: source.albumId });
      case 'artist':
        return openDetail('Artist', { artistId: source.artistId });
      case 'playlist':
        return openDetail('Playlist', { playlistId: source.playlistId });
      case 'collection':
        return openDetail('Collection', { collectionId: source.collectionId });
    }
  }

  return {
    goBack: () => {
      if (container.canGoBack()) container.goBack();
    },
    openScreen: openRootRoute,
    openSearch: () => openSearch(),
    openDirectory: (directoryPath) =>
      directoryPath === null ? openTab('Directories') : openDetail('Directory', { directoryPath }),
    openAlbum: (albumId) => openDetail('Album', { albumId }),
    openArtist: (artistId) => openDetail('Artist', { artistId }),
    openPlaylist: (playlistId) => openDetail('Playlist', { playlistId }),
    openCollection: (collectionId) => openDetail('Collection', { collectionId }),
    openTrackSource,
  };
}
