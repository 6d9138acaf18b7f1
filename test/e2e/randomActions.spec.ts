import { createRandom } from '@/dev/node/random';

import { installControlProbe } from './support/controlProbe';
import { expect, test } from './support/fixtures';
import { minimizeRadioBuffer, playNewStation } from './support/playbackControls';
import { runRandomAction, seekNearEnd } from './support/randomActions';
import { followRoute, SCREEN_ROUTES, STEP_OPTIONS } from './support/screenRoutes';

/** Fixes the sequence of choices. Timing still decides which controls each one chooses from. */
const SEED = Number(process.env.TRACKFOLD_SEED ?? 1);
const ACTION_COUNT = 500;
const RESTART_ROUND_INTERVAL = 7;
/** These would change the labels, the library or the expected audio, or discard the recording. */
const BLOCKED_CONTROL_PATTERN = /^(Language|Crossfade|Music files|Force-quit)/;
/** The default of 4 s, and the error of a player's position. */
const MAX_CROSSFADE_MS = 4500;

const TRACKS = Object.fromEntries(
  Array.from({ length: 18 }, (_, index) => [
    `Music/Directory ${index % 3}/${index < 4 ? 'Extras/' : ''}Track ${index}.mp3`,
    {
      durationMs: [2000, 10_000][index % 7] ?? 40_000,
      tags: { title: `Track ${index}`, artist: `Artist ${index % 2}`, album: `Album ${index % 4}` },
      hasArtwork: index < 2,
    },
  ]),
);
const PLAYLIST_FILE = {
  name: 'Drive.m3u',
  mimeType: 'audio/x-mpegurl',
  buffer: Buffer.from(Object.keys(TRACKS).join('\n')),
};

/** One track that ends and one that starts, at volumes that add up to at most 1. */
function isCrossfade(sources) {
  const isEnding = ({ source, positionMs }) =>
    TRACKS[source].durationMs - positionMs <= MAX_CROSSFADE_MS;
  return (
    sources.length === 2 &&
    sources.every(({ source }) => source in TRACKS) &&
    sources.some(isEnding) &&
    sources[0].volume + sources[1].volume <= 1.001
  );
}

/** Turns off every switch of the device panel, and grants the media permission. */
async function resetDevice(page) {
  const panel = page.getByRole('dialog', { name: 'Device panel' });
  const activeSwitches = panel.getByRole('switch', { checked: true });

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Device panel' }).click(STEP_OPTIONS);
  await panel.getByRole('combobox', { name: 'Music and audio' }).selectOption('granted');
  while ((await activeSwitches.count()) > 0) await activeSwitches.first().click(STEP_OPTIONS);
  await page.keyboard.press('Escape');
}

/** Proves, from whatever state the previous round left, that music plays and the screen opens. */
async function startRound(page, audio, route) {
  const isTrackAudible = async () =>
    (await audio.listAudibleSources()).some(({ source }) => source in TRACKS);

  await expect(async () => {
    await resetDevice(page);
    if (!(await isTrackAudible())) {
      await followRoute(page, { ...SCREEN_ROUTES.Tracks, buttons: [/^Track \d+, .*0:(39|40)/] });
      await expect.poll(isTrackAudible, { ...STEP_OPTIONS, intervals: [20] }).toBe(true);
    }
    await followRoute(page, route);
  }).toPass({ timeout: 60_000 });
}

test(`500 random actions log no error and overlap tracks only in a crossfade (seed ${SEED})`, async ({
  page,
  music,
  app,
  device,
  audio,
  errorMonitor,
}) => {
  test.slow();
  await music.writeTracks(TRACKS);
  await music.writeFile('Music/Directory 0/Undecodable.mp3', 'not audio');
  // A restart can discard the file input before it is answered.
  page.on('filechooser', (fileChooser) =>
    Promise.allSettled([fileChooser.setFiles(PLAYLIST_FILE)]),
  );
  await page.addInitScript(installControlProbe, BLOCKED_CONTROL_PATTERN.source);
  await app.openScanned();
  const streamUrl = await device.getDemoStreamUrl();
  await minimizeRadioBuffer(page);

  const stationUrls = [streamUrl, `${streamUrl}?copy`, `${app.url}/missing.pls`, 'ftp://x'];
  const context = { page, random: createRandom(SEED), stationUrls };
  const routes = Object.entries(SCREEN_ROUTES);
  const heardSources = new Set();
  const dialogNames = new Set();
  let isCrossfadeEnabled = false;

  for (const [roundIndex, [screenName, route]] of routes.entries()) {
    await test.step(`from ${screenName}`, async () => {
      if ((roundIndex + 1) % RESTART_ROUND_INTERVAL === 0) await app.restart();
      const samples = await audio.recordSamples(async () => {
        if (!isCrossfadeEnabled && roundIndex >= routes.length / 2) {
          await startRound(page, audio, SCREEN_ROUTES.Settings);
          await page.getByRole('switch', { name: 'Crossfade' }).press('Enter');
          await page.getByRole('switch', { name: 'Crossfade', checked: true }).waitFor();
          isCrossfadeEnabled = true;
        }
        await startRound(page, audio, route);
        if (route === SCREEN_ROUTES.Radio) {
          await playNewStation(page, 'Harbor FM', streamUrl);
          await audio.expectAudible(streamUrl);
        }
        await seekNearEnd(context);
        for (let index = 0; index < ACTION_COUNT / routes.length; index++) {
          dialogNames.add((await runRandomAction(context)).dialogName);
        }
      });

      const sourceLists = samples.map(({ audibleSources }) => audibleSources);
      sourceLists.flat().forEach(({ source }) => heardSources.add(source));
      const unexpectedOverlaps = sourceLists.filter(
        (sources) => sources.length > 1 && !(isCrossfadeEnabled && isCrossfade(sources)),
      );
      expect(unexpectedOverlaps).toEqual([]);
      expect(errorMonitor.listUnexpectedErrors()).toEqual([]);
    });
  }

  expect(heardSources.size).toBeGreaterThan(3);
  expect(dialogNames.size).toBeGreaterThan(5);
});
