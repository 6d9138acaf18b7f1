import type { AudioPlayer as ExpoAudioPlayer } from 'expo-audio';

import type { AudioFocusEvent } from '../audioFocus';
import type { EqConfiguration } from '../eqEngine';
import type { MediaSessionState, RemoteCommand } from '../mediaSession';
import type { Subscribe } from '../subscription';

/** A constant gain from the cutoff frequency of the previous step up to this one. */
export interface EqResponseStep {
  cutoffFrequencyHz: number;
  gainDb: number;
}

/** iOS runs the filters themselves. Android's audio effect takes their sampled response. */
interface NativeEqConfiguration extends EqConfiguration {
  responseSteps: EqResponseStep[];
}

interface SystemBridgeEvents {
  onRemoteCommand: RemoteCommand;
  onAudioFocusChange: { type: AudioFocusEvent };
  onTimeout: { timeoutId: number };
}

/** The local Expo module in modules/system-bridge. */
export interface SystemBridge {
  setMediaSessionState(state: MediaSessionState | null): void;
  requestAudioFocus(): Promise<boolean>;
  abandonAudioFocus(): void;
  setEqConfiguration(configuration: NativeEqConfiguration | null): void;
  /** `player` must have been created with its source. */
  attachPlayer(player: ExpoAudioPlayer): void;
  detachPlayer(player: ExpoAudioPlayer): void;
  getBufferedPositionMs(player: ExpoAudioPlayer): number;
  /** The code of a media3 PlaybackException or of an NSError; 0 without an error. */
  getPlayerErrorCode(player: ExpoAudioPlayer): number;
  /** Emits `onTimeout` once, also while the app is in the background. */
  scheduleTimeout(timeoutId: number, delayMs: number): void;
  /** The absolute path of Android's shared storage, or of the Documents directory on iOS. */
  getInternalVolumePath(): string;
  /** Resolves to the URI of a private directory that is in no cloud backup. */
  prepareDataDirectory(): Promise<string>;
  /** Resolves to false where recognition of the language could send audio to a server. */
  supportsOnDeviceSpeech(languageTag: string): Promise<boolean>;
  /** Inherited by every Expo module. */
  addListener<Name extends keyof SystemBridgeEvents>(
    eventName: Name,
    listener: (event: SystemBridgeEvents[Name]) => void,
  ): { remove(): void };
}

export function createSubscribe<Name extends keyof SystemBridgeEvents>(
  systemBridge: SystemBridge,
  eventName: Name,
): Subscribe<SystemBridgeEvents[Name]> {
  return (listener) => {
    const subscription = systemBridge.addListener(eventName, listener);
    return () => subscription.remove();
  };
}
