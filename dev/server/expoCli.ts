import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const DEV_PROJECT_DIRECTORY = resolve(__dirname, '..');
const POLL_INTERVAL_MS = 200;
const SCRIPT_SOURCE_PATTERN = /<script src="([^"]+)"/;

/** The child ends with this process. Its progress output is dropped, and its errors are shown. */
function spawnExpo(commandArguments: string[]): ChildProcess {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: DEV_PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Turns off the download of React Native DevTools and the Bonjour announcement.
      EXPO_UNSTABLE_HEADLESS: '1',
      // Headless mode would skip the check for the web packages, and print a warning that it did.
      EXPO_NO_WEB_SETUP: '0',
    },
  });
  process.once('exit', () => child.kill());
  return child;
}

export function startMetro(port: number): ChildProcess {
  return spawnExpo(['start', '--web', '--localhost', '--port', String(port)]);
}

/** Resolves when Metro has built the web bundle, or has printed why it cannot. */
export async function waitForBundle(metroUrl: string): Promise<void> {
  const [pageResult] = await Promise.allSettled([fetch(metroUrl)]);
  const html = pageResult.status === 'fulfilled' ? await pageResult.value.text() : '';
  const bundlePath = SCRIPT_SOURCE_PATTERN.exec(html)?.[1];
  if (bundlePath === undefined) return sleep(POLL_INTERVAL_MS).then(() => waitForBundle(metroUrl));
  await (await fetch(new URL(bundlePath, metroUrl))).arrayBuffer();
}

/** Writes the production build of the dev entry point. */
export async function exportWebApp(outputDirectory: string): Promise<void> {
  const child = spawnExpo(['export', '--platform', 'web', '--output-dir', outputDirectory]);
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`expo export failed: exitCode=${String(exitCode)}`);
}
