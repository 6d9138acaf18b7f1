import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useSnackbar } from '@/contexts/SnackbarContext';

export interface VoiceSearch {
  isListening: boolean;
  startListening: () => Promise<void>;
  stopListening: () => void;
}

/** The microphone is released when the screen is left. */
export function useVoiceSearch(onTranscript: (transcript: string) => void): VoiceSearch {
  const { t, i18n } = useTranslation();
  const { speechRecognizer } = useRuntime().services;
  const { showSnackbar } = useSnackbar();
  const controllerRef = useRef<AbortController>(null);
  const [isListening, setIsListening] = useState(false);

  const stopListening = useCallback(() => {
    controllerRef.current?.abort();
    setIsListening(false);
  }, []);
  useFocusEffect(useCallback(() => stopListening, [stopListening]));

  async function startListening(): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setIsListening(true);
    const result = await speechRecognizer.recognizeSpeech(i18n.language, controller.signal);
    if (controller.signal.aborted) return;

    controllerRef.current = null;
    setIsListening(false);
    if (result.type === 'recognized') onTranscript(result.transcript);
    else if (result.type !== 'cancelled') showSnackbar(t(`search.voiceErrors.${result.type}`));
  }

  return { isListening, startListening, stopListening };
}
