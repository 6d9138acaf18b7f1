import { useTranslation } from 'react-i18next';

import { selectCustomPreset, type EqSettings } from '@/core/equalizer/activePreset';
import { BUILT_IN_PRESET_IDS } from '@/core/equalizer/builtInPresets';
import { listPresets } from '@/database/eqPresets';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useSetting } from './useStores';

export interface PresetChoice {
  id: string;
  name: string;
  isBuiltIn: boolean;
  /** The change of settings that selects the preset. */
  settings: Partial<EqSettings>;
}

export interface EqPresets {
  presets: PresetChoice[];
  /** undefined is "Custom (unsaved)". */
  activePreset: PresetChoice | undefined;
}

/** Returns undefined while the custom presets are loading. */
export function useEqPresets(): EqPresets | undefined {
  const { t } = useTranslation();
  const [activePresetId] = useSetting('eqPresetId');
  const customPresets = useDatabaseQuery({
    queryKey: ['listPresets'],
    topics: ['presets'],
    read: listPresets,
  });
  if (!customPresets) return undefined;

  const presets = [
    ...BUILT_IN_PRESET_IDS.map((id) => ({
      id,
      name: t(`equalizer.preset.${id}`),
      isBuiltIn: true,
      settings: { eqPresetId: id },
    })),
    ...customPresets.map((preset) => ({
      ...preset,
      isBuiltIn: false,
      settings: selectCustomPreset(preset),
    })),
  ];
  return { presets, activePreset: presets.find(({ id }) => id === activePresetId) };
}
