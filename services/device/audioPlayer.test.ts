import { createAudioPlayer } from 'expo-audio';
import { expect, test, vi } from 'vitest';

import { createExpoAudioPlayer } from './audioPlayer';

vi.mock('expo-audio', () => ({ createAudioPlayer: vi.fn() }));

const FILE = { type: 'file', uri: 'file:///storage/Music/a%20%23b.mp3' };
const STREAM = { type: 'stream', uri: 'http://localhost/live', bufferMs: 5000 };
const BASE_STATUS = { isLoaded: true, playing: false, didJustFinish: false, error: null };

/** The status events of one file played to its end, as each platform's source emits them. */
const STATUS_SEQUENCES = {
  android: [
    { isLoaded: false },
    {},
    { playing: true },
    { isLoaded: false, playing: true },
    { playing: true },
    { didJustFinish: true },
  ],
  ios: [{}, { playing: true, error: undefined }, { didJustFinish: true }, {}],
  web: [{}, { playing: true }, { didJustFinish: true }, { didJustFinish: true }],
};

function createFixture() {
  const nativePlayers = [];
  const events = [];
  const extension = {
    getBufferedPositionMs: () => 7000,
    getErrorCode: () => 'network',
    release: vi.fn(),
  };
  vi.mocked(createAudioPlayer).mockImplementation(() => {
    const methodNames = ['play', 'pause', 'seekTo', 'remove', 'release', 'removeAllListeners'];
    const nativePlayer = {
      ...Object.fromEntries(methodNames.map((name) => [name, vi.fn()])),
      currentStatus: { currentTime: 1.5, duration: 60 },
      addListener(_, listener) {
        nativePlayer.emitStatus = (status) => listener({ ...BASE_STATUS, ...status });
      },
    };
    nativePlayers.push(nativePlayer);
    return nativePlayer;
  });
  const player = createExpoAudioPlayer(() => extension);
  player.subscribe((event) => events.push(event));
  return { player, nativePlayers, events, extension };
}

test.each(Object.entries(STATUS_SEQUENCES))('emits loaded and ended once on %s', (_, statuses) => {
  const { player, nativePlayers, events } = createFixture();
  player.loadSource(FILE);
  player.play();
  expect(nativePlayers[0].play).not.toHaveBeenCalled();

  statuses.forEach(nativePlayers[0].emitStatus);
  expect(events).toEqual([{ type: 'loaded' }, { type: 'ended' }]);
  expect(nativePlayers[0].play).toHaveBeenCalledOnce();
});

test('a new source releases the old player, drops its queued events, keeps the volume and stays paused', () => {
  const { player, nativePlayers, events, extension } = createFixture();
  player.setVolume(0.2);
  player.loadSource(STREAM);
  player.play();
  player.loadSource(FILE);
  const [oldPlayer, newPlayer] = nativePlayers;
  oldPlayer.emitStatus({ error: 'Source error' });
  newPlayer.emitStatus({});

  for (const release of [extension.release, oldPlayer.remove, oldPlayer.release])
    expect(release).toHaveBeenCalledOnce();
  expect(events).toEqual([{ type: 'loaded' }]);
  expect(newPlayer.volume).toBe(0.2);
  expect(newPlayer.play).not.toHaveBeenCalled();
});

test.each([
  [FILE, { positionMs: 1500, durationMs: 60_000, bufferedPositionMs: 60_000 }],
  [STREAM, { positionMs: 1500, durationMs: null, bufferedPositionMs: 7000 }],
])('reports the status of %j in milliseconds', (source, expectedStatus) => {
  const { player, nativePlayers } = createFixture();
  player.loadSource(source);
  expect(player.getStatus()).toEqual({ positionMs: 0, durationMs: null, bufferedPositionMs: 0 });
  nativePlayers[0].emitStatus({});
  expect(player.getStatus()).toEqual(expectedStatus);
});

test('seeks in seconds with no tolerance', async () => {
  const { player, nativePlayers } = createFixture();
  player.loadSource(FILE);
  await player.seekTo(83_000);
  expect(nativePlayers[0].seekTo).toHaveBeenCalledWith(83, 0, 0);
});

test('an error carries the code of the extension', () => {
  const { player, nativePlayers, events } = createFixture();
  player.loadSource(STREAM);
  nativePlayers[0].emitStatus({ isLoaded: false, error: 'Source error' });
  expect(events).toEqual([{ type: 'error', code: 'network', message: 'Source error' }]);
});

test('an exception of the native constructor becomes an asynchronous error event', async () => {
  const { player, events } = createFixture();
  vi.mocked(createAudioPlayer).mockImplementationOnce(() => {
    throw new Error('Invalid URL');
  });
  player.loadSource(STREAM);
  expect(events).toEqual([]);
  await Promise.resolve();
  expect(events).toEqual([{ type: 'error', code: 'source', message: 'Error: Invalid URL' }]);
});

test('pauses a player that iOS resumed by itself', () => {
  const { player, nativePlayers } = createFixture();
  player.loadSource(FILE);
  nativePlayers[0].emitStatus({ playing: true });
  expect(nativePlayers[0].pause).toHaveBeenCalledOnce();
});
