import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressLine } from '@/components/ui/ProgressLine';
import { Spinner } from '@/components/ui/Spinner';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/tokens';
import type { ImportProgress } from '@/services/musicImporter';

interface ImportProgressDialogProps {
  progressStore: StoreApi<ImportProgress>;
  /** Hides the dialog. The import continues. */
  onClose: () => void;
}

export function ImportProgressDialog({
  progressStore,
  onClose,
}: ImportProgressDialogProps): ReactElement {
  const { t } = useTranslation();
  const { fileName, fileIndex, fileCount } = useStore(progressStore);
  const countText = t('library.scanProgress', { readCount: fileIndex + 1, totalCount: fileCount });

  return (
    <Dialog
      title={t('common.importing')}
      actions={[{ label: t('common.hide'), onPress: onClose }]}
      onClose={onClose}
    >
      <Surface tone="surfaceHigh" radius={RADIUS.tile} style={styles.card}>
        <ListRow
          leading={<Spinner />}
          title={fileName}
          detail={
            fileCount > 1 && (
              <Text variant="label" isTabular>
                {countText}
              </Text>
            )
          }
        />
        <ProgressLine progress={fileIndex / fileCount} />
      </Surface>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
});
