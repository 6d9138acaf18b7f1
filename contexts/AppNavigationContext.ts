import { createContext } from 'react';

import type { BrowsableTrackSource, CollectionId } from '@/core/library/trackSource';

import { useRequiredContext } from './useRequiredContext';

/** The screens of the root stack that take no parameters. */
export type RootScreenName =
  | 'Radio'
  | 'Settings'
  | 'ExcludedDirectories'
  | 'About'
  | 'Licenses'
  | 'ErrorLog'
  | 'Equalizer'
  | 'NowPlaying'
  | 'Queue';

export interface AppNavigation {
  goBack: () => void;
  openScreen: (screenName: RootScreenName) => void;
  openSearch: () => void;
  /** null opens the top level. An ancestor of the current directory is reached by going back. */
  openDirectory: (directoryPath: string | null) => void;
  openAlbum: (albumId: number) => void;
  openArtist: (artistId: number) => void;
  openPlaylist: (playlistId: string) => void;
  openCollection: (collectionId: CollectionId) => void;
  openTrackSource: (trackSource: BrowsableTrackSource) => void;
}

export const AppNavigationContext = createContext<AppNavigation | null>(null);

/** The functions keep their identity, and also work outside a screen (overlays, the mini-player). */
export function useAppNavigation(): AppNavigation {
  return useRequiredContext(AppNavigationContext, 'AppNavigationContext');
}
