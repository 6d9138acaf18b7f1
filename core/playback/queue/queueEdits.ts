import type { TrackId } from '@/database/track';

import type { QueueEntryId } from '../playbackState';
import { getPlayOrder, type Queue } from './queue';

type EntryOrder = readonly QueueEntryId[];

function editBothOrders(queue: Queue, editOrder: (order: EntryOrder) => EntryOrder): Queue {
  return {
    ...queue,
    originalEntryIds: editOrder(queue.originalEntryIds),
    shuffledEntryIds: queue.shuffledEntryIds && editOrder(queue.shuffledEntryIds),
    isEdited: true,
  };
}

/** Inserts after previousEntryId in both orders, or at their ends when it is null. */
export function insertQueueTracks(
  queue: Queue,
  trackIds: readonly TrackId[],
  previousEntryId: QueueEntryId | null,
): Queue {
  if (trackIds.length === 0) return queue;
  const newEntryIds = trackIds.map((_, index) => queue.trackIdsByEntry.length + index);
  const trackIdsByEntry = queue.trackIdsByEntry.concat(trackIds);

  return editBothOrders({ ...queue, trackIdsByEntry }, (order) => {
    const index = previousEntryId === null ? order.length : order.indexOf(previousEntryId) + 1;
    return order.slice(0, index).concat(newEntryIds, order.slice(index));
  });
}

/** Moves entryId to the index of targetEntryId. A move while shuffled leaves the original order. */
export function moveQueueEntry(
  queue: Queue,
  entryId: QueueEntryId,
  targetEntryId: QueueEntryId,
): Queue {
  const order = getPlayOrder(queue).slice();
  const fromIndex = order.indexOf(entryId);
  const toIndex = order.indexOf(targetEntryId);
  if (fromIndex === -1 || toIndex === -1 || fromIndex === toIndex) return queue;

  order.splice(fromIndex, 1);
  order.splice(toIndex, 0, entryId);
  const orderKey = queue.shuffledEntryIds === null ? 'originalEntryIds' : 'shuffledEntryIds';
  return { ...queue, [orderKey]: order, isEdited: true };
}

export function removeQueueEntries(queue: Queue, entryIds: ReadonlySet<QueueEntryId>): Queue {
  return editBothOrders(queue, (order) => order.filter((entryId) => !entryIds.has(entryId)));
}

/** Reinserts each absent entry after its nearest predecessor in previousOrder that remains. */
function restoreOrder(
  order: EntryOrder,
  previousOrder: EntryOrder,
  entryIds: ReadonlySet<QueueEntryId>,
): EntryOrder {
  const presentEntryIds = new Set(order);
  const restoredSuccessorIds = new Map<QueueEntryId | null, QueueEntryId>();
  let predecessorId: QueueEntryId | null = null;
  for (const entryId of previousOrder) {
    if (!presentEntryIds.has(entryId)) {
      if (!entryIds.has(entryId)) continue;
      restoredSuccessorIds.set(predecessorId, entryId);
    }
    predecessorId = entryId;
  }

  const restoredOrder: QueueEntryId[] = [];
  function appendChain(firstEntryId: QueueEntryId | undefined): void {
    for (let id = firstEntryId; id !== undefined; id = restoredSuccessorIds.get(id)) {
      restoredOrder.push(id);
    }
  }
  appendChain(restoredSuccessorIds.get(null));
  order.forEach(appendChain);
  return restoredOrder;
}

/** Undoes the removal of entryIds from previousQueue, and keeps every edit made since. */
export function restoreQueueEntries(
  queue: Queue,
  previousQueue: Queue,
  entryIds: ReadonlySet<QueueEntryId>,
): Queue {
  const { originalEntryIds, shuffledEntryIds } = queue;
  return {
    ...queue,
    originalEntryIds: restoreOrder(originalEntryIds, previousQueue.originalEntryIds, entryIds),
    shuffledEntryIds:
      shuffledEntryIds && restoreOrder(shuffledEntryIds, getPlayOrder(previousQueue), entryIds),
  };
}
