import type { Playback, PlayRequest, UndoEdit } from './playback';
import type { PlaybackController } from './playbackController';
import type { PlaybackDependencies } from './playbackDependencies';
import { resolvePlayRequest } from './queue/playRequest';
import { hasEditedEntries, relinkQueue, type QueueSnapshot } from './queue/queue';

type Dependencies = PlaybackDependencies<'errorReporter' | 'playbackStore' | 'subscribeToRelinks'>;

/** savedSnapshot resolves to the queue of the previous launch, which may still be being read. */
export function createPlayTracksCommand(
  { errorReporter, playbackStore, subscribeToRelinks }: Dependencies,
  { model, queuePlayer, radio, transport, transportCommands, queueCommands }: PlaybackController,
  savedSnapshot: Promise<QueueSnapshot | null>,
): Playback['playTracks'] {
  /** The last edited queue that was replaced. */
  let undoSnapshot: QueueSnapshot | null = null;

  async function replaceQueue(request: PlayRequest): Promise<UndoEdit | null> {
    const previousState = playbackStore.getState();
    const isShuffled = request.isShuffled ?? previousState.isShuffled;
    const snapshot = resolvePlayRequest({ ...request, isShuffled }, model.getState().shortTrackIds);
    if (snapshot === null) {
      if (request.trackIds.length > 0) errorReporter.showNotice('onlyShortTracks');
      return null;
    }

    const previousSnapshot = queueCommands.isBuffering() ? savedSnapshot : model.getSnapshot();
    queueCommands.discardCommands();
    queuePlayer.loadSnapshot(snapshot);
    radio.dispatchEvent({ type: 'stop' });
    transport.requestPlay();

    const replacedSnapshot = await previousSnapshot;
    if (replacedSnapshot === null || !hasEditedEntries(replacedSnapshot.queue)) return null;
    undoSnapshot = replacedSnapshot;
    return () => {
      if (undoSnapshot === null) return;
      const isRadioIdle = playbackStore.getState().radio.status === 'idle';
      if (isRadioIdle && !previousState.isPlaying) transport.requestPause();
      queuePlayer.loadSnapshot(undoSnapshot);
      undoSnapshot = null;
    };
  }

  subscribeToRelinks((relinks) => {
    undoSnapshot &&= { ...undoSnapshot, queue: relinkQueue(undoSnapshot.queue, relinks) };
  });
  return (request) =>
    new Promise((resolve) => transportCommands.runCommand(() => resolve(replaceQueue(request))));
}
