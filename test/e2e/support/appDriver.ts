import { expect, type Page } from '@playwright/test';

import { getPermissionStorageKey } from '@/dev/browser/permissions';
import { ROUTES } from '@/dev/server/protocol';

const SCAN_PROGRESS_PATTERN = /^(Looking for music|Reading tags)/;
const LIBRARY_BUTTON_PATTERN = /^(Shuffle|Rescan)$/;

/** Starts and restarts the app. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    readonly url: string,
  ) {}

  /** The first launch after installation, which shows Onboarding. */
  async openFresh() {
    await this.page.goto(`${this.url}/#frameless`);
    await this.waitForLaunch();
  }

  /** A first launch with the media permission granted. Resolves when every tag has been read. */
  async openScanned() {
    await this.page.addInitScript((storageKey) => {
      if (location.protocol === 'http:') localStorage[storageKey] ??= 'granted';
    }, getPermissionStorageKey('media'));
    await this.runScan(async () => {
      await this.openFresh();
      // Until its first query has answered, Folders shows neither rows nor the scan's progress.
      await this.page.getByRole('button', { name: LIBRARY_BUTTON_PATTERN }).waitFor();
    });
  }

  /** Lets the writes in progress finish, then force-quits and reopens the app. */
  async restart() {
    await this.waitUntilDatabaseIdle();
    await this.restartImmediately();
  }

  /** Interrupts whatever the app is doing. The database and the permissions remain. */
  async restartImmediately() {
    await this.page.reload();
    await this.waitForLaunch();
  }

  /** Runs `startScan`, such as a tap on Rescan, and waits for the end of the scan that it starts. */
  async runScan(startScan: () => Promise<unknown>) {
    const listing = this.page.waitForResponse(`**${ROUTES.audioFiles}`, { timeout: 0 });
    await Promise.all([listing, startScan()]);
    await this.waitUntilDatabaseIdle();
    await expect(this.page.getByText(SCAN_PROGRESS_PATTERN)).toHaveCount(0);
    // The lists read the last batch of tags after the progress has gone.
    await this.waitUntilDatabaseIdle();
  }

  waitUntilDatabaseIdle() {
    return this.page.evaluate(() => window.waitUntilDatabaseIdle());
  }

  private waitForLaunch() {
    return this.page.locator('#root').getByRole('button').first().waitFor();
  }
}
