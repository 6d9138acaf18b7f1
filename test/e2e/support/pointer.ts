import type { Locator } from '@playwright/test';

/** Drags from the center of `locator`, once it has stopped moving, by the given pixels. */
export async function swipeElement(locator: Locator, { deltaX = 0, deltaY = 0 }) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const { mouse } = locator.page();

  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 20 });
  await mouse.up();
}
