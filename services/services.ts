import type { AppLifecycle } from './appLifecycle';
import type { ArtworkCache } from './artworkCache';
import type { AudioFocus } from './audioFocus';
import type { AudioPlayer } from './audioPlayer';
import type { DatabaseFile } from './databaseFile';
import type { DocumentPicker } from './documentPicker';
import type { EqEngine } from './eqEngine';
import type { KeyValueStorage } from './keyValueStorage';
import type { MediaIndex } from './mediaIndex';
import type { MediaSession } from './mediaSession';
import type { MusicImporter } from './musicImporter';
import type { NetworkMonitor } from './networkMonitor';
import type { Scheduler } from './scheduler';
import type { SpeechRecognizer } from './speechRecognizer';
import type { StreamProbe } from './streamProbe';
import type { TagReader } from './tagReader';

/** Every device capability of the app. An entry point creates them and hands them in. */
export interface Services {
  appLifecycle: AppLifecycle;
  artworkCache: ArtworkCache;
  audioFocus: AudioFocus;
  createAudioPlayer: () => AudioPlayer;
  databaseFile: DatabaseFile;
  documentPicker: DocumentPicker;
  eqEngine: EqEngine;
  keyValueStorage: KeyValueStorage;
  mediaIndex: MediaIndex;
  mediaSession: MediaSession;
  /** null where the app reads music in place (Android). */
  musicImporter: MusicImporter | null;
  networkMonitor: NetworkMonitor;
  scheduler: Scheduler;
  speechRecognizer: SpeechRecognizer;
  streamProbe: StreamProbe;
  tagReader: TagReader;
}
