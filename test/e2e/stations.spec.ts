import { expect, test } from './support/fixtures';
import { swipeElement } from './support/pointer';

async function submitStation(page, name, url) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Stream URL' }).fill(url);
  await page.getByRole('button', { name: 'Save' }).click();
}

async function openStationForm(page) {
  await page.getByRole('button', { name: 'Add station' }).first().click();
}

test('acceptance check 1: empty start', async ({ page, app, device, audio }) => {
  await app.openFresh();
  await page.getByRole('button', { name: /^Allow access/ }).click();
  await device.answerPermissionPrompt('deny');
  await expect(page.getByRole('tab', { name: 'Folders' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();

  const streamUrl = await device.getDemoStreamUrl();
  await page.getByRole('button', { name: 'Radio', exact: true }).click();
  await openStationForm(page);
  await submitStation(page, 'Harbor FM', streamUrl);
  await page.getByRole('button', { name: /^Harbor FM/ }).click();

  await audio.expectAudible(streamUrl);
});

test('acceptance check 7: radio URL validation', async ({ page, app }) => {
  await app.openScanned();
  await page.getByRole('button', { name: 'Radio', exact: true }).click();
  await openStationForm(page);

  await submitStation(page, 'Harbor FM', 'ftp://x');

  await expect(page.getByText('starts with http:// or https://')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Stream URL' })).toHaveValue('ftp://x');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByText('Add a stream URL to start')).toBeVisible();
});

test('rejects a duplicate, edits and deletes by swipe, and shows the offline banner', async ({
  page,
  app,
  device,
}) => {
  const getStationRow = (name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
  await app.openScanned();
  await page.getByRole('button', { name: 'Radio', exact: true }).click();
  await openStationForm(page);
  await submitStation(page, 'Harbor FM', 'http://localhost:8000/live');
  await expect(getStationRow('Harbor FM')).toContainText('localhost:8000');

  await openStationForm(page);
  await submitStation(page, 'Copy', ' HTTP://LocalHost:8000/live ');
  await expect(page.getByText('Station already saved')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).click();

  await swipeElement(getStationRow('Harbor FM'), { deltaX: 160 });
  await submitStation(page, 'Coast FM', 'http://localhost:8000/live');
  await swipeElement(getStationRow('Coast FM'), { deltaX: -160 });
  await expect(page.getByText('Add a stream URL to start')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getStationRow('Coast FM')).toBeVisible();

  await device.setSwitch('Airplane mode', true);
  await expect(page.getByText('No connection — streams unavailable')).toBeVisible();
});
