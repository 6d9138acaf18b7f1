import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { expect, test, vi } from 'vitest';

import { createFakeNativeModule } from '@/test/support/fakeNativeModule';

import { createAudioFocus } from './audioFocus';

vi.mock('expo-audio', () => ({ setAudioModeAsync: vi.fn(async () => {}) }));
vi.mock('react-native', () => ({ Platform: {} }));

function createTestFocus() {
  const systemBridge = createFakeNativeModule({
    requestAudioFocus: vi.fn(async () => true),
    abandonAudioFocus: vi.fn(),
  });
  return { systemBridge, audioFocus: createAudioFocus(systemBridge) };
}

test.each([
  ['android', 'mixWithOthers'],
  ['ios', 'doNotMix'],
])('a request on %s enables background playback with %s', async (platform, interruptionMode) => {
  Platform.OS = platform;
  expect(await createTestFocus().audioFocus.requestFocus()).toBe(true);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    interruptionMode,
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
});

test('resolves to false when the system refuses the focus or the audio mode', async () => {
  const { systemBridge, audioFocus } = createTestFocus();
  systemBridge.requestAudioFocus.mockResolvedValueOnce(false);
  expect(await audioFocus.requestFocus()).toBe(false);
  setAudioModeAsync.mockRejectedValueOnce(new Error('OSStatus error 561017449'));
  expect(await audioFocus.requestFocus()).toBe(false);
});

test('does not take a focus that was abandoned while the audio mode was being set', async () => {
  const { systemBridge, audioFocus } = createTestFocus();
  const request = audioFocus.requestFocus();
  audioFocus.abandonFocus();
  expect(await request).toBe(false);
  expect(systemBridge.requestAudioFocus).not.toHaveBeenCalled();
  expect(systemBridge.abandonAudioFocus).toHaveBeenCalledOnce();
});

test('emits the type of each focus change', () => {
  const { systemBridge, audioFocus } = createTestFocus();
  const listener = vi.fn();
  audioFocus.subscribe(listener);
  systemBridge.emitEvent('onAudioFocusChange', { type: 'duck' });
  expect(listener).toHaveBeenCalledExactlyOnceWith('duck');
});
