import { ROUTES } from '@/dev/server/protocol';

import { expect, test } from './support/fixtures';

const TRACK_PATH = 'Music/Rock/One.mp3';

test('tells a second tab to wait, and starts the app there when the first closes', async ({
  context,
  page,
  music,
  app,
}) => {
  await music.writeTracks({ [TRACK_PATH]: {} });
  await app.openScanned();

  const secondPage = await context.newPage();
  await secondPage.goto(app.url);
  await expect(secondPage.getByRole('alert')).toContainText('Trackfold is open in another tab');

  await page.close();
  await expect(secondPage.getByRole('button', { name: /^Rock, 1 track/ })).toBeVisible();
  await expect(secondPage.getByText('Trackfold is open in another tab')).toBeHidden();
});

test("keeps a database for each music directory, past expo-sqlite's pool of six files", async ({
  page,
  music,
  app,
  request,
}) => {
  const hardwareState = await (await request.get(ROUTES.hardware)).json();
  const expectDirectory = (name: string) =>
    expect(page.getByRole('button', { name: /, 1 track/ })).toHaveText([new RegExp(name)]);
  const selectStorage = (storageId: string) =>
    page.route(`**${ROUTES.hardware}`, (route) =>
      route.fulfill({ json: { ...hardwareState, storageId } }),
    );
  await app.openScanned();

  for (const name of ['Blues', 'Folk', 'Jazz', 'Pop', 'Soul', 'Swing']) {
    await music.writeTracks({ [`${name}/One.mp3`]: { durationMs: 1000 } });
    await selectStorage(name);
    await app.runScan(() => app.restart().then(() => expectDirectory(name)));
    await music.deletePath(name);
  }

  await selectStorage('Blues');
  await app.restart();
  await expectDirectory('Blues');
});

test('runs the app at the size of a phone beside the device panel in a wide window', async ({
  page,
  music,
  app,
}) => {
  await music.writeTracks({ [TRACK_PATH]: {} });
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.goto(app.url);
  const phone = page.getByTitle('Trackfold').contentFrame();
  const lockScreen = page.getByRole('region', { name: 'Lock screen' });

  await phone.getByRole('button', { name: 'Allow access to music' }).click();
  await phone.getByRole('button', { name: 'Allow', exact: true }).press('Enter');
  await phone.getByRole('button', { name: 'Shuffle' }).click();
  await expect(lockScreen).toContainText('One');
  expect(await phone.locator('#root').boundingBox()).toMatchObject({ width: 390, height: 844 });
  const title = phone.getByRole('heading', { name: 'Folders' });
  expect(await title.evaluate((element) => element.getBoundingClientRect().top)).toBeGreaterThan(
    36,
  );

  await page.getByRole('switch', { name: 'Phone call' }).press('Space');
  await expect(lockScreen.getByRole('button', { name: 'Play' })).toBeEnabled();

  await page.getByRole('button', { name: 'Force-quit and reopen' }).click();
  await expect(page.getByRole('switch', { name: 'Phone call' })).not.toBeChecked();
  await expect(phone.getByRole('button', { name: /^Rock, 1 track/ })).toBeVisible();
});

test('publishes the track to the browser, and obeys its media keys', async ({
  page,
  music,
  app,
  audio,
}) => {
  // A headless browser receives no media key, so each handler also answers an event of its name.
  await page.addInitScript(() => {
    navigator.mediaSession.setActionHandler = (action, handler) =>
      addEventListener(`media-key-${action}`, () => handler?.({ action }));
  });
  const pressMediaKey = (action: MediaSessionAction) =>
    page.dispatchEvent('body', `media-key-${action}`);
  await music.writeTracks({ [TRACK_PATH]: {}, 'Music/Rock/Two.mp3': {} });
  await app.openScanned();
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await audio.expectAudible(TRACK_PATH);

  await pressMediaKey('nexttrack');
  await audio.expectAudible('Music/Rock/Two.mp3');
  await expect.poll(() => page.evaluate(() => navigator.mediaSession.metadata?.title)).toBe('Two');

  await pressMediaKey('pause');
  await audio.expectSilence();
});
