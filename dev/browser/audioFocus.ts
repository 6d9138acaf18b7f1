import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudioFocus, AudioFocusEvent } from '@/services/audioFocus';
import { createEmitter } from '@/services/subscription';

interface Interruptions {
  isNavigationSpeaking: boolean;
  isCallActive: boolean;
}

export interface SimulatedAudioFocus extends AudioFocus {
  interruptionStore: StoreApi<Interruptions>;
  startOtherPlayer(): void;
  disconnectOutput(): void;
}

function getFocusEvent({ isCallActive, isNavigationSpeaking }: Interruptions): AudioFocusEvent {
  if (isCallActive) return 'transientLoss';
  return isNavigationSpeaking ? 'duck' : 'gain';
}

/** As on Android, only an app that has requested the focus hears of its changes. */
export function createSimulatedAudioFocus(): SimulatedAudioFocus {
  const events = createEmitter<AudioFocusEvent>();
  const interruptionStore = createStore<Interruptions>(() => ({
    isNavigationSpeaking: false,
    isCallActive: false,
  }));
  let hasFocusRequest = false;

  interruptionStore.subscribe((interruptions, previousInterruptions) => {
    const event = getFocusEvent(interruptions);
    if (hasFocusRequest && event !== getFocusEvent(previousInterruptions)) events.emit(event);
  });

  return {
    interruptionStore,
    subscribe: events.subscribe,
    async requestFocus() {
      const isGranted = !interruptionStore.getState().isCallActive;
      hasFocusRequest ||= isGranted;
      return isGranted;
    },
    abandonFocus() {
      hasFocusRequest = false;
    },
    startOtherPlayer() {
      if (!hasFocusRequest) return;
      hasFocusRequest = false;
      events.emit('permanentLoss');
    },
    disconnectOutput: () => events.emit('outputDisconnected'),
  };
}
