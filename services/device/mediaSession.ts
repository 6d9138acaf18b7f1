import type { MediaSession } from '../mediaSession';
import { createSubscribe, type SystemBridge } from './systemBridge';

export function createMediaSession(systemBridge: SystemBridge): MediaSession {
  return {
    setState: (state) => systemBridge.setMediaSessionState(state),
    subscribe: createSubscribe(systemBridge, 'onRemoteCommand'),
  };
}
