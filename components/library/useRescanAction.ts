import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui/ActionSheet';
import { useRescan } from '@/hooks/useRescan';

export function useRescanAction(): SheetAction {
  const { t } = useTranslation();

  return { icon: 'refresh', label: t('library.rescan'), onPress: useRescan() };
}
