import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { EqPresets } from '@/hooks/useEqPresets';

import { WrappingRow } from './WrappingRow';

export function PresetChips({ presets, activePreset }: EqPresets): ReactElement {
  const { t } = useTranslation();
  const { settingsStore } = useRuntime();

  return (
    <WrappingRow role="radiogroup" aria-label={t('equalizer.presets')}>
      {presets.map((preset) => (
        <Chip
          key={preset.id}
          label={preset.name}
          isSelected={preset === activePreset}
          onPress={() => settingsStore.setState({ ...preset.settings, isEqEnabled: true })}
        />
      ))}
    </WrappingRow>
  );
}
