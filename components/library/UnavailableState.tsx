import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/contexts/AppNavigationContext';

/** For a directory, an album or an artist whose last track went away while its screen was open. */
export function UnavailableState(): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();

  return (
    <EmptyState
      icon="music-off"
      title={t('library.unavailableTitle')}
      message={t('library.unavailableMessage')}
      action={{ label: t('library.goBack'), onPress: goBack }}
    />
  );
}
