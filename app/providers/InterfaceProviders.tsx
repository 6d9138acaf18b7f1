import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { InterfaceResources } from '@/app/loadInterface';
import { AppearanceContext } from '@/contexts/AppearanceContext';

import { FormattersProvider } from './FormattersProvider';
import { ThemeProvider } from './ThemeProvider';

/** Everything that a primitive needs. None of it depends on the database. */
export function InterfaceProviders({
  appearanceStore,
  i18n,
  children,
}: PropsWithChildren<InterfaceResources>): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppearanceContext value={appearanceStore}>
          <I18nextProvider i18n={i18n}>
            <FormattersProvider>
              <ThemeProvider>{children}</ThemeProvider>
            </FormattersProvider>
          </I18nextProvider>
        </AppearanceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
