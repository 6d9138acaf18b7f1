import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { CROSSFADE_SECONDS_RANGE, SKIP_SHORT_SECONDS_RANGE } from '@/constants/limits';
import { useAppNavigation } from '@/contexts/AppNavigationContext';
import { useSetting } from '@/hooks/useStores';

import { SecondsSetting } from './SecondsSetting';
import { SettingRow } from './SettingRow';
import { SettingsSection } from './SettingsSection';
import { SwitchSetting } from './SwitchSetting';

export function PlaybackSettings(): ReactElement {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const [isEqEnabled] = useSetting('isEqEnabled');

  return (
    <SettingsSection title={t('settings.playback')}>
      <SwitchSetting
        settingKey="isCrossfadeEnabled"
        icon="swap-horiz"
        title={t('settings.crossfade')}
        subtitle={t('settings.crossfadeDescription')}
      >
        <SecondsSetting
          settingKey="crossfadeSeconds"
          label={t('settings.crossfadeLength')}
          range={CROSSFADE_SECONDS_RANGE}
        />
      </SwitchSetting>
      <SwitchSetting
        settingKey="isResumeEnabled"
        icon="history"
        title={t('settings.resume')}
        subtitle={t('settings.resumeDescription')}
      />
      <SwitchSetting
        settingKey="isSkipShortEnabled"
        icon="fast-forward"
        title={t('settings.skipShort')}
        subtitle={t('settings.skipShortDescription')}
      >
        <SecondsSetting
          settingKey="skipShortSeconds"
          label={t('settings.skipShortThreshold')}
          range={SKIP_SHORT_SECONDS_RANGE}
        />
      </SwitchSetting>
      {/* iOS ducks for a navigation prompt by itself, and gives an app no say. */}
      {Platform.OS !== 'ios' && (
        <SwitchSetting
          settingKey="isDuckingEnabled"
          icon="navigation"
          title={t('settings.ducking')}
          subtitle={t('settings.duckingDescription')}
        />
      )}
      <SettingRow
        icon="tune"
        title={t('equalizer.title')}
        subtitle={t(isEqEnabled ? 'settings.on' : 'settings.off')}
        onPress={() => openScreen('Equalizer')}
      />
    </SettingsSection>
  );
}
