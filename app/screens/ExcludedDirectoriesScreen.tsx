import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DetailLayout } from '@/components/navigation/DetailLayout';
import { ExcludedDirectoryRow } from '@/components/settings/ExcludedDirectoryRow';
import { ExcludeDirectorySheet } from '@/components/settings/ExcludeDirectorySheet';
import { SettingsList } from '@/components/settings/SettingsList';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useOverlay } from '@/contexts/OverlayContext';
import { useExcludedDirectoryPaths } from '@/hooks/useExcludedDirectoryPaths';

export function ExcludedDirectoriesScreen(): ReactElement {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();
  const excludedPaths = useExcludedDirectoryPaths();
  const addAction: ButtonProps = {
    icon: 'add',
    label: t('excludedDirectories.add'),
    onPress: () => showOverlay((close) => <ExcludeDirectorySheet onClose={close} />),
  };

  return (
    <DetailLayout title={t('excludedDirectories.title')}>
      {excludedPaths?.length === 0 && (
        <EmptyState
          icon="folder-off"
          title={t('excludedDirectories.emptyTitle')}
          message={t('excludedDirectories.emptyMessage')}
          action={addAction}
        />
      )}
      {excludedPaths && excludedPaths.length > 0 && (
        <SettingsList>
          <Text variant="secondary" style={styles.description}>
            {t('excludedDirectories.description')}
          </Text>
          <RowGroup>
            {excludedPaths.map((path) => (
              <ExcludedDirectoryRow key={path} directoryPath={path} />
            ))}
          </RowGroup>
          <Button variant="tonal" {...addAction} style={styles.addButton} />
        </SettingsList>
      )}
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  description: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
  addButton: { alignSelf: 'flex-start', margin: SPACING.md },
});
