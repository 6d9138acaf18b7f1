/* eslint-disable no-empty-pattern -- Playwright reads dependencies from the parameter pattern. */
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { encodeTone } from '@/dev/audio/mp3Encoder';
import type { LoopbackServer } from '@/dev/server/loopbackServer';
import { startMediaServer } from '@/dev/server/mediaServer';

import { AppDriver } from './appDriver';
import { createFrontend, IS_DEV_SERVER } from './appSource';
import { AudioOutput } from './audioOutput';
import { installAudioProbe } from './audioProbe';
import { installDatabaseProbe } from './databaseProbe';
import { DevicePanel } from './devicePanel';
import { ErrorMonitor } from './errorMonitor';
import { MusicDirectory } from './musicDirectory';

export { expect };

/** In tests, the device panel's demo stream is this tone. */
const DEMO_STREAM_TONE = { frequencyHz: 3000, durationMs: 9000 };

interface Fixtures {
  app: AppDriver;
  audio: AudioOutput;
  device: DevicePanel;
  errorMonitor: ErrorMonitor;
  mediaServer: LoopbackServer;
  music: MusicDirectory;
  temporaryDirectory: string;
}

export const test = baseTest.extend<Fixtures>({
  async temporaryDirectory({}, provide) {
    const temporaryDirectory = await mkdtemp(join(tmpdir(), 'trackfold-test-'));
    await provide(temporaryDirectory);
    await rm(temporaryDirectory, { recursive: true });
  },

  async music({ temporaryDirectory }, provide) {
    const rootDirectory = join(temporaryDirectory, 'storage');
    await mkdir(rootDirectory);
    await provide(new MusicDirectory(rootDirectory));
  },

  errorMonitor: ({}, provide) => provide(new ErrorMonitor()),

  async mediaServer({ music, temporaryDirectory, errorMonitor }, provide) {
    const mediaServer = await startMediaServer({
      musicDirectory: music.rootDirectory,
      documentsDirectory: join(temporaryDirectory, 'documents'),
      frontend: createFrontend(),
      fetchStream: errorMonitor.fetchStream,
      loadDemoStreamAudio: async () => ({
        bytes: await encodeTone(DEMO_STREAM_TONE),
        durationMs: DEMO_STREAM_TONE.durationMs,
      }),
    });
    await provide(mediaServer);
    await mediaServer.close();
  },

  // The context depends on baseURL, so it closes before the server does.
  baseURL: ({ mediaServer }, provide) => provide(mediaServer.url),

  async context({ context, errorMonitor }, provide) {
    errorMonitor.watchContext(context);
    await context.addInitScript(installAudioProbe);
    await context.addInitScript(installDatabaseProbe);
    // Leaves Metro's sockets unconnected, so that saving a file does not reload a running test.
    if (IS_DEV_SERVER) await context.routeWebSocket(/./, () => undefined);
    await provide(context);
    expect(errorMonitor.listUnexpectedErrors()).toEqual([]);
  },

  app: ({ page, mediaServer }, provide) => provide(new AppDriver(page, mediaServer.url)),
  audio: ({ page }, provide) => provide(new AudioOutput(page)),
  device: ({ page }, provide) => provide(new DevicePanel(page)),
});
