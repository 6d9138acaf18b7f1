import { saveCustomPreset } from '@/core/equalizer/customPresets';
import { createPlaylist } from '@/core/playlists/playlists';
import { saveStation } from '@/core/radio/stations';
import { setTracksFavorite } from '@/database/library/trackActivity';
import migrationScripts from '@/database/migrations/scripts.json';
import { openDatabase } from '@/database/openDatabase';
import { createNodeDatabaseFile } from '@/dev/node/databaseFile';
import { loadSettingsStore } from '@/store/settingsStore';

import { AUDIO_FILES, getFixturePath } from './fixtureFiles';
import { createTestLibrary } from '../support/fakeLibrary';
import { getDirectoryPath, launchTestPlayback } from '../support/testPlayback';

async function fillDatabase(database) {
  const app = launchTestPlayback(await createTestLibrary(AUDIO_FILES, { database }));
  const settingsStore = await loadSettingsStore(database, app.errorReporter);

  await createPlaylist(app, 'Drive', app.toTrackIds('CEAFA'));
  await database.runTransaction([], async (session) => {
    await setTracksFavorite(session, app.toTrackIds('BEF'), true);
    await saveStation(
      session,
      { name: 'Harbor FM', url: 'http://localhost/live' },
      app.getTimeMs(),
    );
  });
  settingsStore.setState({ crossfadeSeconds: 9, eqPresetId: 'rock' });
  await saveCustomPreset({ database, settingsStore }, 'Car');

  await app.playNames('DBEA');
  await app.advanceTime(31_000);
  app.playback.skipToNext();
  app.playback.toggleShuffle();
  app.playback.cycleRepeatMode();
  await app.advanceTime();
  app.playback.togglePlayback();
  app.playback.seekTo(83_000);

  app.storage.removePath(getDirectoryPath('E'));
  await app.library.setDirectoryExcluded(getDirectoryPath('F'), true);
  await app.rescanLibrary();
  await app.advanceTime(5000);
}

async function generateFixture() {
  const connection = await createNodeDatabaseFile().openConnection();
  await fillDatabase(await openDatabase({ openConnection: async () => connection }));
  // VACUUM INTO refuses an existing file, which protects the fixture of a released version.
  await connection.executeQuery('VACUUM INTO ?', [getFixturePath(migrationScripts.length)]);
}

void generateFixture();
