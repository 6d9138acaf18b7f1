import { utimes } from 'node:fs/promises';

import { DEFAULT_ARTWORK_DESIGN, renderArtwork } from '@/dev/artwork/renderArtwork';

import {
  chooseSortOption,
  dragFastScrollThumb,
  getFastScrollThumb,
  getRow,
  listPaddedNumbers,
  listRowTitles,
  openTab,
  suspendTagReads,
} from './support/browsing';
import { expect, test } from './support/fixtures';

const NUMBERS = listPaddedNumbers(150);
const BELOW_LIST_Y = 840;

test('fast scroll reaches either end, with a letter or a date in its bubble', async ({
  page,
  music,
  app,
}) => {
  for (const number of NUMBERS) {
    const path = `Music/All/${number <= '075' ? 'Alpha' : 'Zulu'} ${number}.mp3`;
    const modifiedAt = new Date(number <= '075' ? '2024-03-15' : '2019-07-15');
    await music.writeTracks({ [path]: { durationMs: 1000 } });
    await utimes(music.getSystemPath(path), modifiedAt, modifiedAt);
  }
  await app.openScanned();
  await openTab(page, 'Tracks');

  await dragFastScrollThumb(page, BELOW_LIST_Y);
  await expect(page.getByText('Z', { exact: true })).toBeVisible();
  await page.mouse.up();
  await expect(getRow(page, 'Zulu 150')).toBeInViewport({ ratio: 1 });
  expect((await listRowTitles(page)).length).toBeLessThan(50);

  await chooseSortOption(page, 'Date added');
  await expect(page.getByRole('button', { name: /^Alpha/ }).first()).toBeInViewport();
  await dragFastScrollThumb(page, BELOW_LIST_Y);
  await expect(page.getByText('Jul 2019')).toBeVisible();
  await page.mouse.up();

  await getFastScrollThumb(page).press('Home');
  await expect(getFastScrollThumb(page)).toHaveAttribute('aria-valuetext', 'Mar 2024');
});

test('keeps the visible rows in place while arriving tags reorder the list', async ({
  page,
  music,
  app,
  device,
}) => {
  for (const number of NUMBERS) {
    const tags = { title: `${number > '110' ? 'Aria' : 'Song'} ${number}`, artist: 'Mira Sol' };
    await music.writeTracks({ [`Music/All/Song ${number}.mp3`]: { durationMs: 1000, tags } });
  }
  const resumeTagReads = await suspendTagReads(page);
  await app.openFresh();
  await page.getByRole('button', { name: 'Allow access' }).click();
  await device.answerPermissionPrompt('allow');
  await getRow(page, 'All').waitFor();
  await openTab(page, 'Tracks');
  const row = getRow(page, 'Song 050');
  await getRow(page, 'Song 003').hover();
  await page.mouse.wheel(0, 2900);
  await expect(row).toBeInViewport();
  await expect(row).toContainText('Unknown artist');

  resumeTagReads();
  await expect(page.getByText('Reading tags')).toHaveCount(0);

  await expect(getRow(page, 'Aria 111')).toBeAttached();
  await expect(row).toContainText('Mira Sol');
  await expect(row).toBeInViewport();
});

test('never shows a row with the cover of another during a fast scroll', async ({
  page,
  music,
  app,
}) => {
  const cover = await renderArtwork(DEFAULT_ARTWORK_DESIGN, 16);
  for (const number of NUMBERS) {
    await music.writeTracks({ [`Music/Album${number}/Song ${number}.mp3`]: { durationMs: 1000 } });
    await music.writeFile(`Music/Album${number}/cover.png`, cover);
  }
  await app.openScanned();
  const shownPairs = await page.evaluateHandle(() => {
    const pairs = new Set<string>();
    new MutationObserver(() => {
      for (const image of document.querySelectorAll<HTMLImageElement>('[aria-label^="Song"] img')) {
        const songNumber = /\d+/.exec(image.closest('[aria-label^="Song"]').ariaLabel)[0];
        pairs.add(`${songNumber}:${/Album(\d+)/.exec(image.src)[1]}`);
      }
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return pairs;
  });
  const listShownPairs = () => shownPairs.evaluate((pairs) => [...pairs]);

  await openTab(page, 'Tracks');
  await expect.poll(listShownPairs).toContain('001:001');
  await dragFastScrollThumb(page, BELOW_LIST_Y);
  await page.mouse.up();
  await expect.poll(listShownPairs).toContain('150:150');

  expect((await listShownPairs()).filter((pair) => !/^(\d+):\1$/.test(pair))).toEqual([]);
});
