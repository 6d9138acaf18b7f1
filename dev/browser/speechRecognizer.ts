import type { SpeechRecognizer } from '@/services/speechRecognizer';

import type { SimulatedDevice } from './simulatedDevice';

const UTTERANCE_MS = 1200;

function waitForUtterance(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    setTimeout(resolve, signal.aborted ? 0 : UTTERANCE_MS);
    signal.addEventListener('abort', () => resolve());
  });
}

/** Recognizes the device panel's phrase. A browser's own recognition sends the audio to a server. */
export function createSimulatedSpeechRecognizer(device: SimulatedDevice): SpeechRecognizer {
  return {
    async recognizeSpeech(_languageTag, signal) {
      const status = await device.permissions.microphone.requestPermission();
      if (status !== 'granted') return { type: 'permissionDenied' };

      await waitForUtterance(signal);
      if (signal.aborted) return { type: 'cancelled' };
      const transcript = device.spokenPhraseStore.getState().trim();
      return transcript === '' ? { type: 'noSpeech' } : { type: 'recognized', transcript };
    },
  };
}
