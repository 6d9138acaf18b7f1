import { dirname } from 'node:path/posix';

import { SD_CARD } from './modelFixture';

async function scanLibrary({ app, model }) {
  await app.library.scanLibrary();
  for (const track of model.tracks) {
    track.isMissing = !app.storage.files.has(track.path);
    if (!track.isMissing) track.scannedPath = track.path;
  }
}

/** An excluded track is never relinked, so only the others move. */
function moveTrack({ app }, track, path) {
  if (track.isExcluded || !app.storage.files.has(track.path) || path === track.path) return;
  app.storage.movePath(track.path, path);
  track.path = path;
}

/** Each command applies one change to the app and to the model. */
export const STORAGE_COMMANDS = {
  scanLibrary,

  renameFile(fixture, { track, index }) {
    moveTrack(fixture, track, `${dirname(track.path)}/take ${index % 2}.mp3`);
  },

  moveDirectory(fixture, { track, index }) {
    const [volumeId, , ...segments] = track.path.split('/');
    moveTrack(fixture, track, [volumeId, index % 2 ? 'Music' : 'Audio', ...segments].join('/'));
  },

  /** Between two scans, because a file that is both moved and rewritten is a different file. */
  async retagFile(fixture, { track, index }) {
    const { storage } = fixture.app;
    if (track.isExcluded || !storage.files.has(track.path)) return;
    await scanLibrary(fixture);
    storage.writeFile({
      path: track.path,
      tags: { title: track.title, artist: `Artist ${index}` },
    });
    await scanLibrary(fixture);
  },

  toggleSdCard({ app: { storage }, unmountedFiles }) {
    if (unmountedFiles.length > 0) return unmountedFiles.splice(0).forEach(storage.writeFile);
    unmountedFiles.push(
      ...[...storage.files.values()].filter(({ path }) => path.startsWith(SD_CARD)),
    );
    storage.removePath(SD_CARD);
  },

  async toggleExclusion(fixture, { track }) {
    await scanLibrary(fixture);
    track.isExcluded = !track.isExcluded;
    await fixture.app.library.setDirectoryExcluded(dirname(track.path), track.isExcluded);
    await scanLibrary(fixture);
  },

  async scanWithoutPermission({ app }) {
    app.storage.permissionStatus = 'denied';
    await app.library.scanLibrary();
    app.storage.permissionStatus = 'granted';
  },

  /** After a scan, because a restored track whose file cannot be opened is skipped. */
  async restartApp(fixture) {
    await scanLibrary(fixture);
    await fixture.app.advanceTime(1000);
    await fixture.restartApp();
  },
};
