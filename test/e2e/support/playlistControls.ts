import type { Page } from '@playwright/test';

import { getButton, getRow, openTab } from './browsing';
import type { MusicDirectory } from './musicDirectory';
import { swipeElement } from './pointer';

export const getRockPath = (title: string) => `Music/Rock/${title}.mp3`;

export function writeRockTracks(music: MusicDirectory, titles: string[]) {
  return music.writeTracks(Object.fromEntries(titles.map((title) => [getRockPath(title), {}])));
}

export async function importPlaylistFile(page: Page, name: string, content: string | Buffer) {
  await openTab(page, 'Playlists');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Import playlist').click(),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'audio/x-mpegurl', buffer: Buffer.from(content) });
}

/** Imports the playlist "Drive", which opens it. */
export async function openNewPlaylist(page: Page, titles: string[]) {
  await importPlaylistFile(page, 'Drive.m3u', titles.map(getRockPath).join('\n'));
  await page.getByRole('heading', { name: 'Drive' }).waitFor();
}

export async function openQueue(page: Page) {
  await page.getByRole('button', { name: /^Now Playing:/ }).click();
  await getButton(page, 'Queue').click();
}

export function getDragHandle(page: Page, title: string) {
  return page.getByRole('slider', { name: `Move ${title}`, exact: true });
}

/** Presses the row's handle, and waits until the list has stopped scrolling for the drag. */
export async function startRowDrag(page: Page, title: string) {
  const handle = getDragHandle(page, title);
  await handle.hover();
  const scroller = await handle.evaluateHandle((element) => {
    while (getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
    return element;
  });
  await page.mouse.down();
  await page.waitForFunction(
    (element) => getComputedStyle(element).overflowY === 'hidden',
    scroller,
  );

  const { x, y, width, height } = await handle.boundingBox();
  /** Moves the pointer to `deltaY` from where it was pressed, in `steps` events. */
  return (deltaY: number, steps = 20) =>
    page.mouse.move(x + width / 2, y + height / 2 + deltaY, { steps });
}

export function swipeRowAway(page: Page, title: string) {
  return swipeElement(getRow(page, title), { deltaX: -140 });
}
