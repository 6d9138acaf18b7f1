import { describe, expect, test } from 'vitest';

import { createTestPlayback } from '@/test/support/testPlayback';

async function startPlaying(settings) {
  const fixture = await createTestPlayback('ab', { settings });
  await fixture.playNames('ab');
  return fixture;
}

describe('ducking', () => {
  test('ramps to 20% over 300 ms and back', async () => {
    const { audioFocus, advanceTime, getVolumes } = await startPlaying();
    const volumes = [];
    for (const event of ['duck', 'gain']) {
      audioFocus.emit(event);
      for (const durationMs of [150, 150]) {
        await advanceTime(durationMs);
        volumes.push(getVolumes().a);
      }
    }
    expect(volumes).toEqual([expect.closeTo(0.6), 0.2, expect.closeTo(0.6), 1]);
  });

  test('follows its setting, also during a prompt', async () => {
    const { audioFocus, settingsStore, advanceTime, getVolumes } = await startPlaying({
      isDuckingEnabled: false,
    });
    audioFocus.emit('duck');
    await advanceTime(300);
    expect(getVolumes()).toEqual({ a: 1 });
    settingsStore.setState({ isDuckingEnabled: true });
    await advanceTime(300);
    expect(getVolumes()).toEqual({ a: 0.2 });
  });

  test('holds across a track change, and ends with a pause', async () => {
    const { playback, audioFocus, advanceTime, getVolumes } = await startPlaying();
    audioFocus.emit('duck');
    await advanceTime(300);
    playback.skipToNext();
    expect(getVolumes()).toEqual({ b: 0.2 });

    playback.togglePlayback();
    playback.togglePlayback();
    await advanceTime();
    expect(getVolumes()).toEqual({ b: 1 });
  });
});

describe('focus', () => {
  test('a transient loss pauses, and its end resumes at the same position', async () => {
    const { audioFocus, advanceTime, listOutputs, getState, pendingTimeouts } =
      await startPlaying();
    const outputs = listOutputs();
    audioFocus.emit('transientLoss');
    await advanceTime(60_000);
    expect([listOutputs(), getState().isPlaying, pendingTimeouts.size]).toEqual([[], false, 0]);
    audioFocus.emit('gain');
    expect(listOutputs()).toEqual(outputs);
  });

  test.each([
    [['permanentLoss']],
    [['outputDisconnected']],
    [['transientLoss', 'outputDisconnected']],
    [['transientLoss', 'pause']],
    [['pause', 'transientLoss']],
  ])('stays paused when the focus returns after %j', async (events) => {
    const { audioFocus, mediaSession, advanceTime, getVolumes } = await startPlaying();
    for (const event of [...events, 'gain']) {
      if (event === 'pause') mediaSession.emit({ type: 'pause' });
      else audioFocus.emit(event);
    }
    await advanceTime();
    expect([getVolumes(), audioFocus.isHeld]).toEqual([{}, false]);
  });

  test('a refused request loads the track and makes no sound', async () => {
    const { audioFocus, playNames, getState, getCurrentName, outputLog } =
      await createTestPlayback('a');
    audioFocus.isRefused = true;
    await playNames('a');
    expect([getCurrentName(), getState().isPlaying, outputLog.maxPlayingCount]).toEqual([
      'a',
      false,
      0,
    ]);
  });

  test('a pause while the request is pending wins', async () => {
    const { playback, advanceTime, getVolumes } = await startPlaying();
    Array.from({ length: 3 }, () => playback.togglePlayback());
    await advanceTime();
    expect(getVolumes()).toEqual({});
  });
});
