import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { listPresets } from '@/database/eqPresets';
import { listAlbumIds } from '@/database/library/albums';
import migrationScripts from '@/database/migrations/scripts.json';
import { openDatabase } from '@/database/openDatabase';
import { listStations } from '@/database/radioStations';
import { createNodeDatabaseFile } from '@/dev/node/databaseFile';
import { loadSettingsStore } from '@/store/settingsStore';

import { AUDIO_FILES, getFixturePath } from './fixtureFiles';
import { openTestLibrary } from '../support/fakeLibrary';
import { createFakeStorage } from '../support/fakeStorage';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { getDirectoryPath, launchTestPlayback } from '../support/testPlayback';
import { readPlaylists } from '../support/testPlaylists';

const SCHEMA_VERSIONS = migrationScripts.map((_, index) => index + 1);

describe.each(SCHEMA_VERSIONS)('a database of schema version %i', (schemaVersion) => {
  async function launchApp() {
    const filePath = join(createTemporaryDirectory(), 'copy.sqlite');
    await copyFile(getFixturePath(schemaVersion), filePath);
    const database = await openDatabase(createNodeDatabaseFile(filePath));
    const testLibrary = await openTestLibrary(createFakeStorage(AUDIO_FILES), { database });
    const app = launchTestPlayback({ ...testLibrary, initialPaths: [] });
    await app.advanceTime();

    const getTitles = async (trackSource) => (await app.listTitles(trackSource)).join('');
    const getCollection = (collectionId) => getTitles({ type: 'collection', collectionId });
    return { ...app, getTitles, getCollection };
  }

  test('has its library and collections before any scan', async () => {
    const app = await launchApp();
    const [albumId] = await listAlbumIds(app.session, { field: 'title', direction: 'ascending' });

    expect(await app.getTitles({ type: 'album', albumId })).toBe('DCBA');
    expect(await app.getTitles({ type: 'directory', directoryPath: 'internal' })).toBe('ABCD');
    expect(await app.getTitles({ type: 'search', query: 'rio 青空' })).toBe('ABCD');
    expect(await app.getCollection('favorites')).toBe('B');
    expect(await app.getCollection('lastAdded')).toBe('ABCD');
    expect(await app.getCollection('recentlyPlayed')).toBe('D');
  });

  test('has its settings, presets, stations and playback state', async () => {
    const app = await launchApp();
    const settingsStore = await loadSettingsStore(app.database, app.errorReporter);
    const [preset] = await listPresets(app.session);

    expect(preset).toMatchObject({ name: 'Car', gainsDb: [5, 3, -1, 3, 5] });
    expect(settingsStore.getState()).toMatchObject({ crossfadeSeconds: 9, eqPresetId: preset.id });
    expect(await listStations(app.session)).toMatchObject([{ url: 'http://localhost/live' }]);
    expect(app.getCurrentName()).toBe('B');
    expect(app.getState()).toMatchObject({
      positionMs: 83_000,
      isShuffled: true,
      repeatMode: 'all',
    });
  });

  test('restores the data of its missing and its excluded track', async () => {
    const app = await launchApp();

    await app.library.setDirectoryExcluded(getDirectoryPath('F'), false);
    await app.rescanLibrary();
    app.playback.toggleShuffle();

    expect(await readPlaylists(app.session)).toEqual({ Drive: 'CEAFA' });
    expect(await app.getCollection('favorites')).toBe('BEF');
    expect(app.getQueueNames()).toBe('DBEA');
  });
});
