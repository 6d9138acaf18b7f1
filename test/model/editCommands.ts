import { expect } from 'vitest';

import { addTracks, moveItem, removeItems } from '@/core/playlists/playlistItems';
import { recordTrackPlay, setTracksFavorite } from '@/database/library/trackActivity';
import { listPlaylistEntries } from '@/database/playlists/playlistTracks';

import { isVisible } from './modelFixture';

const pickElement = (elements, index) => elements[index % elements.length];
const pickVisibleEntry = (entries, index) => pickElement(entries.filter(isVisible), index);

function moveModelEntry(entries, index, targetIndex) {
  const entry = pickVisibleEntry(entries, index);
  const toIndex = entries.indexOf(pickVisibleEntry(entries, targetIndex));
  entries.splice(toIndex, 0, ...entries.splice(entries.indexOf(entry), 1));
}

async function pickItemId({ app, playlistId }, index) {
  return pickElement(await listPlaylistEntries(app.session, playlistId), index)?.[0];
}

/** Each command applies one edit to the app and to the model. */
export const EDIT_COMMANDS = {
  async addToPlaylist({ app, model, playlistId }, { track, trackId }) {
    await addTracks(app, playlistId, [trackId]);
    model.playlist.push({ track });
  },

  async movePlaylistItem(fixture, { index, targetIndex }) {
    const itemId = await pickItemId(fixture, index);
    if (itemId === undefined) return;
    await moveItem(fixture.app, fixture.playlistId, itemId, await pickItemId(fixture, targetIndex));
    moveModelEntry(fixture.model.playlist, index, targetIndex);
  },

  async removePlaylistItem(fixture, { index }) {
    const { playlist } = fixture.model;
    const itemId = await pickItemId(fixture, index);
    if (itemId === undefined) return;
    const undo = await removeItems(fixture.app, fixture.playlistId, [itemId]);
    const position = playlist.indexOf(pickVisibleEntry(playlist, index));
    fixture.lastRemoval = { undo, position, entries: playlist.splice(position, 1) };
  },

  async undoPlaylistRemoval({ model, lastRemoval }) {
    if (lastRemoval === undefined) return;
    await lastRemoval.undo();
    model.playlist.splice(lastRemoval.position, 0, ...lastRemoval.entries.splice(0));
  },

  async toggleFavorite({ app }, { track, trackId }) {
    track.isFavorite = !track.isFavorite;
    await app.database.runTransaction(['favorites'], (session) =>
      setTracksFavorite(session, [trackId], track.isFavorite),
    );
  },

  async recordPlay({ app }, { track, trackId }) {
    track.isPlayed = true;
    await app.database.runTransaction(['history'], (session) =>
      recordTrackPlay(session, trackId, app.getTimeMs()),
    );
  },

  appendToQueue({ app, model }, { track, trackId }) {
    const entry = { track };
    app.playback.appendTracks([trackId]);
    for (const order of [model.queue, model.originalQueue]) order?.push(entry);
  },

  insertNext({ app, model }, { track, trackId, currentEntry }) {
    if (currentEntry === undefined) return;
    const entry = { track };
    app.playback.insertNext([trackId]);
    for (const order of [model.queue, model.originalQueue]) {
      order?.splice(order.indexOf(currentEntry) + 1, 0, entry);
    }
  },

  moveQueueEntry({ app, model }, { index, targetIndex }) {
    const { visibleEntryIds } = app.getState();
    if (visibleEntryIds.length === 0) return;
    app.playback.moveEntry(
      pickElement(visibleEntryIds, index),
      targetIndex % visibleEntryIds.length,
    );
    moveModelEntry(model.queue, index, targetIndex);
  },

  removeQueueEntry({ app, model }, { index }) {
    const entry = pickVisibleEntry(model.queue, index);
    if (entry === undefined) return;
    app.playback.removeEntries([pickElement(app.getState().visibleEntryIds, index)]);
    for (const order of [model.queue, model.originalQueue]) order?.splice(order.indexOf(entry), 1);
  },

  clearQueueAndUndo({ app }) {
    const undo = app.playback.clearQueue();
    expect(app.getState().visibleEntryIds.length).toBeLessThanOrEqual(1);
    undo();
  },

  /** The model adopts the random order, which it can read only while no entry is hidden. */
  toggleShuffle({ app, model }, { currentEntry }) {
    if (model.originalQueue === null && !model.queue.every(isVisible)) return;
    const previousEntryIds = app.getState().visibleEntryIds;
    app.playback.toggleShuffle();

    if (model.originalQueue !== null) {
      [model.queue, model.originalQueue] = [model.originalQueue, null];
    } else {
      const indexes = app.getState().visibleEntryIds.map((id) => previousEntryIds.indexOf(id));
      [model.queue, model.originalQueue] = [
        indexes.map((index) => model.queue[index]),
        model.queue,
      ];
      expect(indexes.toSorted((first, second) => first - second)).toEqual([
        ...previousEntryIds.keys(),
      ]);
      expect(model.queue[0]).toBe(currentEntry);
    }
  },
};
