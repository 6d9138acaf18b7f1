import {
  chooseAction,
  expectRowTitles,
  getButton,
  getRow,
  openTab,
  suspendFileCopies,
  suspendTagReads,
} from './support/browsing';
import { expect, test } from './support/fixtures';

test.beforeEach(({ music }) =>
  music.writeTracks({
    'Music/Rock/first.mp3': { tags: { title: 'Atlas', artist: 'North Arcade', album: 'Maps' } },
    'Music/Rock/second.mp3': { tags: { title: 'Bloom', artist: 'North Arcade', album: 'Maps' } },
  }),
);

test('plays before any tag is read, continues after a reload, and flashes no empty state', async ({
  page,
  app,
  device,
  audio,
}) => {
  const headings = new Set();
  await page.exposeFunction('recordHeading', (text) => void headings.add(text));
  await page.addInitScript(() => {
    new MutationObserver(() => {
      document
        .querySelectorAll('h2')
        .forEach((heading) => window.recordHeading(heading.textContent));
    }).observe(document, { subtree: true, childList: true });
  });
  const resumeTagReads = await suspendTagReads(page);
  await app.openFresh();
  await page.getByRole('button', { name: 'Allow access' }).click();
  await device.answerPermissionPrompt('allow');

  await expect(page.getByText('0 of 2')).toBeVisible();
  await getRow(page, 'Rock').click();
  await getRow(page, 'second').click();
  await audio.expectAudible('Music/Rock/second.mp3');

  await app.restart();
  await expect(getRow(page, 'Rock')).toContainText('2 tracks');
  await expect(page.getByText('Reading tags')).toBeVisible();
  await openTab(page, 'Albums');
  resumeTagReads();

  await getRow(page, 'Maps').click();
  await expectRowTitles(page, ['Atlas', 'Bloom']);
  for (const emptyTitle of ['No music found', 'No albums', 'Allow access to your music']) {
    expect(headings).not.toContain(emptyTitle);
  }
});

test('on iOS the empty state explains file sharing, and imports picked files', async ({
  page,
  music,
  app,
  device,
}) => {
  await music.writeFile('notes.txt', 'not audio');
  await app.openScanned();
  await device.switchToIos();
  await getButton(page, 'Not now').click();
  await expect(
    page.getByText(/with the Files app or with Finder/).filter({ visible: true }),
  ).toBeVisible();

  const resumeFileCopies = await suspendFileCopies(page);
  await getButton(page, 'Import music').click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    chooseAction(page, 'Choose files'),
  ]);
  await fileChooser.setFiles(
    ['Music/Rock/first.mp3', 'notes.txt'].map((path) => music.getSystemPath(path)),
  );
  await expect(page.getByRole('dialog', { name: 'Importing…' })).toContainText(
    /first\.mp3.*1 of 2/,
  );
  resumeFileCopies();

  await expect(page.getByRole('status')).toContainText('Imported 1 file. Skipped 1 file');
  await expectRowTitles(page, ['Atlas']);
});
