import {
  chooseAction,
  chooseRowAction,
  chooseScreenAction,
  chooseSortOption,
  expectRowTitles,
  getButton,
  getFastScrollThumb,
  getRow,
  listPaddedNumbers,
  longPress,
} from './support/browsing';
import { expect, test } from './support/fixtures';
import { pressMiniPlayerButton } from './support/playbackControls';

test('acceptance check 2: folder browsing', async ({ page, music, app, device, audio }) => {
  await music.writeTracks({
    'Music/Rock/Part 1.mp3': {},
    'Music/Rock/Part 2.mp3': {},
    'Music/Rock/Part 10.mp3': {},
  });
  await app.openFresh();
  await page.getByRole('button', { name: 'Allow access' }).click();
  await device.answerPermissionPrompt('allow');

  await expect(getRow(page, 'Rock')).toContainText('3 tracks · 6 min');
  await getRow(page, 'Rock').click();
  await expectRowTitles(page, ['Part 1', 'Part 2', 'Part 10']);

  await getRow(page, 'Part 2').click();
  await audio.expectAudible('Music/Rock/Part 2.mp3');
  await pressMiniPlayerButton(page, 'Next track');
  await audio.expectAudible('Music/Rock/Part 10.mp3');
});

test('plays a subtree, marks the path to the current track, and jumps by breadcrumb', async ({
  page,
  music,
  app,
  audio,
}) => {
  await music.writeTracks({
    'Music/Jazz/Live/1959/Blue.mp3': {},
    'Music/Rock/Anthem.mp3': {},
    'Music/Rock/Harbor/Single.mp3': {},
    'Music/Rock/Harbor/Tide/Opening.mp3': {},
  });
  await app.openScanned();
  await expectRowTitles(page, ['1959', 'Rock']);
  await expect(getRow(page, '1959')).toContainText('Jazz/Live/1959');

  await longPress(getRow(page, 'Rock'), page.getByRole('dialog'));
  await chooseAction(page, 'Play folder');
  await audio.expectAudible('Music/Rock/Harbor/Tide/Opening.mp3');
  for (const name of ['Rock', 'Harbor', 'Tide']) {
    await expect(getRow(page, name)).toHaveAccessibleName(/Contains the current track$/);
    await getRow(page, name).click();
  }
  await expect(getRow(page, 'Opening')).toHaveAccessibleName(/Current track$/);

  const breadcrumbs = page.getByRole('navigation', { name: 'Folder path' });
  await expect(breadcrumbs.getByRole('button')).toHaveText(['Music', 'Rock', 'Harbor']);
  await getButton(breadcrumbs, 'Rock').click();
  await expectRowTitles(page, ['Harbor', 'Anthem']);
  await getButton(page, 'Back').click();

  await chooseRowAction(page, '1959', 'Shuffle folder');
  await audio.expectAudible('Music/Jazz/Live/1959/Blue.mp3');
  await expect(getRow(page, 'Rock')).toHaveAccessibleName('Rock, 3 tracks · 6 min');
});

test('restores the scroll position on the way back', async ({ page, music, app }) => {
  const paths = listPaddedNumbers(60).map((number) => `Music/Volume ${number}/Song.mp3`);
  await music.writeTracks(Object.fromEntries(paths.map((path) => [path, { durationMs: 1000 }])));
  await app.openScanned();
  const row = getRow(page, 'Volume 045');

  await getRow(page, 'Volume 003').hover();
  await page.mouse.wheel(0, 2500);
  await expect(row).toBeInViewport();
  const expectedBox = await row.boundingBox();
  await row.click();
  await expectRowTitles(page, ['Song']);
  await getButton(page, 'Back').click();

  await expect.poll(() => row.boundingBox()).toEqual(expectedBox);

  // Leaves the list before the scroll has ended.
  await row.evaluate((element: HTMLElement) => {
    element.scrollIntoView({ block: 'center' });
    requestAnimationFrame(() => element.click());
  });
  await expectRowTitles(page, ['Song']);
  await getButton(page, 'Back').click({ delay: 200 });
  await expect(getRow(page, 'Volume 049')).toBeInViewport();
  expect((await getFastScrollThumb(page).boundingBox()).y).toBeGreaterThan(expectedBox.y);
});

test('scans and plays names with reserved characters', async ({ page, music, app, audio }) => {
  const directoryName = '100% #1 [live]?';
  const fileNames = [
    'a%20b + c.mp3',
    'Cafe\u0301 🎵.mp3',
    `it's "ours".mp3`,
    'why? #2 {{x}} <b>.mp3',
  ];
  const getPath = (fileName) => `Music/${directoryName}/${fileName}`;
  await music.writeTracks(Object.fromEntries(fileNames.map((name) => [getPath(name), {}])));
  await app.openScanned();

  await chooseScreenAction(page, 'Show file names');
  await getRow(page, directoryName).click();
  await expectRowTitles(page, fileNames);

  for (const fileName of fileNames) {
    await page.getByText(fileName, { exact: true }).filter({ visible: true }).click();
    await audio.expectAudible(getPath(fileName));
  }
});

test('sorts a directory, and plays it in the order on screen', async ({
  page,
  music,
  app,
  audio,
}) => {
  await music.writeTracks({
    'Music/Rock/a.mp3': { tags: { title: 'Zenith', trackNumber: 2 } },
    'Music/Rock/b.mp3': { tags: { title: 'Anchor', trackNumber: 3 } },
    'Music/Rock/c.mp3': { tags: { title: 'Meadow', trackNumber: 1 } },
  });
  await app.openScanned();
  await getRow(page, 'Rock').click();
  await expectRowTitles(page, ['Zenith', 'Anchor', 'Meadow']);

  await chooseSortOption(page, 'Track number');
  await expectRowTitles(page, ['Meadow', 'Zenith', 'Anchor']);
  await getButton(page, 'Play').click();

  await audio.expectAudible('Music/Rock/c.mp3');
});

test('rescans from the empty state and the menu, and excludes a directory with Undo', async ({
  page,
  music,
  app,
}) => {
  await app.openScanned();
  await expect(page.getByRole('heading', { name: 'No music found' })).toBeVisible();

  await music.writeTracks({ 'Music/Rock/One.mp3': {} });
  await getButton(page, 'Rescan').click();
  await expect(page.getByRole('status')).toHaveText('Your library is up to date');
  await music.writeTracks({ 'Music/Rockabilly/Two.mp3': {} });
  await app.runScan(() => chooseScreenAction(page, 'Rescan'));
  await expectRowTitles(page, ['Rock', 'Rockabilly']);

  await getRow(page, 'Rock').click();
  await chooseScreenAction(page, 'Exclude folder');
  await expectRowTitles(page, ['Rockabilly']);
  await getButton(page, 'Undo').click();
  await expectRowTitles(page, ['Rock', 'Rockabilly']);

  await getRow(page, 'Rock').click();
  await music.deletePath('Music/Rock');
  await chooseScreenAction(page, 'Rescan');
  await getButton(page, 'Go back').click();
  await expectRowTitles(page, ['Rockabilly']);
});
