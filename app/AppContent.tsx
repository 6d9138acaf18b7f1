import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { OverlayHost } from '@/components/ui/OverlayHost';

import { AppNavigator } from './navigation/AppNavigator';
import { RuntimeProviders } from './providers/RuntimeProviders';
import type { RuntimeLauncher } from './runtimeLauncher';
import { DatabaseFailureScreen } from './screens/DatabaseFailureScreen';

export function AppContent({ launcher }: { launcher: RuntimeLauncher }): ReactElement | null {
  const { runtime, failure, isBusy } = useStore(launcher.launchStore);

  if (failure !== null) {
    return (
      <OverlayHost>
        <DatabaseFailureScreen
          failure={failure}
          isBusy={isBusy}
          onRetry={launcher.launchRuntime}
          onReset={launcher.resetDatabase}
        />
      </OverlayHost>
    );
  }
  return (
    runtime && (
      <RuntimeProviders runtime={runtime}>
        <AppNavigator />
      </RuntimeProviders>
    )
  );
}
