export type SpeechResult =
  | { type: 'recognized'; transcript: string }
  /** `unavailable`: the device has no on-device recognition for the language. */
  | { type: 'noSpeech' | 'cancelled' | 'permissionDenied' | 'unavailable' };

export interface SpeechRecognizer {
  /** Requests the permissions, then transcribes one utterance on the device. Never rejects. */
  recognizeSpeech(languageTag: string, signal: AbortSignal): Promise<SpeechResult>;
}
