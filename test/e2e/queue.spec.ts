import { SIZES } from '@/constants/tokens';

import { chooseAction, expectRowTitles, getButton, getRow } from './support/browsing';
import { expect, test } from './support/fixtures';
import { playDirectoryTrack } from './support/playbackControls';
import {
  getRockPath,
  openNewPlaylist,
  openQueue,
  startRowDrag,
  swipeRowAway,
  writeRockTracks,
} from './support/playlistControls';

test.beforeEach(async ({ music, app }) => {
  await writeRockTracks(music, ['Atlas', 'Bloom', 'Coast', 'Drift']);
  await app.openScanned();
});

test('edits the queue without interrupting the current track', async ({ page, audio }) => {
  await playDirectoryTrack(page, 'Rock', 'Bloom');
  await openQueue(page);
  await expect(getRow(page, 'Bloom')).toHaveAccessibleName(/Current track/);

  const movePointer = await startRowDrag(page, 'Bloom');
  await movePointer(2.4 * SIZES.row);
  const { positionMs } = await audio.getSourceState(getRockPath('Bloom'));
  await page.mouse.up();
  await expectRowTitles(page, ['Atlas', 'Coast', 'Drift', 'Bloom']);
  await swipeRowAway(page, 'Coast');
  await expectRowTitles(page, ['Atlas', 'Drift', 'Bloom']);
  await getButton(page, 'Clear').click();
  await expectRowTitles(page, ['Bloom']);
  await getButton(page, 'Undo').click();
  await expectRowTitles(page, ['Atlas', 'Drift', 'Bloom']);
  await audio.expectAudible(getRockPath('Bloom'));
  expect((await audio.getSourceState(getRockPath('Bloom'))).positionMs).toBeGreaterThan(positionMs);

  await getRow(page, 'Atlas').click();
  await audio.expectAudible(getRockPath('Atlas'));
  await swipeRowAway(page, 'Atlas');
  await audio.expectAudible(getRockPath('Drift'));

  await getButton(page, 'Add queue to playlist').click();
  await chooseAction(page, 'New playlist');
  await page.getByRole('textbox', { name: 'Name' }).fill('Tonight');
  await chooseAction(page, 'Create');
  await getButton(page, 'View').click();
  await expect(page.getByRole('heading', { name: 'Tonight' })).toBeVisible();
  await expectRowTitles(page, ['Drift', 'Bloom']);
});

test('opens a queue of 50,000 entries at the current track, and reorders there', async ({
  page,
  audio,
}) => {
  await openNewPlaylist(page, [...Array(49_997).fill('Atlas'), 'Bloom', 'Coast', 'Drift']);
  await page.getByRole('slider', { name: 'Fast scroll' }).press('End');
  await getRow(page, 'Bloom').click();
  await audio.expectAudible(getRockPath('Bloom'));

  await openQueue(page);
  await expect(page.getByText('Track 49,998 of 50,000')).toBeVisible();
  await expect(getRow(page, 'Bloom')).toBeInViewport({ ratio: 1 });

  const movePointer = await startRowDrag(page, 'Bloom');
  await movePointer(-0.4 * SIZES.row);
  await movePointer(-3.3 * SIZES.row, 1);
  await page.mouse.up();
  await expect(page.getByText('Track 49,995 of 50,000')).toBeVisible();
});
