import { test as baseTest, expect } from '@playwright/test';

import { findFreePort, startLoopbackServer } from '@/dev/server/loopbackServer';

import { DevCommand } from './devCommand';
import { AudioOutput } from '../e2e/support/audioOutput';
import { installAudioProbe } from '../e2e/support/audioProbe';
import { ErrorMonitor } from '../e2e/support/errorMonitor';

const BUNDLE_TIMEOUT_MS = 480_000;

const test = baseTest.extend<{ startDev: (...commandArguments: string[]) => DevCommand }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  async startDev({}, provide) {
    let command: DevCommand | undefined;
    await provide((...commandArguments) => (command = new DevCommand(commandArguments)));
    command?.signalProcessGroup('SIGKILL');
  },
});

test.describe.configure({ mode: 'default' });
test.use({ viewport: { width: 1440, height: 900 } });

async function waitForUrl(command: DevCommand, port: number) {
  const url = `http://localhost:${port}`;
  await expect.poll(() => command.output, { timeout: BUNDLE_TIMEOUT_MS }).toMatch(/running|Error/);
  expect(command.output).toContain(`Trackfold is running at ${url}\n`);
  return url;
}

test('plays the demo library in a phone frame, and Ctrl-C ends every process', async ({
  context,
  page,
  startDev,
}) => {
  const errorMonitor = new ErrorMonitor();
  errorMonitor.watchContext(context);
  await context.addInitScript(installAudioProbe);
  const port = await findFreePort();
  const command = startDev('--port', String(port));

  await page.goto(await waitForUrl(command, port));
  const phone = page.getByTitle('Trackfold').contentFrame();
  await phone
    .getByRole('button', { name: 'Allow access to music' })
    .click({ timeout: BUNDLE_TIMEOUT_MS });
  await phone.getByRole('button', { name: 'Allow', exact: true }).click();
  await phone.getByRole('button', { name: 'Play', exact: true }).click();

  const [appFrame] = page.mainFrame().childFrames();
  const audio = new AudioOutput(appFrame);
  expect(await appFrame.evaluate(() => [innerWidth, innerHeight])).toEqual([390, 844]);
  await expect.poll(() => audio.measureLevelDb(440)).toBeGreaterThan(-60);
  await page.getByRole('button', { name: 'Unplug headphones' }).click();
  await audio.expectSilence();
  expect(errorMonitor.listUnexpectedErrors()).toEqual([]);

  command.signalProcessGroup('SIGINT');
  await expect.poll(() => command.signalProcessGroup(0)).toBe(false);
});

test('ends every process when npm alone receives SIGTERM', async ({ startDev }) => {
  const port = await findFreePort();
  const command = startDev('--port', String(port), '--music-directory', 'constants');
  await waitForUrl(command, port);

  command.terminate();

  await expect.poll(() => command.signalProcessGroup(0)).toBe(false);
});

test('reports a port in use in one line', async ({ startDev }) => {
  const server = await startLoopbackServer((_request, response) => response.end());
  const command = startDev('--port', String(server.port));

  expect(await command.waitForExitCode()).toBe(1);
  expect(command.output).toBe(`Error: port ${server.port} is in use; choose another with --port\n`);
  await server.close();
});

for (const [option, expectedMessage] of [
  ['--music-directory=absent', '--music-directory "absent" does not exist'],
  ['--music-directory=package.json', '--music-directory "package.json" is not a directory'],
  ['--music-directory=', '--music-directory must not be empty'],
  ['--port=65536', '--port must be an integer from 1 to 65535, not "65536"'],
  ['--unknown', "Unknown option '--unknown'"],
]) {
  test(`reports ${option} in one line`, async ({ startDev }) => {
    const command = startDev(option);

    expect(await command.waitForExitCode()).toBe(1);
    expect(command.output).toBe(`Error: ${expectedMessage}\n`);
  });
}
