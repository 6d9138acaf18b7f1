import { SIZES } from '@/constants/tokens';
import { ROUTES } from '@/dev/server/protocol';

import {
  chooseAction,
  chooseRowAction,
  expectRowTitles,
  getButton,
  getRow,
  listRowTitles,
  openTab,
} from './support/browsing';
import { expect, test } from './support/fixtures';
import { runInSettings } from './support/playbackControls';
import {
  getDragHandle,
  getRockPath,
  openNewPlaylist,
  startRowDrag,
  swipeRowAway,
  writeRockTracks,
} from './support/playlistControls';

const TITLES = ['Atlas', 'Bloom', 'Coast', 'Drift'];

test.beforeEach(async ({ music, app }) => {
  await writeRockTracks(music, TITLES);
  await app.openScanned();
});

test('acceptance check 4: playlist order', async ({ page, app }) => {
  await openTab(page, 'Playlists');
  await getButton(page, 'New playlist').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Drive');
  await chooseAction(page, 'Create');
  await openTab(page, 'Tracks');
  for (const title of ['Atlas', 'Bloom', 'Coast']) {
    await chooseRowAction(page, title, 'Add to playlist');
    await page.getByRole('dialog').getByRole('button', { name: 'Drive' }).click();
  }
  await openTab(page, 'Playlists');
  await getButton(page, 'Drive, 3 tracks').click();
  await expectRowTitles(page, ['Atlas', 'Bloom', 'Coast']);

  const movePointer = await startRowDrag(page, 'Coast');
  await movePointer(-2.4 * SIZES.row);
  await page.mouse.up();
  await expectRowTitles(page, ['Coast', 'Atlas', 'Bloom']);
  await app.waitUntilDatabaseIdle();
  await app.restart();

  await openTab(page, 'Playlists');
  await getRow(page, 'Drive').click();
  await expectRowTitles(page, ['Coast', 'Atlas', 'Bloom']);
});

test('a swipe removes a row, Undo restores it, and a drop exactly on a row counts', async ({
  page,
  audio,
}) => {
  await openNewPlaylist(page, TITLES);

  await swipeRowAway(page, 'Bloom');
  await expectRowTitles(page, ['Atlas', 'Coast', 'Drift']);
  await expect(page.getByRole('status')).toContainText('Removed from Drive');
  await getButton(page, 'Undo').click();
  await expectRowTitles(page, TITLES);
  await audio.expectSilence();

  const getTop = async (title) => (await getDragHandle(page, title).boundingBox()).y;
  const targetTop = await getTop('Bloom');
  const movePointer = await startRowDrag(page, 'Drift');
  let deltaY = -2 * SIZES.row;
  await expect(async () => {
    await movePointer(deltaY);
    const remainingDistance = targetTop - (await getTop('Drift'));
    deltaY += remainingDistance;
    expect(remainingDistance).toBe(0);
  }).toPass({ timeout: 20_000 });
  await page.mouse.up();
  await expectRowTitles(page, ['Atlas', 'Drift', 'Bloom', 'Coast']);
});

test('menus, the keyboard and a selection do what gestures do', async ({ page }) => {
  await openNewPlaylist(page, TITLES);

  await chooseRowAction(page, 'Atlas', 'Move');
  await chooseAction(page, 'Move to bottom');
  await expectRowTitles(page, ['Bloom', 'Coast', 'Drift', 'Atlas']);
  await expect(page.getByRole('dialog', { includeHidden: true, name: 'Move Atlas' })).toHaveCount(
    0,
  );

  await getDragHandle(page, 'Bloom').press('ArrowDown');
  await expectRowTitles(page, ['Coast', 'Bloom', 'Drift', 'Atlas']);
  await page.keyboard.press('End');
  await expectRowTitles(page, ['Coast', 'Drift', 'Atlas', 'Bloom']);

  await chooseRowAction(page, 'Drift', 'Remove from playlist');
  await chooseRowAction(page, 'Coast', 'Select');
  await getRow(page, 'Bloom', 'checkbox').click();
  await getButton(page, 'More options').click();
  await chooseAction(page, 'Remove from playlist');
  await expectRowTitles(page, ['Atlas']);
});

test('a row held at the edge scrolls the list to its end', async ({ page }) => {
  await openNewPlaylist(page, ['Atlas', ...Array(24).fill('Bloom')]);

  const movePointer = await startRowDrag(page, 'Atlas');
  await movePointer(6.5 * SIZES.row);
  await expect(page.locator('[aria-valuetext="25 of 25"]')).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    const lastRow = await page.locator('[aria-valuetext="25 of 25"]').boundingBox();
    const draggedRow = await getDragHandle(page, 'Atlas').boundingBox();
    expect(draggedRow.y - lastRow.y).toBeGreaterThan(0.75 * SIZES.row);
  }).toPass({ timeout: 20_000 });
  await page.mouse.up();

  await expect.poll(async () => (await listRowTitles(page)).at(-1)).toBe('Atlas');
  await expect(getDragHandle(page, 'Atlas')).toHaveAttribute('aria-valuetext', '25 of 25');
});

test('a rescan during a drag does not change which row moves', async ({ page, music }) => {
  await openNewPlaylist(page, TITLES);
  await music.deletePath(getRockPath('Atlas'));
  let resumeListing;
  const resumption = new Promise((resolve) => (resumeListing = resolve));
  await page.route(`**${ROUTES.audioFiles}`, (route) => resumption.then(() => route.fallback()));
  await openTab(page, 'Folders');
  await runInSettings(page, () => page.getByRole('button', { name: 'Rescan library' }).click());
  await openTab(page, 'Playlists');

  const movePointer = await startRowDrag(page, 'Coast');
  await movePointer(-0.5 * SIZES.row);
  resumeListing();
  await expect(getButton(page, '1 track unavailable')).toBeVisible();
  await movePointer(-1.3 * SIZES.row);
  await page.mouse.up();

  await expectRowTitles(page, ['Coast', 'Bloom', 'Drift']);
});

test('a failed write restores the list and says so', async ({ page, app }) => {
  await openNewPlaylist(page, TITLES);
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source?.startsWith('update "playlist_items"')) message.data.source = 'fail';
      postMessage.call(this, message);
    };
  });
  await app.restart();
  await openTab(page, 'Playlists');
  await getRow(page, 'Drive').click();

  await swipeRowAway(page, 'Bloom');
  await expect(page.getByRole('status')).toContainText('not saved');
  await expectRowTitles(page, TITLES);
  await expect(getRow(page, 'Bloom')).toBeInViewport({ ratio: 1 });

  await getDragHandle(page, 'Atlas').press('ArrowDown');
  await app.waitUntilDatabaseIdle();
  await expectRowTitles(page, TITLES);
});
