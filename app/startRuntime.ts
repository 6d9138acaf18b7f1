import type { Runtime } from '@/contexts/RuntimeContext';
import { createArtworkResolver } from '@/core/artwork/artworkResolver';
import { startEqualizer } from '@/core/equalizer/eqConfiguration';
import { createLibrary } from '@/core/library/createLibrary';
import { createRecordLoaders } from '@/core/library/recordLoaders';
import { createPlayback } from '@/core/playback/createPlayback';
import { openDatabase, toDatabaseOpenError } from '@/database/openDatabase';
import { prefetchTopLevelListing } from '@/hooks/useDirectoryListing';
import { createForegroundStore } from '@/store/foregroundStore';
import { createPlaybackStore } from '@/store/playbackStore';
import { createQueryClient } from '@/store/queryClient';
import { createScanStore } from '@/store/scanStore';
import { loadSettingsStore } from '@/store/settingsStore';

/** Opens the database and starts the library, playback and the equalizer on it. */
export async function startRuntime({
  services,
  errorLog,
  errorReporter,
}: Pick<Runtime, 'services' | 'errorLog' | 'errorReporter'>): Promise<Runtime> {
  const database = await openDatabase(services.databaseFile);
  const settingsStore = await loadSettingsStore(database, errorReporter).catch(
    async (error: unknown) => {
      await database.close();
      throw toDatabaseOpenError(error);
    },
  );
  const state = {
    database,
    errorReporter,
    settingsStore,
    scanStore: createScanStore(),
    playbackStore: createPlaybackStore(),
  };
  const dependencies = { ...services, ...state };

  const queryClient = createQueryClient(database, errorReporter);
  const artworkResolver = createArtworkResolver(dependencies);
  const library = createLibrary(dependencies);
  const recordLoaders = createRecordLoaders({ database, library });
  const { subscribeToRelinks } = library;
  const playback = createPlayback({ ...dependencies, artworkResolver, subscribeToRelinks });

  startEqualizer(services.eqEngine, state.settingsStore);
  library.startLibrary().catch((error: unknown) => errorReporter.logError('startLibrary', error));

  const runtime: Runtime = {
    ...state,
    playbackStore: createForegroundStore(state.playbackStore, services.appLifecycle),
    services,
    errorLog,
    queryClient,
    artworkResolver,
    library,
    recordLoaders,
    playback,
  };
  // Started before the first render, the first screen's reads precede that of a long saved queue.
  void prefetchTopLevelListing(runtime);
  return runtime;
}
