import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/contexts/AppNavigationContext';

export function SearchButton(): ReactElement {
  const { t } = useTranslation();
  const { openSearch } = useAppNavigation();

  return <IconButton icon="search" label={t('navigation.search')} onPress={openSearch} />;
}
