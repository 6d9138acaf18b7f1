import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DatabaseFile } from '@/services/databaseFile';
import { createStreamProbe } from '@/services/device/streamProbe';
import { createTimerScheduler } from '@/services/scheduler';
import type { Services } from '@/services/services';

import { createBrowserAppLifecycle } from './appLifecycle';
import { createBrowserArtworkCache } from './artworkCache';
import { createBrowserAudioPlayer } from './audioPlayer';
import { createBrowserDocumentPicker } from './documentPicker';
import { createWebAudioEqEngine } from './eqEngine';
import { createBrowserMediaIndex } from './mediaIndex';
import { createBrowserMusicImporter } from './musicImporter';
import { createBrowserNetworkMonitor, fetchThroughRelay } from './network';
import type { SimulatedDevice } from './simulatedDevice';
import { createSimulatedSpeechRecognizer } from './speechRecognizer';
import { createBrowserTagReader } from './tagReader';

export function createBrowserServices(
  device: SimulatedDevice,
  databaseFile: DatabaseFile,
): Services {
  const { platform } = device.hardware.store.getState();
  const eqEngine = createWebAudioEqEngine();

  return {
    appLifecycle: createBrowserAppLifecycle(device.foregroundStore),
    artworkCache: createBrowserArtworkCache(),
    audioFocus: device.audioFocus,
    createAudioPlayer: () => createBrowserAudioPlayer(eqEngine),
    databaseFile,
    documentPicker: createBrowserDocumentPicker(),
    eqEngine,
    keyValueStorage: AsyncStorage,
    mediaIndex: createBrowserMediaIndex(device),
    mediaSession: device.mediaSession,
    musicImporter: platform === 'ios' ? createBrowserMusicImporter() : null,
    networkMonitor: createBrowserNetworkMonitor(device.hardware),
    scheduler: createTimerScheduler(),
    speechRecognizer: createSimulatedSpeechRecognizer(device),
    streamProbe: createStreamProbe(fetchThroughRelay),
    tagReader: createBrowserTagReader(),
  };
}
