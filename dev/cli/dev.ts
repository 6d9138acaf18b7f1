import { once } from 'node:events';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { parseDirectoryArgument, parseIntegerArgument } from './options';
import { CommandError, runCommand } from './runCommand';
import { ensureDemoLibrary } from '../demo/demoLibrary';
import { encodeDemoStreamAudio } from '../server/demoStreamAudio';
import { startMetro, waitForBundle } from '../server/expoCli';
import { createMetroFrontend } from '../server/frontend';
import { findFreePort } from '../server/loopbackServer';
import { startMediaServer } from '../server/mediaServer';

const USAGE = 'Usage: npm run dev -- [--music-directory DIRECTORY] [--port PORT]';
const PORT_RANGE = { min: 1, max: 65535 };
const PARENT_POLL_INTERVAL_MS = 250;
const DOCUMENTS_DIRECTORY = resolve(__dirname, '../../.cache/ios-documents');

function describeListenError(error: NodeJS.ErrnoException, port: number): Error {
  if (error.syscall !== 'listen') return error;
  const failure = error.code === 'EADDRINUSE' ? 'is in use' : `cannot be opened (${error.code})`;
  return new CommandError(`port ${port} ${failure}; choose another with --port`);
}

function subscribeToTermination(listener: () => void): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, listener);
  // npm forwards a signal only to the shell that runs the script, and dash exits without relaying it.
  const parentProcessId = process.ppid;
  setInterval(() => process.ppid !== parentProcessId && listener(), PARENT_POLL_INTERVAL_MS);
}

async function openBrowser(url: string): Promise<void> {
  const { default: open } = await import('open');
  await open(url);
}

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      'music-directory': { type: 'string' },
      port: { type: 'string', default: '8081' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);

  const port = parseIntegerArgument('--port', values.port, PORT_RANGE);
  const musicDirectory =
    values['music-directory'] === undefined
      ? await ensureDemoLibrary()
      : parseDirectoryArgument('--music-directory', values['music-directory']);

  const metroPort = await findFreePort();
  const metroUrl = `http://127.0.0.1:${metroPort}`;
  const server = await startMediaServer({
    port,
    musicDirectory,
    documentsDirectory: DOCUMENTS_DIRECTORY,
    frontend: createMetroFrontend(metroUrl),
    fetchStream: fetch,
    loadDemoStreamAudio: encodeDemoStreamAudio,
  }).catch((error: Error) => Promise.reject(describeListenError(error, port)));

  console.log(`Music directory: ${musicDirectory}\nBundling the app...`);
  const metro = startMetro(metroPort);
  subscribeToTermination(() => metro.kill());

  await Promise.all([
    waitForBundle(metroUrl).then(async () => {
      console.log(`Trackfold is running at ${server.url}`);
      if (process.stdout.isTTY) await openBrowser(server.url);
    }),
    once(metro, 'exit').then(([exitCode]) => {
      if (metro.killed || exitCode === 0) process.exit(0);
      throw new CommandError(`Metro stopped: exitCode=${String(exitCode)}`);
    }),
  ]);
});
