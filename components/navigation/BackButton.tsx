import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/contexts/AppNavigationContext';

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();

  return <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />;
}
