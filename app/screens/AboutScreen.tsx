import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DetailLayout } from '@/components/navigation/DetailLayout';
import { SettingRow } from '@/components/settings/SettingRow';
import { SettingsList } from '@/components/settings/SettingsList';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { APP_NAME, APP_VERSION } from '@/constants/appInfo';
import { SPACING } from '@/constants/tokens';
import { useAppNavigation } from '@/contexts/AppNavigationContext';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();

  return (
    <DetailLayout title={t('about.title')}>
      <SettingsList>
        <View style={styles.identity}>
          <Logo width={96} />
          <Text variant="headline" style={styles.name}>
            {APP_NAME}
          </Text>
          <Text variant="secondary">{t('about.version', { version: APP_VERSION })}</Text>
        </View>
        <SettingsSection title={t('about.privacy')}>
          <View style={styles.statement}>
            <Text variant="rowTitle">{t('about.privacySummary')}</Text>
            <Text variant="secondary">{t('about.privacyStatement')}</Text>
          </View>
        </SettingsSection>
        <SettingsSection title={t('about.more')}>
          <SettingRow
            icon="code"
            title={t('about.licenses')}
            subtitle={t('about.licensesDescription')}
            onPress={() => openScreen('Licenses')}
          />
          <SettingRow
            icon="bug-report"
            title={t('about.errorLog')}
            subtitle={t('about.errorLogDescription')}
            onPress={() => openScreen('ErrorLog')}
          />
        </SettingsSection>
      </SettingsList>
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.lg },
  name: { marginTop: SPACING.md },
  statement: { gap: SPACING.sm, paddingHorizontal: 20, paddingVertical: SPACING.md },
});
