import { expect, test } from 'vitest';

import { LOAD_DELAY_MS } from '@/test/support/fakeAudioPlayer';
import { createTestPlayback, getTrackPath } from '@/test/support/testPlayback';

async function createPlaybackWithout(names, deletedNames) {
  const fixture = await createTestPlayback(names);
  [...deletedNames].forEach((name) => fixture.storage.removePath(getTrackPath(name)));
  return fixture;
}

test('consecutive unplayable files are skipped with one notice, and each is logged', async () => {
  const { playNames, advanceTime, getVolumes, errorReporter } = await createPlaybackWithout(
    'abcd',
    'bc',
  );
  await playNames('abcd');
  await advanceTime(59_000);
  expect(errorReporter.notices).toEqual([]);

  await advanceTime(2000);
  expect(getVolumes()).toEqual({ d: 1 });
  expect(errorReporter.notices).toEqual(['unplayableFile']);
  expect(errorReporter.loggedErrors.at(-1).error.message).toContain(`path=${getTrackPath('c')}`);
});

test('previous steps back over an unplayable file', async () => {
  const { playback, playNames, advanceTime, getVolumes } = await createPlaybackWithout('abc', 'b');
  await playNames('abc', { startIndex: 2 });
  playback.skipToPrevious();
  await advanceTime();
  expect(getVolumes()).toEqual({ a: 1 });
});

test.each([0, 1, 2])(
  'a whole pass of unplayable entries stops with one notice in repeat mode %i',
  async (cycleCount) => {
    const fixture = await createPlaybackWithout('abc', 'abc');
    Array.from({ length: cycleCount }, () => fixture.playback.cycleRepeatMode());
    await fixture.playNames('abc');
    await fixture.advanceTime(10_000);

    expect(fixture.loadedNames).toEqual(['a', 'b', 'c']);
    expect(fixture.errorReporter.notices).toEqual(['noPlayableTracks']);
    expect(fixture.getState().isPlaying).toBe(false);
    expect(fixture.pendingTimeouts.size).toBe(0);
  },
);

test('a pass over a long unplayable queue is cut short', async () => {
  const { playNames, advanceTime, loadedNames, errorReporter } = await createPlaybackWithout(
    'a',
    'a',
  );
  await playNames('a'.repeat(5000));
  await advanceTime(60_000);
  expect(loadedNames).toHaveLength(500);
  expect(errorReporter.loggedErrors).toHaveLength(5);
  expect(errorReporter.notices).toEqual(['noPlayableTracks']);
});

test('a repeating file with no samples stops instead of spinning', async () => {
  const fixture = await createTestPlayback('a');
  fixture.storage.files.get(getTrackPath('a')).durationMs = 0;
  fixture.playback.cycleRepeatMode();
  await fixture.playNames('a');
  expect(fixture.getState().isPlaying).toBe(false);
  expect(fixture.errorReporter.notices).toEqual(['unplayableFile']);
});

test('an end event that arrives during a seek to 0 is not a failure', async () => {
  const { playback, playNames, advanceTime, getPlayingPlayer, errorReporter } =
    await createTestPlayback('ab');
  await playNames('ab');
  playback.seekTo(0);
  getPlayingPlayer().endSource();
  await advanceTime(1000);
  expect(errorReporter.notices).toEqual([]);
});

test('a track that stops advancing without an error is skipped', async () => {
  const { playNames, advanceTime, getPlayingPlayer, getVolumes, errorReporter } =
    await createTestPlayback('ab');
  await playNames('ab');
  getPlayingPlayer().pause();
  await advanceTime(16_000);
  expect(getVolumes()).toEqual({ b: 1 });
  expect(errorReporter.notices).toEqual(['unplayableFile']);
});

test('storage removed during playback keeps the position for its return', async () => {
  const {
    playback,
    storage,
    playNames,
    advanceTime,
    getPlayingPlayer,
    getState,
    listOutputs,
    errorReporter,
  } = await createTestPlayback('abc');
  await playNames('abc');
  await advanceTime(20_000);
  const { positionMs } = getState();
  storage.movePath('internal/Music', 'internal/Removed');
  getPlayingPlayer().failSource();
  await advanceTime(1000);
  expect(errorReporter.notices).toEqual(['noPlayableTracks']);

  storage.movePath('internal/Removed', 'internal/Music');
  playback.togglePlayback();
  await advanceTime(20);
  expect(listOutputs()).toEqual([{ name: 'a', volume: 1, positionMs }]);
});

test('playback does not go back to a failed entry that has since been removed', async () => {
  const { playback, playNames, advanceTime, getPlayingPlayer, getEntryId, getCurrentName } =
    await createTestPlayback('ab');
  await playNames('ab');
  getPlayingPlayer().failSource();
  playback.removeEntries([getEntryId('a')]);
  await advanceTime(LOAD_DELAY_MS);
  getPlayingPlayer().failSource();
  await advanceTime();
  expect(getCurrentName()).toBe('b');
});
