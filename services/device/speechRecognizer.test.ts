import { setAudioModeAsync } from 'expo-audio';
import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition';
import { beforeEach, expect, test, vi } from 'vitest';

import { createFakeNativeModule } from '@/test/support/fakeNativeModule';
import { flushPromises } from '@/test/support/fakeScheduler';

import { createSpeechRecognizer } from './speechRecognizer';

vi.mock('expo-audio', () => ({ setAudioModeAsync: vi.fn() }));
vi.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'AT' }] }));
vi.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

beforeEach(() => {
  setAudioModeAsync.mockClear();
  const nativeModule = createFakeNativeModule({
    requestPermissionsAsync: vi.fn(async () => ({ granted: true })),
    getSupportedLocales: vi.fn(async () => ({ installedLocales: ['de-AT', 'de-DE', 'pl-PL'] })),
    start: vi.fn(),
    abort() {
      Recognition.emitEvent('error', { error: 'aborted' });
      Recognition.emitEvent('end');
    },
  });
  Object.assign(Recognition, nativeModule);
});

async function recognizeSpeech(languageTag, events = {}, signal = new AbortController().signal) {
  const systemBridge = { supportsOnDeviceSpeech: async (locale) => locale === 'de-DE' };
  const result = createSpeechRecognizer(systemBridge).recognizeSpeech(languageTag, signal);
  await flushPromises();
  for (const [eventName, event] of Object.entries(events)) Recognition.emitEvent(eventName, event);
  return result;
}

test('transcribes in an on-device locale, then restores the audio mode', async () => {
  const result = { isFinal: true, results: [{ transcript: ' Nachtzug', confidence: 1 }] };
  expect(await recognizeSpeech('de', { result, end: null })).toEqual({
    type: 'recognized',
    transcript: 'Nachtzug',
  });
  expect(Recognition.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: 'de-DE', requiresOnDeviceRecognition: true }),
  );
  expect(setAudioModeAsync).toHaveBeenCalledOnce();
  expect(Recognition.hasListeners()).toBe(false);
});

test.each(['pl', 'ja'])('does not record %s, which has no on-device model', async (languageTag) => {
  expect(await recognizeSpeech(languageTag)).toEqual({ type: 'unavailable' });
  expect(Recognition.start).not.toHaveBeenCalled();
});

test('does not record without the permission', async () => {
  Recognition.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await recognizeSpeech('de')).toEqual({ type: 'permissionDenied' });
  expect(Recognition.start).not.toHaveBeenCalled();
});

test.each([
  [{ nomatch: null, end: null }, 'noSpeech'],
  [{ error: { error: 'speech-timeout' }, end: null }, 'noSpeech'],
  [{ error: { error: 'interrupted' }, end: null }, 'cancelled'],
  [{ error: { error: 'language-not-supported' }, end: null }, 'unavailable'],
  [{ error: { error: 'not-allowed' } }, 'unavailable'],
])('the events %j result in %s', async (events, type) => {
  expect(await recognizeSpeech('de', events)).toEqual({ type });
});

test('resolves to unavailable when the library rejects', async () => {
  Recognition.getSupportedLocales.mockRejectedValue(new Error('error_14'));
  expect(await recognizeSpeech('de')).toEqual({ type: 'unavailable' });
});

test('an abort before or during the recording cancels it', async () => {
  expect(await recognizeSpeech('de', {}, AbortSignal.abort())).toEqual({ type: 'cancelled' });
  expect(Recognition.start).not.toHaveBeenCalled();

  const controller = new AbortController();
  Recognition.start.mockImplementation(() => controller.abort());
  expect(await recognizeSpeech('de', {}, controller.signal)).toEqual({ type: 'cancelled' });
  expect(Recognition.hasListeners()).toBe(false);
});
