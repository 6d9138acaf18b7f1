import { createStore } from 'zustand/vanilla';

import { createPlayback } from '@/core/playback/createPlayback';
import { DEFAULT_SETTINGS } from '@/core/settings/settings';
import { upsertStation } from '@/database/radioStations';
import { createEmitter } from '@/services/subscription';
import { createPlaybackStore } from '@/store/playbackStore';

import { createFakeAudioPlayer, LOAD_DELAY_MS } from './fakeAudioPlayer';
import { createFakeErrorReporter } from './fakeErrorReporter';
import { createTestLibrary } from './fakeLibrary';
import { createFakeScheduler } from './fakeScheduler';

export const TEST_STATION = {
  id: 'station',
  name: 'Harbor FM',
  url: 'http://localhost/live',
  createdAtMs: 0,
  lastPlayedAtMs: null,
};
export const STREAM_BURST_MS = 2000;
/** Long enough for a track and its successor to load. */
const SETTLE_MS = 5 * LOAD_DELAY_MS;

/** Each track has its own directory, so that a test can move or exclude it alone. */
export const getDirectoryPath = (name) => `internal/Music/${name}`;
export const getTrackPath = (name) => `${getDirectoryPath(name)}/${name}.mp3`;

const getSourceName = ({ type, uri }) =>
  type === 'stream' ? 'stream' : /([^/]+)\.mp3$/.exec(uri)[1];

function createFakeDevice(scheduler) {
  const audioFocus = {
    ...createEmitter(),
    isHeld: false,
    isRefused: false,
    requestFocus: async () => (audioFocus.isHeld = !audioFocus.isRefused),
    abandonFocus: () => void (audioFocus.isHeld = false),
  };
  const sessionStates = [];
  const networkChanges = createEmitter();
  let isConnected = true;
  const stream = {
    /** A result of null never answers. */
    getProbeResult: (_url) => ({ type: 'stream' }),
    probedUrls: [],
    isDecodable: true,
    /** Audio time received per unit of real time. */
    rate: 1,
    dataEndsAtMs: Infinity,
    stopData: () => void (stream.dataEndsAtMs = scheduler.getTimeMs()),
  };

  return {
    audioFocus,
    stream,
    mediaSession: {
      ...createEmitter(),
      states: sessionStates,
      setState: (state) => sessionStates.push(state),
    },
    appLifecycle: createEmitter(),
    networkMonitor: {
      subscribe: networkChanges.subscribe,
      isConnected: () => isConnected,
      setConnected: (newIsConnected) => networkChanges.emit((isConnected = newIsConnected)),
    },
    streamProbe: {
      async probeUrl(url) {
        stream.probedUrls.push(url);
        return stream.getProbeResult(url) ?? new Promise(() => undefined);
      },
    },
  };
}

/** Starts playback over testLibrary without waiting for the restore. A second call simulates a restart. */
export function launchTestPlayback(testLibrary, settings = {}) {
  const { storage, library, getTrackId } = testLibrary;
  const clock = createFakeScheduler();
  const device = createFakeDevice(clock);
  const playbackStore = createPlaybackStore();
  const settingsStore = createStore(() => ({ ...DEFAULT_SETTINGS, ...settings }));
  const errorReporter = createFakeErrorReporter();
  const pendingTimeouts = new Set();
  const players = [];
  const loadedNames = [];
  const outputLog = { maxPlayingCount: 0 };

  function openSource(source) {
    loadedNames.push(getSourceName(source));
    if (source.type === 'file') {
      return (
        storage.files.get(decodeURIComponent(source.uri.replace('file:///storage/', ''))) ?? null
      );
    }
    const { stream } = device;
    const openedAtMs = clock.getTimeMs();
    stream.dataEndsAtMs = Infinity;
    const getElapsedMs = () => Math.min(clock.getTimeMs(), stream.dataEndsAtMs) - openedAtMs;
    return stream.isDecodable
      ? { getReceivedMs: () => STREAM_BURST_MS + getElapsedMs() * stream.rate }
      : null;
  }

  const listPlayingPlayers = () => players.filter((player) => player.getOutput()?.isPlaying);
  const listOutputs = () =>
    listPlayingPlayers()
      .map((player) => player.getOutput())
      .map(({ source, volume, positionMs }) => ({
        name: getSourceName(source),
        volume,
        positionMs,
      }));

  const playback = createPlayback({
    ...testLibrary,
    ...device,
    playbackStore,
    settingsStore,
    errorReporter,
    subscribeToRelinks: library.subscribeToRelinks,
    artworkResolver: { resolveArtworkUri: async ({ title }) => `artwork://${title}` },
    scheduler: {
      getTimeMs: clock.getTimeMs,
      scheduleTimeout(callback, delayMs) {
        const cancel = clock.scheduleTimeout(
          () => pendingTimeouts.delete(cancel) && callback(),
          delayMs,
        );
        pendingTimeouts.add(cancel);
        return () => pendingTimeouts.delete(cancel) && cancel();
      },
    },
    createAudioPlayer() {
      players.push(
        createFakeAudioPlayer(clock, openSource, () => {
          outputLog.maxPlayingCount = Math.max(
            outputLog.maxPlayingCount,
            listPlayingPlayers().length,
          );
        }),
      );
      return players.at(-1);
    },
  });

  const toTrackIds = (names) => [...names].map((name) => getTrackId(getTrackPath(name)));
  const getTrackName = (trackId) => {
    const path = [...storage.files.keys(), ...testLibrary.initialPaths].find(
      (path) => getTrackId(path) === trackId,
    );
    return path === undefined ? null : getSourceName({ uri: path });
  };
  const listQueueNames = () => {
    const { visibleEntryIds, trackIdsByEntry } = playbackStore.getState();
    return visibleEntryIds.map((entryId) => getTrackName(trackIdsByEntry[entryId]));
  };

  return {
    ...testLibrary,
    ...device,
    testLibrary,
    playback,
    playbackStore,
    settingsStore,
    errorReporter,
    pendingTimeouts,
    loadedNames,
    outputLog,
    listOutputs,
    toTrackIds,
    getState: playbackStore.getState,
    getTimeMs: clock.getTimeMs,
    advanceTime: (durationMs = SETTLE_MS) => clock.advanceTime(durationMs),
    getPlayingPlayer: () => listPlayingPlayers()[0],
    /** Maps the name of each source that is playing to its volume. */
    getVolumes: () => Object.fromEntries(listOutputs().map(({ name, volume }) => [name, volume])),
    getCurrentName: () => getTrackName(playbackStore.getState().currentTrackId),
    getQueueNames: () => listQueueNames().join(''),
    getEntryId: (name) => playbackStore.getState().visibleEntryIds[listQueueNames().indexOf(name)],
    async playNames(names, request = { startIndex: 0 }) {
      const undo = playback.playTracks({ trackIds: toTrackIds(names), origin: null, ...request });
      await clock.advanceTime(SETTLE_MS);
      return undo;
    },
    async rescanLibrary() {
      await library.scanLibrary();
      await clock.advanceTime(SETTLE_MS);
    },
  };
}

/** `names` has one character per track. A track lasts 60 s unless durationsMs has its name. */
export async function createTestPlayback(names, { durationsMs = {}, settings, database } = {}) {
  const files = [...names].map((name) => ({
    path: getTrackPath(name),
    durationMs: name in durationsMs ? durationsMs[name] : 60_000,
  }));
  const testLibrary = await createTestLibrary(files, { database });
  await upsertStation(testLibrary.session, TEST_STATION);
  const initialPaths = files.map(({ path }) => path);
  const fixture = launchTestPlayback({ ...testLibrary, initialPaths }, settings);
  await fixture.advanceTime();
  return fixture;
}
