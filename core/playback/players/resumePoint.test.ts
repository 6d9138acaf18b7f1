import { expect, test } from 'vitest';

import { LOAD_DELAY_MS } from '@/test/support/fakeAudioPlayer';
import { openTestLibrary } from '@/test/support/fakeLibrary';
import {
  createTestPlayback,
  getDirectoryPath,
  launchTestPlayback,
} from '@/test/support/testPlayback';

const POSITION_MS = 23_000;

const getCursor = ({ getCurrentName, getState }) => [getCurrentName(), getState().positionMs];

/** Queues `names`, paused at POSITION_MS of `b`. */
async function createPausedPlayback(names = 'abcdef') {
  const fixture = await createTestPlayback(names);
  await fixture.playNames(names, { startIndex: names.indexOf('b') });
  fixture.playback.togglePlayback();
  fixture.playback.seekTo(POSITION_MS);
  await fixture.advanceTime();
  return fixture;
}

/** Restarts the library too, so that its relinks do not reach the previous playback. */
async function restartApp({ storage, database, initialPaths }) {
  return launchTestPlayback({ ...(await openTestLibrary(storage, { database })), initialPaths });
}

test('a file that was moved while the app was closed resumes after the scan', async () => {
  const fixture = await createPausedPlayback();
  fixture.storage.movePath(getDirectoryPath('b'), 'internal/Moved');
  const restarted = await restartApp(fixture);
  await restarted.advanceTime();
  expect(getCursor(restarted)).toEqual(['c', 0]);

  await restarted.rescanLibrary();
  restarted.playback.togglePlayback();
  await restarted.advanceTime(0);
  expect(restarted.listOutputs()).toEqual([{ name: 'b', volume: 1, positionMs: POSITION_MS }]);
});

test.each([1, 2, 3])(
  'a scan of removed storage after %i failed loads keeps the entry and the position',
  async (failureCount) => {
    const fixture = await createPausedPlayback();
    const files = [...fixture.storage.files.values()];
    fixture.storage.removePath('internal');
    const restarted = await restartApp(fixture);
    await restarted.advanceTime(failureCount * LOAD_DELAY_MS);
    await restarted.rescanLibrary();
    expect(getCursor(restarted)).toEqual([null, POSITION_MS]);

    files.forEach(fixture.storage.writeFile);
    await restarted.rescanLibrary();
    expect(getCursor(restarted)).toEqual(['b', POSITION_MS]);
  },
);

test.each([
  ['no command', () => undefined, ['b', POSITION_MS]],
  ['a seek', ({ playback }) => playback.seekTo(5000), ['c', 5000]],
  ['a skip', ({ playback }) => playback.skipToNext(), ['d', 0]],
  ['play', ({ playback }) => playback.togglePlayback(), ['c', 1000]],
  ['a new queue', ({ playNames }) => playNames('fed'), ['f', 980]],
])('an excluded entry that is included again after %s', async (_, runCommand, expectedCursor) => {
  const fixture = await createPausedPlayback();
  await fixture.library.setDirectoryExcluded(getDirectoryPath('b'), true);
  await fixture.advanceTime();
  await runCommand(fixture);
  await fixture.advanceTime(1000);

  await fixture.library.setDirectoryExcluded(getDirectoryPath('b'), false);
  await fixture.rescanLibrary();
  expect(getCursor(fixture)).toEqual(expectedCursor);
});

test.each([
  ['a removal', 'abc', ({ playback, getEntryId }) => playback.removeEntries([getEntryId('b')])],
  ['a clear', 'b', ({ playback }) => playback.clearQueue()],
])('undoing %s of the current entry restores its position', async (_, names, removeEntry) => {
  const fixture = await createPausedPlayback(names);
  const undoRemoval = removeEntry(fixture);
  await fixture.advanceTime(1000);
  undoRemoval();
  await fixture.advanceTime();
  expect(getCursor(fixture)).toEqual(['b', POSITION_MS]);
});
