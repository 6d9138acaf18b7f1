import { describe, expect, test } from 'vitest';

import { tracks } from '@/database/schema/tracks';
import { createTestPlayback, getTrackPath } from '@/test/support/testPlayback';

describe('advancing', () => {
  test('starts the preloaded track in the millisecond in which the current one ends', async () => {
    const { playNames, advanceTime, listOutputs, loadedNames, getState } =
      await createTestPlayback('abc');
    await playNames('abc');
    const { visibleEntryIds } = getState();
    expect(loadedNames).toEqual(['a', 'b']);

    await advanceTime(60_000 - listOutputs()[0].positionMs);
    expect(listOutputs()).toEqual([{ name: 'b', volume: 1, positionMs: 0 }]);
    expect(getState().visibleEntryIds).toBe(visibleEntryIds);
  });

  test('stops after the last entry, with no timer and no audio focus, when repeat is off', async () => {
    const fixture = await createTestPlayback('ab');
    await fixture.playNames('ab');
    await fixture.advanceTime(121_000);

    expect(fixture.getVolumes()).toEqual({});
    expect(fixture.getState()).toMatchObject({ isPlaying: false, positionMs: 0 });
    expect(fixture.pendingTimeouts.size).toBe(0);
    expect(fixture.audioFocus.isHeld).toBe(false);

    fixture.playback.togglePlayback();
    await fixture.advanceTime();
    expect(fixture.getVolumes()).toEqual({ b: 1 });
  });

  test('repeat all wraps in both directions', async () => {
    const { playback, playNames, advanceTime, getVolumes } = await createTestPlayback('ab');
    await playNames('ab', { startIndex: 1 });
    playback.cycleRepeatMode();
    await advanceTime(61_000);
    expect(getVolumes()).toEqual({ a: 1 });

    playback.skipToPrevious();
    await advanceTime();
    expect(getVolumes()).toEqual({ b: 1 });
  });

  test('repeat one replays the track, and next still advances', async () => {
    const { playback, playNames, advanceTime, listOutputs, getVolumes } =
      await createTestPlayback('ab');
    await playNames('ab');
    playback.cycleRepeatMode();
    playback.cycleRepeatMode();
    const firstPass = listOutputs();
    await advanceTime(120_000);
    expect(listOutputs()).toEqual(firstPass);

    playback.skipToNext();
    await advanceTime();
    expect(getVolumes()).toEqual({ b: 1 });
  });

  test.each([
    { elapsedMs: 2000, options: undefined, expectedName: 'a' },
    { elapsedMs: 4000, options: undefined, expectedName: 'b' },
    { elapsedMs: 4000, options: { canRestart: false }, expectedName: 'a' },
  ])(
    'previous at $elapsedMs ms with $options starts $expectedName',
    async ({ elapsedMs, options, expectedName }) => {
      const { playback, playNames, advanceTime, listOutputs } = await createTestPlayback('ab');
      await playNames('ab', { startIndex: 1 });
      await advanceTime(elapsedMs);
      playback.skipToPrevious(options);
      await advanceTime(100);

      expect(listOutputs()).toMatchObject([{ name: expectedName }]);
      expect(listOutputs()[0].positionMs).toBeLessThanOrEqual(100);
    },
  );

  test('rapid skips end on the right track, open only its file and never overlap', async () => {
    const fixture = await createTestPlayback('abcdefg');
    await fixture.playNames('abcdefg');
    for (let skipCount = 0; skipCount < 5; skipCount++) fixture.playback.skipToNext();
    fixture.playback.skipToPrevious();
    await fixture.advanceTime();

    expect(fixture.getVolumes()).toEqual({ e: 1 });
    expect(fixture.loadedNames).toEqual(['a', 'b', 'e', 'f']);
    expect(fixture.outputLog.maxPlayingCount).toBe(1);
  });

  test('a seek while the track loads is applied before any sound', async () => {
    const { playback, playNames, advanceTime, listOutputs, getEntryId } =
      await createTestPlayback('abc');
    await playNames('abc');
    playback.playEntry(getEntryId('c'));
    playback.seekTo(30_000);
    await advanceTime(20);
    expect(listOutputs()).toEqual([{ name: 'c', volume: 1, positionMs: 30_000 }]);
  });

  test('a seek is clamped to the track, and NaN is ignored', async () => {
    const { playback, playNames, getState } = await createTestPlayback('a');
    await playNames('a');
    const positionsMs = [-5, NaN, 1e9].map((positionMs) => {
      playback.seekTo(positionMs);
      return getState().positionMs;
    });
    expect(positionsMs).toEqual([0, 0, 60_000]);
  });

  test('commands on an empty queue do nothing', async () => {
    const { playback, advanceTime, getState, pendingTimeouts, errorReporter } =
      await createTestPlayback('a');
    playback.togglePlayback();
    playback.skipToNext();
    playback.skipToPrevious();
    playback.playEntry(3);
    playback.moveEntry(0, 1);
    playback.clearQueue()();
    expect(await playback.playTracks({ trackIds: [], origin: null })).toBeNull();
    await advanceTime();

    expect(getState()).toMatchObject({
      isPlaying: false,
      currentTrackId: null,
      visibleEntryIds: [],
    });
    expect(pendingTimeouts.size).toBe(0);
    expect(errorReporter.notices).toEqual([]);
  });
});

describe('short tracks', () => {
  const options = { durationsMs: { s: 29_999, t: 30_000 }, settings: { isSkipShortEnabled: true } };

  test('are skipped by automatic advance, below the threshold only', async () => {
    const { playNames, advanceTime, getVolumes, loadedNames } = await createTestPlayback(
      'ast',
      options,
    );
    await playNames('ast');
    await advanceTime(61_000);
    expect(getVolumes()).toEqual({ t: 1 });
    expect(loadedNames).not.toContain('s');
  });

  test('play when picked in a list or in the queue', async () => {
    const { playback, playNames, advanceTime, getVolumes, getEntryId } = await createTestPlayback(
      'as',
      options,
    );
    await playNames('as', { startIndex: 1, isShuffled: true });
    expect(getVolumes()).toEqual({ s: 1 });

    playback.skipToNext();
    playback.playEntry(getEntryId('s'));
    await advanceTime();
    expect(getVolumes()).toEqual({ s: 1 });
  });

  test.each([
    [{ origin: { type: 'directory', directoryPath: 'internal/Music' } }, 'a'],
    [{ origin: { type: 'album', albumId: 1 } }, 'a'],
    [{ origin: { type: 'library' }, isShuffled: true }, 'a'],
    [{ origin: { type: 'playlist', playlistId: 'drive' } }, 'sa'],
  ])('playing %j queues %s and starts after them', async (request, expectedNames) => {
    const { playNames, getQueueNames, getVolumes } = await createTestPlayback('as', options);
    await playNames('sa', request);
    expect(getQueueNames()).toBe(expectedNames);
    expect(getVolumes()).toEqual({ a: 1 });
  });

  test('a shuffle of short tracks alone says so and keeps the queue', async () => {
    const { playNames, getVolumes, errorReporter } = await createTestPlayback('as', options);
    await playNames('a');
    await playNames('s', { isShuffled: true });
    expect(getVolumes()).toEqual({ a: 1 });
    expect(errorReporter.notices).toEqual(['onlyShortTracks']);
  });

  test('a change of the setting replaces the preloaded track', async () => {
    const { playNames, advanceTime, getVolumes, settingsStore } = await createTestPlayback(
      'ast',
      options,
    );
    await playNames('ast');
    settingsStore.setState({ isSkipShortEnabled: false });
    await advanceTime(61_000);
    expect(getVolumes()).toEqual({ s: 1 });
  });

  test('an unknown duration is not short, and is taken from the player', async () => {
    const fixture = await createTestPlayback('au', { ...options, durationsMs: { u: null } });
    fixture.storage.files.get(getTrackPath('u')).durationMs = 8000;
    await fixture.playNames('ua', { origin: { type: 'album', albumId: 1 } });

    expect(fixture.getVolumes()).toEqual({ u: 1 });
    expect(fixture.getState().durationMs).toBe(8000);
    expect(await fixture.getTrack(getTrackPath('u'))).toMatchObject({ durationMs: 8000 });
  });
});

describe('play counts', () => {
  const RECENTLY_PLAYED = { type: 'collection', collectionId: 'recentlyPlayed' };

  test.each([
    { durationMs: 200_000, thresholdMs: 30_000 },
    { durationMs: 20_000, thresholdMs: 10_000 },
  ])(
    'a track of $durationMs ms counts after $thresholdMs ms',
    async ({ durationMs, thresholdMs }) => {
      const { playNames, advanceTime, listTitles } = await createTestPlayback('a', {
        durationsMs: { a: durationMs },
      });
      await playNames('a');
      await advanceTime(thresholdMs - 500);
      expect(await listTitles(RECENTLY_PLAYED)).toEqual([]);
      await advanceTime(1000);
      expect(await listTitles(RECENTLY_PLAYED)).toEqual(['a']);
    },
  );

  test('neither a seek nor a pause counts as time listened', async () => {
    const { playback, playNames, advanceTime, listTitles } = await createTestPlayback('a');
    await playNames('a');
    playback.seekTo(40_000);
    await advanceTime(5000);
    playback.togglePlayback();
    await advanceTime(60_000);
    playback.togglePlayback();
    await advanceTime(20_000);
    expect(await listTitles(RECENTLY_PLAYED)).toEqual([]);
  });

  test('each pass of a repeated track counts once', async () => {
    const { playback, playNames, advanceTime, session } = await createTestPlayback('a');
    await playNames('a');
    playback.cycleRepeatMode();
    await advanceTime(125_000);
    expect(await session.select({ playCount: tracks.playCount }).from(tracks)).toEqual([
      { playCount: 2 },
    ]);
  });
});
