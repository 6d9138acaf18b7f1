import {
  chooseAction,
  chooseRowAction,
  chooseScreenAction,
  chooseSortOption,
  expectRowTitles,
  getButton,
  getRow,
  longPress,
  openTab,
} from './support/browsing';
import { expect, test } from './support/fixtures';
import { pressMiniPlayerButton } from './support/playbackControls';

const UNTAGGED_PATH = 'Music/Rock/07 - Blue Harbor - Night Train.mp3';

test.beforeEach(async ({ page, music, app }) => {
  await music.writeTracks({
    [UNTAGGED_PATH]: { durationMs: 83_500 },
    'Music/Mix/animo.mp3': { tags: { title: 'Ánimo', artist: 'Río Lento feat. Mira Sol' } },
    'Music/Mix/part2.mp3': { tags: { title: 'Part 2' } },
    'Music/Mix/part10.mp3': { tags: { title: 'Part 10', artist: 'AC/DC' } },
  });
  await app.openScanned();
  await openTab(page, 'Tracks');
});

test('acceptance check 3: title parsing', async ({ page }) => {
  await chooseRowAction(page, 'Night Train', 'Details');

  const details = page.getByRole('dialog', { name: 'Details' });
  const getValue = (label) => details.getByText(label, { exact: true }).locator('+ *');
  await expect(getValue('Artist')).toHaveText('Blue Harbor');
  await expect(getValue('Title')).toHaveText('Night Train');
  await expect(getValue('Artist source')).toHaveText('Parsed from the file name');
  await expect(getValue('Format')).toHaveText('MP3');
  await expect(getValue('Duration')).toHaveText('1:23');
  await expect(getValue('Size')).toHaveText(/^[\d.]+ [KM]B$/);
  await expect(getValue('Path')).toContainText(UNTAGGED_PATH);
});

test('sorts in either direction, and remembers the order across a restart', async ({
  page,
  app,
}) => {
  await expectRowTitles(page, ['Ánimo', 'Night Train', 'Part 2', 'Part 10']);
  await chooseSortOption(page, 'Artist');
  await expectRowTitles(page, ['Part 10', 'Night Train', 'Ánimo', 'Part 2']);
  await chooseSortOption(page, 'Descending');
  await expectRowTitles(page, ['Ánimo', 'Night Train', 'Part 10', 'Part 2']);

  await app.restart();
  await openTab(page, 'Tracks');

  await expect(getButton(page, 'Sort by: Artist, Descending')).toBeVisible();
  await expectRowTitles(page, ['Ánimo', 'Night Train', 'Part 10', 'Part 2']);
});

test('applies an action to a selection, in list order', async ({ page, audio }) => {
  await longPress(getRow(page, 'Part 10'), page.getByRole('heading', { name: '1 selected' }));
  await getRow(page, 'Ánimo', 'checkbox').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await getButton(page, 'Play selection').click();
  await audio.expectAudible('Music/Mix/animo.mp3');
  await pressMiniPlayerButton(page, 'Next track');
  await audio.expectAudible('Music/Mix/part10.mp3');

  await chooseRowAction(page, 'Part 2', 'Select');
  await getButton(page, 'Select all').click();
  await expect(page.getByRole('heading', { name: '4 selected' })).toBeVisible();
  await chooseScreenAction(page, 'Add to favorites');
  await expect(page.getByRole('status')).toHaveText('Added to Favorites');

  await chooseRowAction(page, 'Night Train', 'Remove from favorites');
  await expect(page.getByRole('status')).toContainText('Removed from Favorites');
});

test('queues a track next, and offers Undo when a tap replaces the edited queue', async ({
  page,
  audio,
}) => {
  await getRow(page, 'Ánimo').click();
  await chooseRowAction(page, 'Part 10', 'Play next');
  await expect(page.getByRole('status')).toHaveText('1 track will play next');

  await getRow(page, 'Part 2').click();
  await getButton(page, 'Undo').click();
  await audio.expectAudible('Music/Mix/animo.mp3');
  await pressMiniPlayerButton(page, 'Next track');

  await audio.expectAudible('Music/Mix/part10.mp3');
});

test('leads from a track to one of its artists and to its directory', async ({ page }) => {
  await chooseRowAction(page, 'Ánimo', 'Go to artist');
  await chooseAction(page, 'Mira Sol');
  await expect(page.getByRole('heading', { name: 'Mira Sol' })).toBeVisible();

  await chooseRowAction(page, 'Ánimo', 'Go to folder');

  await expect(page.getByRole('heading', { name: 'Mix' })).toBeVisible();
  await expectRowTitles(page, ['Ánimo', 'Part 2', 'Part 10']);
});

test('a position update renders no row, and a track change only the two concerned', async ({
  page,
  audio,
}) => {
  await getRow(page, 'Ánimo').click();
  await audio.expectAudible('Music/Mix/animo.mp3');
  await page.getByRole('heading', { name: 'Tracks' }).click();
  const getPositionMs = async () => (await audio.getSourceState('Music/Mix/animo.mp3')).positionMs;
  await expect.poll(getPositionMs).toBeGreaterThan(500);
  // React stores an element's props on its DOM node, and replaces them on each render.
  const renderProbe = await page.evaluateHandle(() => {
    const getProps = (row) => row[Object.keys(row).find((key) => key.startsWith('__reactProps'))];
    const rows = [...document.querySelectorAll('button')].filter((button) =>
      /, \d:\d\d/.test(button.ariaLabel),
    );
    const initialProps = rows.map(getProps);
    return () =>
      rows
        .filter((row, index) => getProps(row) !== initialProps[index])
        .map((row) => row.ariaLabel.split(',')[0]);
  });
  const listRenderedTitles = () => renderProbe.evaluate((listTitles) => listTitles());

  await expect.poll(getPositionMs).toBeGreaterThan((await getPositionMs()) + 1000);
  expect(await listRenderedTitles()).toEqual([]);

  await pressMiniPlayerButton(page, 'Next track');
  await audio.expectAudible(UNTAGGED_PATH);
  expect(await listRenderedTitles()).toEqual(['Ánimo', 'Night Train']);
});
