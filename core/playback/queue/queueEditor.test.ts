import { expect, test } from 'vitest';

import { createTestPlayback } from '@/test/support/testPlayback';

test('shuffle puts the current track first, and turning it off restores the order', async () => {
  const { playback, playNames, advanceTime, getQueueNames, getVolumes, loadedNames } =
    await createTestPlayback('abcdef');
  await playNames('abcdef', { startIndex: 3 });
  playback.toggleShuffle();
  expect(getQueueNames()).toMatch(/^d/);
  playback.toggleShuffle();
  expect(getQueueNames()).toBe('abcdef');

  await advanceTime(61_000);
  expect(getVolumes()).toEqual({ e: 1 });
  expect(loadedNames.filter((name) => name === 'd')).toHaveLength(1);
});

test('inserted and appended tracks hold in both orders', async () => {
  const { playback, playNames, toTrackIds, getQueueNames } = await createTestPlayback('abcxyz');
  await playNames('abc', { startIndex: 1, isShuffled: true });
  playback.insertNext(toTrackIds('xy'));
  playback.appendTracks(toTrackIds('z'));
  expect(getQueueNames()).toMatch(/^bxy(ac|ca)z$/);
  playback.toggleShuffle();
  expect(getQueueNames()).toBe('abxycz');
});

test('tracks added to an empty queue are loaded paused', async () => {
  const { playback, advanceTime, toTrackIds, getCurrentName, getState } =
    await createTestPlayback('ab');
  playback.insertNext(toTrackIds('ab'));
  await advanceTime();
  expect(getCurrentName()).toBe('a');
  expect(getState()).toMatchObject({ isPlaying: false, durationMs: 60_000 });
});

test('removing the current entry advances, or pauses when it is the last', async () => {
  const { playback, playNames, advanceTime, getEntryId, getVolumes, getCurrentName } =
    await createTestPlayback('abc');
  await playNames('abc', { startIndex: 1 });
  playback.removeEntries([getEntryId('b')]);
  await advanceTime();
  expect(getVolumes()).toEqual({ c: 1 });

  playback.removeEntries([getEntryId('c')]);
  await advanceTime();
  expect([getVolumes(), getCurrentName()]).toEqual([{}, 'a']);
});

test('undoing a removal keeps later edits, and applies once', async () => {
  const { playback, playNames, toTrackIds, getEntryId, getQueueNames } =
    await createTestPlayback('abcdx');
  await playNames('abcd', { startIndex: 1 });
  const undoRemoval = playback.removeEntries([getEntryId('a'), getEntryId('c')]);
  playback.appendTracks(toTrackIds('x'));
  undoRemoval();
  undoRemoval();
  expect(getQueueNames()).toBe('abcdx');
});

test('the undo of a removal does not touch a queue that has since been replaced', async () => {
  const { playback, playNames, getEntryId, getQueueNames } = await createTestPlayback('abc');
  await playNames('abc');
  const undoRemoval = playback.removeEntries([getEntryId('c')]);
  await playNames('b');
  undoRemoval();
  expect(getQueueNames()).toBe('b');
});

test('clear keeps the current track playing, a second clear removes it, and both can be undone', async () => {
  const { playback, playNames, advanceTime, getQueueNames, getVolumes, getCurrentName } =
    await createTestPlayback('abc');
  await playNames('abc', { startIndex: 1 });
  const undoFirstClear = playback.clearQueue();
  expect([getQueueNames(), getVolumes()]).toEqual(['b', { b: 1 }]);
  const undoSecondClear = playback.clearQueue();
  expect([getQueueNames(), getVolumes()]).toEqual(['', {}]);

  undoSecondClear();
  undoFirstClear();
  await advanceTime();
  expect([getQueueNames(), getCurrentName()]).toEqual(['abc', 'b']);
});

test('only the replacement of an edited queue has an undo, which restores the position', async () => {
  const { playback, playNames, advanceTime, getEntryId, getQueueNames, listOutputs } =
    await createTestPlayback('abcx');
  await playNames('x');
  expect(await playNames('abc', { startIndex: 1 })).toBeNull();
  playback.moveEntry(getEntryId('c'), 0);
  playback.seekTo(20_000);

  const undoReplacement = await playNames('x');
  undoReplacement();
  await advanceTime(20);
  expect(getQueueNames()).toBe('cab');
  expect(listOutputs()).toEqual([{ name: 'b', volume: 1, positionMs: 20_000 }]);
});
