import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailLayout } from '@/components/navigation/DetailLayout';
import { AppearanceSettings } from '@/components/settings/AppearanceSettings';
import { LibrarySettings } from '@/components/settings/LibrarySettings';
import { PlaybackSettings } from '@/components/settings/PlaybackSettings';
import { RadioSettings } from '@/components/settings/RadioSettings';
import { SettingRow } from '@/components/settings/SettingRow';
import { SettingsList } from '@/components/settings/SettingsList';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { APP_NAME } from '@/constants/appInfo';
import { useAppNavigation } from '@/contexts/AppNavigationContext';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();

  return (
    <DetailLayout title={t('navigation.settings')}>
      <SettingsList>
        <AppearanceSettings />
        <PlaybackSettings />
        <LibrarySettings />
        <RadioSettings />
        <SettingsSection title={APP_NAME}>
          <SettingRow
            icon="info"
            title={t('about.title')}
            subtitle={t('settings.aboutDescription')}
            onPress={() => openScreen('About')}
          />
        </SettingsSection>
      </SettingsList>
    </DetailLayout>
  );
}
