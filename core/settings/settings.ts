import * as z from 'zod/mini';

import {
  CROSSFADE_SECONDS_RANGE,
  EQ_GAIN_DB_RANGE,
  RADIO_BUFFER_SECONDS_RANGE,
  SKIP_SHORT_SECONDS_RANGE,
  type NumberRange,
} from '@/constants/limits';
import {
  SORT_DIRECTIONS,
  SORT_FIELDS,
  type SortField,
  type SortOrder,
  type SortSettingKey,
} from '@/constants/sortOrders';
import { BAND_COUNTS } from '@/core/equalizer/bands';
import { BUILT_IN_GAINS_DB, DEFAULT_PRESET_ID } from '@/core/equalizer/builtInPresets';

import { parseStoredJson } from './storedJson';

function createIntegerSchema({ min, max }: NumberRange): z.ZodMiniType<number> {
  return z.int().check(z.gte(min), z.lte(max));
}

function createSortSchema<Key extends SortSettingKey>(key: Key): z.ZodMiniType<SortOrder<Key>> {
  const fields: readonly SortField<Key>[] = SORT_FIELDS[key];
  const schema: z.ZodMiniType<SortOrder<Key>> = z.object({
    field: z.literal(fields),
    direction: z.literal(SORT_DIRECTIONS),
  });
  return z.catch(schema, { field: SORT_FIELDS[key][0], direction: 'ascending' });
}

/** The second argument of each `catch` is the default, used when the stored field is invalid. */
const settingsSchema = z.object({
  isOnboardingComplete: z.catch(z.boolean(), false),

  isCrossfadeEnabled: z.catch(z.boolean(), false),
  crossfadeSeconds: z.catch(createIntegerSchema(CROSSFADE_SECONDS_RANGE), 4),
  isResumeEnabled: z.catch(z.boolean(), true),
  isSkipShortEnabled: z.catch(z.boolean(), false),
  skipShortSeconds: z.catch(createIntegerSchema(SKIP_SHORT_SECONDS_RANGE), 30),
  isDuckingEnabled: z.catch(z.boolean(), true),
  radioBufferSeconds: z.catch(createIntegerSchema(RADIO_BUFFER_SECONDS_RANGE), 5),

  isEqEnabled: z.catch(z.boolean(), false),
  eqBandCount: z.catch(z.literal(BAND_COUNTS), 5),
  /** null is "Custom (unsaved)". */
  eqPresetId: z.catch(z.nullable(z.string()), DEFAULT_PRESET_ID),
  /** The gains of any preset but a built-in one, in the band count in which they were last edited. */
  eqCustomGainsDb: z.catch(
    z.union(
      BAND_COUNTS.map((bandCount) =>
        z.array(createIntegerSchema(EQ_GAIN_DB_RANGE)).check(z.length(bandCount)),
      ),
    ),
    BUILT_IN_GAINS_DB.flat[5],
  ),

  directorySort: createSortSchema('directorySort'),
  trackSort: createSortSchema('trackSort'),
  albumSort: createSortSchema('albumSort'),
  artistSort: createSortSchema('artistSort'),
  showsFileNames: z.catch(z.boolean(), false),
  showsAlbumArtistsOnly: z.catch(z.boolean(), false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export function parseSettings(json: string | null): Settings {
  return parseStoredJson(json, settingsSchema, DEFAULT_SETTINGS);
}
