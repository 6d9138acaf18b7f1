import { readFile } from 'node:fs/promises';

import {
  chooseAction,
  chooseRowAction,
  chooseScreenAction,
  expectRowTitles,
  getButton,
  getRow,
  openTab,
} from './support/browsing';
import { expect, test } from './support/fixtures';
import { runInSettings } from './support/playbackControls';
import {
  getRockPath,
  importPlaylistFile,
  openNewPlaylist,
  openQueue,
  writeRockTracks,
} from './support/playlistControls';

test.beforeEach(async ({ music, app }) => {
  await writeRockTracks(music, ['Atlas', 'Bloom', 'Coast']);
  await app.openScanned();
});

function rescanLibrary(page, app) {
  const rescanButton = page.getByRole('button', { name: 'Rescan library' });
  return runInSettings(page, () => app.runScan(() => rescanButton.click()));
}

test('validates names, asks about duplicates, and deletes with confirmation and Undo', async ({
  page,
}) => {
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await openNewPlaylist(page, ['Bloom']);
  await openTab(page, 'Folders');

  for (const [message, choice] of [
    ['1 track is already', 'Skip'],
    ['3 tracks are already', 'Add again'],
  ]) {
    await chooseRowAction(page, 'Rock', 'Add to playlist');
    await page.getByRole('dialog').getByRole('button', { name: 'Drive' }).click();
    await expect(page.getByRole('dialog', { name: 'Already in Drive' })).toContainText(message);
    await chooseAction(page, choice);
  }

  await chooseRowAction(page, 'Rock', 'Add to playlist');
  await chooseAction(page, 'New playlist');
  for (const [name, message] of [
    ['  ', /enter a name/i],
    ['x'.repeat(61), /60/],
    [' DRIVE ', /already/],
  ] as const) {
    await nameField.fill(name);
    await nameField.press('Enter');
    await expect(page.getByRole('dialog', { name: 'New playlist' })).toContainText(message);
    await expect(nameField).toHaveValue(name);
  }
  await nameField.fill(' Focus ');
  await chooseAction(page, 'Create');
  await expect(page.getByRole('status')).toContainText('Added 3 tracks to Focus');

  await openTab(page, 'Playlists');
  await expectRowTitles(page, ['Bloom', 'Atlas', 'Coast', 'Atlas', 'Bloom', 'Coast']);
  await chooseScreenAction(page, 'Rename');
  await nameField.fill('Commute');
  await chooseAction(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Commute' })).toBeVisible();
  await chooseScreenAction(page, 'Delete playlist');
  await chooseAction(page, 'Delete');
  await expect(getRow(page, 'Focus')).toBeVisible();
  await expect(getRow(page, 'Commute')).toHaveCount(0);
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Commute, 6 tracks')).toBeVisible();
});

test('keeps the playlist, favorites and queue through a renamed directory and removed storage', async ({
  page,
  music,
  app,
  audio,
  device,
}) => {
  const titles = ['Coast', 'Atlas', 'Coast', 'Bloom'];
  await openNewPlaylist(page, titles);
  await chooseRowAction(page, 'Bloom', 'Add to favorites');
  await getRow(page, 'Atlas').click();
  await audio.expectAudible(getRockPath('Atlas'));
  await getButton(page, 'Back').click();

  await music.renamePath('Music/Rock', 'Music/Classic Rock');
  await rescanLibrary(page, app);
  await expect(getButton(page, 'Drive, 4 tracks')).toBeVisible();
  await device.setSwitch('Storage removed', true);
  await rescanLibrary(page, app);
  await expect(getButton(page, 'Drive, 4 tracks unavailable')).toBeVisible();
  await device.setSwitch('Storage removed', false);
  await rescanLibrary(page, app);
  await app.restart();

  await openTab(page, 'Playlists');
  await page.getByRole('button', { name: 'Favorites' }).click();
  await expectRowTitles(page, ['Bloom']);
  await getButton(page, 'Back').click();
  await getRow(page, 'Drive').click();
  await expectRowTitles(page, titles);
  await openQueue(page);
  await expect(page.getByText('Track 2 of 4 · Drive')).toBeVisible();
  await expectRowTitles(page, titles);
  await getRow(page, 'Bloom').click();
  await audio.expectAudible('Music/Classic Rock/Bloom.mp3');
});

test('imports a file with a report, exports it unchanged, and refuses other files', async ({
  page,
}) => {
  await importPlaylistFile(page, 'Notes.m3u', 'Buy milk');
  await expect(page.getByRole('dialog')).toContainText("isn't an M3U or M3U8 playlist");
  await chooseAction(page, 'Close');
  await expect(page.getByText('No playlists yet')).toBeVisible();

  const lines = ['Coast', 'Ember', 'Café', 'atlas'].map((title) => `D:\\Rock\\${title}.mp3\r\n`);
  await importPlaylistFile(page, 'Mix.m3u', Buffer.from(lines.join(''), 'latin1'));
  await expect(page.getByRole('dialog', { name: 'Imported Mix with 2 tracks' })).toContainText(
    /2 entries.*Not in your library.*Ember\.mp3.*isn't UTF-8.*Caf.\.mp3/,
  );
  await chooseAction(page, 'Done');
  await expectRowTitles(page, ['Coast', 'Atlas']);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    chooseScreenAction(page, 'Export as M3U8'),
  ]);
  expect(download.suggestedFilename()).toBe('Mix.m3u8');
  await getButton(page, 'Back').click();
  await importPlaylistFile(page, 'Mix.m3u8', await readFile(await download.path()));
  await expect(page.getByRole('heading', { name: 'Mix (2)' })).toBeVisible();
  await expectRowTitles(page, ['Coast', 'Atlas']);
});
