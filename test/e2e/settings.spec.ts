import { expectRowTitles, getButton } from './support/browsing';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, music, app }) => {
  await music.writeTracks({
    'Music/Rock/Live/One.mp3': { durationMs: 1000 },
    'Music/Rock/Two.mp3': { durationMs: 1000 },
    'Music/Rockabilly/Three.mp3': { durationMs: 1000 },
  });
  await app.openScanned();
  await getButton(page, 'Settings').click();
});

test('keeps settings changed by pointer and keyboard across a restart', async ({ page, app }) => {
  const getSwitch = (name) => page.getByRole('switch', { name });
  const getSlider = (name) => page.getByRole('slider', { name });

  await getSwitch('Crossfade').click();
  await getSlider('Crossfade length').press('ArrowRight');
  await getSwitch('Resume last track').press('Space');
  await getSwitch('Skip short tracks').press('Enter');
  await getSlider('Skip tracks shorter than').press('End');
  await getSlider('Buffer length').click();
  // Transactions run in order, so the settings have been written when the scan has.
  await page.getByRole('button', { name: 'Rescan library' }).click();
  await expect(page.getByRole('status')).toContainText('up to date');

  await app.restart();
  await getButton(page, 'Settings').click();

  await expect(getSwitch('Resume last track')).not.toBeChecked();
  await expect(getSwitch('Navigation fade')).toBeChecked();
  await expect(getSlider('Crossfade length')).toHaveAttribute('aria-valuetext', '5 s');
  await expect(getSlider('Skip tracks shorter than')).toHaveAttribute('aria-valuetext', '60 s');
  await expect(getSlider('Buffer length')).toHaveAttribute('aria-valuetext', '16 s');
  await expect(page.getByRole('button', { name: 'Rescan library' })).toContainText('Last scan');
});

test('excludes directories from the picker, and includes one again', async ({ page, app }) => {
  const openExcluded = () => page.getByRole('button', { name: 'Excluded folders' }).click();

  await openExcluded();
  await getButton(page, 'Exclude a folder').click();
  await getButton(page, 'Rock 2 tracks').click();
  await getButton(page, 'Exclude Live').click();
  await expect(getButton(page, 'Include Live')).toBeVisible();
  await getButton(page, 'Exclude a folder').click();
  await getButton(page, 'Exclude Rock').click();
  await expect(page.getByRole('status')).toContainText('Excluded Rock');

  await app.restart();
  await expectRowTitles(page, ['Rockabilly']);

  await getButton(page, 'Settings').click();
  await openExcluded();
  await getButton(page, 'Include Rock').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Excluded folders 1 folder')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Tracks' }).click();
  await expectRowTitles(page, ['Three', 'Two']);
});

test('About has the version, the privacy statement and the licenses', async ({ page }) => {
  await page.getByRole('button', { name: 'About' }).click();
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(page.getByText('Trackfold collects no data')).toBeVisible();

  await page.getByRole('button', { name: 'Open-source licenses' }).click();
  await expect(page.getByText('The Inter Project Authors')).toBeVisible();
});
