import { chooseScreenAction } from './support/browsing';
import { expect, test } from './support/fixtures';
import { swipeElement } from './support/pointer';

const FIRST_PATH = 'Music/Rock/01 Signal Fire.mp3';
const SECOND_PATH = 'Music/Rock/02 Night Train.mp3';

test.beforeEach(async ({ page, music, app, audio }) => {
  const tags = { artist: 'Blue Harbor', album: 'Coastline' };
  await music.writeTracks({ [FIRST_PATH]: { tags }, [SECOND_PATH]: { tags } });
  await app.openScanned();
  await page.getByRole('button', { name: /^Rock/ }).click();
  await page.getByRole('button', { name: /^Signal Fire/ }).click();
  await audio.expectAudible(FIRST_PATH);
});

test('a swipe changes track on the mini-player and dismisses Now Playing', async ({
  page,
  audio,
}) => {
  const miniPlayer = page.getByRole('button', { name: /^Now Playing:/ });
  const nowPlaying = page.getByRole('region', { name: 'Now Playing' });

  await swipeElement(miniPlayer, { deltaX: -100 });
  await audio.expectAudible(SECOND_PATH);
  await swipeElement(miniPlayer, { deltaX: 100 });
  await audio.expectAudible(FIRST_PATH);
  await expect(nowPlaying).toHaveCount(0);

  await miniPlayer.click();
  await swipeElement(nowPlaying, { deltaY: 250 });
  await expect(nowPlaying).toHaveCount(0);
});

test('the first tap on the seek bar seeks, and a snackbar covers no control', async ({ page }) => {
  const seekBar = page.getByRole('slider', { name: 'Position' });
  await page.getByRole('button', { name: /^Now Playing:/ }).click();
  await seekBar.click({ position: { x: 200, y: 24 } });
  await expect(seekBar).toHaveAttribute('aria-valuetext', /^1:\d\d of /);

  await chooseScreenAction(page, 'Add to queue');
  await expect(page.getByRole('status')).toHaveText('Added 1 track to the queue');
  const { y, height } = await page.getByRole('status').boundingBox();
  const favoriteBox = await page.getByRole('switch', { name: 'Favorite' }).boundingBox();
  expect(y + height).toBeLessThanOrEqual(favoriteBox.y);
});

test('Now Playing marks a favorite and leads to the artist, album and directory', async ({
  page,
}) => {
  const miniPlayer = page.getByRole('button', { name: /^Now Playing:/ });
  await miniPlayer.click();
  await page.getByRole('switch', { name: 'Favorite' }).click();
  await expect(page.getByRole('switch', { name: 'Favorite' })).toBeChecked();

  await page.getByRole('link', { name: 'Blue Harbor' }).click();
  await expect(page.getByRole('heading', { name: 'Blue Harbor' })).toBeVisible();

  await miniPlayer.click();
  await page.getByRole('button', { name: 'More options', exact: true }).click();
  await page.getByText('Go to album').click();
  await expect(page.getByRole('heading', { name: 'Coastline' })).toBeVisible();

  await miniPlayer.click();
  await page.getByRole('link', { name: 'Playing from folder' }).click();
  await expect(page.getByRole('heading', { name: 'Rock' })).toBeVisible();
});
