import { createOggEncoder } from 'wasm-media-encoders';

import { renderTone, SAMPLE_RATE_HZ } from '@/dev/audio/pcm';

import { expect, test } from './support/fixtures';
import {
  getMiniPlayer,
  playDirectoryTrack,
  pressMiniPlayerButton,
  toggleSetting,
} from './support/playbackControls';

const FIRST_PATH = 'Music/Rock/01 First.mp3';
const SECOND_PATH = 'Music/Rock/02 Second.mp3';
const THIRD_PATH = 'Music/Rock/03 Third.mp3';

function listHeardSources(samples) {
  return [
    ...new Set(samples.flatMap(({ audibleSources }) => audibleSources.map(({ source }) => source))),
  ];
}

async function encodeVorbisTone(tone) {
  const encoder = await createOggEncoder();
  encoder.configure({ channels: 1, sampleRate: SAMPLE_RATE_HZ });
  // Each call overwrites the buffer that the previous one returned.
  return Buffer.concat([Buffer.from(encoder.encode([renderTone(tone)])), encoder.finalize()]);
}

test('acceptance check 5: skip short', async ({ page, music, app, device, audio }) => {
  await music.writeTracks({
    [FIRST_PATH]: {},
    [SECOND_PATH]: { durationMs: 10_000 },
    [THIRD_PATH]: {},
  });
  await app.openScanned();
  await toggleSetting(page, 'Skip short tracks');
  await playDirectoryTrack(page, 'Rock', 'First');
  await audio.expectAudible(FIRST_PATH);

  const samples = await audio.recordSamples(async () => {
    await device.seekOnLockScreen(119);
    await audio.expectAudible(THIRD_PATH);
  });

  expect(listHeardSources(samples)).toEqual([FIRST_PATH, THIRD_PATH]);
  await page.getByRole('button', { name: /^Second/ }).click();
  await audio.expectAudible(SECOND_PATH);
});

test('acceptance check 9: resume', async ({ page, music, app, device, audio }) => {
  await music.writeTracks({ [FIRST_PATH]: {}, [SECOND_PATH]: {}, [THIRD_PATH]: {} });
  await app.openScanned();
  await playDirectoryTrack(page, 'Rock', 'Second');
  await audio.expectAudible(SECOND_PATH);
  await pressMiniPlayerButton(page, 'Pause');
  await device.seekOnLockScreen(83);

  await app.restart();

  await expect
    .poll(() => audio.getSourceState(SECOND_PATH))
    .toMatchObject({ isPlaying: false, positionMs: 83_000 });
  await page.getByRole('button', { name: /^Now Playing: Second/ }).click();
  await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute(
    'aria-valuetext',
    /^1:23 of/,
  );
  await device.pressHeadsetButton('Play/pause');
  await audio.expectAudible(SECOND_PATH);
  expect((await audio.getSourceState(SECOND_PATH)).positionMs).toBeGreaterThanOrEqual(83_000);
  await device.pressHeadsetButton('Next');
  await audio.expectAudible(THIRD_PATH);
});

test('plays MP3, WAV and Ogg, and skips an undecodable file with a message', async ({
  page,
  music,
  app,
  audio,
}) => {
  const wavPath = 'Music/Rock/03 #1 at 100%20 [live]?.wav';
  const oggPath = 'Music/Rock/04 Fourth.ogg';
  await music.writeTracks({ [FIRST_PATH]: { frequencyHz: 500 }, [wavPath]: { frequencyHz: 1000 } });
  await music.writeFile(SECOND_PATH, 'not audio');
  await music.writeFile(oggPath, await encodeVorbisTone({ durationMs: 30_000, frequencyHz: 1500 }));
  await app.openScanned();

  await playDirectoryTrack(page, 'Rock', 'First');
  await expect.poll(() => audio.measureLevelDb(500)).toBeGreaterThan(-26);
  await Promise.all([
    pressMiniPlayerButton(page, 'Next track'),
    page.getByText("Can't play this file").waitFor(),
  ]);
  await expect.poll(() => audio.measureLevelDb(1000)).toBeGreaterThan(-26);
  await pressMiniPlayerButton(page, 'Next track');
  await expect.poll(() => audio.measureLevelDb(1500)).toBeGreaterThan(-26);
});

test('rapid taps end on the right track, with one player audible', async ({
  page,
  music,
  app,
  audio,
}) => {
  const paths = Array.from({ length: 9 }, (_, index) => `Music/Rock/Part ${index}.mp3`);
  await music.writeTracks(Object.fromEntries(paths.map((path) => [path, {}])));
  await app.openScanned();
  await playDirectoryTrack(page, 'Rock', 'Part 0');
  await audio.expectAudible(paths[0]);

  const samples = await audio.recordSamples(async () => {
    await getMiniPlayer(page).getByRole('button', { name: 'Next track' }).click({ clickCount: 7 });
    await audio.expectAudible(paths[7]);
  });

  expect(Math.max(...samples.map(({ audibleSources }) => audibleSources.length))).toBe(1);
});

test('removed storage keeps the position, and a deleted playing file is skipped', async ({
  page,
  music,
  app,
  device,
  audio,
}) => {
  // At 72 MB, the file exceeds Chromium's read-ahead, so each seek has to read it again.
  await music.writeTracks({ [FIRST_PATH]: { durationMs: 7_200_000 }, [THIRD_PATH]: {} });
  // Chromium would cache a playable successor in memory, and play it without the storage.
  await music.writeFile(SECOND_PATH, 'not audio');
  await app.openScanned();
  await playDirectoryTrack(page, 'Rock', 'First');
  await audio.expectAudible(FIRST_PATH);

  await device.setSwitch('Storage removed', true);
  await Promise.all([
    device.seekOnLockScreen(3500),
    page.getByText('None of these tracks can be played').waitFor(),
  ]);
  await audio.expectSilence();

  await device.setSwitch('Storage removed', false);
  await pressMiniPlayerButton(page, 'Play');
  await audio.expectAudible(FIRST_PATH);
  expect((await audio.getSourceState(FIRST_PATH)).positionMs).toBeGreaterThanOrEqual(3_500_000);

  await music.deletePath(FIRST_PATH);
  await Promise.all([
    device.seekOnLockScreen(7000),
    page.getByText("Can't play this file").waitFor(),
  ]);
  await audio.expectAudible(THIRD_PATH);
});
