import type { Settings } from '@/core/settings/settings';
import type { CustomPreset } from '@/database/schema/eqPresets';

import { mapGains } from './bands';
import { BUILT_IN_GAINS_DB, BUILT_IN_PRESET_IDS } from './builtInPresets';

export type EqSettings = Pick<Settings, 'eqBandCount' | 'eqPresetId' | 'eqCustomGainsDb'>;

export function getActiveGains({ eqBandCount, eqPresetId, eqCustomGainsDb }: EqSettings): number[] {
  const builtInPresetId = BUILT_IN_PRESET_IDS.find((presetId) => presetId === eqPresetId);

  return builtInPresetId
    ? BUILT_IN_GAINS_DB[builtInPresetId][eqBandCount]
    : mapGains(eqCustomGainsDb, eqBandCount);
}

/** An edit never changes a preset: it continues from the preset's gains as "Custom (unsaved)". */
export function setBandGain(
  settings: EqSettings,
  bandIndex: number,
  gainDb: number,
): Partial<EqSettings> {
  const gainsDb = [...getActiveGains(settings)];
  gainsDb[bandIndex] = gainDb;
  return { eqPresetId: null, eqCustomGainsDb: gainsDb };
}

export function selectCustomPreset({ id, gainsDb }: CustomPreset): Partial<EqSettings> {
  return { eqPresetId: id, eqCustomGainsDb: gainsDb };
}
