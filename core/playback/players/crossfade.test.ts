import { describe, expect, test } from 'vitest';

import { createTestPlayback, getDirectoryPath, TEST_STATION } from '@/test/support/testPlayback';

const settings = { isCrossfadeEnabled: true, crossfadeSeconds: 4 };
const expectGain = (gain) => expect.closeTo(gain, 1);

/** Plays the first track of `abc` until remainingMs of it are left. */
async function playUntilRemaining(remainingMs, { durationsMs = {}, repeatCycleCount = 0 } = {}) {
  const fixture = await createTestPlayback('abcx', { settings, durationsMs });
  Array.from({ length: repeatCycleCount }, () => fixture.playback.cycleRepeatMode());
  await fixture.playNames('abc');
  await fixture.advanceTime(
    fixture.getState().durationMs - remainingMs - fixture.listOutputs()[0].positionMs,
  );
  return fixture;
}

test('the next track starts crossfadeSeconds before the end, with linear ramps', async () => {
  const { advanceTime, getVolumes, listOutputs, getCurrentName } = await playUntilRemaining(4010);
  expect(getVolumes()).toEqual({ a: 1 });
  await advanceTime(1010);
  expect(getVolumes()).toEqual({ a: expect.closeTo(0.75), b: expect.closeTo(0.25) });
  expect(getCurrentName()).toBe('b');
  await advanceTime(2000);
  expect(getVolumes()).toEqual({ a: expect.closeTo(0.25), b: expect.closeTo(0.75) });
  await advanceTime(1000);
  expect(listOutputs()).toEqual([{ name: 'b', volume: 1, positionMs: 4000 }]);

  await advanceTime(54_000);
  expect(getVolumes()).toEqual({ b: expect.closeTo(0.5), c: expect.closeTo(0.5) });
});

test.each([
  ['repeat one', { repeatCycleCount: 2 }],
  ['a current track shorter than two crossfades', { durationsMs: { a: 7999 } }],
  ['a next track shorter than two crossfades', { durationsMs: { b: 7999 } }],
])('there is no crossfade with %s', async (_, options) => {
  const { advanceTime, listOutputs, outputLog } = await playUntilRemaining(1000, options);
  await advanceTime(2000);
  expect(listOutputs()).toMatchObject([{ volume: 1, positionMs: 1000 }]);
  expect(outputLog.maxPlayingCount).toBe(1);
});

test('a seek into the last seconds fades over the time that is left', async () => {
  const { playback, advanceTime, getVolumes } = await playUntilRemaining(30_000);
  playback.seekTo(58_000);
  await advanceTime(1100);
  expect(getVolumes()).toEqual({ a: expectGain(0.5), b: expectGain(0.5) });
  await advanceTime(900);
  expect(getVolumes()).toEqual({ b: 1 });
});

describe('in the middle of a crossfade', () => {
  test.each([
    ['a seek', ({ playback }) => playback.seekTo(30_000), { b: 1 }],
    ['next', ({ playback }) => playback.skipToNext(), { c: 1 }],
    ['previous', ({ playback }) => playback.skipToPrevious(), { a: 1 }],
    ['other music', ({ playNames }) => playNames('x'), { x: 1 }],
    ['a station', ({ playback }) => playback.playStation(TEST_STATION), {}],
    ['a call', ({ audioFocus }) => audioFocus.emit('transientLoss'), {}],
    [
      'removing the incoming entry',
      ({ playback, getEntryId }) => playback.removeEntries([getEntryId('b')]),
      { c: 1 },
    ],
    [
      'hiding the incoming track',
      ({ library }) => library.setDirectoryExcluded(getDirectoryPath('b'), true),
      { c: 1 },
    ],
  ])('%s ends it', async (_, runAction, expectedVolumes) => {
    const fixture = await playUntilRemaining(2000);
    await runAction(fixture);
    await fixture.advanceTime();
    expect(fixture.getVolumes()).toEqual(expectedVolumes);
  });

  test('a pause leaves no timer, and resumes the incoming track alone', async () => {
    const { playback, advanceTime, listOutputs, pendingTimeouts } = await playUntilRemaining(2000);
    playback.togglePlayback();
    await advanceTime();
    expect([listOutputs(), pendingTimeouts.size]).toEqual([[], 0]);
    playback.togglePlayback();
    await advanceTime(100);
    expect(listOutputs()).toEqual([{ name: 'b', volume: 1, positionMs: 2100 }]);
  });

  test('a queue edit lets it finish, and decides the track after it', async () => {
    const { playback, advanceTime, toTrackIds, getVolumes } = await playUntilRemaining(2000);
    playback.insertNext(toTrackIds('x'));
    await advanceTime(1000);
    expect(getVolumes()).toEqual({ a: expectGain(0.25), b: expectGain(0.75) });
    await advanceTime(60_000);
    expect(getVolumes()).toEqual({ x: 1 });
  });

  test('a navigation prompt lowers both tracks, and outlasts it', async () => {
    const { audioFocus, advanceTime, getVolumes } = await playUntilRemaining(2000);
    audioFocus.emit('duck');
    await advanceTime(1000);
    expect(getVolumes()).toEqual({ a: expect.closeTo(0.05), b: expect.closeTo(0.15) });
    await advanceTime(2000);
    expect(getVolumes()).toEqual({ b: 0.2 });
    audioFocus.emit('gain');
    await advanceTime(300);
    expect(getVolumes()).toEqual({ b: 1 });
  });
});
