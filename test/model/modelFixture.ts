import { createPlaylist } from '@/core/playlists/playlists';
import { openDatabase } from '@/database/openDatabase';

import { createTestLibrary, openTestLibrary } from '../support/fakeLibrary';
import { createFaultInjectingDatabaseFile } from '../support/testDatabase';
import { launchTestPlayback } from '../support/testPlayback';

export const SD_CARD = '1A2B-3C4D';

/** An entry of the model is `{ track }`, compared by identity. */
export const isVisible = ({ track }) => !track.isMissing && !track.isExcluded;
export const joinTitles = (entries) => entries.map(({ track }) => track.title).join('');

/** The real library, playlists and playback as `app`, beside plain arrays as `model`. */
export async function createModelFixture(isAndroidIndex) {
  const tracks = [...'ABCDEF'].map((title, index) => {
    const path = `${index < 4 ? 'internal' : SD_CARD}/Music/${title}/${title}.mp3`;
    return { title, path, scannedPath: path };
  });
  const files = tracks.map(({ path, title }) => ({ path, tags: { title, artist: 'Artist' } }));
  const databaseFile = await createFaultInjectingDatabaseFile();
  const database = await openDatabase(databaseFile);
  const testLibrary = await createTestLibrary(files, { database, isAndroidIndex });
  const queue = tracks.map((track) => ({ track }));

  const fixture = {
    app: launchTestPlayback(testLibrary),
    playlistId: (await createPlaylist(testLibrary, 'Drive', testLibrary.trackIds)).id,
    unmountedFiles: [],
    model: {
      tracks,
      playlist: tracks.map((track) => ({ track })),
      queue,
      /** null while the queue is not shuffled. */
      originalQueue: null,
    },
    async restartApp() {
      const restartedLibrary = await openTestLibrary(testLibrary.storage, {
        database: await openDatabase(databaseFile),
      });
      fixture.app = launchTestPlayback(restartedLibrary);
      await restartedLibrary.library.startLibrary();
    },
  };

  void fixture.app.playback.playTracks({
    trackIds: testLibrary.trackIds,
    origin: null,
    startIndex: 2,
  });
  await fixture.app.advanceTime();
  return fixture;
}
