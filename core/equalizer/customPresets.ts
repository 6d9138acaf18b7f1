import { nanoid } from 'nanoid/non-secure';
import type { StoreApi } from 'zustand/vanilla';

import type { Settings } from '@/core/settings/settings';
import type { Database } from '@/database/database';
import { deletePreset, insertPreset } from '@/database/eqPresets';

import { getActiveGains, selectCustomPreset } from './activePreset';
import { DEFAULT_PRESET_ID } from './builtInPresets';

interface PresetDependencies {
  database: Database;
  settingsStore: StoreApi<Settings>;
}

/** Saves the active gains under a validated name, and selects the new preset. */
export async function saveCustomPreset(
  { database, settingsStore }: PresetDependencies,
  name: string,
): Promise<void> {
  const gainsDb = getActiveGains(settingsStore.getState());
  const preset = { id: nanoid(), name: name.trim(), gainsDb };

  await database.runTransaction(['presets'], (session) => insertPreset(session, preset));
  settingsStore.setState(selectCustomPreset(preset));
}

export async function deleteCustomPreset(
  { database, settingsStore }: PresetDependencies,
  presetId: string,
): Promise<void> {
  await database.runTransaction(['presets'], (session) => deletePreset(session, presetId));
  if (settingsStore.getState().eqPresetId === presetId) {
    settingsStore.setState({ eqPresetId: DEFAULT_PRESET_ID });
  }
}
