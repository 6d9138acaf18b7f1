import type { Locator } from '@playwright/test';

import { getButton } from './support/browsing';
import { expect, test } from './support/fixtures';
import { writeRockTracks } from './support/playlistControls';

/** Clicks `opener`, and returns each distinct position of the bottom edge of the opened panel. */
async function recordEntry(opener: Locator, panelSelector: string) {
  const page = opener.page();
  const positions = await page.evaluateHandle((selector) => {
    const bottoms: number[] = [];
    const recordFrame = () => {
      const bottom = document.querySelector(selector)?.getBoundingClientRect().bottom;
      if (bottom !== undefined && bottom !== bottoms.at(-1)) bottoms.push(bottom);
      requestAnimationFrame(recordFrame);
    };
    recordFrame();
    return bottoms;
  }, panelSelector);
  await opener.click();
  await page.waitForFunction((bottoms) => bottoms.at(-1) === innerHeight, positions);
  return positions.jsonValue();
}

for (const [reducedMotion, maxPositionCount] of [
  ['no-preference', Infinity],
  ['reduce', 2],
] as const) {
  test(`Now Playing and a sheet only rise, with reducedMotion=${reducedMotion}`, async ({
    page,
    music,
    app,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await writeRockTracks(music, ['Atlas']);
    await app.openScanned();
    await getButton(page, 'Play').click();

    for (const [opener, panelSelector] of [
      [page.getByRole('button', { name: 'Now Playing:' }), '[aria-label="Now Playing"]'],
      [getButton(page, 'More options'), '#root [role=dialog] [style*=translateY]'],
    ] as const) {
      const positions = await recordEntry(opener, panelSelector);
      expect(positions).toEqual(positions.toSorted((first, second) => second - first));
      expect(positions.length).toBeLessThanOrEqual(maxPositionCount);
    }
  });
}
