import { cp } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { ensureDemoLibrary } from '@/dev/demo/demoLibrary';

import { captureScreen, writeScreenshotRow } from './screenshotRow';
import {
  chooseAction,
  chooseRowAction,
  chooseScreenAction,
  getButton,
  getRow,
  openTab,
} from '../e2e/support/browsing';
import { expect, test } from '../e2e/support/fixtures';
import { runInSettings } from '../e2e/support/playbackControls';

const PLAYLISTS = {
  Drive: ['Ánimo', 'Atlas', 'Backroads', 'Bloom', 'Breakwater', 'Brisa del Sur'],
  Focus: ['Afterglow', 'Amber Lights', 'Breakwater', 'Canopy', 'Carrier Wave'],
};

test.use({ deviceScaleFactor: 1.5 });

async function selectTracks(page: Page, [firstTitle, ...otherTitles]: string[]) {
  await openTab(page, 'Tracks');
  await chooseRowAction(page, firstTitle, 'Select');
  for (const title of otherTitles) await getRow(page, title, 'checkbox').click();
}

async function createPlaylist(page: Page, name: string, titles: string[]) {
  await selectTracks(page, titles);
  await chooseScreenAction(page, 'Add to playlist');
  await chooseAction(page, 'New playlist');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await chooseAction(page, 'Create');
}

function openNowPlaying(page: Page) {
  return page.getByRole('button', { name: /^Now Playing:/ }).click();
}

test.beforeEach(async ({ page, music, app, device }) => {
  await cp(await ensureDemoLibrary(), music.rootDirectory, { recursive: true });
  await app.openScanned();
  await openTab(page, 'Albums');
  await getRow(page, 'Coastline').click();
  await getRow(page, 'Signal Fire').click();
  await getButton(page, 'Back').click();
  await device.seekOnLockScreen(70);
});

test('writes the Classic dark screens', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await getRow(page, 'Coastline').click();
  const album = await captureScreen(page);
  await openTab(page, 'Folders');
  const directories = await captureScreen(page);
  await openTab(page, 'Tracks');
  const tracks = await captureScreen(page);
  await openNowPlaying(page);
  await page.getByRole('switch', { name: 'Favorite' }).click();
  const nowPlaying = await captureScreen(page);

  await writeScreenshotRow(page, 'classic-dark.webp', [directories, tracks, album, nowPlaying]);
});

test('writes the Classic light screens', async ({ page }) => {
  const albums = await captureScreen(page);
  await openTab(page, 'Artists');
  await getRow(page, 'Mira Sol').click();
  const artist = await captureScreen(page);
  await getButton(page, 'Search').click();
  await page.getByPlaceholder('Search your music').fill('ma');
  const search = await captureScreen(page);
  await openNowPlaying(page);
  await getButton(page, 'Equalizer').click();
  await page.getByRole('radio', { name: '10 bands' }).click();
  await page.getByRole('radio', { name: 'Rock' }).click();
  const equalizer = await captureScreen(page);

  await writeScreenshotRow(page, 'classic-light.webp', [albums, artist, search, equalizer]);
});

test('writes the Glass screens', async ({ page, device }) => {
  for (const [name, titles] of Object.entries(PLAYLISTS)) await createPlaylist(page, name, titles);
  await selectTracks(page, PLAYLISTS.Drive);
  await chooseScreenAction(page, 'Add to favorites');
  await runInSettings(page, async () => {
    await page.getByRole('button', { name: /^Theme/ }).click();
    await page.getByRole('radio', { name: /^Glass/ }).click();
  });
  await expect(page.getByRole('status')).toBeEmpty();

  await openTab(page, 'Artists');
  const artists = await captureScreen(page);
  await openTab(page, 'Playlists');
  const playlists = await captureScreen(page);
  await getRow(page, 'Drive').click();
  const playlist = await captureScreen(page);
  await openTab(page, 'Folders');
  await chooseRowAction(page, 'Late Night Mix', 'Play folder');
  await page.getByRole('button', { name: /^Now Playing: Half Past One/ }).click();
  await device.seekOnLockScreen(130);
  await expect(page.getByRole('status')).toBeEmpty();
  const nowPlaying = await captureScreen(page);

  await writeScreenshotRow(page, 'glass.webp', [artists, playlists, playlist, nowPlaying]);
});
