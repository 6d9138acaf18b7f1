import { reloadAppAsync } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { SnackbarContext } from '@/contexts/SnackbarContext';
import { createErrorLog } from '@/core/errors/errorLog';
import type { ErrorReporter } from '@/core/errors/errorReporter';
import type { Services } from '@/services/services';
import { createSnackbarStore } from '@/store/snackbarStore';

import { AppContent } from './AppContent';
import { loadInterface, type InterfaceResources } from './loadInterface';
import { InterfaceProviders } from './providers/InterfaceProviders';
import { createRuntimeLauncher } from './runtimeLauncher';
import { startRuntime } from './startRuntime';

/** Starts the product at once, outside React, and returns the root component that shows it. */
export function createApp(services: Services): ComponentType {
  void preventAutoHideAsync();

  const snackbarStore = createSnackbarStore();
  const errorLog = createErrorLog(services);
  const errorReporter: ErrorReporter = {
    logError: errorLog.logError,
    showNotice: (notice) =>
      void loadedInterface.then(({ i18n }) =>
        snackbarStore.getState().showSnackbar(i18n.t(`notices.${notice}`)),
      ),
  };

  // A store and not Suspense, which delays the first content by up to 300 ms.
  const resourcesStore = createStore<InterfaceResources | null>(() => null);
  const loadedInterface = loadInterface(services, errorReporter);
  void loadedInterface.then((resources) => resourcesStore.setState(resources, true));

  const launcher = createRuntimeLauncher({
    databaseFile: services.databaseFile,
    errorReporter,
    startRuntime: (reporter) => startRuntime({ services, errorLog, errorReporter: reporter }),
    reloadApp: reloadAppAsync,
  });
  void launcher.launchRuntime();

  return function App() {
    const resources = useStore(resourcesStore);

    return (
      resources && (
        <InterfaceProviders {...resources}>
          <SnackbarContext value={snackbarStore}>
            <AppContent launcher={launcher} />
          </SnackbarContext>
        </InterfaceProviders>
      )
    );
  };
}
