import type { Page } from '@playwright/test';

export const getMiniPlayer = (page: Page) => page.getByRole('group', { name: 'Player' });

export function pressMiniPlayerButton(
  page: Page,
  name: 'Play' | 'Pause' | 'Next track' | 'Stop radio',
) {
  return getMiniPlayer(page).getByRole('button', { name, exact: true }).click();
}

/** From the top level of Folders. */
export async function playDirectoryTrack(page: Page, directoryName: string, title: string) {
  await page.getByRole('button', { name: new RegExp(`^${directoryName}`) }).click();
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

/** Opens Settings from a tab, runs `editSettings` and returns to the tab. */
export async function runInSettings(page: Page, editSettings: () => Promise<unknown>) {
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await editSettings();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

export function toggleSetting(page: Page, name: string) {
  return runInSettings(page, () => page.getByRole('switch', { name }).click());
}

/** The initial burst of a test stream fills the smallest buffer, so the stream starts at once. */
export function minimizeRadioBuffer(page: Page) {
  const slider = page.getByRole('slider', { name: 'Buffer length' });
  return runInSettings(page, () => slider.press('Home'));
}

export function openRadio(page: Page) {
  return page.getByRole('button', { name: 'Radio', exact: true }).click();
}

/** From the Radio screen. */
export async function playNewStation(page: Page, name: string, url: string) {
  await page.getByRole('button', { name: 'Add station' }).first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Stream URL' }).fill(url);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}
