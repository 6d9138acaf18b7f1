import { describe, expect, test } from 'vitest';

import { createDatabase } from '@/database/database';
import { openDatabase } from '@/database/openDatabase';
import { openTestLibrary } from '@/test/support/fakeLibrary';
import { createFaultInjectingDatabaseFile } from '@/test/support/testDatabase';
import {
  createTestPlayback,
  getTrackPath,
  launchTestPlayback,
  TEST_STATION,
} from '@/test/support/testPlayback';

async function createObservedPlayback(names) {
  const databaseFile = await createFaultInjectingDatabaseFile();
  const database = await openDatabase(databaseFile);
  return { ...(await createTestPlayback(names, { database })), databaseFile };
}

/** Leaves `abc` saved, paused 23 s into `b`. */
async function createSavedPlayback() {
  const fixture = await createObservedPlayback('abcx');
  await fixture.playNames('ab', { startIndex: 1, origin: { type: 'search', query: `"it's"` } });
  fixture.playback.appendTracks(fixture.toTrackIds('c'));
  fixture.playback.togglePlayback();
  fixture.playback.seekTo(23_000);
  await fixture.advanceTime();
  return fixture;
}

async function restartPlayback({ testLibrary }, settings) {
  const fixture = launchTestPlayback(testLibrary, settings);
  await fixture.advanceTime();
  return fixture;
}

/** Restarts with the read of the saved queue waiting for `queueRead`. */
async function restartWithQueueRead({ testLibrary, databaseFile }, queueRead) {
  const connection = await databaseFile.openConnection();
  const database = createDatabase({
    ...connection,
    async executeQuery(query, parameters) {
      if (/^select .* from "saved_queue"/.test(query)) await queueRead();
      return connection.executeQuery(query, parameters);
    },
  });
  return launchTestPlayback({ ...testLibrary, database });
}

async function restartWithPendingQueueRead(fixture) {
  let finishRead;
  const restarted = await restartWithQueueRead(
    fixture,
    () => new Promise((resolve) => (finishRead = resolve)),
  );
  return { ...restarted, finishRead: () => finishRead() };
}

describe('restoring', () => {
  test('restores both orders, the origin, the modes and the position, paused', async () => {
    const fixture = await createSavedPlayback();
    fixture.playback.toggleShuffle();
    fixture.playback.cycleRepeatMode();
    await fixture.advanceTime();

    const restarted = await restartPlayback(fixture);
    expect(restarted.getState()).toEqual(fixture.getState());
    expect(restarted.pendingTimeouts.size).toBe(0);
    restarted.playback.toggleShuffle();
    restarted.playback.togglePlayback();
    await restarted.advanceTime(100);
    expect(restarted.getQueueNames()).toBe('abc');
    expect(restarted.listOutputs()).toEqual([{ name: 'b', volume: 1, positionMs: 23_100 }]);
  });

  test('restores only the modes with resume off', async () => {
    const fixture = await createSavedPlayback();
    fixture.playback.toggleShuffle();
    await fixture.advanceTime();
    const restarted = await restartPlayback(fixture, { isResumeEnabled: false });
    expect(restarted.getState()).toMatchObject({
      currentTrackId: null,
      visibleEntryIds: [],
      isShuffled: true,
    });
  });

  test.each([true, false])(
    'a missing track is skipped, and the next is loaded at 0 (rescanned: %s)',
    async (isRescanned) => {
      const fixture = await createSavedPlayback();
      fixture.storage.removePath(getTrackPath('b'));
      if (isRescanned) {
        const database = await openDatabase(fixture.databaseFile);
        await (await openTestLibrary(fixture.storage, { database })).library.scanLibrary();
      }
      const restarted = await restartPlayback(fixture);
      expect(restarted.getCurrentName()).toBe('c');
      expect(restarted.getState()).toMatchObject({ isPlaying: false, positionMs: 0 });
      expect(restarted.errorReporter.notices).toEqual([]);
    },
  );

  test('storage that mounts after the launch keeps the track and the position', async () => {
    const fixture = await createSavedPlayback();
    fixture.storage.movePath('internal/Music', 'internal/Unmounted');
    const restarted = await restartPlayback(fixture);
    fixture.storage.movePath('internal/Unmounted', 'internal/Music');
    restarted.playback.togglePlayback();
    await restarted.advanceTime(20);
    expect(restarted.listOutputs()).toEqual([{ name: 'b', volume: 1, positionMs: 23_000 }]);
  });

  test('a station is restored paused, with no request', async () => {
    const fixture = await createSavedPlayback();
    fixture.playback.playStation(TEST_STATION);
    await fixture.advanceTime();
    const restarted = await restartPlayback(fixture);
    expect(restarted.getState().radio).toMatchObject({ status: 'paused', station: TEST_STATION });
    expect(restarted.stream.probedUrls).toEqual([]);

    restarted.playback.togglePlayback();
    await restarted.advanceTime(5000);
    expect(restarted.getVolumes()).toEqual({ stream: 1 });
  });

  test('the track plays before the queue is read, and other commands wait for the queue', async () => {
    const restarted = await restartWithPendingQueueRead(await createSavedPlayback());
    restarted.playback.togglePlayback();
    restarted.playback.insertNext(restarted.toTrackIds('x'));
    await restarted.advanceTime();
    expect(restarted.getVolumes()).toEqual({ b: 1 });

    restarted.finishRead();
    await restarted.advanceTime();
    expect(restarted.getQueueNames()).toBe('abxc');
    expect(restarted.loadedNames).toEqual(['b', 'x']);
  });

  test('a track that ends before the queue is read is followed by its successor', async () => {
    const restarted = await restartWithPendingQueueRead(await createSavedPlayback());
    restarted.playback.togglePlayback();
    await restarted.advanceTime(38_000);
    restarted.finishRead();
    await restarted.advanceTime();
    expect(restarted.getVolumes()).toEqual({ c: 1 });
  });

  test('music chosen before the queue is read plays at once, is saved, and can be undone', async () => {
    const fixture = await createSavedPlayback();
    const restarted = await restartWithPendingQueueRead(fixture);
    const undo = restarted.playback.playTracks({
      trackIds: restarted.toTrackIds('x'),
      origin: null,
    });
    await restarted.advanceTime();
    expect(restarted.getVolumes()).toEqual({ x: 1 });

    restarted.finishRead();
    await restarted.advanceTime(1000);
    expect((await restartPlayback(fixture)).getQueueNames()).toBe('x');
    (await undo)();
    expect(restarted.getQueueNames()).toBe('abc');
  });

  test('a failed read is logged, and does not overwrite the saved queue', async () => {
    const fixture = await createSavedPlayback();
    const restarted = await restartWithQueueRead(fixture, () =>
      Promise.reject(new Error('disk I/O error')),
    );
    restarted.playback.togglePlayback();
    await restarted.advanceTime(6000);
    expect(restarted.getVolumes()).toEqual({ b: 1 });
    expect(restarted.errorReporter.loggedErrors).toMatchObject([{ operation: 'restorePlayback' }]);
    const { getQueueNames, getCurrentName } = await restartPlayback(fixture);
    expect([getQueueNames(), getCurrentName()]).toEqual(['abc', 'b']);
  });
});

describe('saving', () => {
  test('saves every 5 s and on a track change, without rewriting the queue', async () => {
    const fixture = await createObservedPlayback('ab');
    await fixture.playNames('ab');
    await fixture.advanceTime(1000);
    fixture.databaseFile.statements.length = 0;
    await fixture.advanceTime(70_000);

    const countWrites = (table) =>
      fixture.databaseFile.statements.filter(({ query }) => query.includes(`into "${table}"`))
        .length;
    expect([countWrites('saved_cursor'), countWrites('saved_queue')]).toEqual([14, 0]);
    const restarted = await restartPlayback(fixture);
    expect(restarted.getCurrentName()).toBe('b');
    expect(fixture.getState().positionMs - restarted.getState().positionMs).toBeLessThanOrEqual(
      5000,
    );
  });

  test('saves on backgrounding', async () => {
    const fixture = await createTestPlayback('a');
    await fixture.playNames('a');
    await fixture.advanceTime(3000);
    fixture.appLifecycle.emit('background');
    await fixture.advanceTime(0);
    expect((await restartPlayback(fixture)).getState().positionMs).toBe(
      fixture.getState().positionMs,
    );
  });

  test('a failure at any write leaves either the old or the new queue with its own cursor', async () => {
    const outcomes = new Set();
    for (let skipCount = 0; !outcomes.has('xa at x'); skipCount++) {
      const fixture = await createSavedPlayback();
      fixture.databaseFile.failWrites({ skipCount });
      await fixture.playNames('xa');
      await fixture.advanceTime(1000);
      const restarted = await restartPlayback(fixture);
      outcomes.add(`${restarted.getQueueNames()} at ${restarted.getCurrentName()}`);
    }
    expect([...outcomes]).toEqual(['abc at b', 'xa at x']);
  });

  test('a full disk is reported once per queue change, and the queue is saved when there is space again', async () => {
    const fixture = await createObservedPlayback('ab');
    fixture.databaseFile.failWrites();
    await fixture.playNames('ab');
    await fixture.advanceTime(20_000);
    expect(fixture.getVolumes()).toEqual({ a: 1 });
    expect(fixture.errorReporter.notices).toEqual(['saveFailed']);
    expect(fixture.errorReporter.loggedErrors).toMatchObject([{ operation: 'savePlaybackState' }]);

    fixture.playback.appendTracks(fixture.toTrackIds('a'));
    await fixture.advanceTime(20_000);
    expect(fixture.errorReporter.notices).toEqual(['saveFailed', 'saveFailed']);

    fixture.databaseFile.restoreWrites();
    await fixture.advanceTime(5000);
    expect((await restartPlayback(fixture)).getQueueNames()).toBe('aba');
  });
});
