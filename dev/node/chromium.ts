import type { LaunchOptions, ViewportSize } from '@playwright/test';
import which from 'which';

import { CommandError } from '../cli/runCommand';

export const PHONE_VIEWPORT: ViewportSize = { width: 390, height: 844 };

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Playwright adds the flags that turn off background networking, updates and sync. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new CommandError('Chromium is not on PATH; set CHROMIUM_PATH');

  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}
