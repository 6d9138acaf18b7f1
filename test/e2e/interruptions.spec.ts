import { expect, test } from './support/fixtures';
import {
  getMiniPlayer,
  playDirectoryTrack,
  pressMiniPlayerButton,
} from './support/playbackControls';

const FIRST_PATH = 'Music/Rock/01 First.mp3';
const SECOND_PATH = 'Music/Rock/02 Second.mp3';
const FREQUENCY_HZ = 1000;
/** Not measured per run, because an audio dropout under load would lower the reference. */
const FULL_LEVEL_DB = -23.7;

test.beforeEach(async ({ page, music, app, audio }) => {
  await music.writeTracks({
    [FIRST_PATH]: { frequencyHz: FREQUENCY_HZ },
    [SECOND_PATH]: { tags: { title: 'Night Train', artist: 'Blue Harbor' }, hasArtwork: true },
  });
  await app.openScanned();
  await playDirectoryTrack(page, 'Rock', 'First');
  await expect
    .poll(async () => (await audio.getSourceState(FIRST_PATH))?.positionMs ?? 0)
    .toBeGreaterThan(200);
});

test('acceptance check 10: navigation fade', async ({ device, audio }) => {
  const measureGain = async () =>
    10 ** (((await audio.measureLevelDb(FREQUENCY_HZ)) - FULL_LEVEL_DB) / 20);
  await expect.poll(measureGain).toBeCloseTo(1, 1);

  await device.setSwitch('Navigation prompt', true);
  await audio.expectVolume(0.2);
  await expect.poll(measureGain).toBeCloseTo(0.2, 1);

  await device.setSwitch('Navigation prompt', false);
  await audio.expectVolume(1);
  await expect.poll(measureGain).toBeCloseTo(1, 1);
});

test('a call pauses until it ends; a stop during it, unplugging and another app pause until Play', async ({
  page,
  device,
  audio,
}) => {
  await device.setSwitch('Phone call', true);
  await audio.expectSilence();
  const { positionMs } = await audio.getSourceState(FIRST_PATH);
  await device.setSwitch('Phone call', false);
  await audio.expectAudible(FIRST_PATH);
  expect((await audio.getSourceState(FIRST_PATH)).positionMs).toBeGreaterThanOrEqual(positionMs);

  await device.setSwitch('Phone call', true);
  await device.pressLockScreenButton('Stop');
  await device.setSwitch('Phone call', false);
  await expect(
    getMiniPlayer(page).getByRole('button', { name: 'Play', exact: true }),
  ).toBeVisible();
  await audio.expectSilence();

  await pressMiniPlayerButton(page, 'Play');
  await audio.expectAudible(FIRST_PATH);
  await device.unplugHeadphones();
  await audio.expectSilence();

  await pressMiniPlayerButton(page, 'Play');
  await audio.expectAudible(FIRST_PATH);
  await device.startOtherPlayer();
  await audio.expectSilence();
});

test('the headset and the lock screen control playback in the background', async ({
  device,
  audio,
}) => {
  await device.setSwitch('App in background', true);
  await device.pressHeadsetButton('Next');
  await audio.expectAudible(SECOND_PATH);
  await device.runOnLockScreen(async (card) => {
    await expect(card).toContainText(/Night Train.*Blue Harbor/);
    await expect(card.getByRole('img', { name: 'Cover' })).toBeVisible();
  });

  await device.pressLockScreenButton('Pause');
  await device.seekOnLockScreen(60);
  await expect
    .poll(() => audio.getSourceState(SECOND_PATH))
    .toMatchObject({ isPlaying: false, positionMs: 60_000 });
  await device.pressLockScreenButton('Previous');
  await expect.poll(() => audio.getSourceState(SECOND_PATH)).toMatchObject({ positionMs: 0 });

  await device.pressHeadsetButton('Previous');
  await device.pressHeadsetButton('Play/pause');
  await audio.expectAudible(FIRST_PATH);
});
