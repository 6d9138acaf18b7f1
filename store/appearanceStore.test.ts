import { expect, test, vi } from 'vitest';

import { createFakeErrorReporter } from '@/test/support/fakeErrorReporter';

import { loadAppearanceStore } from './appearanceStore';

function createStorage(storedJson = null) {
  return {
    getItem: async () => storedJson,
    setItem: async (_key, json) => void (storedJson = json),
  };
}

test('restores a changed theme and language', async () => {
  const storage = createStorage();
  const appearance = { themeId: 'glass', language: 'pt-BR' };
  (await loadAppearanceStore(storage, createFakeErrorReporter())).setState(appearance);

  const reloadedStore = await loadAppearanceStore(storage, createFakeErrorReporter());

  expect(reloadedStore.getState()).toEqual(appearance);
});

test.each([
  [null, { themeId: 'classic', language: 'system' }],
  ['{"themeId', { themeId: 'classic', language: 'system' }],
  ['{"themeId":"glass","language":"xx"}', { themeId: 'glass', language: 'system' }],
  ['{"themeId":7,"language":"de"}', { themeId: 'classic', language: 'de' }],
])('falls back field by field from %s', async (storedJson, expectedAppearance) => {
  const store = await loadAppearanceStore(createStorage(storedJson), createFakeErrorReporter());

  expect(store.getState()).toEqual(expectedAppearance);
});

test('starts on a failing storage, and reports a change that was not saved', async () => {
  const errorReporter = createFakeErrorReporter();
  const rejectCall = () => Promise.reject(new Error('disk I/O error'));
  const storage = { getItem: rejectCall, setItem: rejectCall };

  (await loadAppearanceStore(storage, errorReporter)).setState({ themeId: 'glass' });

  await vi.waitFor(() => expect(errorReporter.notices).toEqual(['saveFailed']));
  expect(errorReporter.loggedErrors).toHaveLength(2);
});
