import { expectRowTitles, getButton, getRow, listRowTitles } from './support/browsing';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, music, app }) => {
  await music.writeTracks({
    'Music/Rock/Blue Harbor - Night Train.mp3': {},
    'Music/Rock/Río Lento - Ánimo.mp3': {},
    'Music/Rock/choir.mp3': {
      tags: { title: 'Choir', artist: 'Zed A; Zed B; Zed C; Zed D; Zed E' },
    },
  });
  await app.openScanned();
  await getButton(page, 'Search').click();
});

test('acceptance check 11: voice search', async ({ page, device }) => {
  await device.setPermission('Microphone', 'blocked');

  await getButton(page, 'Search by voice').click();
  await expect(page.getByRole('status')).toContainText('needs permission to use the microphone');

  await page.getByRole('searchbox').fill('night');
  await expectRowTitles(page, ['Night Train']);
});

test('searches for a spoken phrase, and reports silence', async ({ page, device }) => {
  await device.setSpokenPhrase('animo');
  await getButton(page, 'Search by voice').click();
  await expect(page.getByText('Listening…')).toBeVisible();
  await device.answerPermissionPrompt('allow');
  await expect(page.getByRole('searchbox')).toHaveValue('animo');

  await device.setSpokenPhrase('');
  await getButton(page, 'Search by voice').click();

  await expect(page.getByRole('status')).toHaveText("Didn't catch that. Try again.");
  await expectRowTitles(page, ['Ánimo']);
});

test('updates grouped results from one character, and plays or opens a result', async ({
  page,
  audio,
}) => {
  const searchBox = page.getByRole('searchbox');
  await expect(searchBox).toBeFocused();

  await page.keyboard.type('z');
  await expect(page.getByRole('heading')).toHaveText(['Artists', 'Tracks']);
  await expectRowTitles(page, ['Zed A', 'Zed B', 'Zed C', 'Choir']);
  await getButton(page, 'Show all 5 artists').click();
  await getRow(page, 'Zed E').click();
  await expect(page.getByRole('heading', { name: 'Zed E' })).toBeVisible();
  await getButton(page, 'Back').click();
  await getRow(page, 'Choir').click();
  await audio.expectAudible('Music/Rock/choir.mp3');

  await searchBox.fill('z%_');
  await expect(page.getByText("Nothing matches 'z%_'")).toBeVisible();
  await getButton(page, 'New search').click();
  await expect(searchBox).toBeEmpty();
  await expect(searchBox).toBeFocused();
});

test('asks for the media permission instead of reporting no matches', async ({
  page,
  app,
  device,
}) => {
  await device.setPermission('Music and audio', 'blocked');
  await app.restart();
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('night');

  await expect(page.getByRole('heading')).toHaveText('Allow access to your music');
});

test('a slow answer does not replace that of a newer query', async ({ page, app }) => {
  // Holds back the statements for "night" on their way to the SQLite worker.
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    window.heldStatements = [];
    Worker.prototype.postMessage = function (...parameters) {
      const sendMessage = () => postMessage.apply(this, parameters);
      if (JSON.stringify(parameters).includes('"night"')) window.heldStatements.push(sendMessage);
      else sendMessage();
    };
  });
  await app.restart();
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('night');
  await page.waitForFunction(() => window.heldStatements.length > 0);
  await page.getByRole('searchbox').fill('animo');
  await expectRowTitles(page, ['Ánimo']);

  await page.evaluate(() => setInterval(() => window.heldStatements.shift()?.(), 10));
  await page.waitForTimeout(500);

  expect(await listRowTitles(page)).toEqual(['Ánimo']);
});
