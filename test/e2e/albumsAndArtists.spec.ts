import {
  chooseAction,
  chooseRowAction,
  chooseSortOption,
  expectRowTitles,
  getButton,
  getRow,
  longPress,
  openTab,
} from './support/browsing';
import { expect, test } from './support/fixtures';
import { pressMiniPlayerButton } from './support/playbackControls';

const COASTLINE = { artist: 'Blue Harbor', album: 'Coastline', year: 2019 };
const MIX = { album: 'Late Night', year: 2021 };

test.beforeEach(async ({ music, app }) => {
  await music.writeTracks({
    'Music/Coastline/CD1/a.mp3': { tags: { ...COASTLINE, title: 'Salt Air', trackNumber: 2 } },
    'Music/Coastline/CD1/b.mp3': { tags: { ...COASTLINE, title: 'Undertow', trackNumber: 1 } },
    'Music/Coastline/CD2/a.mp3': { tags: { ...COASTLINE, title: 'Home Port', trackNumber: 1 } },
    'Music/Tide/a.mp3': {
      tags: { artist: 'Blue Harbor', album: 'Tide', year: 2023, title: 'Ebb' },
    },
    'Music/Mix/a.mp3': { tags: { ...MIX, title: 'Voltage', artist: 'AC/DC' } },
    'Music/Mix/b.mp3': { tags: { ...MIX, title: 'Bloom', artist: 'Mira Sol' } },
  });
  await app.openScanned();
});

test('shows albums with their discs, and the artist of each track of a compilation', async ({
  page,
  audio,
}) => {
  const tiles = page.getByRole('button', { name: /, (Blue Harbor|Various artists)$/ });
  await openTab(page, 'Albums');
  await expect(tiles).toContainText(['Coastline', 'Late Night', 'Tide']);
  await chooseSortOption(page, 'Year');
  await expect(tiles).toContainText(['Tide', 'Late Night', 'Coastline']);

  await getButton(page, 'Late Night, Various artists').click();
  await expect(getRow(page, 'Voltage')).toContainText('AC/DC');
  await getButton(page, 'Back').click();

  await longPress(getRow(page, 'Tide'), page.getByRole('dialog'));
  await chooseAction(page, 'Play');
  await audio.expectAudible('Music/Tide/a.mp3');

  await getRow(page, 'Coastline').click();
  await expect(page.getByText('2019 · 3 tracks · 6 min')).toBeVisible();
  await expect(page.getByRole('heading')).toHaveText(['Coastline', 'Disc 1', 'Disc 2']);
  await expectRowTitles(page, ['Undertow', 'Salt Air', 'Home Port']);
  await getRow(page, 'Home Port').click();
  await audio.expectAudible('Music/Coastline/CD2/a.mp3');

  await getButton(page, 'Blue Harbor').click();
  await expect(page.getByRole('heading')).toHaveText(['Blue Harbor', 'Albums', 'Tracks']);
});

test("repeats an album's title in the header bar after a scroll", async ({ page }) => {
  const collapsedTitle = page.locator('[aria-hidden="true"]:has(> h1:text-is("Coastline"))');
  await page.setViewportSize({ width: 390, height: 480 });
  await openTab(page, 'Albums');
  await getRow(page, 'Coastline').click();
  await expect(collapsedTitle).toHaveCSS('opacity', '0');

  await getRow(page, 'Home Port').scrollIntoViewIfNeeded();

  await expect(collapsedTitle).toHaveCSS('opacity', '1');
});

test('adds grid columns at the width of a tablet', async ({ page }) => {
  const getTileTop = async (title) => (await getRow(page, title).boundingBox())?.y;
  await openTab(page, 'Albums');
  const firstRowTop = await getTileTop('Coastline');
  expect(await getTileTop('Tide')).toBeGreaterThan(firstRowTop);

  await page.setViewportSize({ width: 768, height: 1024 });

  await expect.poll(() => getTileTop('Tide')).toBe(firstRowTop);
});

test("filters and sorts artists, and shows an artist's albums newest first", async ({
  page,
  audio,
}) => {
  await openTab(page, 'Artists');
  await expectRowTitles(page, ['AC/DC', 'Blue Harbor', 'Mira Sol']);
  await chooseRowAction(page, 'AC/DC', 'Play');
  await chooseRowAction(page, 'Mira Sol', 'Add to queue');
  await expect(page.getByRole('status')).toHaveText('Added 1 track to the queue');
  await pressMiniPlayerButton(page, 'Next track');
  await audio.expectAudible('Music/Mix/b.mp3');

  await chooseSortOption(page, 'Descending');
  await expectRowTitles(page, ['Mira Sol', 'Blue Harbor', 'AC/DC']);
  await page.getByRole('checkbox', { name: 'Album artists only' }).click();
  await expectRowTitles(page, ['Blue Harbor']);

  await getButton(page, 'Blue Harbor, 2 albums · 4 tracks').click();
  await expect(page.getByRole('button', { name: /, 20\d\d$/ })).toContainText([
    'Tide',
    'Coastline',
  ]);
  await expectRowTitles(page, ['Ebb', 'Undertow', 'Salt Air', 'Home Port']);
});
