import { expect, type Locator, type Page } from '@playwright/test';

import { ROUTES } from '@/dev/server/protocol';

const ROW_MENU_PREFIX = 'More options for ';

export const getButton = (scope: Page | Locator, name: string) =>
  scope.getByRole('button', { name, exact: true });

/** A row's or a tile's label is its title, then its other text after a comma. */
export function getRow(page: Page, title: string, role: 'button' | 'checkbox' = 'button') {
  const titlePattern = title.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return page.getByRole(role, { name: new RegExp(`^${titlePattern}, `) });
}

/** Lists the mounted rows of the current screen, in order. */
export async function listRowTitles(page: Page) {
  const labels = await page
    .getByRole('button', { name: ROW_MENU_PREFIX })
    .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
  return labels.map((label) => label.slice(ROW_MENU_PREFIX.length));
}

export function expectRowTitles(page: Page, expectedTitles: string[]) {
  return expect.poll(() => listRowTitles(page)).toEqual(expectedTitles);
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Holds the pointer down until `result` appears, however late the page runs its timers. */
export async function longPress(target: Locator, result: Locator) {
  await target.hover();
  await target.page().mouse.down();
  await result.waitFor();
  await target.page().mouse.up();
}

export function chooseAction(page: Page, label: string) {
  return getButton(page.getByRole('dialog'), label).click();
}

export async function chooseRowAction(page: Page, title: string, label: string) {
  await getButton(page, ROW_MENU_PREFIX + title).click();
  await chooseAction(page, label);
}

export async function chooseScreenAction(page: Page, label: string) {
  await getButton(page, 'More options').click();
  await chooseAction(page, label);
}

/** `name` is a sort field or a direction. */
export async function chooseSortOption(page: Page, name: string) {
  await page.getByRole('button', { name: 'Sort by' }).click();
  await page.getByRole('radio', { name, exact: true }).click();
}

export const getFastScrollThumb = (page: Page) => page.getByRole('slider', { name: 'Fast scroll' });

/** Presses the thumb and moves it to `targetY` in the viewport, without releasing it. */
export async function dragFastScrollThumb(page: Page, targetY: number) {
  const thumb = getFastScrollThumb(page);
  await thumb.hover();
  const { x, width } = await thumb.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, targetY, { steps: 10 });
}

/** Stalls every request that matches `urlPattern` until the returned function is called. */
async function suspendRequests(page: Page, urlPattern: string) {
  let resumeRequests;
  const resumption = new Promise((resolve) => (resumeRequests = resolve));
  await page.route(urlPattern, (route) => resumption.then(() => route.fallback()));
  return resumeRequests;
}

export const suspendTagReads = (page: Page) => suspendRequests(page, `**${ROUTES.fileEdges}*`);

export const suspendFileCopies = (page: Page) => suspendRequests(page, `**${ROUTES.file}*`);

/** Returns `['001', '002', ...]`. */
export function listPaddedNumbers(count: number) {
  return Array.from({ length: count }, (_, index) => String(index + 1).padStart(3, '0'));
}
