import type { BandCount } from './bands';

export const BUILT_IN_GAINS_DB = {
  normal: { 5: [2, 0, 0, 0, 2], 10: [2, 2, 1, 0, 0, 0, 0, 0, 1, 2] },
  classical: { 5: [4, 2, -2, 3, 4], 10: [4, 4, 3, 2, 0, -2, 0, 3, 3, 4] },
  dance: { 5: [6, 0, 2, 4, 1], 10: [5, 6, 4, 0, 1, 2, 3, 4, 3, 1] },
  flat: { 5: [0, 0, 0, 0, 0], 10: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0] },
  folk: { 5: [3, 0, 1, 2, -1], 10: [2, 3, 1, 0, 0, 1, 2, 2, 0, -1] },
  heavyMetal: { 5: [4, 1, 6, 3, 0], 10: [4, 4, 3, 1, 3, 6, 4, 3, 2, 0] },
  hipHop: { 5: [6, 3, 0, 1, 3], 10: [6, 6, 4, 3, 1, 0, 0, 1, 2, 3] },
  jazz: { 5: [4, 2, -2, 2, 4], 10: [3, 4, 3, 2, -1, -2, 0, 2, 3, 4] },
  pop: { 5: [-1, 2, 5, 1, -2], 10: [-2, -1, 0, 2, 4, 5, 3, 1, -1, -2] },
  rock: { 5: [5, 3, -1, 3, 5], 10: [5, 5, 4, 3, 0, -1, 1, 3, 4, 5] },
} satisfies Record<string, Record<BandCount, number[]>>;

export type BuiltInPresetId = keyof typeof BUILT_IN_GAINS_DB;

export const BUILT_IN_PRESET_IDS = Object.keys(BUILT_IN_GAINS_DB) as BuiltInPresetId[];

export const DEFAULT_PRESET_ID: BuiltInPresetId = 'normal';
