import { expect, test } from 'vitest';

import {
  createTestPlayback,
  getDirectoryPath,
  launchTestPlayback,
} from '@/test/support/testPlayback';

function unmountPath(storage, path) {
  const files = [...storage.files.values()];
  storage.removePath(path);
  return () => files.forEach(storage.writeFile);
}

test('the entry of a missing track is hidden, skipped, and back in order with its file', async () => {
  const { storage, playNames, rescanLibrary, advanceTime, getQueueNames, getVolumes } =
    await createTestPlayback('abc');
  await playNames('abc');
  const remountPath = unmountPath(storage, getDirectoryPath('b'));
  await rescanLibrary();
  expect(getQueueNames()).toBe('ac');
  await advanceTime(61_000);
  expect(getVolumes()).toEqual({ c: 1 });

  remountPath();
  await rescanLibrary();
  expect(getQueueNames()).toBe('abc');
});

test('a move around hidden entries keeps them in their relative order', async () => {
  const { playback, library, playNames, rescanLibrary, getQueueNames, getEntryId } =
    await createTestPlayback('axbyc');
  const setExcluded = async (isExcluded) => {
    for (const name of 'xy') await library.setDirectoryExcluded(getDirectoryPath(name), isExcluded);
    await rescanLibrary();
  };
  await playNames('axbyc');
  await setExcluded(true);
  playback.moveEntry(getEntryId('c'), 1);
  expect(getQueueNames()).toBe('acb');

  await setExcluded(false);
  expect(getQueueNames()).toBe('axcby');
});

test('excluding the playing track advances without a notice', async () => {
  const { library, playNames, advanceTime, getVolumes, errorReporter } =
    await createTestPlayback('ab');
  await playNames('ab');
  await library.setDirectoryExcluded(getDirectoryPath('a'), true);
  await advanceTime(1000);
  expect(getVolumes()).toEqual({ b: 1 });
  expect(errorReporter.notices).toEqual([]);
});

test('a request for tracks that have all been hidden ends paused', async () => {
  const { library, playNames, advanceTime, getState, audioFocus } = await createTestPlayback('ab');
  await library.setDirectoryExcluded(getDirectoryPath('a'), true);
  await advanceTime();
  await playNames('a');
  expect([getState().isPlaying, audioFocus.isHeld]).toEqual([false, false]);
});

test('a wholly hidden queue returns paused at its position, also across a restart', async () => {
  const fixture = await createTestPlayback('abz');
  await fixture.playNames('ab', { startIndex: 1 });
  fixture.playback.seekTo(42_000);
  const remountPath = unmountPath(fixture.storage, getDirectoryPath('a'));
  fixture.storage.removePath(getDirectoryPath('b'));
  await fixture.rescanLibrary();
  expect(fixture.getState()).toMatchObject({
    currentTrackId: null,
    isPlaying: false,
    visibleEntryIds: [],
  });
  expect(fixture.mediaSession.states.at(-1)).toBeNull();

  const restarted = launchTestPlayback(fixture.testLibrary);
  await restarted.advanceTime();
  remountPath();
  await restarted.rescanLibrary();
  expect([restarted.getQueueNames(), restarted.getCurrentName()]).toEqual(['ab', 'b']);
  expect(restarted.getState()).toMatchObject({ isPlaying: false, positionMs: 42_000 });
});

test('a renamed directory neither interrupts the playing track nor loses an entry', async () => {
  const fixture = await createTestPlayback('abc');
  await fixture.playNames('abc');
  fixture.storage.movePath('internal/Music', 'internal/Audio');
  await fixture.rescanLibrary();
  expect(fixture.getQueueNames()).toBe('abc');
  expect(fixture.getState().currentTrackId).toBe(fixture.getTrackId('internal/Audio/a/a.mp3'));
  expect(fixture.loadedNames.filter((name) => name === 'a')).toHaveLength(1);

  await fixture.advanceTime(61_000);
  expect(fixture.getVolumes()).toEqual({ b: 1 });
  const restarted = launchTestPlayback(fixture.testLibrary);
  await restarted.advanceTime();
  expect([restarted.getQueueNames(), restarted.getCurrentName()]).toEqual(['abc', 'b']);
});

test('a relinked track whose old path fails continues from its new path', async () => {
  const fixture = await createTestPlayback('ab');
  await fixture.playNames('ab');
  await fixture.advanceTime(10_000);
  fixture.storage.movePath('internal/Music', 'internal/Audio');
  await fixture.rescanLibrary();
  fixture.getPlayingPlayer().failSource();
  await fixture.advanceTime(1000);

  expect(fixture.listOutputs()).toMatchObject([
    { name: 'a', positionMs: expect.closeTo(11_000, -3) },
  ]);
  expect(fixture.errorReporter.notices).toEqual([]);
});
