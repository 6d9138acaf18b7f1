import type { Page } from '@playwright/test';

import { getButton, openTab } from './support/browsing';
import { expect, test } from './support/fixtures';

const CLASSIC_LIGHT_BACKGROUND = [0xff, 0xfa, 0xf3];
const CLASSIC_DARK_BACKGROUND = [0x14, 0x12, 0x0e];

/** The rendered color in the left margin, where every screen shows its backdrop. */
async function readBackdropColor(page: Page) {
  const png = await page.screenshot({ clip: { x: 2, y: 620, width: 1, height: 1 } });
  return page.evaluate(
    async (bytes) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(await createImageBitmap(new Blob([Uint8Array.from(bytes)])), 0, 0);
      return [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
    },
    [...png],
  );
}

async function expectGlass(page: Page, title: string) {
  const titleText = page.getByText(title, { exact: true }).filter({ visible: true }).last();
  await expect(titleText).toHaveCSS('color', 'rgb(255, 255, 255)');
  await expect.poll(async () => Math.max(...(await readBackdropColor(page)))).toBeLessThan(128);
}

async function chooseSetting(page: Page, rowName: string, choiceName: string) {
  await page.getByRole('button', { name: rowName }).click();
  await page.getByRole('radio', { name: choiceName }).click();
}

test.beforeEach(async ({ page, music, app }) => {
  await music.writeTracks({ 'Music/Rock/One.mp3': { hasArtwork: true } });
  await app.openScanned();
  await getButton(page, 'Play').click();
  await getButton(page, 'Settings').click();
});

test('acceptance check 12: theme switch', async ({ page, app }) => {
  expect(await readBackdropColor(page)).toEqual(CLASSIC_LIGHT_BACKGROUND);

  await chooseSetting(page, 'Theme', 'Glass');
  await expectGlass(page, 'Settings');
  await getButton(page, 'Back').click();
  for (const tabName of ['Folders', 'Tracks', 'Albums', 'Artists', 'Playlists']) {
    await openTab(page, tabName);
    await expectGlass(page, tabName);
  }
  await page.getByRole('button', { name: 'Now Playing:' }).click();
  await expectGlass(page, 'One');
  await getButton(page, 'Equalizer').click();
  await expectGlass(page, 'Equalizer');

  await page.addInitScript(() => {
    window.headingColors = new Set();
    new MutationObserver(() => {
      const heading = document.querySelector('#root h1');
      if (heading) window.headingColors.add(getComputedStyle(heading).color);
    }).observe(document, { childList: true, subtree: true });
  });
  await app.restart();
  await expectGlass(page, 'Folders');
  expect(await page.evaluate(() => [...window.headingColors])).toEqual(['rgb(255, 255, 255)']);
});

test('follows the system into dark mode', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });

  await expect.poll(() => readBackdropColor(page)).toEqual(CLASSIC_DARK_BACKGROUND);
});
