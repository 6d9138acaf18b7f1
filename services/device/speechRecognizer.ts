import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as Recognition,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';

import type { SpeechRecognizer, SpeechResult } from '../speechRecognizer';
import { applyAudioMode } from './audioMode';
import { rankSpeechLocales } from './speechLocales';
import type { SystemBridge } from './systemBridge';

const ERROR_RESULTS: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechResult>> = {
  aborted: { type: 'cancelled' },
  interrupted: { type: 'cancelled' },
  'no-speech': { type: 'noSpeech' },
  'speech-timeout': { type: 'noSpeech' },
};

/** The library treats `requiresOnDeviceRecognition` as a preference, so support is checked first. */
async function findOnDeviceLocale(
  systemBridge: SystemBridge,
  languageTag: string,
): Promise<string | null> {
  const { installedLocales } = await Recognition.getSupportedLocales({});
  const [{ regionCode }] = getLocales();
  for (const locale of rankSpeechLocales(installedLocales, languageTag, regionCode)) {
    if (await systemBridge.supportsOnDeviceSpeech(locale)) return locale;
  }
  return null;
}

async function transcribeUtterance(locale: string, signal: AbortSignal): Promise<SpeechResult> {
  const subscriptions: { remove(): void }[] = [];
  try {
    return await new Promise<SpeechResult>((resolve) => {
      let result: SpeechResult = { type: 'noSpeech' };
      subscriptions.push(
        Recognition.addListener('result', ({ results }) => {
          const transcript = results[0]?.transcript.trim();
          if (transcript) result = { type: 'recognized', transcript };
        }),
        Recognition.addListener('error', ({ error }) => {
          if (result.type !== 'recognized')
            result = ERROR_RESULTS[error] ?? { type: 'unavailable' };
          // On iOS no `end` follows this code when the recognizer cannot be created.
          if (error === 'not-allowed') resolve(result);
        }),
        Recognition.addListener('end', () => resolve(result)),
      );
      signal.addEventListener('abort', Recognition.abort);
      Recognition.start({ lang: locale, requiresOnDeviceRecognition: true, iosTaskHint: 'search' });
    });
  } finally {
    signal.removeEventListener('abort', Recognition.abort);
    subscriptions.forEach((subscription) => subscription.remove());
    // Recognition leaves the audio session of iOS in a recording category. If restoring it fails,
    // the next request for the audio focus does so.
    await Promise.allSettled([applyAudioMode()]);
  }
}

export function createSpeechRecognizer(systemBridge: SystemBridge): SpeechRecognizer {
  async function recognizeSpeech(languageTag: string, signal: AbortSignal): Promise<SpeechResult> {
    const { granted } = await Recognition.requestPermissionsAsync();
    if (!granted) return { type: 'permissionDenied' };
    const locale = await findOnDeviceLocale(systemBridge, languageTag);
    if (signal.aborted) return { type: 'cancelled' };
    if (locale === null) return { type: 'unavailable' };
    const result = await transcribeUtterance(locale, signal);
    return signal.aborted ? { type: 'cancelled' } : result;
  }

  return {
    recognizeSpeech: (languageTag, signal) =>
      recognizeSpeech(languageTag, signal).catch(() => ({ type: 'unavailable' })),
  };
}
