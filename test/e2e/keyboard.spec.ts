import type { Locator, Page } from '@playwright/test';

import { getButton, getFastScrollThumb, getRow, listPaddedNumbers } from './support/browsing';
import { expect, test } from './support/fixtures';
import { getDragHandle, getRockPath, writeRockTracks } from './support/playlistControls';

/** Presses Tab until `control` has the focus, then presses `key`. */
async function pressControl(control: Locator, key = 'Enter') {
  const { keyboard } = control.page();
  await control.waitFor();
  while (!(await control.evaluate((element) => element === document.activeElement))) {
    await keyboard.press('Tab');
    // Fails when the focus leaves the app, or enters a screen that is hidden.
    await expect(control.page().locator('#root :focus:not([aria-hidden=true] *)')).toBeVisible();
  }
  await keyboard.press(key);
}

async function expectFocusAfterKey(page: Page, key: string, expectedControl: Locator) {
  await page.keyboard.press(key);
  await expect(expectedControl).toBeFocused();
  await expect(expectedControl).toBeInViewport();
}

test('a keyboard alone plays, seeks and edits the queue, and never loses the focus', async ({
  page,
  music,
  app,
  audio,
}) => {
  const miniPlayer = page.getByRole('button', { name: 'Now Playing:' });
  await writeRockTracks(
    music,
    listPaddedNumbers(40).map((number) => `Song ${number}`),
  );
  await app.openScanned();

  await test.step('browses a long list', async () => {
    await pressControl(getRow(page, 'Rock'));
    await pressControl(getButton(page, 'Back'));
    await expect(getRow(page, 'Rock')).toBeFocused();
    await page.keyboard.press('Enter');
    await pressControl(getFastScrollThumb(page), 'PageDown');
    await page.keyboard.press('PageDown');
    await expect(getRow(page, 'Song 018')).toBeInViewport();
    await page.keyboard.press('Tab');
    await expect(getRow(page, 'Song 001')).not.toBeInViewport();
    await pressControl(getRow(page, 'Song 018'));
    await audio.expectAudible(getRockPath('Song 018'));
  });

  await test.step('pauses and seeks', async () => {
    await expectFocusAfterKey(page, 'F6', miniPlayer);
    await pressControl(getButton(page, 'Pause'), 'Space');
    await audio.expectSilence();
    await expectFocusAfterKey(page, 'Shift+Tab', miniPlayer);
    await page.keyboard.press('Enter');
    const seekBar = page.getByRole('slider', { name: 'Position' });
    await pressControl(seekBar, 'Home');
    await page.keyboard.press('ArrowRight');
    await expect(seekBar).toHaveAttribute('aria-valuetext', /^0:05 of/);
  });

  await test.step('removes a track, undoes that after the timeout, and reorders', async () => {
    const adjacentMenuButton = getButton(page, 'More options for Song 019');
    await pressControl(getButton(page, 'Queue'));
    await pressControl(getButton(page, 'More options for Song 018'));
    await pressControl(getButton(page, 'Remove from queue'));
    await expect(adjacentMenuButton).toBeFocused();
    await getButton(page.getByRole('status'), 'Dismiss').waitFor();
    await expectFocusAfterKey(page, 'F6', getButton(page, 'Undo'));
    await expectFocusAfterKey(page, 'Enter', adjacentMenuButton);

    const handle = getDragHandle(page, 'Song 019');
    await pressControl(handle, 'End');
    await expect(handle).toHaveAttribute('aria-valuetext', '40 of 40');
    await expect(handle).toBeFocused();
    await expectFocusAfterKey(page, 'ArrowUp', handle);
    await expect(handle).toHaveAttribute('aria-valuetext', '39 of 40');
  });

  await test.step('returns to the controls that opened each screen', async () => {
    await getButton(page, 'Back').press('Enter');
    await expect(getButton(page, 'Queue')).toBeFocused();
    await expectFocusAfterKey(page, 'Escape', miniPlayer);
  });
});
