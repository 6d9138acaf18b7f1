import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useScanState } from '@/hooks/useStores';

export function PermissionState(): ReactElement {
  const { t } = useTranslation();
  const { library, services, errorReporter } = useRuntime();
  const canPrompt = useScanState(({ permissionStatus }) => permissionStatus !== 'blocked');

  const openSettings = (): Promise<void> =>
    services.mediaIndex
      .openSystemSettings()
      .catch((error: unknown) => errorReporter.logError('openSystemSettings', error));
  const promptAction = {
    label: t('library.allowAccess'),
    onPress: () => library.requestPermission(),
  };

  return (
    <EmptyState
      icon="lock"
      title={t('library.permissionTitle')}
      message={t('library.permissionMessage')}
      action={{ label: t('library.openSettings'), onPress: openSettings }}
      secondaryAction={canPrompt ? promptAction : undefined}
    />
  );
}
