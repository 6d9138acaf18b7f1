import { expect, test, vi } from 'vitest';

import { MAX_ARTWORK_CACHE_BYTES } from '@/constants/limits';
import { createFakeImageStorage, createTextImage } from '@/test/support/fakeImageStorage';

import { createArtworkCache } from './createArtworkCache';

test('writes equal images once, also when they are stored concurrently', async () => {
  const storage = createFakeImageStorage();
  const writeImage = vi.spyOn(storage, 'writeImage');
  const cache = createArtworkCache(storage);

  const keys = await Promise.all(['a', 'a', 'b'].map(createTextImage).map(cache.storeImage));

  expect(await Promise.all(keys.map(cache.getImageUri))).toEqual(['cache:a', 'cache:a', 'cache:b']);
  expect(writeImage).toHaveBeenCalledTimes(2);
});

test('lists the storage once, and not before the first write', async () => {
  const storage = createFakeImageStorage();
  const listImages = vi.spyOn(storage, 'listImages');
  const cache = createArtworkCache(storage);

  await cache.getImageUri('absent');
  expect(listImages).not.toHaveBeenCalled();

  await Promise.all(['a', 'b'].map(createTextImage).map(cache.storeImage));
  expect(listImages).toHaveBeenCalledOnce();
});

test('evicts the oldest images, and only past the limit', async () => {
  const storage = createFakeImageStorage([
    { key: 'newest', sizeBytes: MAX_ARTWORK_CACHE_BYTES - 6, storedAtMs: 3 },
    { key: 'oldest', sizeBytes: 2, storedAtMs: 1 },
    { key: 'older', sizeBytes: 2, storedAtMs: 2 },
  ]);
  const cache = createArtworkCache(storage);

  const fittingKey = await cache.storeImage(createTextImage('aa'));
  expect(storage.images.size).toBe(4);

  const exceedingKey = await cache.storeImage(createTextImage('b'));
  expect([...storage.images.keys()]).toEqual(['newest', 'older', fittingKey, exceedingKey]);
});

test('counts an image once when it is stored again after the system deleted it', async () => {
  const storage = createFakeImageStorage([
    { key: 'large', sizeBytes: MAX_ARTWORK_CACHE_BYTES - 1, storedAtMs: 1 },
  ]);
  const cache = createArtworkCache(storage);
  storage.images.delete(await cache.storeImage(createTextImage('a')));

  const key = await cache.storeImage(createTextImage('a'));

  expect([...storage.images.keys()]).toEqual(['large', key]);
});

test('stores an image after a failed write', async () => {
  const storage = createFakeImageStorage();
  vi.spyOn(storage, 'writeImage').mockRejectedValueOnce(new Error('ENOSPC'));
  const cache = createArtworkCache(storage);

  await expect(cache.storeImage(createTextImage('a'))).rejects.toThrow('ENOSPC');

  expect(await cache.getImageUri(await cache.storeImage(createTextImage('a')))).toBe('cache:a');
});
