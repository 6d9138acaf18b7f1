import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/navigation/ScreenFrame';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { useOverlay } from '@/contexts/OverlayContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { DatabaseOpenFailure } from '@/database/openDatabase';
import { useSplashDismissal } from '@/hooks/useSplashDismissal';

interface DatabaseFailureScreenProps {
  failure: DatabaseOpenFailure;
  isBusy: boolean;
  /** Each resolves to whether it succeeded. */
  onRetry: () => Promise<boolean>;
  onReset: () => Promise<boolean>;
}

const FAILURE_ICONS: Record<DatabaseOpenFailure, IconName> = {
  corrupt: 'error-outline',
  newerVersion: 'system-update',
  unavailable: 'sd-card-alert',
};

export function DatabaseFailureScreen({
  failure,
  isBusy,
  onRetry,
  onReset,
}: DatabaseFailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();
  const { showSnackbar } = useSnackbar();
  useSplashDismissal();

  const runRecovery = async (recover: () => Promise<boolean>): Promise<void> => {
    if (!(await recover())) showSnackbar(t('recovery.retryFailed'));
  };
  const confirmReset = (): void =>
    showOverlay((close) => (
      <ConfirmDialog
        title={t('recovery.startOverTitle')}
        message={t('recovery.startOverMessage')}
        confirmLabel={t('recovery.startOver')}
        isDestructive
        onConfirm={() => void runRecovery(onReset)}
        onClose={close}
      />
    ));

  return (
    <ScreenFrame>
      <EmptyState
        icon={FAILURE_ICONS[failure]}
        title={t(`recovery.${failure}.title`)}
        message={t(`recovery.${failure}.message`)}
        action={{
          label: t('common.tryAgain'),
          icon: 'refresh',
          disabled: isBusy,
          onPress: () => void runRecovery(onRetry),
        }}
        secondaryAction={{
          label: t('recovery.startOver'),
          disabled: isBusy,
          onPress: confirmReset,
        }}
      />
    </ScreenFrame>
  );
}
