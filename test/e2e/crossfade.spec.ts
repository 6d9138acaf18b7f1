import { expect, test } from './support/fixtures';
import { playDirectoryTrack, toggleSetting } from './support/playbackControls';

const FIRST_PATH = 'Music/Rock/01 First.mp3';
const SECOND_PATH = 'Music/Rock/02 Second.mp3';
/** A tenth of a tone's full amplitude. */
const AUDIBLE_LEVEL_DB = -43;

/** Runs in the page, where no round trip of a loaded test runner can outlast the crossfade. */
async function waitForBothTones(audibleLevelDb) {
  const measureLevels = () =>
    Promise.all([500, 2000].map((frequencyHz) => window.audioProbe.measureLevelDb(frequencyHz)));
  // A cut from one tone to the other falls into one analysis window, so two must follow each other.
  for (let matchCount = 0; matchCount < 2;) {
    matchCount = Math.min(...(await measureLevels())) > audibleLevelDb ? matchCount + 1 : 0;
  }
}

test('both tracks are audible in the middle of a crossfade, and only the second after it', async ({
  page,
  music,
  app,
  device,
  audio,
}) => {
  const listAudibleTones = async () => {
    const levelsDb = await Promise.all([audio.measureLevelDb(500), audio.measureLevelDb(2000)]);
    return levelsDb.map((levelDb) => levelDb > AUDIBLE_LEVEL_DB);
  };
  await music.writeTracks({
    [FIRST_PATH]: { frequencyHz: 500 },
    [SECOND_PATH]: { frequencyHz: 2000 },
  });
  await app.openScanned();
  await toggleSetting(page, 'Crossfade');
  await playDirectoryTrack(page, 'Rock', 'First');
  await expect.poll(listAudibleTones).toEqual([true, false]);

  const samples = await audio.recordSamples(async () => {
    await Promise.all([
      page.evaluate(waitForBothTones, AUDIBLE_LEVEL_DB),
      device.seekOnLockScreen(115),
    ]);
    await audio.expectAudible(SECOND_PATH);
  });

  await audio.expectVolume(1);
  await expect.poll(listAudibleTones).toEqual([false, true]);
  const totalVolumes = samples
    .filter(({ audibleSources }) => audibleSources.length === 2)
    .map(({ audibleSources: [first, second] }) => (first.volume + second.volume).toFixed(3));
  expect(new Set(totalVolumes)).toEqual(new Set(['1.000']));
});
