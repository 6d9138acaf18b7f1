import { expect, test } from 'vitest';

import { openDatabase } from '@/database/openDatabase';
import { createFakeErrorReporter } from '@/test/support/fakeErrorReporter';
import { flushPromises } from '@/test/support/fakeScheduler';
import { createFaultInjectingDatabaseFile } from '@/test/support/testDatabase';

import { loadSettingsStore } from './settingsStore';

async function loadTestStore() {
  const databaseFile = await createFaultInjectingDatabaseFile();
  const database = await openDatabase(databaseFile);
  const errorReporter = createFakeErrorReporter();
  const loadStore = () => loadSettingsStore(database, errorReporter);

  return { databaseFile, errorReporter, loadStore, store: await loadStore() };
}

test('saves the last of many rapid changes in one write', async () => {
  const { databaseFile, loadStore, store } = await loadTestStore();

  for (let seconds = 5; seconds <= 60; seconds++) store.setState({ skipShortSeconds: seconds });
  await flushPromises();

  expect(databaseFile.statements.filter(({ query }) => query.startsWith('insert'))).toHaveLength(1);
  expect((await loadStore()).getState().skipShortSeconds).toBe(60);
});

test('reports a failed save, and includes the lost change in the next one', async () => {
  const { databaseFile, errorReporter, loadStore, store } = await loadTestStore();
  databaseFile.failWrites();
  store.setState({ isEqEnabled: true });
  await flushPromises();
  expect(errorReporter.notices).toEqual(['saveFailed']);

  databaseFile.restoreWrites();
  store.setState({ eqBandCount: 10 });
  await flushPromises();

  expect((await loadStore()).getState()).toMatchObject({ isEqEnabled: true, eqBandCount: 10 });
});
