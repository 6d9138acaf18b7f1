import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { THEME_IDS } from '@/constants/themes/palette';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { LANGUAGE_NAMES, LANGUAGE_SETTINGS, type LanguageSetting } from '@/locales/languages';

import { SettingRow } from './SettingRow';
import { SettingsSection } from './SettingsSection';

export function AppearanceSettings(): ReactElement {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();
  const [appearance, setAppearance] = useAppearance();
  const getLanguageName = (language: LanguageSetting): string =>
    language === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[language];

  const chooseTheme = (): void =>
    showOverlay((close) => (
      <ChoiceSheet
        title={t('settings.theme')}
        choices={THEME_IDS.map((value) => ({
          value,
          title: t(`settings.themeName.${value}`),
          subtitle: t(`settings.themeDescription.${value}`),
        }))}
        selectedValue={appearance.themeId}
        onSelect={(themeId) => setAppearance({ themeId })}
        onClose={close}
      />
    ));
  const chooseLanguage = (): void =>
    showOverlay((close) => (
      <ChoiceSheet
        title={t('settings.language')}
        choices={LANGUAGE_SETTINGS.map((value) => ({ value, title: getLanguageName(value) }))}
        selectedValue={appearance.language}
        onSelect={(language) => setAppearance({ language })}
        onClose={close}
      />
    ));

  return (
    <SettingsSection title={t('settings.appearance')}>
      <SettingRow
        icon="palette"
        title={t('settings.theme')}
        subtitle={t(`settings.themeName.${appearance.themeId}`)}
        onPress={chooseTheme}
      />
      <SettingRow
        icon="language"
        title={t('settings.language')}
        subtitle={getLanguageName(appearance.language)}
        onPress={chooseLanguage}
      />
    </SettingsSection>
  );
}
