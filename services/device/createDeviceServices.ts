import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';
import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';

import type { Services } from '../services';
import { createAndroidMediaIndex } from './androidMediaIndex';
import { createAppLifecycle } from './appLifecycle';
import { createDeviceArtworkCache } from './artworkCache';
import { createAudioFocus } from './audioFocus';
import { createExpoAudioPlayer } from './audioPlayer';
import { openByteSource } from './byteSource';
import { createDatabaseFile } from './databaseFile';
import { createDocumentPicker } from './documentPicker';
import { createEqEngine } from './eqEngine';
import { createIosMediaIndex } from './iosMediaIndex';
import { createMediaSession } from './mediaSession';
import { createMusicImporter } from './musicImporter';
import { createNetworkMonitor } from './networkMonitor';
import { createAttachExtension } from './playerExtension';
import { createBackgroundScheduler } from './scheduler';
import { createSpeechRecognizer } from './speechRecognizer';
import { createStreamProbe } from './streamProbe';
import type { SystemBridge } from './systemBridge';
import { createVolumePaths } from './volumePaths';
import { createTagReader } from '../tags/createTagReader';

export function createDeviceServices(): Services {
  const systemBridge = requireNativeModule<SystemBridge>('SystemBridge');
  const volumePaths = createVolumePaths(systemBridge.getInternalVolumePath());
  const scheduler = createBackgroundScheduler(systemBridge);
  const isIos = Platform.OS === 'ios';

  return {
    appLifecycle: createAppLifecycle(),
    artworkCache: createDeviceArtworkCache(),
    audioFocus: createAudioFocus(systemBridge),
    createAudioPlayer: () => createExpoAudioPlayer(createAttachExtension(systemBridge)),
    databaseFile: createDatabaseFile(systemBridge),
    documentPicker: createDocumentPicker(),
    eqEngine: createEqEngine(systemBridge),
    keyValueStorage: AsyncStorage,
    mediaIndex: isIos
      ? createIosMediaIndex(volumePaths, scheduler)
      : createAndroidMediaIndex(volumePaths),
    mediaSession: createMediaSession(systemBridge),
    musicImporter: isIos ? createMusicImporter() : null,
    networkMonitor: createNetworkMonitor(),
    scheduler,
    speechRecognizer: createSpeechRecognizer(systemBridge),
    streamProbe: createStreamProbe(fetch),
    tagReader: createTagReader((path) => openByteSource(volumePaths.getFileUri(path))),
  };
}
