import { expect, test, vi } from 'vitest';

import { createDeviceStorage } from '@/test/support/fakeExpoFileSystem';

import { openByteSource } from './byteSource';

vi.mock('expo-file-system', () => import('@/test/support/fakeExpoFileSystem'));

test('reads ranges in any order from a read-only handle, until it is closed', async () => {
  const { getUri } = createDeviceStorage({ 'a.mp3': '0123456789' });
  const source = await openByteSource(getUri('a.mp3'));
  expect(source.sizeBytes).toBe(10);
  expect(Buffer.from(source.readBytes(7, 3)).toString()).toBe('789');
  expect(Buffer.from(source.readBytes(0, 2)).toString()).toBe('01');
  source.close();
  expect(() => source.readBytes(0, 1)).toThrow('EBADF');
});

test('rejects for a missing file', async () => {
  await expect(openByteSource(createDeviceStorage().getUri('a.mp3'))).rejects.toThrow('ENOENT');
});
