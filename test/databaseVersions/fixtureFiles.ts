import { join } from 'node:path';

import { FAKE_START_TIME_MS } from '../support/fakeScheduler';
import { getTrackPath } from '../support/testPlayback';

/** The audio files of every fixture. E is missing there, and F is in an excluded directory. */
export const AUDIO_FILES = [...'ABCDEF'].map((title, index) => ({
  path: getTrackPath(title),
  tags: {
    title,
    artist: 'Río Lento feat. 青空',
    album: 'Costa',
    albumArtist: 'Río Lento',
    trackNumber: 6 - index,
  },
  durationMs: 180_000,
  sizeBytes: 1000 + index,
  modifiedAtMs: FAKE_START_TIME_MS - 1000 * index,
}));

export function getFixturePath(schemaVersion) {
  return join('test', 'databaseVersions', `version${schemaVersion}.sqlite`);
}
