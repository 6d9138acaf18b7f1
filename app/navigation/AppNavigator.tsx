import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { OnboardingScreen } from '@/app/screens/OnboardingScreen';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { AppNavigationContext } from '@/contexts/AppNavigationContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useNeedsOnboarding } from '@/hooks/useNeedsOnboarding';
import { useSplashDismissal } from '@/hooks/useSplashDismissal';

import { createAppNavigation } from './createAppNavigation';
import { RootStack } from './RootStack';
import type { RootStackParams } from './routes';

export function AppNavigator(): ReactElement | null {
  const { colors, isDark, isRightToLeft } = useTheme();
  const needsOnboarding = useNeedsOnboarding();
  const [{ containerRef, appNavigation }] = useState(() => {
    const container = createNavigationContainerRef<RootStackParams>();
    return { containerRef: container, appNavigation: createAppNavigation(container) };
  });
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  useSplashDismissal(needsOnboarding !== undefined);

  if (needsOnboarding === undefined) return null;
  return (
    <AppNavigationContext value={appNavigation}>
      <OverlayHost>
        {needsOnboarding ? (
          <OnboardingScreen />
        ) : (
          <NavigationContainer
            ref={containerRef}
            theme={navigationTheme}
            direction={isRightToLeft ? 'rtl' : 'ltr'}
            documentTitle={{ enabled: false }}
          >
            <RootStack />
          </NavigationContainer>
        )}
      </OverlayHost>
    </AppNavigationContext>
  );
}
