import type { Page } from '@playwright/test';

import type { Random } from '@/dev/node/random';

import { clickControl, listControls, SCRIM, type Control } from './controlProbe';

interface ActionContext {
  page: Page;
  random: Random;
  /** Loopback URLs to type into a station's form. */
  stationUrls: string[];
}

const TEXTS = ['', ' ', 't', 'Track 1', 'artist', `%_"'\\`, 'ftp://x', '🎧'.repeat(61)];
const LONG_PRESS_MS = 600;
const TRANSITION_TIMEOUT_MS = 500;
const PANEL_NAME = 'Device panel';

async function operateControl({ page, random, stationUrls }: ActionContext, control: Control) {
  const { role, name, centerX, centerY, width } = control;
  switch (role) {
    case 'text':
    case 'url':
    case 'searchbox':
      await clickControl(page, control);
      await page.keyboard.press('ControlOrMeta+A');
      await page.keyboard.insertText(random.pickElement(role === 'url' ? stationUrls : TEXTS));
      return page.keyboard.press('Enter');
    case 'slider':
    case 'range':
      return page.mouse.click(centerX + (random.pickInteger(-49, 49) / 100) * width, centerY);
    case 'select-one':
      return page
        .getByRole('combobox', { name })
        .first()
        .selectOption({ index: random.pickInteger(0, 3) });
    default:
      return clickControl(page, control);
  }
}

function doubleClickControl({ page }: ActionContext, control: Control) {
  return clickControl(page, control, { clickCount: 2 });
}

function longPressControl({ page }: ActionContext, control: Control) {
  return clickControl(page, control, { delay: LONG_PRESS_MS });
}

async function dragControl({ page, random }: ActionContext, { centerX, centerY }: Control) {
  const distance = random.pickElement([-200, -90, 90, 200]);
  const deltaX = random.pickElement([0, distance]);
  await page.mouse.move(centerX, centerY);
  await page.mouse.down();
  await page.mouse.move(centerX + deltaX, centerY + distance - deltaX, { steps: 4 });
  await page.mouse.up();
}

async function scrollAtControl({ page, random }: ActionContext, { centerX, centerY }: Control) {
  await page.mouse.move(centerX, centerY);
  await page.mouse.wheel(0, random.pickInteger(-400, 800));
}

function pressEscape({ page }: ActionContext) {
  return page.keyboard.press('Escape');
}

/** A permission prompt may cover the button. The rest of the action then targets the prompt. */
async function openDevicePanel(page: Page) {
  const button = (await listControls(page)).find(({ name }) => name === PANEL_NAME);
  if (button) await clickControl(page, button);
}

/** Makes the next actions coincide with the end of a track, or with a crossfade. */
export async function seekNearEnd(context: ActionContext) {
  const { page } = context;
  await openDevicePanel(page);
  const slider = (await listControls(page)).find(({ role }) => role === 'range');
  if (slider) await page.mouse.click(slider.centerX + 0.42 * slider.width, slider.centerY);
  await pressEscape(context);
}

async function operateDevicePanel(context: ActionContext) {
  const { page, random } = context;
  await openDevicePanel(page);
  await page.evaluate(
    (top) => document.querySelector('dialog')?.scrollTo({ top }),
    random.pickElement([0, 0, 1000]),
  );
  await operateControl(context, random.pickElement(await waitForControls(page)));
  await pressEscape(context);
}

const WEIGHTED_ACTIONS = [
  { action: operateControl, weight: 74 },
  { action: operateDevicePanel, weight: 9 },
  { action: doubleClickControl, weight: 5 },
  { action: dragControl, weight: 5 },
  { action: scrollAtControl, weight: 4 },
  { action: pressEscape, weight: 2 },
  { action: longPressControl, weight: 1 },
].flatMap(({ action, weight }) => Array(weight).fill(action));

/** No control is reachable at the start of a transition, and some sheets have only their scrim. */
async function waitForControls(page: Page) {
  const endTimeMs = Date.now() + TRANSITION_TIMEOUT_MS;
  while (Date.now() < endTimeMs) {
    const controls = (await listControls(page)).filter(({ name }) => name !== PANEL_NAME);
    if (controls.some(({ name }) => name !== SCRIM.name)) return controls;
  }
  return [SCRIM];
}

/** Does not wait for the action's result, so the next one may interrupt it. Returns its target. */
export async function runRandomAction(context: ActionContext): Promise<Control> {
  const { page, random } = context;
  const control = random.pickElement(await waitForControls(page));
  await random.pickElement(WEIGHTED_ACTIONS)(context, control);
  return control;
}
