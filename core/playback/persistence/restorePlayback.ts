import type { BrowsableTrackSource } from '@/core/library/trackSource';
import { getTracks } from '@/database/library/tracks';
import { getSavedCursor } from '@/database/playback/savedCursor';
import { getSavedQueue } from '@/database/playback/savedQueue';
import { getStation } from '@/database/radioStations';
import type { SavedCursor } from '@/database/schema/savedCursor';
import type { SavedQueue } from '@/database/schema/savedQueue';

import type { PlaybackController } from '../playbackController';
import type { PlaybackDependencies } from '../playbackDependencies';
import type { QueueEntryId } from '../playbackState';
import {
  createQueue,
  getEntryTrackId,
  setQueueShuffled,
  type Queue,
  type QueueSnapshot,
} from '../queue/queue';

type Dependencies = PlaybackDependencies<'database' | 'playbackStore' | 'settingsStore'>;

function parseQueue(savedQueue: SavedQueue): Queue {
  const { trackIdsByEntry, originalEntryIds, shuffledEntryIds, originJson, isEdited } = savedQueue;
  const origin = JSON.parse(originJson) as BrowsableTrackSource | null;
  return { trackIdsByEntry, originalEntryIds, shuffledEntryIds, origin, isEdited };
}

/** A launch that could not read the queue saves a valid trackId with an entryId of its own. */
function findCursorEntry(queue: Queue, { entryId, trackId }: SavedCursor): QueueEntryId | null {
  const hasTrack = (id: QueueEntryId | null): boolean => getEntryTrackId(queue, id) === trackId;
  return hasTrack(entryId) ? entryId : (queue.originalEntryIds.find(hasTrack) ?? entryId);
}

/**
 * Restores the modes and the station, and loads the saved track, paused, as a queue of one entry.
 * Its cost does not depend on the saved queue. Resolves to null when there is nothing to resume.
 */
export async function restoreCursor(
  { database: { session }, playbackStore, settingsStore }: Dependencies,
  { queuePlayer, radio }: PlaybackController,
): Promise<SavedCursor | null> {
  const cursor = await getSavedCursor(session);
  if (cursor === null) return null;
  const { trackId, stationId, positionMs, isShuffled, repeatMode } = cursor;
  const { isResumeEnabled } = settingsStore.getState();
  const [tracks, station] = await Promise.all([
    isResumeEnabled && trackId !== null ? getTracks(session, [trackId]) : [],
    isResumeEnabled && stationId !== null ? getStation(session, stationId) : null,
  ]);
  const trackIds = tracks.filter((track) => track.isAvailable).map((track) => track.id);
  const queue = setQueueShuffled(createQueue(trackIds), isShuffled);

  playbackStore.setState({ repeatMode });
  if (station !== null) radio.dispatchEvent({ type: 'restore', station });
  if (trackIds.length === 0) queuePlayer.updateQueue({ queue });
  else queuePlayer.loadSnapshot({ queue, currentEntryId: 0, positionMs });
  return isResumeEnabled ? cursor : null;
}

/**
 * Reads the saved queue and puts it around the track that restoreCursor loaded, unless the listener
 * has replaced the queue meanwhile. Resolves to what was saved.
 */
export async function restoreQueue(
  { database, playbackStore }: Dependencies,
  { queuePlayer, queueCommands }: PlaybackController,
  cursor: SavedCursor,
): Promise<QueueSnapshot | null> {
  const savedQueue = await getSavedQueue(database.session);
  if (savedQueue === null) return null;
  const queue = parseQueue(savedQueue);
  const currentEntryId = findCursorEntry(queue, cursor);
  const snapshot = { queue, currentEntryId, positionMs: cursor.positionMs };
  if (!queueCommands.isBuffering()) return snapshot;

  const { currentTrackId } = playbackStore.getState();
  const isLoaded =
    currentTrackId !== null && currentTrackId === getEntryTrackId(queue, currentEntryId);
  if (isLoaded) queuePlayer.updateQueue({ queue, currentEntryId });
  else queuePlayer.loadSnapshot(snapshot);
  return snapshot;
}
