import { expect, test } from 'vitest';

import { createTestPlayback, getTrackPath, TEST_STATION } from '@/test/support/testPlayback';

test('shows the current track, and is not updated by steady progress', async () => {
  const { playback, playNames, advanceTime, mediaSession } = await createTestPlayback('ab');
  await playNames('ab');
  expect(mediaSession.states.at(-1)).toMatchObject({
    title: 'a',
    artworkUri: 'artwork://a',
    isPlaying: true,
    durationMs: 60_000,
    canSkip: true,
  });
  const updateCount = mediaSession.states.length;
  await advanceTime(20_000);
  expect(mediaSession.states).toHaveLength(updateCount);

  playback.seekTo(50_000);
  expect(mediaSession.states.at(-1).positionMs).toBe(50_000);
});

test('stays active across a track change, so that the background service is not stopped', async () => {
  const { playNames, advanceTime, mediaSession } = await createTestPlayback('ab');
  await playNames('ab');
  await advanceTime(61_000);
  expect(mediaSession.states.every((state) => state?.isPlaying)).toBe(true);
  expect(mediaSession.states.at(-1)).toMatchObject({ title: 'b', artworkUri: 'artwork://b' });
});

test('follows a retag of the playing track', async () => {
  const { storage, playNames, rescanLibrary, mediaSession } = await createTestPlayback('a');
  await playNames('a');
  storage.writeFile({
    path: getTrackPath('a'),
    tags: { title: 'Night Train', artist: 'Blue Harbor' },
  });
  await rescanLibrary();
  expect(mediaSession.states.at(-1)).toMatchObject({ title: 'Night Train', artist: 'Blue Harbor' });
});

test('remote commands control the queue', async () => {
  const { playNames, advanceTime, mediaSession, listOutputs } = await createTestPlayback('ab');
  await playNames('ab');

  for (const [command, expectedOutputs] of [
    [{ type: 'next' }, [{ name: 'b' }]],
    [{ type: 'previous' }, [{ name: 'a' }]],
    [{ type: 'seek', positionMs: 30_000 }, [{ positionMs: 30_100 }]],
    [{ type: 'play' }, [{ positionMs: 30_200 }]],
    [{ type: 'pause' }, []],
    [{ type: 'pause' }, []],
    [{ type: 'togglePlayback' }, [{ positionMs: 30_300 }]],
    [{ type: 'stop' }, []],
  ]) {
    mediaSession.emit(command);
    await advanceTime(100);
    expect(listOutputs(), command.type).toMatchObject(expectedOutputs);
  }
});

test('a station is shown by name, and ignores skips and seeks', async () => {
  const { playback, playNames, advanceTime, mediaSession, getVolumes, getCurrentName } =
    await createTestPlayback('ab');
  await playNames('ab');
  playback.playStation(TEST_STATION);
  await advanceTime(5000);
  mediaSession.emit({ type: 'next' });
  mediaSession.emit({ type: 'seek', positionMs: 60_000 });
  await advanceTime();

  expect(mediaSession.states.at(-1)).toMatchObject({
    title: 'Harbor FM',
    durationMs: null,
    canSkip: false,
  });
  expect([getVolumes(), getCurrentName()]).toEqual([{ stream: 1 }, 'a']);
});
