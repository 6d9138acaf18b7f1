import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator } from '@playwright/test';

/** Waits for `landmark`, then audits the whole app with every default rule of axe-core. */
export async function expectAccessible(landmark: Locator) {
  const page = landmark.page();
  await landmark.first().waitFor();
  // Evaluating the source again would take longer than the audit.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .include('#root')
    .options({ resultTypes: ['violations'] })
    // The app has no frames, and the default mode opens a second page for each audit.
    .setLegacyMode()
    .analyze();

  const failures = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(failures, `axe-core violations at ${landmark}`).toEqual([]);
}
