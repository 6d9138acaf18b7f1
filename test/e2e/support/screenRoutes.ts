import { expect, type Page } from '@playwright/test';

import { clickControl, listControls, SCRIM } from './controlProbe';

/** From `tab`, a press on each of `buttons` opens the screen whose heading or region is `title`. */
interface ScreenRoute {
  tab?: string;
  buttons?: RegExp[];
  title: RegExp;
}

export const SCREEN_ROUTES: Record<string, ScreenRoute> = {
  Radio: { buttons: [/^Radio$/], title: /^Radio$/ },
  Directories: { tab: 'Folders', title: /^Folders$/ },
  Directory: { tab: 'Folders', buttons: [/^Directory \d/], title: /^Directory \d/ },
  Settings: { buttons: [/^Settings$/], title: /^Settings$/ },
  Tracks: { tab: 'Tracks', title: /^Tracks$/ },
  NowPlaying: { buttons: [/^Now Playing:/], title: /^Now Playing$/ },
  Albums: { tab: 'Albums', title: /^Albums$/ },
  Album: { tab: 'Albums', buttons: [/^Album \d/], title: /^Album \d/ },
  About: { buttons: [/^Settings$/, /^About/], title: /^About$/ },
  Playlists: { tab: 'Playlists', title: /^Playlists$/ },
  Playlist: { tab: 'Playlists', buttons: [/^Import playlist$/], title: /^(Imported )?Drive/ },
  Equalizer: { buttons: [/^Settings$/, /^Equalizer/], title: /^Equalizer$/ },
  Artists: { tab: 'Artists', title: /^Artists$/ },
  Artist: { tab: 'Artists', buttons: [/^Artist \d/], title: /^Artist \d/ },
  Licenses: { buttons: [/^Settings$/, /^About/, /^Open-source/], title: /^Open-source/ },
  Queue: { buttons: [/^Now Playing:/, /^Queue$/], title: /^Queue$/ },
  Collection: { tab: 'Playlists', buttons: [/^Last Added/], title: /^Last Added$/ },
  ExcludedDirectories: { buttons: [/^Settings$/, /^Excluded/], title: /^Excluded folders$/ },
  Search: { buttons: [/^Search$/], title: /^Find tracks and artists$/ },
  ErrorLog: { buttons: [/^Settings$/, /^About/, /^Error log/], title: /^Error log$/ },
};

/** In order of priority, the controls that lead back to the first screen of a tab with music. */
const RECOVERY_PATTERNS = [
  /^(Return to Trackfold|Allow|Allow access to music|Open settings)$/,
  /^(Include .*|Show)$/,
  /^Rescan$/,
  /^(Discard|Cancel|Close|Clear selection|Close Now Playing|Back)$/,
];
/** Short, because the late result of a random action can obstruct a step, which is then retried. */
export const STEP_OPTIONS = { timeout: 3000 };

async function returnToTab(page: Page) {
  await expect(async () => {
    const controls = await listControls(page);
    const [recoveryControl] = RECOVERY_PATTERNS.flatMap((pattern) =>
      controls.filter(({ name }) => pattern.test(name)),
    );
    const hasTabs = controls.some(({ role }) => role === 'tab');
    if (recoveryControl) await clickControl(page, recoveryControl);
    else if (!hasTabs) await clickControl(page, SCRIM);
    // Each repeated click would queue one more transaction ahead of the next row's.
    if (recoveryControl?.name.startsWith('Include'))
      await page.evaluate(() => window.waitUntilDatabaseIdle());
    expect({ recoveryControl, hasTabs }).toEqual({ hasTabs: true });
  }).toPass({ ...STEP_OPTIONS, intervals: [0] });
}

/** Opens a screen from any state of the interface. */
export async function followRoute(
  page: Page,
  { tab = 'Tracks', buttons = [], title }: ScreenRoute,
) {
  const landmark = page
    .getByRole('heading', { name: title })
    .or(page.getByRole('region', { name: title }));

  await returnToTab(page);
  await page.getByRole('tab', { name: tab }).click(STEP_OPTIONS);
  await returnToTab(page);
  for (const name of buttons) {
    // Unlike a click, a key reaches a button beneath the snackbar.
    await page.getByRole('button', { name }).first().press('Enter', STEP_OPTIONS);
  }
  await expect(landmark.first()).toBeVisible(STEP_OPTIONS);
}
