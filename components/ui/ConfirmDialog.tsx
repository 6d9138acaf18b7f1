import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after the dialog has begun to close. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog
      {...dialogProps}
      actions={[
        { label: cancelLabel ?? t('common.cancel'), onPress: dialogProps.onClose },
        {
          label: confirmLabel,
          variant: isDestructive ? 'destructive' : 'filled',
          onPress: () => {
            dialogProps.onClose();
            onConfirm();
          },
        },
      ]}
    />
  );
}
