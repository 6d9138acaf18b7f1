import { expect, test, vi } from 'vitest';

import { createFakeNativeModule } from '@/test/support/fakeNativeModule';

import { createMediaSession } from './mediaSession';

test('relays the state to the module, and its commands until unsubscribed', () => {
  const systemBridge = createFakeNativeModule({ setMediaSessionState: vi.fn() });
  const mediaSession = createMediaSession(systemBridge);
  const commands = [];
  const unsubscribe = mediaSession.subscribe((command) => commands.push(command));

  mediaSession.setState(null);
  systemBridge.emitEvent('onRemoteCommand', { type: 'seek', positionMs: 83_000 });
  unsubscribe();
  systemBridge.emitEvent('onRemoteCommand', { type: 'next' });

  expect(systemBridge.setMediaSessionState).toHaveBeenCalledExactlyOnceWith(null);
  expect(commands).toEqual([{ type: 'seek', positionMs: 83_000 }]);
});
