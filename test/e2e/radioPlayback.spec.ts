import { startFakeStream, STREAM_TONE } from '@/test/support/fakeStream';

import { test as baseTest, expect } from './support/fixtures';
import {
  getMiniPlayer,
  minimizeRadioBuffer,
  openRadio,
  playNewStation,
  pressMiniPlayerButton,
} from './support/playbackControls';

const LOCAL_PATH = 'Music/Rock/01 First.mp3';
const RETRY_INTERVAL_MS = 10_000;

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  async stream({}, provide) {
    const stream = await startFakeStream();
    await provide(stream);
    await stream.close();
  },
});

test('acceptance check 8: radio fallback', async ({ page, music, app, device, audio, stream }) => {
  await music.writeTracks({ [LOCAL_PATH]: {} });
  await app.openScanned();
  await minimizeRadioBuffer(page);
  await openRadio(page);
  await playNewStation(page, 'Harbor FM', stream.url);
  await audio.expectAudible(stream.url);

  const samples = await audio.recordSamples(async () => {
    await device.setSwitch('Airplane mode', true);
    await audio.expectAudible(LOCAL_PATH);
    await expect(page.getByText('Playing your music until Harbor FM is back').last()).toBeVisible();
    await expect
      .poll(async () => (await audio.getSourceState(LOCAL_PATH)).positionMs, { intervals: [100] })
      .toBeGreaterThan(10_000);

    await device.setSwitch('Airplane mode', false);
    await audio.expectAudible(stream.url);
  });

  await expect.poll(() => audio.measureLevelDb(STREAM_TONE.frequencyHz)).toBeGreaterThan(-26);
  expect(Math.max(...samples.map(({ audibleSources }) => audibleSources.length))).toBe(1);
});

test('reports a refused stream, and with no local tracks waits for a dropped one', async ({
  page,
  app,
  audio,
  stream,
}) => {
  const playlistUrl = stream.addDocument(
    '/listen.pls',
    'audio/x-scpls',
    `[playlist]\nFile1=${stream.url}`,
  );
  await page.clock.install();
  await app.openScanned();
  await minimizeRadioBuffer(page);
  await openRadio(page);

  stream.setRefusal(404);
  await playNewStation(page, 'Harbor FM', playlistUrl);
  await expect(getMiniPlayer(page)).toContainText('Stream unavailable');

  stream.setRefusal(null);
  await pressMiniPlayerButton(page, 'Play');
  await audio.expectAudible(stream.url);

  stream.dropConnections();
  await expect(getMiniPlayer(page)).toContainText('Waiting for connection');
  await page.clock.fastForward(RETRY_INTERVAL_MS);
  await audio.expectAudible(stream.url);

  await pressMiniPlayerButton(page, 'Stop radio');
  await expect.poll(stream.getConnectionCount).toBe(0);
});
