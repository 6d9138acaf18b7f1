import type { Page } from '@playwright/test';

import { expectAccessible } from './support/axeAudit';
import {
  chooseAction,
  chooseRowAction,
  getButton,
  getFastScrollThumb,
  getRow,
  listPaddedNumbers,
  openTab,
  suspendTagReads,
} from './support/browsing';
import { editDatabaseFile } from './support/databaseFile';
import { test } from './support/fixtures';
import { playNewStation, runInSettings } from './support/playbackControls';
import { getDragHandle, getRockPath, importPlaylistFile } from './support/playlistControls';

const APPEARANCES = [
  { themeId: 'classic', colorScheme: 'light' },
  { themeId: 'classic', colorScheme: 'dark' },
  { themeId: 'glass', colorScheme: 'light' },
] as const;

const ALBUM_TRACK = { hasArtwork: true, tags: { artist: 'Blue Harbor', album: 'Coastline' } };

function auditScreen(page: Page, name: string) {
  return expectAccessible(page.getByRole('heading', { name }));
}

async function auditOpenedScreen(page: Page, buttonName: string, headingName = buttonName) {
  await page.getByRole('button', { name: new RegExp(`^${buttonName}`) }).click();
  await auditScreen(page, headingName);
}

async function auditOpenedOverlay(page: Page, buttonName: string | RegExp) {
  await page.getByRole('button', { name: buttonName, exact: true }).first().click();
  await expectAccessible(page.getByRole('dialog'));
}

async function auditAndCloseOverlay(page: Page, buttonName: string | RegExp) {
  await auditOpenedOverlay(page, buttonName);
  await page.keyboard.press('Escape');
}

const goBack = (page: Page) => getButton(page, 'Back').click();

for (const { themeId, colorScheme } of APPEARANCES) {
  test.describe(`axe-core in ${themeId} on a ${colorScheme} system`, () => {
    // Without reduced motion, an audit could measure the contrast of text that is still fading in.
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test.beforeEach(async ({ page, music }) => {
      await page.addInitScript(
        (appearance) => {
          if (location.protocol === 'http:') localStorage.appearance = JSON.stringify(appearance);
        },
        { themeId, language: 'system' },
      );
      await music.writeTracks({
        [getRockPath('Atlas')]: ALBUM_TRACK,
        [getRockPath('Bloom')]: ALBUM_TRACK,
      });
    });

    test('onboarding, the library, search and playlists', async ({ page, music, app, device }) => {
      await app.openFresh();
      await auditScreen(page, 'Your music');
      await getButton(page, 'Allow access to music').click();
      await device.answerPermissionPrompt('deny');
      await auditScreen(page, 'Allow access');
      const resumeTagReads = await suspendTagReads(page);
      await getButton(page, 'Open settings').click();
      await device.grantInSystemSettings();
      await expectAccessible(page.getByText('Reading tags'));
      resumeTagReads();

      await auditOpenedScreen(page, 'Rock');
      await auditAndCloseOverlay(page, /^Sort by/);
      await getRow(page, 'Atlas').click();
      await auditOpenedOverlay(page, 'More options for Atlas');
      await auditAndCloseOverlay(page, 'Details');
      await chooseRowAction(page, 'Atlas', 'Select');
      await auditScreen(page, '1 selected');
      await openTab(page, 'Albums');
      await expectAccessible(getRow(page, 'Coastline'));
      await auditOpenedScreen(page, 'Coastline');
      await openTab(page, 'Artists');
      await expectAccessible(getRow(page, 'Blue Harbor'));
      await auditOpenedScreen(page, 'Blue Harbor');

      await auditOpenedScreen(page, 'Search', 'Find tracks');
      await page.getByRole('searchbox').fill('blue');
      await expectAccessible(getRow(page, 'Atlas'));
      await page.getByRole('searchbox').fill('zzz');
      await auditScreen(page, 'Nothing matches');
      await goBack(page);

      await openTab(page, 'Playlists');
      await auditOpenedScreen(page, 'Favorites', 'No favorites yet');
      await goBack(page);
      await auditOpenedScreen(page, 'Last Added');
      await importPlaylistFile(page, 'Drive.m3u', ['Atlas', 'Ember'].map(getRockPath).join('\n'));
      await expectAccessible(page.getByRole('dialog', { name: 'Imported Drive' }));
      await chooseAction(page, 'Done');
      await expectAccessible(getDragHandle(page, 'Atlas'));
      await getButton(page, 'More options for Atlas').click();
      await auditOpenedOverlay(page, 'Add to playlist');
      await auditAndCloseOverlay(page, /^Drive/);
      await chooseRowAction(page, 'Atlas', 'Remove from playlist');
      await expectAccessible(getButton(page, 'Undo'));
      await auditOpenedScreen(page, 'Back', 'Your playlists');

      for (const number of listPaddedNumbers(32)) await music.writeFile(getRockPath(number), 'ID3');
      await runInSettings(page, () => page.getByRole('button', { name: 'Rescan library' }).click());
      await openTab(page, 'Tracks');
      await expectAccessible(getFastScrollThumb(page));
    });

    test('the player, radio, settings and recovery', async ({
      page,
      app,
      device,
      errorMonitor,
    }) => {
      const nowPlaying = page.getByRole('region', { name: 'Now Playing' });
      const miniPlayer = page.getByRole('button', { name: 'Now Playing:' });
      await app.openScanned();
      await getButton(page, 'Play').click();
      await miniPlayer.click();
      await expectAccessible(nowPlaying);
      await auditOpenedScreen(page, 'Equalizer');
      await getButton(page, 'Save as custom').click();
      await auditAndCloseOverlay(page, 'Save');
      await goBack(page);
      await auditOpenedScreen(page, 'Queue');
      for (const title of ['Atlas', 'Bloom'])
        await chooseRowAction(page, title, 'Remove from queue');
      await auditScreen(page, 'The queue is empty');
      await auditOpenedScreen(page, 'Back', 'Nothing is playing');
      await getButton(page, 'Close Now Playing').click();

      await auditOpenedScreen(page, 'Radio', 'Add a stream URL');
      await getButton(page, 'Add station').first().click();
      await auditAndCloseOverlay(page, 'Save');
      await playNewStation(page, 'Harbor FM', await device.getDemoStreamUrl());
      await device.setSwitch('Airplane mode', true);
      await expectAccessible(page.getByText('No connection'));
      await miniPlayer.click();
      await expectAccessible(nowPlaying);
      await getButton(page, 'Close Now Playing').click();
      await goBack(page);

      await getButton(page, 'Settings').click();
      await page.getByRole('switch', { name: 'Crossfade' }).click();
      await expectAccessible(page.getByRole('slider', { name: 'Crossfade length' }));
      await auditAndCloseOverlay(page, /^Theme/);
      await auditAndCloseOverlay(page, /^Language/);
      await auditOpenedScreen(page, 'Excluded folders', 'No excluded folders');
      await auditOpenedOverlay(page, 'Exclude a folder');
      await chooseAction(page, 'Exclude Rock');
      await expectAccessible(getButton(page, 'Include Rock'));
      await goBack(page);
      await auditOpenedScreen(page, 'Back', 'No music found');
      await getButton(page, 'Undo').click();

      errorMonitor.allowError(/DateTimeFormat|Failed query/);
      await openTab(page, 'Tracks');
      // The Details sheet is the first component to format a date.
      await page.evaluate(() => delete Intl.DateTimeFormat);
      await chooseRowAction(page, 'Atlas', 'Details');
      await auditScreen(page, 'Something went wrong');
      await app.restart();
      await getButton(page, 'Settings').click();
      await auditOpenedScreen(page, 'About');
      await auditOpenedScreen(page, 'Open-source licenses');
      await goBack(page);
      await auditOpenedScreen(page, 'Error log');
      await auditOpenedOverlay(page, 'Clear log');

      await editDatabaseFile(page, (bytes) => bytes.fill(0xff, 0, 100));
      await app.openFresh();
      await auditScreen(page, 'is damaged');
    });
  });
}
