import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/contexts/AppNavigationContext';
import { useExcludedDirectoryPaths } from '@/hooks/useExcludedDirectoryPaths';

import { RescanControl } from './RescanControl';
import { useImportAction } from './useImportAction';
import { useRescanAction } from './useRescanAction';

export function NoMusicState(): ReactElement {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const rescanAction = useRescanAction();
  const importAction = useImportAction();
  const excludedPaths = useExcludedDirectoryPaths() ?? [];

  return (
    <>
      <EmptyState
        icon="library-music"
        title={t('library.noMusicTitle')}
        message={t(importAction ? 'library.noMusicImportMessage' : 'library.noMusicMessage')}
        action={importAction ?? rescanAction}
        secondaryAction={importAction ? rescanAction : undefined}
        refreshControl={<RescanControl />}
      />
      {excludedPaths.length > 0 && (
        <Banner
          icon="folder-off"
          message={t('library.excludedCount', { count: excludedPaths.length })}
          action={{
            label: t('library.showExcluded'),
            onPress: () => openScreen('ExcludedDirectories'),
          }}
        />
      )}
    </>
  );
}
