import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Runtime } from '@/contexts/RuntimeContext';
import type { ErrorReporter } from '@/core/errors/errorReporter';
import {
  DatabaseOpenError,
  isCorruptionError,
  type DatabaseOpenFailure,
} from '@/database/openDatabase';
import type { DatabaseFile } from '@/services/databaseFile';

interface LaunchState {
  runtime: Runtime | null;
  /** Also set beside a runtime, when a later statement finds the database corrupt. */
  failure: DatabaseOpenFailure | null;
  isBusy: boolean;
}

export interface RuntimeLauncher {
  launchStore: StoreApi<LaunchState>;
  /** Starts the runtime, or returns to the one that is running. Resolves to whether it runs. */
  launchRuntime: () => Promise<boolean>;
  /** Archives the database file and starts on an empty one. Resolves to whether that succeeded. */
  resetDatabase: () => Promise<boolean>;
}

interface RuntimeLauncherDependencies {
  databaseFile: Pick<DatabaseFile, 'archiveFile'>;
  errorReporter: ErrorReporter;
  startRuntime: (errorReporter: ErrorReporter) => Promise<Runtime>;
  reloadApp: () => Promise<void>;
}

export function createRuntimeLauncher({
  databaseFile,
  errorReporter,
  startRuntime,
  reloadApp,
}: RuntimeLauncherDependencies): RuntimeLauncher {
  const launchStore = createStore<LaunchState>(() => ({
    runtime: null,
    failure: null,
    isBusy: false,
  }));

  // Every failed read and write is logged, so this is where a damaged page first shows.
  function logError(operation: string, error: unknown): void {
    errorReporter.logError(operation, error);
    if (isCorruptionError(error)) launchStore.setState({ failure: 'corrupt' });
  }

  async function runLaunch(
    operation: string,
    getRuntime: (currentRuntime: Runtime | null) => Promise<Runtime | null>,
  ): Promise<boolean> {
    launchStore.setState({ isBusy: true });
    try {
      const runtime = await getRuntime(launchStore.getState().runtime);
      launchStore.setState({ runtime, failure: null, isBusy: false });
      return true;
    } catch (error) {
      logError(operation, error);
      launchStore.setState(({ failure }) => ({
        failure: error instanceof DatabaseOpenError ? error.failure : (failure ?? 'unavailable'),
        isBusy: false,
      }));
      return false;
    }
  }

  const createRuntime = (): Promise<Runtime> => startRuntime({ ...errorReporter, logError });

  return {
    launchStore,
    launchRuntime: () => runLaunch('startRuntime', async (runtime) => runtime ?? createRuntime()),
    resetDatabase: () =>
      runLaunch('resetDatabase', async (runtime) => {
        if (!runtime) return databaseFile.archiveFile().then(createRuntime);

        // A runtime has no teardown and cannot outlive its connection, so the app always reloads.
        await runtime.database
          .close()
          .then(() => databaseFile.archiveFile())
          .catch((error: unknown) => errorReporter.logError('resetDatabase', error));
        await reloadApp();
        return null;
      }),
  };
}
