import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { EDIT_COMMANDS } from './editCommands';
import { createModelFixture, isVisible, joinTitles } from './modelFixture';
import { STORAGE_COMMANDS } from './storageCommands';
import { readPlaylists } from '../support/testPlaylists';

const COMMANDS = { ...EDIT_COMMANDS, ...STORAGE_COMMANDS };

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(COMMANDS)),
  trackIndex: fc.nat(5),
  index: fc.nat(20),
  targetIndex: fc.nat(20),
  randomValue: fc.nat(99).map((percentage) => percentage / 100),
});

function getCurrentEntry({ app, model }) {
  const { visibleEntryIds, currentEntryId } = app.getState();
  return model.queue.filter(isVisible)[visibleEntryIds.indexOf(currentEntryId)];
}

async function expectAppToMatchModel({ app, model, playlistId }) {
  const readTitles = async (trackSource) => (await app.listTitles(trackSource)).join('');
  const readCollection = async (collectionId) =>
    (await app.listTitles({ type: 'collection', collectionId })).sort().join('');
  const { visibleEntryIds, trackIdsByEntry } = app.getState();
  const library = model.tracks.map((track) => ({ track })).filter(isVisible);

  expect({
    storedPlaylists: await readPlaylists(app.session),
    visiblePlaylist: await readTitles({ type: 'playlist', playlistId }),
    favorites: await readCollection('favorites'),
    history: await readCollection('recentlyPlayed'),
    queue: visibleEntryIds.map((entryId) => trackIdsByEntry[entryId]),
  }).toEqual({
    storedPlaylists: { Drive: joinTitles(model.playlist) },
    visiblePlaylist: joinTitles(model.playlist.filter(isVisible)),
    favorites: joinTitles(library.filter(({ track }) => track.isFavorite)),
    history: joinTitles(library.filter(({ track }) => track.isPlayed)),
    queue: model.queue.filter(isVisible).map(({ track }) => app.getTrackId(track.scannedPath)),
  });
}

async function runStep(fixture, { name, trackIndex, randomValue, ...indexes }) {
  const track = fixture.model.tracks[trackIndex];
  const trackId = fixture.app.getTrackId(track.scannedPath);
  const currentEntry = getCurrentEntry(fixture);
  vi.spyOn(Math, 'random').mockReturnValue(randomValue);

  await COMMANDS[name](fixture, { track, trackId, currentEntry, ...indexes });
  await fixture.app.advanceTime();

  await expectAppToMatchModel(fixture);
  if (fixture.model.queue.includes(currentEntry) && isVisible(currentEntry)) {
    expect(getCurrentEntry(fixture)).toBe(currentEntry);
  }
}

afterEach(() => vi.restoreAllMocks());

test('keeps the playlist, favorites, history, queue and current track under random changes', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
      fc.boolean(),
      async (steps, isAndroidIndex) => {
        const fixture = await createModelFixture(isAndroidIndex);
        for (const step of steps) await runStep(fixture, step);
      },
    ),
    { seed: 4, numRuns: 40 },
  );
});
