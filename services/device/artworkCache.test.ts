import { truncateSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { expect, test, vi } from 'vitest';

import { MAX_ARTWORK_CACHE_BYTES } from '@/constants/limits';
import { createDeviceStorage } from '@/test/support/fakeExpoFileSystem';
import { createTextImage } from '@/test/support/fakeImageStorage';

import { createDeviceArtworkCache } from './artworkCache';

vi.mock('expo-file-system', () => import('@/test/support/fakeExpoFileSystem'));
vi.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => crypto.subtle.digest(algorithm, bytes),
}));

test('stores an image as a file that is found after a restart', async () => {
  const storage = createDeviceStorage();

  const key = await createDeviceArtworkCache().storeImage(createTextImage('picture'));

  expect(storage.readFiles('Caches')).toEqual({ [`artwork/${key}`]: 'picture' });
  expect(await createDeviceArtworkCache().getImageUri(key)).toBe(
    storage.getUri(`Caches/artwork/${key}`),
  );
});

test('evicts a file of an earlier launch, and replaces an interrupted write', async () => {
  const storage = createDeviceStorage({
    'Caches/artwork/old': '',
    'Caches/artwork/incomplete': 'pic',
  });
  truncateSync(fileURLToPath(storage.getUri('Caches/artwork/old')), MAX_ARTWORK_CACHE_BYTES);
  const cache = createDeviceArtworkCache();

  const key = await cache.storeImage(createTextImage('picture'));

  expect(storage.readFiles('Caches/artwork')).toEqual({ [key]: 'picture' });
  expect(await cache.getImageUri('old')).toBeNull();
});
