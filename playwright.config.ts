import { resolve } from 'node:path';

import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions, PHONE_VIEWPORT } from './dev/node/chromium';

// Workers load this file again, and inherit these values. The run id keeps concurrent runs apart.
const runId = (process.env.TRACKFOLD_RUN_ID ??= String(process.pid));
const exportDirectory = resolve(__dirname, 'dev/.cache', `export-${runId}`);
// TRACKFOLD_APP: the directory of an existing web export, or the URL of a running `npm run dev`.
const appSource = (process.env.TRACKFOLD_APP ??= exportDirectory);
const dependencies = appSource === exportDirectory ? ['create-export'] : [];

export default defineConfig({
  outputDir: `test-results/${runId}`,
  preserveOutput: 'failures-only',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // The audio plays in real time, so a stalled shared machine can fail a test. It is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'create-export',
      testDir: 'test/e2e/support',
      testMatch: 'export.setup.ts',
      teardown: 'delete-export',
      timeout: 600_000,
    },
    { name: 'delete-export', testDir: 'test/e2e/support', testMatch: 'export.teardown.ts' },
    ...['e2e', 'interop', 'screenshots'].map((name) => ({
      name,
      testDir: `test/${name}`,
      testMatch: '*.spec.ts',
      dependencies,
    })),
    { name: 'dev-server', testDir: 'test/devServer', testMatch: '*.spec.ts', timeout: 600_000 },
  ],
});
