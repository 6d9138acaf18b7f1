import type { AudioFocus } from '../audioFocus';
import { applyAudioMode } from './audioMode';
import { createSubscribe, type SystemBridge } from './systemBridge';

export function createAudioFocus(systemBridge: SystemBridge): AudioFocus {
  const subscribeToChanges = createSubscribe(systemBridge, 'onAudioFocusChange');
  let isFocusRequested = false;

  return {
    requestFocus() {
      isFocusRequested = true;
      return applyAudioMode().then(
        () => isFocusRequested && systemBridge.requestAudioFocus(),
        // iOS can refuse the category during a call, as it refuses the activation.
        () => false,
      );
    },
    abandonFocus() {
      isFocusRequested = false;
      systemBridge.abandonAudioFocus();
    },
    subscribe: (listener) => subscribeToChanges(({ type }) => listener(type)),
  };
}
