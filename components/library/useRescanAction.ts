import { useTranslation } from 'react-i18next';

import { useRescan } from '@/hooks/useRescan';

import type { SheetAction } from '../ui/ActionSheet';

export function useRescanAction(): SheetAction {
  const { t } = useTranslation();

  return { icon: 'refresh', label: t('library.rescan'), onPress: useRescan() };
}
