import type { PlaybackController } from '../playbackController';
import type { PlaybackDependencies } from '../playbackDependencies';
import { startPlaybackSaver } from './playbackSaver';
import { restoreCursor, restoreQueue } from './restorePlayback';
import type { Queue, QueueSnapshot } from '../queue/queue';
import { watchTrackFilters } from '../queue/trackFilters';

/**
 * Restores the saved state, releases the commands that waited for it, and starts saving.
 * Resolves to the saved snapshot, and never rejects.
 */
export async function startPersistence(
  dependencies: PlaybackDependencies,
  controller: PlaybackController,
): Promise<QueueSnapshot | null> {
  const { model, queuePlayer, transportCommands, queueCommands } = controller;
  let snapshot: QueueSnapshot | null = null;
  let storedQueue: Queue | null = null;

  try {
    const cursor = await restoreCursor(dependencies, controller).finally(() =>
      watchTrackFilters(dependencies, queuePlayer.updateQueue),
    );
    // When the saved track is missing, a play command has to wait for its successor.
    if (controller.hasSource()) transportCommands.flushCommands();
    snapshot = cursor && (await restoreQueue(dependencies, controller, cursor));
    storedQueue = snapshot?.queue ?? null;
  } catch (error) {
    dependencies.errorReporter.logError('restorePlayback', error);
    // Treating the queue as saved keeps the unread one until the listener changes the queue.
    if (queueCommands.isBuffering()) storedQueue = model.getState().queue;
  }

  startPlaybackSaver(dependencies, model.getSnapshot, storedQueue);
  queueCommands.flushCommands();
  transportCommands.flushCommands();
  return snapshot;
}
