import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Surface } from '@/components/ui/Surface';
import { RADIUS, SIZES, SPACING } from '@/constants/tokens';
import { useAppNavigation } from '@/contexts/AppNavigationContext';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { HeaderBar } from './HeaderBar';
import { HeaderTitle } from './HeaderTitle';
import { SearchButton } from './SearchButton';

interface TabLayoutProps {
  title: string;
  /** Replaces the header, as the selection bar does. */
  header?: ReactNode;
  children?: ReactNode;
}

export function TabLayout({ title, header, children }: TabLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const isNarrow = useIsNarrow();

  return (
    <View style={styles.screen}>
      {header || (
        <HeaderBar>
          <HeaderTitle
            title={title}
            variant={isNarrow ? 'headline' : 'screenTitle'}
            style={styles.title}
          />
          <SearchButton />
          <Surface radius={RADIUS.full} style={styles.buttonGroup}>
            <IconButton
              icon="radio"
              label={t('navigation.radio')}
              onPress={() => openScreen('Radio')}
            />
            <IconButton
              icon="settings"
              label={t('navigation.settings')}
              onPress={() => openScreen('Settings')}
            />
          </Surface>
        </HeaderBar>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // A long translation may extend into the search button's padding.
  title: { marginStart: SPACING.md - SPACING.xs, marginEnd: (SIZES.icon - SIZES.touchTarget) / 2 },
  buttonGroup: { flexDirection: 'row', marginEnd: SPACING.sm },
});
