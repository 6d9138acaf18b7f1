import { describe, expect, test } from 'vitest';

import { deleteStation, getStation, upsertStation } from '@/database/radioStations';
import {
  createTestPlayback,
  getDirectoryPath,
  STREAM_BURST_MS,
  TEST_STATION,
} from '@/test/support/testPlayback';

async function playStation(names = 'ab', { queuedNames = names, ...options } = {}) {
  const fixture = await createTestPlayback(names, options);
  await fixture.playNames(queuedNames);
  fixture.playback.playStation(TEST_STATION);
  await fixture.advanceTime(fixture.settingsStore.getState().radioBufferSeconds * 1000);
  expect(fixture.getVolumes()).toEqual({ stream: 1 });
  return fixture;
}

async function startFallback(...parameters) {
  const fixture = await playStation(...parameters);
  fixture.networkMonitor.setConnected(false);
  await fixture.advanceTime();
  return fixture;
}

describe('connecting', () => {
  test.each([
    { radioBufferSeconds: 5, rate: 1 },
    { radioBufferSeconds: 30, rate: 1 },
    { radioBufferSeconds: 5, rate: 0.5 },
  ])(
    'collects $radioBufferSeconds s before playing, at rate $rate',
    async ({ radioBufferSeconds, rate }) => {
      const fixture = await createTestPlayback('', { settings: { radioBufferSeconds } });
      fixture.stream.rate = rate;
      fixture.playback.playStation(TEST_STATION);
      await fixture.advanceTime((radioBufferSeconds * 1000 - STREAM_BURST_MS) / rate);
      expect(fixture.getVolumes()).toEqual({});
      expect(fixture.getState().radio).toMatchObject({
        status: 'buffering',
        bufferProgress: expect.closeTo(0.97, 1),
      });

      await fixture.advanceTime();
      expect(fixture.getVolumes()).toEqual({ stream: 1 });
      expect((await getStation(fixture.session, TEST_STATION.id)).lastPlayedAtMs).toBeCloseTo(
        fixture.getTimeMs(),
        -3,
      );
    },
  );

  test('starts on time when the paused player reports no more than its read-ahead', async () => {
    const { playback, stream, advanceTime, getVolumes } = await createTestPlayback('');
    stream.rate = 0;
    playback.playStation(TEST_STATION);
    await advanceTime(5000 - STREAM_BURST_MS + 100);
    expect(getVolumes()).toEqual({ stream: 1 });
  });

  test.each([
    [
      '[playlist]\nFile1=http://localhost/first\nFile2=http://localhost/second',
      'http://localhost/first',
    ],
    ['#EXTM3U\n#EXT-X-TARGETDURATION:6\nhttp://localhost/segment.ts', TEST_STATION.url],
  ])('the playlist %j plays %s', async (text, expectedUri) => {
    const { playback, stream, advanceTime, getPlayingPlayer } = await createTestPlayback('');
    stream.getProbeResult = (url) =>
      url === TEST_STATION.url ? { type: 'playlist', text } : { type: 'stream' };
    playback.playStation(TEST_STATION);
    await advanceTime(5000);
    expect(getPlayingPlayer().getOutput().source).toEqual({
      type: 'stream',
      uri: expectedUri,
      bufferMs: 5000,
    });
  });

  test.each([
    ['an HTTP error', { getProbeResult: () => ({ type: 'refused', reason: 'status=404' }) }],
    ['an unreachable host', { getProbeResult: () => ({ type: 'unreachable' }) }],
    ['no answer', { getProbeResult: () => null }],
    ['an empty playlist', { getProbeResult: () => ({ type: 'playlist', text: '[playlist]' }) }],
    ['a playlist that names itself', { getProbeResult: (text) => ({ type: 'playlist', text }) }],
    ['an unsupported format', { isDecodable: false }],
  ])('%s is an error with no fallback and no retry', async (_, streamBehavior) => {
    const fixture = await createTestPlayback('a');
    await fixture.playNames('a');
    Object.assign(fixture.stream, streamBehavior);
    fixture.playback.playStation(TEST_STATION);
    await fixture.advanceTime(11_000);
    [false, true].forEach(fixture.networkMonitor.setConnected);
    await fixture.advanceTime();

    expect(fixture.getState()).toMatchObject({ isPlaying: false, radio: { status: 'error' } });
    expect(fixture.errorReporter.notices).toEqual(['streamUnavailable']);
    expect([fixture.getVolumes(), fixture.pendingTimeouts.size]).toEqual([{}, 0]);

    Object.assign(fixture.stream, {
      isDecodable: true,
      getProbeResult: () => ({ type: 'stream' }),
    });
    fixture.playback.togglePlayback();
    await fixture.advanceTime(5000);
    expect(fixture.getVolumes()).toEqual({ stream: 1 });
  });
});

describe('while playing', () => {
  test('a pause closes the connection, and play reconnects', async () => {
    const { playback, advanceTime, getVolumes, getPlayingPlayer, pendingTimeouts } =
      await playStation();
    const player = getPlayingPlayer();
    playback.togglePlayback();
    await advanceTime();
    expect([player.getOutput(), pendingTimeouts.size]).toEqual([null, 0]);
    playback.togglePlayback();
    await advanceTime(5000);
    expect(getVolumes()).toEqual({ stream: 1 });
  });

  test('stop returns to idle with the queue paused', async () => {
    const { playback, advanceTime, getState, getVolumes, getCurrentName } = await playStation();
    playback.stopRadio();
    await advanceTime();
    expect(getState()).toMatchObject({ isPlaying: false, radio: { status: 'idle' } });
    expect([getVolumes(), getCurrentName()]).toEqual([{}, 'a']);
  });

  test('a navigation prompt lowers the stream', async () => {
    const { audioFocus, advanceTime, getVolumes } = await playStation();
    audioFocus.emit('duck');
    await advanceTime(300);
    expect(getVolumes()).toEqual({ stream: 0.2 });
  });

  test('a rename keeps the connection, a new URL reconnects, and a deletion stops', async () => {
    const { database, stream, advanceTime, getState } = await playStation();
    const editStations = async (edit) => {
      await database.runTransaction(['stations'], edit);
      await advanceTime(5000);
    };
    await editStations((session) => upsertStation(session, { ...TEST_STATION, name: 'Ferry FM' }));
    expect(getState().radio).toMatchObject({ status: 'playing', station: { name: 'Ferry FM' } });
    await editStations((session) =>
      upsertStation(session, { ...TEST_STATION, url: 'http://localhost/new' }),
    );
    expect(stream.probedUrls).toEqual([TEST_STATION.url, 'http://localhost/new']);
    await editStations((session) => deleteStation(session, TEST_STATION.id));
    expect(getState()).toMatchObject({ isPlaying: false, radio: { status: 'idle' } });
  });

  test.each([5, 20])(
    'without data, stalls when a buffer of %i s has played out',
    async (radioBufferSeconds) => {
      const { stream, advanceTime, getVolumes } = await playStation('ab', {
        settings: { radioBufferSeconds },
      });
      stream.stopData();
      await advanceTime(radioBufferSeconds * 1000 - 100);
      expect(getVolumes()).toEqual({ stream: 1 });
      await advanceTime(1000);
      expect(getVolumes()).toEqual({ a: 1 });
    },
  );

  test.each([
    ['ends', (player) => player.endSource()],
    ['loses its connection', (player) => player.failSource('network')],
    ['becomes undecodable', (player) => player.failSource('source')],
  ])('a stream that %s stalls, and returns', async (_, breakStream) => {
    const { getPlayingPlayer, advanceTime, getVolumes, errorReporter } = await playStation();
    breakStream(getPlayingPlayer());
    await advanceTime();
    expect(getVolumes()).toEqual({ a: 1 });
    await advanceTime(14_000);
    expect([getVolumes(), errorReporter.notices]).toEqual([{ stream: 1 }, []]);
  });
});

describe('fallback', () => {
  test('resumes the queue at once, and continues until the stream is buffered', async () => {
    const { networkMonitor, advanceTime, getState, getVolumes, outputLog } = await startFallback();
    expect(getState().radio).toMatchObject({ status: 'stalled', isFallbackActive: true });
    expect(getVolumes()).toEqual({ a: 1 });

    networkMonitor.setConnected(true);
    await advanceTime(2000);
    expect(getState().radio).toMatchObject({ status: 'buffering', isFallbackActive: true });
    expect(getVolumes()).toEqual({ a: 1 });
    await advanceTime(2000);
    expect(getState().radio).toMatchObject({ status: 'playing', isFallbackActive: false });
    expect([getVolumes(), outputLog.maxPlayingCount]).toEqual([{ stream: 1 }, 1]);
  });

  test('shuffles the library without its short tracks when there is no queue, and loops it', async () => {
    const options = {
      queuedNames: '',
      durationsMs: { s: 5000 },
      settings: { isSkipShortEnabled: true },
    };
    const { advanceTime, getState, getQueueNames, listOutputs } = await startFallback(
      'abs',
      options,
    );
    expect(getState().origin).toEqual({ type: 'library' });
    expect(getQueueNames()).toMatch(/^(ab|ba)$/);
    await advanceTime(130_000);
    expect(listOutputs()).toMatchObject([{ name: getQueueNames()[0] }]);
  });

  test('its shuffle of the library neither turns shuffle on nor counts as an edit', async () => {
    const names = 'abcdefghijklmnopqrst';
    const { playNames, getQueueNames } = await startFallback(names, { queuedNames: '' });
    expect(getQueueNames()).not.toBe(names);
    expect([...getQueueNames()].sort().join('')).toBe(names);

    expect(await playNames(names)).toBeNull();
    expect(getQueueNames()).toBe(names);
  });

  test('starts when a probe succeeds while the library is being read', async () => {
    const { networkMonitor, stream, advanceTime, getVolumes } = await playStation('a', {
      queuedNames: '',
    });
    stream.isDecodable = false;
    [false, true].forEach(networkMonitor.setConnected);
    await advanceTime();
    expect(getVolumes()).toEqual({ a: 1 });
  });

  test('keeps a queue whose tracks are all hidden', async () => {
    const fixture = await playStation('ab', { queuedNames: 'aa' });
    await fixture.library.setDirectoryExcluded(getDirectoryPath('a'), true);
    await fixture.advanceTime();
    fixture.networkMonitor.setConnected(false);
    await fixture.advanceTime();
    expect(fixture.getVolumes()).toEqual({ b: 1 });

    await fixture.library.setDirectoryExcluded(getDirectoryPath('a'), false);
    await fixture.rescanLibrary();
    expect(fixture.getQueueNames()).toBe('aab');
  });

  test('retries every 10 s, also after an HTTP error', async () => {
    const { stream, getPlayingPlayer, advanceTime, getVolumes, errorReporter } =
      await playStation();
    stream.getProbeResult = () => ({ type: 'refused', reason: 'status=404' });
    stream.probedUrls.length = 0;
    getPlayingPlayer().endSource();
    await advanceTime(35_000);
    expect([stream.probedUrls.length, getVolumes(), errorReporter.notices]).toEqual([
      3,
      { a: 1 },
      [],
    ]);
  });

  test.each([
    ['no local tracks', '', () => undefined],
    [
      'the media permission denied',
      'ab',
      ({ scanStore }) => scanStore.setState({ permissionStatus: 'denied' }),
    ],
    ['only unplayable tracks', 'ab', ({ storage }) => storage.removePath('internal/Music')],
  ])('with %s, waits for the connection in silence', async (_, names, prepareFixture) => {
    const fixture = await playStation(names, { queuedNames: '' });
    prepareFixture(fixture);
    fixture.networkMonitor.setConnected(false);
    await fixture.advanceTime(30_000);
    expect(fixture.getState()).toMatchObject({
      isPlaying: true,
      radio: { status: 'stalled', isFallbackActive: false },
    });
    expect(fixture.getVolumes()).toEqual({});

    fixture.networkMonitor.setConnected(true);
    await fixture.advanceTime(5000);
    expect(fixture.getVolumes()).toEqual({ stream: 1 });
  });

  test.each([
    ['a pause', ({ playback }) => playback.togglePlayback(), {}],
    ['a stop', ({ playback }) => playback.stopRadio(), {}],
    ['unplugging', ({ audioFocus }) => audioFocus.emit('outputDisconnected'), {}],
    ['other music', ({ playNames }) => playNames('b'), { b: 1 }],
    [
      'a tap in the queue',
      ({ playback, getEntryId }) => playback.playEntry(getEntryId('b')),
      { b: 1 },
    ],
    ['a skip', ({ playback }) => playback.skipToNext(), { stream: 1 }],
  ])(
    'after %s, a returning connection leaves the right source',
    async (_, runAction, expectedVolumes) => {
      const fixture = await startFallback();
      await runAction(fixture);
      fixture.networkMonitor.setConnected(true);
      await fixture.advanceTime(30_000);
      expect(fixture.getVolumes()).toEqual(expectedVolumes);
    },
  );

  test('a connection that returns during a call starts the stream only after the call', async () => {
    const { audioFocus, networkMonitor, advanceTime, getVolumes } = await startFallback();
    audioFocus.emit('transientLoss');
    networkMonitor.setConnected(true);
    await advanceTime(30_000);
    expect(getVolumes()).toEqual({});
    audioFocus.emit('gain');
    expect(getVolumes()).toEqual({ a: 1 });
    await advanceTime(5000);
    expect(getVolumes()).toEqual({ stream: 1 });
  });
});
