import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportAction } from '@/components/library/useImportAction';
import { useAppNavigation } from '@/contexts/AppNavigationContext';
import { useExcludedDirectoryPaths } from '@/hooks/useExcludedDirectoryPaths';

import { RescanSetting } from './RescanSetting';
import { SettingRow } from './SettingRow';
import { SettingsSection } from './SettingsSection';
import { SwitchSetting } from './SwitchSetting';

export function LibrarySettings(): ReactElement {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const excludedPaths = useExcludedDirectoryPaths();
  const importAction = useImportAction();
  const describeCount = (count: number): string =>
    count === 0
      ? t('settings.noExcludedDirectories')
      : t('settings.excludedDirectoryCount', { count });

  return (
    <SettingsSection title={t('settings.library')}>
      <SettingRow
        icon="folder-off"
        title={t('excludedDirectories.title')}
        subtitle={excludedPaths && describeCount(excludedPaths.length)}
        onPress={() => openScreen('ExcludedDirectories')}
      />
      <RescanSetting />
      {importAction && (
        <SettingRow
          icon={importAction.icon}
          title={importAction.label}
          subtitle={t('settings.importDescription')}
          onPress={importAction.onPress}
        />
      )}
      <SwitchSetting
        settingKey="showsFileNames"
        icon="audio-file"
        title={t('folders.showFileNames')}
        subtitle={t('settings.showFileNamesDescription')}
      />
    </SettingsSection>
  );
}
