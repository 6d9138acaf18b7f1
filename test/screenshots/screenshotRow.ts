import { mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../docs/screenshots');
const MAX_IMAGE_BYTES = 400_000;
/** Longer than any transition, and than the time between two artworks of one screen. */
const IDLE_INTERVAL_MS = 600;

/** Waits until no more artwork appears. */
export async function captureScreen(page: Page) {
  await expect(async () => {
    const imageCount = await page.locator('img').count();
    await page.waitForTimeout(IDLE_INTERVAL_MS);
    expect(await page.locator('img').count()).toBe(imageCount);
  }).toPass();
  return page.screenshot({ style: '.panel-button { visibility: hidden }' });
}

/** Runs in the page. Returns a WebP image with a transparent background, in base64. */
async function drawRow(imageUrls: string[]) {
  const images = imageUrls.map((src) => Object.assign(new Image(), { src }));
  await Promise.all(images.map((image) => image.decode()));
  const [{ width, height }] = images;
  const gap = Math.round(width / 16);
  const canvas = document.createElement('canvas');
  canvas.width = images.length * (width + gap) - gap;
  canvas.height = height;
  const context = canvas.getContext('2d');
  // Separates a light screen from a light page, and a dark one from a dark page.
  context.strokeStyle = '#80808066';
  context.lineWidth = 4;

  for (const [index, image] of images.entries()) {
    context.save();
    context.translate(index * (width + gap), 0);
    context.beginPath();
    context.roundRect(0, 0, width, height, width / 12);
    context.clip();
    context.drawImage(image, 0, 0);
    context.stroke();
    context.restore();
  }
  return canvas.toDataURL('image/webp', 0.95).split(',')[1];
}

/** Writes the screens side by side, with rounded corners, to docs/screenshots/. */
export async function writeScreenshotRow(page: Page, fileName: string, screens: Buffer[]) {
  const imageUrls = screens.map((screen) => `data:image/png;base64,${screen.toString('base64')}`);
  const image = Buffer.from(await page.evaluate(drawRow, imageUrls), 'base64');
  expect(image.length).toBeLessThan(MAX_IMAGE_BYTES);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(join(OUTPUT_DIRECTORY, fileName), image);
}
