import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

export function applyAudioMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // On Android, mixing makes expo-audio leave the audio focus to the local module. On iOS, only
    // a session that does not mix receives interruptions and the lock-screen controls.
    interruptionMode: Platform.OS === 'android' ? 'mixWithOthers' : 'doNotMix',
  });
}
