import { createIcecastServer, ICECAST_TONE_HZ } from './icecastServer';
import { test as baseTest, expect } from '../e2e/support/fixtures';
import { openRadio, playNewStation } from '../e2e/support/playbackControls';

const LOCAL_PATH = 'Music/Rock/01 First.mp3';
const RETRY_INTERVAL_MS = 10_000;
const TRANSITION_TIMEOUT_MS = 45_000;

const test = baseTest.extend({
  async icecast({ temporaryDirectory }, provide) {
    const icecast = await createIcecastServer(temporaryDirectory);
    await provide(icecast);
    await icecast.stopServer();
  },
});

test('local music takes over while Icecast is down, and the stream returns', async ({
  page,
  music,
  app,
  audio,
  icecast,
}) => {
  test.slow();
  const expectSource = async (source, frequencyHz) => {
    await expect
      .poll(() => audio.listAudibleSources(), { timeout: TRANSITION_TIMEOUT_MS })
      .toMatchObject([{ source }]);
    await expect.poll(() => audio.measureLevelDb(frequencyHz)).toBeGreaterThan(-32);
  };
  await icecast.startServer();
  await icecast.startSource();
  await music.writeTracks({ [LOCAL_PATH]: { frequencyHz: 500 } });
  await app.openScanned();
  await openRadio(page);

  // Icecast generates a playlist for each mount.
  await playNewStation(page, 'Harbor FM', `${icecast.url}.m3u`);
  await expectSource(icecast.url, ICECAST_TONE_HZ);

  await icecast.stopServer();
  await expectSource(LOCAL_PATH, 500);

  await test.step('a retry that gets 404 leaves the local music playing', async () => {
    await icecast.startServer();
    const getPositionMs = async () => (await audio.getSourceState(LOCAL_PATH)).positionMs;
    await expect.poll(getPositionMs).toBeGreaterThan((await getPositionMs()) + RETRY_INTERVAL_MS);
  });

  await icecast.startSource();
  await expectSource(icecast.url, ICECAST_TONE_HZ);
});
