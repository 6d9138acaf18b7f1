import { getButton, getRow, listPaddedNumbers, openTab } from './support/browsing';
import { expect, test } from './support/fixtures';
import { swipeElement } from './support/pointer';

test('each tab keeps its stack and scroll position, and a hidden one takes no focus', async ({
  page,
  music,
  app,
}) => {
  const paths = listPaddedNumbers(24).map((number) => `Music/Rock/Song ${number}.mp3`);
  await music.writeTracks(Object.fromEntries(paths.map((path) => [path, { durationMs: 500 }])));
  await app.openScanned();
  await getRow(page, 'Rock').click();
  const row = getRow(page, 'Song 018');
  await row.scrollIntoViewIfNeeded();
  const expectedBox = await row.boundingBox();

  await openTab(page, 'Playlists');
  await expect(page.getByText('Song 018').filter({ visible: true })).toHaveCount(0);
  await getButton(page, 'Search').press('Shift+Tab');
  await expect(page.locator('#root :focus')).toHaveCount(0);

  await openTab(page, 'Folders');
  expect(await row.boundingBox()).toEqual(expectedBox);
  await getButton(page, 'Search').click();
  await getButton(page, 'Back').click();
  expect(await row.boundingBox()).toEqual(expectedBox);

  await page.getByRole('tab', { name: 'Folders' }).press('Space');
  await expect(page.getByRole('heading', { name: 'Folders' })).toBeVisible();
});

test('overlays take and return the focus, and ask before typed text is lost', async ({
  page,
  music,
  app,
}) => {
  await music.writeTracks({ 'Music/Rock/One.mp3': {} });
  await app.openScanned();
  const menuButton = getButton(page, 'More options for Rock');
  const overlay = page.getByRole('dialog');
  const dismissals = [
    () => page.keyboard.press('Escape'),
    () => page.mouse.click(20, 60),
    () => swipeElement(getButton(overlay, 'Play folder'), { deltaY: 200 }),
  ];

  for (const dismissSheet of dismissals) {
    await menuButton.press('Enter');
    await expect(overlay).toBeFocused();
    await page.keyboard.press('Tab');
    await expect(getButton(overlay, 'Play folder')).toBeFocused();
    await dismissSheet();
    await expect(menuButton).toBeFocused();
  }
  await expect(page.getByRole('group', { name: 'Player' })).toHaveCount(0);

  await openTab(page, 'Playlists');
  await getButton(page, 'New playlist').click();
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await expect(nameField).toBeFocused();
  await nameField.fill('Drive');
  await nameField.press('Escape');
  await getButton(overlay, 'Keep editing').click();
  await expect(nameField).toHaveValue('Drive');
  await expect(nameField).toBeFocused();
  await nameField.press('Escape');
  await getButton(overlay, 'Discard').click();
  await expect(getButton(page, 'New playlist')).toBeFocused();
});

test('a link in Now Playing closes it, so that Back leads to the library', async ({
  page,
  music,
  app,
}) => {
  await music.writeTracks({ 'Music/Rock/One.mp3': {} });
  await app.openScanned();
  await getButton(page, 'Search').click();
  await page.locator('#root input').fill('one');
  await getRow(page, 'One').click();
  await getButton(page, 'Back').click();
  await getRow(page, 'Rock').click();

  await page.getByRole('button', { name: 'Now Playing:' }).click();
  await page.getByRole('link', { name: 'Playing from search' }).click();
  await expect(page.locator('#root input')).toHaveValue('one');
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'Rock' })).toBeVisible();
});

test('mounts a tab before its first visit, hidden', async ({ page, music, app }) => {
  await music.writeTracks({ 'Music/Rock/One.mp3': { durationMs: 500 } });
  await app.openScanned();
  const emptyTitle = page.getByText('No playlists yet');

  await expect(emptyTitle).toBeAttached();
  await expect(emptyTitle).toBeHidden();
});
