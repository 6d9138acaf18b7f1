import type { StoreApi } from 'zustand/vanilla';

import type { ArtworkResolver } from '@/core/artwork/artworkResolver';
import type { ErrorReporter } from '@/core/errors/errorReporter';
import type { Library, ScanState } from '@/core/library/library';
import type { Settings } from '@/core/settings/settings';
import type { Database } from '@/database/database';
import type { Services } from '@/services/services';

import type { PlaybackState } from './playbackState';

type PlaybackServices = Pick<
  Services,
  | 'appLifecycle'
  | 'audioFocus'
  | 'createAudioPlayer'
  | 'mediaIndex'
  | 'mediaSession'
  | 'networkMonitor'
  | 'scheduler'
  | 'streamProbe'
>;

interface AllDependencies extends PlaybackServices {
  artworkResolver: ArtworkResolver;
  database: Database;
  errorReporter: ErrorReporter;
  playbackStore: StoreApi<PlaybackState>;
  scanStore: StoreApi<ScanState>;
  settingsStore: StoreApi<Settings>;
  subscribeToRelinks: Library['subscribeToRelinks'];
}

/** Each part of playback and radio names the dependencies that it uses in Key. */
export type PlaybackDependencies<Key extends keyof AllDependencies = keyof AllDependencies> = Pick<
  AllDependencies,
  Key
>;
