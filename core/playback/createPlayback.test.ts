import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { createTestPlayback, launchTestPlayback, TEST_STATION } from '@/test/support/testPlayback';

const NAMES = 'abcdef';
const DURATIONS_MS = { a: 9000, b: 12_000, c: 3000, d: 10_000, e: 8000, f: 20_000 };
const SEED = 20270107;

afterEach(() => vi.restoreAllMocks());

/** Also seeds the shuffles, so that a counterexample can be replayed. */
function assertProperty(property) {
  const seedRandom = () => {
    let state = SEED;
    vi.spyOn(Math, 'random').mockImplementation(
      () => (state = (state * 48_271) % 0x7fffffff) / 0x7fffffff,
    );
  };
  return fc.assert(property.beforeEach(seedRandom), { seed: SEED, numRuns: 30 });
}

const pickValue = (values, index) => values[index % values.length];

function createStepsArbitrary(actions) {
  const step = fc.record({
    action: fc.constantFrom(...Object.keys(actions)),
    first: fc.nat(999),
    second: fc.nat(999),
    delayMs: fc.constantFrom(null, 0, 10, 100, 2000),
  });
  return fc.array(step, { maxLength: 40, size: 'max' });
}

function findPath({ storage }, name) {
  return [...storage.files.keys()].find((path) => path.endsWith(`/${name}.mp3`));
}

function moveFile(fixture, name, directoryIndex) {
  const [oldPath, newPath] = [
    findPath(fixture, name),
    `internal/Moved ${directoryIndex}/${name}.mp3`,
  ];
  if (oldPath !== undefined && oldPath !== newPath) fixture.storage.movePath(oldPath, newPath);
  return fixture.library.scanLibrary();
}

function insertTrack(fixture, model, name, isNext) {
  const entry = { entryId: model.entryCount++, name };
  const trackIds = [fixture.getTrackId(findPath(fixture, name))];
  fixture.playback[isNext ? 'insertNext' : 'appendTracks'](trackIds);
  for (const order of [model.original, model.shuffled ?? []]) {
    order.splice(isNext ? order.indexOf(model.current) + 1 : order.length, 0, entry);
  }
}

/** Each edit runs on the real queue and on a model of two plain arrays. */
const QUEUE_EDITS = {
  insertNext: (fixture, model, { first }) =>
    insertTrack(fixture, model, pickValue(NAMES, first), true),
  append: (fixture, model, { first }) =>
    insertTrack(fixture, model, pickValue(NAMES, first), false),
  moveFile: (fixture, _, { first, second }) => moveFile(fixture, pickValue(NAMES, first), second),
  clearAndUndo: ({ playback }, model) => model.original.length > 1 && playback.clearQueue()(),
  move({ playback }, model, { first, second }) {
    const order = model.shuffled ?? model.original;
    const toIndex = second % order.length;
    const [entry] = order.splice(first % order.length, 1);
    order.splice(toIndex, 0, entry);
    playback.moveEntry(entry.entryId, toIndex);
  },
  remove({ playback }, model, { first, second }) {
    const entry = pickValue(model.original, first);
    if (entry === model.current) return;
    const undoRemoval = playback.removeEntries([entry.entryId]);
    if (second % 3 === 0) return undoRemoval();
    for (const order of [model.original, model.shuffled ?? []])
      order.splice(order.indexOf(entry), 1);
  },
  toggleShuffle({ playback, getState }, model) {
    playback.toggleShuffle();
    if (model.shuffled !== null) return void (model.shuffled = null);
    model.shuffled = getState().visibleEntryIds.map((id) =>
      model.original.find(({ entryId }) => entryId === id),
    );
    expect(model.shuffled[0]).toBe(model.current);
    expect(model.shuffled).toHaveLength(model.original.length);
    expect(new Set(model.shuffled)).toEqual(new Set(model.original));
  },
};

test('random queue edits and file moves match a model, never restart the track, and are saved', async () => {
  const property = fc.asyncProperty(createStepsArbitrary(QUEUE_EDITS), async (steps) => {
    const fixture = await createTestPlayback(NAMES, { durationsMs: { c: 600_000 } });
    await fixture.playNames(NAMES, { startIndex: 2 });
    const startedAtMs = fixture.getTimeMs() - fixture.listOutputs()[0].positionMs;
    const original = [...NAMES].map((name, entryId) => ({ entryId, name }));
    const model = { original, shuffled: null, current: original[2], entryCount: NAMES.length };
    const expectModelOrder = ({ getState, getQueueNames }) => {
      const order = model.shuffled ?? model.original;
      expect(getState()).toMatchObject({
        currentEntryId: 2,
        visibleEntryIds: order.map(({ entryId }) => entryId),
      });
      expect(getQueueNames()).toBe(order.map(({ name }) => name).join(''));
    };

    for (const step of steps) {
      await QUEUE_EDITS[step.action](fixture, model, step);
      await fixture.advanceTime(step.delayMs ?? 0);
      expectModelOrder(fixture);
      expect(fixture.listOutputs()).toEqual([
        { name: 'c', volume: 1, positionMs: fixture.getTimeMs() - startedAtMs },
      ]);
    }

    await fixture.advanceTime(1000);
    const restarted = launchTestPlayback(fixture.testLibrary);
    await restarted.advanceTime();
    expectModelOrder(restarted);
  });
  await assertProperty(property);
});

const pickEntryId = ({ getState }, index) => pickValue(getState().visibleEntryIds, index) ?? 0;

const COMMANDS = {
  playTracks(fixture, { first, second }) {
    const trackIds = [...fixture.storage.files.keys()].map(fixture.getTrackId);
    const request = {
      trackIds,
      origin: null,
      startIndex: pickValue([undefined, 0, 3], first),
      isShuffled: second % 2 === 0,
    };
    void fixture.playback.playTracks(request).then((undo) => undo && fixture.undoStack.push(undo));
  },
  toggle: ({ playback }) => playback.togglePlayback(),
  play: ({ mediaSession }) => mediaSession.emit({ type: 'play' }),
  next: ({ playback }) => playback.skipToNext(),
  previous: ({ playback }) => playback.skipToPrevious(),
  seekNearEnd: ({ playback, getState }, { first }) =>
    playback.seekTo(getState().durationMs - first * 5),
  shuffle: ({ playback }) => playback.toggleShuffle(),
  repeat: ({ playback }) => playback.cycleRepeatMode(),
  playEntry: (fixture, { first }) => fixture.playback.playEntry(pickEntryId(fixture, first)),
  insertNext: ({ playback, toTrackIds }, { first }) =>
    playback.insertNext(toTrackIds(pickValue(NAMES, first))),
  move: (fixture, { first, second }) =>
    fixture.playback.moveEntry(pickEntryId(fixture, first), second % 8),
  remove: (fixture, { first }) =>
    fixture.undoStack.push(fixture.playback.removeEntries([pickEntryId(fixture, first)])),
  clear: ({ playback, undoStack }) => undoStack.push(playback.clearQueue()),
  undo: ({ undoStack }) => undoStack.pop()?.(),
  focus: ({ audioFocus }, { first }) =>
    audioFocus.emit(
      pickValue(['gain', 'duck', 'transientLoss', 'gain', 'outputDisconnected'], first),
    ),
  skipShort: ({ settingsStore }, { first }) =>
    settingsStore.setState({ isSkipShortEnabled: first % 2 === 0 }),
  failPlayer: ({ getPlayingPlayer }) => getPlayingPlayer()?.failSource(),
  moveFile: (fixture, { first, second }) => moveFile(fixture, pickValue(NAMES, first), second),
  deleteFile(fixture, { first, second }) {
    fixture.storage.files.delete(findPath(fixture, pickValue(NAMES, first)));
    return second % 2 === 0 && fixture.library.scanLibrary();
  },
  radio: ({ playback }, { first }) =>
    first % 3 === 0 ? playback.stopRadio() : playback.playStation(TEST_STATION),
  network: ({ networkMonitor }) => networkMonitor.setConnected(!networkMonitor.isConnected()),
};

/** The source that the store says is playing, if any. */
function listExpectedNames({ getState, getCurrentName }) {
  const { isPlaying, radio } = getState();
  if (!isPlaying) return [];
  if (radio.status === 'idle' || radio.isFallbackActive)
    return [getCurrentName() ?? expect.any(String)];
  return radio.status === 'playing' ? ['stream'] : [];
}

test.each([false, true])(
  'random commands and faults end on one right source at full volume (crossfade: %s)',
  async (isCrossfadeEnabled) => {
    const property = fc.asyncProperty(createStepsArbitrary(COMMANDS), async (steps) => {
      const settings = { isCrossfadeEnabled, skipShortSeconds: 5, radioBufferSeconds: 3 };
      const fixture = {
        ...(await createTestPlayback(NAMES, { durationsMs: DURATIONS_MS, settings })),
        undoStack: [],
      };
      await fixture.playNames(NAMES);

      for (const step of steps) {
        const result = COMMANDS[step.action](fixture, step);
        if (result instanceof Promise) await result;
        if (step.delayMs !== null) await fixture.advanceTime(step.delayMs);

        const { isPlaying, visibleEntryIds, currentEntryId } = fixture.getState();
        const totalVolume = fixture.listOutputs().reduce((sum, { volume }) => sum + volume, 0);
        expect(totalVolume).toBeLessThanOrEqual(isPlaying ? 1.000001 : 0);
        expect(new Set(visibleEntryIds).size).toBe(visibleEntryIds.length);
        expect(visibleEntryIds.length === 0 ? [null] : visibleEntryIds).toContain(currentEntryId);
      }

      fixture.audioFocus.emit('gain');
      fixture.settingsStore.setState({ isCrossfadeEnabled: false });
      await fixture.advanceTime(5000);
      // A track that follows an unplayable one is not preloaded, and may be loading just now.
      if (fixture.listOutputs().length === 0) await fixture.advanceTime(500);
      expect(fixture.listOutputs()).toMatchObject(
        listExpectedNames(fixture).map((name) => ({ name, volume: 1 })),
      );
      expect(fixture.outputLog.maxPlayingCount).toBeLessThanOrEqual(isCrossfadeEnabled ? 2 : 1);

      fixture.mediaSession.emit({ type: 'pause' });
      await fixture.advanceTime(500);
      expect([fixture.pendingTimeouts.size, fixture.audioFocus.isHeld]).toEqual([0, false]);
    });
    await assertProperty(property);
  },
);
