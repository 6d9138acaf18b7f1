import type { Playback, UndoEdit } from '../playback';
import type { PlaybackController } from '../playbackController';
import type { PlaybackDependencies } from '../playbackDependencies';
import type { QueueEntryId } from '../playbackState';
import { setQueueShuffled, type Queue } from './queue';
import { insertQueueTracks, moveQueueEntry, restoreQueueEntries } from './queueEdits';
import type { QueueModelState } from './queueModel';

type QueueEditor = Pick<
  Playback,
  'toggleShuffle' | 'insertNext' | 'appendTracks' | 'moveEntry' | 'removeEntries' | 'clearQueue'
>;

export function createQueueEditor(
  { playbackStore }: PlaybackDependencies<'playbackStore'>,
  { model, queuePlayer, queueCommands }: PlaybackController,
): QueueEditor {
  function editQueue(edit: (state: QueueModelState) => Queue): void {
    queueCommands.runCommand(() => queuePlayer.updateQueue({ queue: edit(model.getState()) }));
  }

  function removeWithUndo(listEntryIds: () => readonly QueueEntryId[]): UndoEdit {
    let previous: QueueModelState;
    let entryIds: ReadonlySet<QueueEntryId> | undefined;
    queueCommands.runCommand(() => {
      previous = model.getState();
      entryIds = new Set(listEntryIds());
      queuePlayer.removeEntries(entryIds);
    });

    return () =>
      editQueue(({ queue, generation }) =>
        entryIds && generation === previous.generation
          ? restoreQueueEntries(queue, previous.queue, entryIds)
          : queue,
      );
  }

  /** The current entry keeps playing, unless it is all that is left to clear. */
  function listClearedEntryIds(): readonly QueueEntryId[] {
    const { visibleEntryIds, currentEntryId } = playbackStore.getState();
    const keptEntryId = visibleEntryIds.length > 1 ? currentEntryId : null;
    return model.getState().queue.originalEntryIds.filter((entryId) => entryId !== keptEntryId);
  }

  return {
    toggleShuffle: () =>
      editQueue(({ queue, currentEntryId }) =>
        setQueueShuffled(queue, queue.shuffledEntryIds === null, currentEntryId),
      ),
    insertNext: (trackIds) =>
      editQueue(({ queue, currentEntryId }) => insertQueueTracks(queue, trackIds, currentEntryId)),
    appendTracks: (trackIds) => editQueue(({ queue }) => insertQueueTracks(queue, trackIds, null)),
    moveEntry: (entryId, toIndex) =>
      editQueue(({ queue }) => {
        const { visibleEntryIds } = playbackStore.getState();
        // A rescan during the drag may have shortened the list.
        const targetEntryId = visibleEntryIds[Math.min(toIndex, visibleEntryIds.length - 1)];
        return moveQueueEntry(queue, entryId, targetEntryId ?? entryId);
      }),
    removeEntries: (entryIds) => removeWithUndo(() => entryIds),
    clearQueue: () => removeWithUndo(listClearedEntryIds),
  };
}
