import type { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import type { ArtworkResolver } from '@/core/artwork/artworkResolver';
import type { ErrorLog } from '@/core/errors/errorLog';
import type { ErrorReporter } from '@/core/errors/errorReporter';
import type { Library, ScanState } from '@/core/library/library';
import type { RecordLoaders } from '@/core/library/recordLoaders';
import type { Playback } from '@/core/playback/playback';
import type { PlaybackState } from '@/core/playback/playbackState';
import type { Settings } from '@/core/settings/settings';
import type { Database } from '@/database/database';
import type { Services } from '@/services/services';

import { useRequiredContext } from './useRequiredContext';

/** The running product. It starts from the entry point and does not depend on a mounted screen. */
export interface Runtime {
  services: Services;
  database: Database;
  queryClient: QueryClient;
  errorLog: ErrorLog;
  errorReporter: ErrorReporter;
  settingsStore: StoreApi<Settings>;
  scanStore: StoreApi<ScanState>;
  /** For rendering: it is not updated while the app is in the background. */
  playbackStore: StoreApi<PlaybackState>;
  library: Library;
  recordLoaders: RecordLoaders;
  playback: Playback;
  artworkResolver: ArtworkResolver;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}
