import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '@/contexts/OverlayContext';

import { ConfirmDialog } from './ConfirmDialog';
import { Dialog } from './Dialog';

interface FormDialogProps {
  title: string;
  submitLabel: string;
  /** Makes the scrim, Escape and the back button ask before closing. Cancel never asks. */
  hasUnsavedInput: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog({
  title,
  submitLabel,
  hasUnsavedInput,
  onSubmit,
  onClose,
  children,
}: FormDialogProps): ReactElement {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();

  const confirmDiscard = (): void =>
    showOverlay((close) => (
      <ConfirmDialog
        title={t('form.discardTitle')}
        confirmLabel={t('form.discard')}
        cancelLabel={t('form.keepEditing')}
        isDestructive
        onConfirm={onClose}
        onClose={close}
      />
    ));

  return (
    <Dialog
      title={title}
      actions={[
        { label: t('common.cancel'), onPress: onClose },
        { label: submitLabel, variant: 'filled', onPress: onSubmit },
      ]}
      onClose={hasUnsavedInput ? confirmDiscard : onClose}
    >
      {children}
    </Dialog>
  );
}
