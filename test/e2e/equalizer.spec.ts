import { expect, test } from './support/fixtures';
import { swipeElement } from './support/pointer';

const TONE_PATH = 'Music/Tones/Tone.wav';

test.beforeEach(async ({ music, app }) => {
  await music.writeTracks({ [TONE_PATH]: { frequencyHz: 1000, durationMs: 120_000 } });
  await app.openScanned();
});

async function openEqualizerFromSettings(page) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Equalizer' }).click();
}

test('acceptance check 6: equalizer band switch', async ({ page, app }) => {
  const slider = page.getByRole('slider', { name: '1k Hz' });
  await openEqualizerFromSettings(page);
  await page.getByRole('radio', { name: 'Rock' }).click();
  await expect(page.getByRole('slider')).toHaveCount(5);

  await page.getByRole('radio', { name: '10 bands' }).click();
  await swipeElement(slider, { deltaY: -200 });

  await expect(page.getByRole('slider')).toHaveCount(10);
  await expect(page.getByText('Custom (unsaved)')).toBeVisible();

  await page.getByRole('button', { name: 'Save as custom' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Car');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.restart();
  await openEqualizerFromSettings(page);
  await expect(page.getByRole('radio', { name: 'Car' })).toBeChecked();
  await expect(slider).toHaveAttribute('aria-valuenow', '12');

  await page.getByRole('button', { name: 'Delete preset' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('radio', { name: 'Normal' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Car' })).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Delete preset' })).toHaveCount(0);
});

test('a cut of 12 dB is audible, and a boost stays below the original peak', async ({
  page,
  audio,
}) => {
  const slider = page.getByRole('slider', { name: '1k Hz' });
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await audio.expectAudible(TONE_PATH);
  await page.getByRole('button', { name: /^Now Playing:/ }).click();
  await page.getByRole('button', { name: 'Equalizer' }).click();
  const referenceLevelDb = await audio.measureLevelDb(1000);
  const measureChangeDb = async () => (await audio.measureLevelDb(1000)) - referenceLevelDb;
  await page.getByRole('radio', { name: '10 bands' }).click();
  await page.getByRole('radio', { name: 'Flat' }).click();

  await slider.press('Home');
  await expect.poll(measureChangeDb).toBeCloseTo(-12, 0);

  await page.getByRole('switch', { name: 'Equalizer' }).click();
  await expect.poll(measureChangeDb).toBeCloseTo(0, 0);

  for (const bandSlider of await page.getByRole('slider').all()) await bandSlider.press('End');
  await expect(page.getByRole('switch', { name: 'Equalizer' })).toBeChecked();
  await expect.poll(measureChangeDb).toBeCloseTo(0, 0);
});
