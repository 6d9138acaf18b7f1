import { expect, test, vi } from 'vitest';

import { createAttachExtension } from './playerExtension';

const player = { id: 'player' };

function attachTestExtension(sourceType, nativeErrorCode = 0) {
  const systemBridge = {
    attachPlayer: vi.fn(),
    detachPlayer: vi.fn(),
    getBufferedPositionMs: () => 4000.4,
    getPlayerErrorCode: () => nativeErrorCode,
  };
  const extension = createAttachExtension(systemBridge)(player, { type: sourceType });
  return { systemBridge, extension };
}

test('attaches the player, reads its buffered position and detaches it on release', () => {
  const { systemBridge, extension } = attachTestExtension('stream');
  expect(systemBridge.attachPlayer).toHaveBeenCalledExactlyOnceWith(player);
  expect(extension.getBufferedPositionMs()).toBe(4000);
  extension.release();
  expect(systemBridge.detachPlayer).toHaveBeenCalledExactlyOnceWith(player);
});

test.each([
  ['a failed connection on Android', 'stream', 2001, 'network'],
  ['an HTTP error on Android', 'stream', 2004, 'source'],
  ['no connection on iOS', 'stream', -1009, 'network'],
  ['HTTP 404 on iOS', 'stream', -1100, 'source'],
  ['a timeout in a local file', 'file', 1003, 'source'],
])('classifies %s', (_, sourceType, nativeErrorCode, expectedCode) => {
  const { extension } = attachTestExtension(sourceType, nativeErrorCode);
  expect(extension.getErrorCode()).toBe(expectedCode);
});
