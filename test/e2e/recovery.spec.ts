import { chooseAction, chooseRowAction, getButton, getRow, openTab } from './support/browsing';
import { editDatabaseFile } from './support/databaseFile';
import { expect, test } from './support/fixtures';

const PAGE_SIZE_OFFSET = 16;
const USER_VERSION_OFFSET = 60;

/** Leaves the schema and the settings readable, so that the database still opens. */
function corruptLibraryPages(bytes: Buffer) {
  const pageSizeField = bytes.readUInt16BE(PAGE_SIZE_OFFSET);
  const pageSize = pageSizeField === 1 ? 65_536 : pageSizeField;
  for (let offset = pageSize; offset < bytes.length; offset += pageSize) {
    const databasePage = bytes.subarray(offset, offset + pageSize);
    if (databasePage.includes('Music/Rock')) databasePage.fill(0xff);
  }
}

const DATABASE_FAULTS = [
  ['a damaged header', 'is damaged', (bytes) => bytes.fill(0xff, 0, 100)],
  ['damage that a later read finds', 'is damaged', corruptLibraryPages],
  ['a newer version', 'newer version', (bytes) => bytes.writeUInt32BE(999, USER_VERSION_OFFSET)],
] as const;

test.beforeEach(async ({ page, music, app }) => {
  await music.writeTracks({ 'Music/Rock/01.mp3': { tags: { title: 'One' } } });
  await app.openScanned();
  await openTab(page, 'Tracks');
  await getRow(page, 'One').waitFor();
});

for (const [description, expectedHeading, editBytes] of DATABASE_FAULTS) {
  test(`reports a database with ${description}, and starts over`, async ({
    page,
    app,
    errorMonitor,
  }) => {
    errorMonitor.allowError(/Failed query/);
    const heading = page.getByRole('heading', { name: expectedHeading });
    await editDatabaseFile(page, editBytes);

    await app.openFresh();
    await expect(heading).toBeVisible();
    await getButton(page, 'Try again').click();
    await getButton(page, 'Start over').click();
    await getButton(page, 'Cancel').click();
    await expect(heading).toBeVisible();

    await getButton(page, 'Start over').click();
    await chooseAction(page, 'Start over');
    await expect(getRow(page, 'Rock')).toBeVisible();
  });
}

test('a rendering error shows a recovery screen while the music goes on', async ({
  page,
  audio,
  errorMonitor,
}) => {
  errorMonitor.allowError(/injected failure/);
  await getRow(page, 'One').click();
  await audio.expectAudible('Music/Rock/01.mp3');
  // The Details sheet is the first component to format a date.
  const dateTimeFormat = await page.evaluateHandle(() => Intl.DateTimeFormat);
  await page.evaluate(() => {
    Intl.DateTimeFormat = function () {
      throw new Error('injected failure');
    };
  });

  const samples = await audio.recordSamples(async () => {
    await chooseRowAction(page, 'One', 'Details');
    await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
    await dateTimeFormat.evaluate((original) => void (Intl.DateTimeFormat = original));
    await getButton(page, 'Try again').click();
    await getRow(page, 'Rock').waitFor();
  });

  expect(new Set(samples.map(({ audibleSources }) => audibleSources.length))).toEqual(new Set([1]));
  await getButton(page, 'Settings').click();
  await page.getByRole('button', { name: 'About' }).click();
  await page.getByRole('button', { name: 'Error log' }).click();
  await expect(page.getByText('injected failure')).toBeVisible();
  await getButton(page, 'Clear log').click();
  await chooseAction(page, 'Clear log');
  await expect(page.getByRole('heading', { name: 'No errors' })).toBeVisible();
});
