import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailLayout } from '@/components/navigation/DetailLayout';
import { ReadOnlyList } from '@/components/settings/ReadOnlyList';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useFormatters } from '@/contexts/FormattersContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useErrorLog } from '@/hooks/useErrorLog';

export function ErrorLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { showOverlay } = useOverlay();
  const { entries, clearEntries } = useErrorLog();
  const title = t('about.errorLog');

  const confirmClear = (): void =>
    showOverlay((close) => (
      <ConfirmDialog
        title={t('about.clearLogTitle')}
        confirmLabel={t('about.clearLog')}
        isDestructive
        onConfirm={clearEntries}
        onClose={close}
      />
    ));

  if (!entries?.length) {
    return (
      <DetailLayout title={title}>
        {entries && (
          <EmptyState
            icon="check"
            title={t('about.noErrors')}
            message={t('about.noErrorsMessage')}
          />
        )}
      </DetailLayout>
    );
  }
  return (
    <DetailLayout
      title={title}
      actions={
        <IconButton icon="delete-sweep" label={t('about.clearLog')} onPress={confirmClear} />
      }
    >
      <ReadOnlyList
        label={title}
        items={entries.map(({ operation, timeMs, message }) => ({
          title: operation,
          caption: formatDateTime(timeMs),
          text: message,
        }))}
      />
    </DetailLayout>
  );
}
