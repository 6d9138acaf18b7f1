import { expect, test, vi } from 'vitest';

import { createEqEngine } from './eqEngine';

function getNativeConfiguration(configuration) {
  const setEqConfiguration = vi.fn();
  createEqEngine({ setEqConfiguration }).setConfiguration(configuration);
  return setEqConfiguration.mock.lastCall[0];
}

test('adds ascending steps that follow the response of the filters up to 20 kHz', () => {
  const bands = [
    { frequencyHz: 62, gainDb: 6 },
    { frequencyHz: 1000, gainDb: -12 },
  ];
  const configuration = { bands, qualityFactor: 1.41, preampDb: -6 };
  const { responseSteps, ...filters } = getNativeConfiguration(configuration);
  const cutoffsHz = responseSteps.map((step) => step.cutoffFrequencyHz);
  const getGainDb = (frequencyHz) =>
    responseSteps.find((step) => step.cutoffFrequencyHz >= frequencyHz).gainDb;

  expect(filters).toEqual(configuration);
  expect(cutoffsHz).toEqual([...new Set(cutoffsHz)].sort((first, second) => first - second));
  expect(cutoffsHz.at(-1)).toBe(20_000);
  expect(getGainDb(62)).toBeCloseTo(6, 1);
  expect(getGainDb(1000)).toBeCloseTo(-12, 1);
  expect(getGainDb(16_000)).toBeCloseTo(0, 1);
});

test('relays a bypass', () => {
  expect(getNativeConfiguration(null)).toBeNull();
});
