import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIO_BUFFER_SECONDS_RANGE } from '@/constants/limits';

import { SecondsSetting } from './SecondsSetting';
import { SettingRow } from './SettingRow';
import { SettingsSection } from './SettingsSection';

export function RadioSettings(): ReactElement {
  const { t } = useTranslation();

  return (
    <SettingsSection title={t('navigation.radio')}>
      <SettingRow
        icon="radio"
        title={t('settings.radioBuffer')}
        subtitle={t('settings.radioBufferDescription')}
      />
      <SecondsSetting
        settingKey="radioBufferSeconds"
        label={t('settings.radioBufferLength')}
        range={RADIO_BUFFER_SECONDS_RANGE}
      />
    </SettingsSection>
  );
}
