import { setTrackDuration } from '@/database/library/tracks';
import type { Track } from '@/database/track';
import type { AudioPlayer } from '@/services/audioPlayer';

import type { PlaybackDependencies } from '../playbackDependencies';

/** Stores the duration that `player` found for a track in which the scan found none. */
export function saveMissingDuration(
  { database, errorReporter }: PlaybackDependencies<'database' | 'errorReporter'>,
  track: Track,
  player: AudioPlayer,
): void {
  if (track.durationMs !== null || track.isTagReadPending) return;
  const { durationMs } = player.getStatus();
  if (durationMs === null) return;

  database
    .runTransaction(['library'], (session) => setTrackDuration(session, track.id, durationMs))
    .catch((error: unknown) => errorReporter.logError('setTrackDuration', error));
}
