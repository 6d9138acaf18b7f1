export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Bytes read from one file for its tags and artwork. */
export const MAX_TAG_READ_BYTES = 32 * BYTES_PER_MEGABYTE;
export const MAX_ARTWORK_CACHE_BYTES = 200 * BYTES_PER_MEGABYTE;

export const MAX_PLAYLIST_FILE_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_PLAYLIST_FILE_ENTRY_COUNT = 100_000;

/** Characters in the name of a playlist, a station or an equalizer preset. */
export const MAX_NAME_LENGTH = 60;

export const MAX_STREAM_URL_LENGTH = 2048;
export const MAX_STREAM_PLAYLIST_BYTES = 64 * 1024;

export interface NumberRange {
  min: number;
  max: number;
}

export const CROSSFADE_SECONDS_RANGE: NumberRange = { min: 1, max: 12 };
export const SKIP_SHORT_SECONDS_RANGE: NumberRange = { min: 5, max: 60 };
export const RADIO_BUFFER_SECONDS_RANGE: NumberRange = { min: 2, max: 30 };
export const EQ_GAIN_DB_RANGE: NumberRange = { min: -12, max: 12 };
