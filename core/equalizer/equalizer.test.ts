import { describe, expect, test } from 'vitest';

import { listPresets } from '@/database/eqPresets';
import { loadSettingsStore } from '@/store/settingsStore';
import { createFakeErrorReporter } from '@/test/support/fakeErrorReporter';
import { flushPromises } from '@/test/support/fakeScheduler';
import { openTestDatabase } from '@/test/support/testDatabase';

import { getActiveGains, setBandGain } from './activePreset';
import { mapGains } from './bands';
import { BUILT_IN_GAINS_DB } from './builtInPresets';
import { deleteCustomPreset, saveCustomPreset } from './customPresets';
import { createEqConfiguration, startEqualizer } from './eqConfiguration';

async function startTestEqualizer(existingDatabase) {
  const database = existingDatabase ?? (await openTestDatabase());
  const settingsStore = await loadSettingsStore(database, createFakeErrorReporter());
  const configurations = [];
  startEqualizer({ setConfiguration: (value) => configurations.push(value) }, settingsStore);

  return {
    database,
    settingsStore,
    configurations,
    getGains: () => getActiveGains(settingsStore.getState()),
    editBand: (bandIndex, gainDb) =>
      settingsStore.setState((settings) => setBandGain(settings, bandIndex, gainDb)),
  };
}

describe('presets', () => {
  test('ten built-in presets exist in both sizes', () => {
    const lengths = Object.values(BUILT_IN_GAINS_DB).map((gains) => [
      gains[5].length,
      gains[10].length,
    ]);

    expect(lengths).toEqual(Array(10).fill([5, 10]));
  });

  test('mapGains takes the nearest frequency', () => {
    expect(mapGains([1, 2, 3, 4, 5], 10)).toEqual([1, 1, 2, 2, 3, 3, 4, 4, 5, 5]);
    expect(mapGains([0, 1, 2, 3, 4, 5, 6, 7, 8, 9], 5)).toEqual([1, 3, 5, 7, 9]);
  });

  test('a built-in preset loads its other size, and an edit leaves it unchanged', async () => {
    const { settingsStore, getGains, editBand } = await startTestEqualizer();
    settingsStore.setState({ eqPresetId: 'rock', eqBandCount: 10 });

    editBand(5, 7);

    expect(settingsStore.getState().eqPresetId).toBeNull();
    expect(getGains()).toEqual([5, 5, 4, 3, 0, 7, 1, 3, 4, 5]);
    expect(BUILT_IN_GAINS_DB.rock[10][5]).toBe(-1);
  });

  test('unsaved gains survive a band count round trip and a restart', async () => {
    const { database, settingsStore, editBand } = await startTestEqualizer();
    settingsStore.setState({ isEqEnabled: true, eqPresetId: 'flat', eqBandCount: 10 });
    editBand(0, 9);
    settingsStore.setState({ eqBandCount: 5 });
    await flushPromises();

    const restarted = await startTestEqualizer(database);
    expect(restarted.configurations[0].bands).toHaveLength(5);
    restarted.settingsStore.setState({ eqBandCount: 10 });

    expect(restarted.getGains()).toEqual([9, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
  });

  test('deleting a custom preset selects Normal only when that preset is active', async () => {
    const equalizer = await startTestEqualizer();
    equalizer.editBand(2, -4);
    await saveCustomPreset(equalizer, ' Car ');
    await saveCustomPreset(equalizer, 'Bus');
    const [car, bus] = await listPresets(equalizer.database.session);
    expect(car).toMatchObject({ name: 'Car', gainsDb: [2, 0, -4, 0, 2] });

    await deleteCustomPreset(equalizer, car.id);
    expect(equalizer.settingsStore.getState().eqPresetId).toBe(bus.id);
    await deleteCustomPreset(equalizer, bus.id);
    expect(equalizer.settingsStore.getState().eqPresetId).toBe('normal');
  });
});

describe('engine configuration', () => {
  function getPreampDb(gainsDb) {
    const settings = { eqBandCount: gainsDb.length, eqPresetId: null, eqCustomGainsDb: gainsDb };
    return createEqConfiguration(settings).preampDb;
  }

  test('is sent only when the audible result changes', async () => {
    const { settingsStore, configurations } = await startTestEqualizer();

    settingsStore.setState({ eqPresetId: 'rock' });
    settingsStore.setState({ isEqEnabled: true });
    settingsStore.setState({ isCrossfadeEnabled: true });
    settingsStore.setState({ isEqEnabled: false });

    expect(configurations.map((value) => value?.bands[2] ?? null)).toEqual([
      { frequencyHz: 910, gainDb: -1 },
      null,
    ]);
  });

  test('attenuates by the peak of the combined response', () => {
    expect(getPreampDb([0, 0, -12, 0, 0])).toBeCloseTo(0);
    expect(getPreampDb([0, 0, 12, 0, 0])).toBeCloseTo(-12);
    expect(getPreampDb([0, 0, 0, 0, 0, 0, 0, 0, 0, 12])).toBeCloseTo(-12);
    expect(getPreampDb(Array(10).fill(12))).toBeLessThan(-18);
  });
});
