import type { Locator, Page } from '@playwright/test';

import { getButton } from './support/browsing';
import { expect, test } from './support/fixtures';

const TRACK_PATH = 'Music/Rock/One.mp3';

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const getTab = (page: Page, name: string) => page.getByRole('tab', { name });

async function chooseLanguage(page: Page, rowName: string, languageName: string) {
  await page.getByRole('button', { name: rowName }).click();
  await page.getByRole('radio', { name: languageName }).click();
}

function expectLeftToRightOrder(...locators: Locator[]) {
  return expect(async () => {
    const boxes = await Promise.all(locators.map((locator) => locator.boundingBox()));
    boxes.slice(1).forEach((box, index) => expect(box.x).toBeGreaterThan(boxes[index].x));
  }).toPass({ timeout: 20_000 });
}

test.use({ locale: 'pl-PL' });

test('follows the system language, then changes to Arabic and back without a restart', async ({
  page,
  music,
  app,
  audio,
  device,
}) => {
  // As on Hermes.
  await page.addInitScript(() => delete Intl.PluralRules);
  await music.writeTracks({ [TRACK_PATH]: { durationMs: 60_500 }, 'Music/Rock/Two.mp3': {} });

  await test.step('starts in the system language', async () => {
    await app.openFresh();
    await getButton(page, 'Zezwól na dostęp do muzyki').click();
    await app.runScan(() => device.answerPermissionPrompt('allow'));
    await getButton(page, 'Odtwórz').click();
    await audio.expectAudible(TRACK_PATH);
    await getTab(page, 'Artyści').click();
    await expect(getButton(page, 'Nieznany artysta, 2 utwory')).toBeVisible();
  });

  await test.step('mirrors the mounted screens while playback continues', async () => {
    await getButton(page, 'Ustawienia').click();
    await chooseLanguage(page, 'Język', 'العربية');
    await expectLeftToRightOrder(getHeading(page, 'الإعدادات'), getButton(page, 'رجوع'));
    await getButton(page, 'رجوع').click();
    await expect(page.getByRole('button', { name: /فنان غير معروف.+مقطعان/ })).toBeVisible();
    await expectLeftToRightOrder(getTab(page, 'القوائم'), getTab(page, 'المجلدات'));
    await audio.expectAudible(TRACK_PATH);
  });

  await test.step('keeps the transport controls and the seek bar left to right', async () => {
    const summary = page.getByRole('button', { name: 'قيد التشغيل:' });
    const pauseButton = getButton(page, 'إيقاف مؤقت');
    await expectLeftToRightOrder(pauseButton, getButton(page, 'المقطع التالي'), summary);
    await pauseButton.click();
    await summary.click();

    const nowPlaying = page.getByRole('region', { name: 'قيد التشغيل' });
    await expectLeftToRightOrder(
      ...['المقطع السابق', 'تشغيل', 'المقطع التالي'].map((name) => getButton(nowPlaying, name)),
    );
    const seekBar = nowPlaying.getByRole('slider', { name: 'موضع التشغيل' });
    const { width, height } = await seekBar.boundingBox();
    await seekBar.click({ position: { x: width * 0.8, y: height / 2 } });
    await expect
      .poll(async () => (await audio.getSourceState(TRACK_PATH)).positionMs)
      .toBeGreaterThan(45_000);
    await expectLeftToRightOrder(nowPlaying.getByText(/^0:\d\d$/), nowPlaying.getByText('1:00'));
  });

  await test.step('keeps the choice after a restart, until System is chosen', async () => {
    await app.restart();
    await expectLeftToRightOrder(getTab(page, 'القوائم'), getTab(page, 'المجلدات'));
    await getButton(page, 'الإعدادات').click();
    await chooseLanguage(page, 'اللغة', 'لغة النظام');
    await expectLeftToRightOrder(getButton(page, 'Wstecz'), getHeading(page, 'Ustawienia'));
  });
});
