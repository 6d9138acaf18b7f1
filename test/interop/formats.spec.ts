import { execFileSync } from 'node:child_process';
import { mkdir } from 'node:fs/promises';

import { expect, test } from '../e2e/support/fixtures';
import { playDirectoryTrack } from '../e2e/support/playbackControls';

const DURATION_SECONDS = 60;
const CODECS_BY_EXTENSION = {
  mp3: 'libmp3lame',
  flac: 'flac',
  aac: 'aac',
  m4a: 'aac',
  wav: 'pcm_s16le',
  ogg: 'libvorbis',
  opus: 'libopus',
};

const TRACKS = Object.entries(CODECS_BY_EXTENSION).map(([extension, codec], index) => ({
  path: `Music/Formats/Tone ${index}.${extension}`,
  codec,
  frequencyHz: 500 * (index + 1),
}));

test('plays, seeks in and advances from each format as ffmpeg encodes it', async ({
  page,
  music,
  app,
  device,
  audio,
}) => {
  await mkdir(music.getSystemPath('Music/Formats'), { recursive: true });
  for (const { path, codec, frequencyHz } of TRACKS) {
    const input = [
      '-f',
      'lavfi',
      '-i',
      `sine=frequency=${frequencyHz}:duration=${DURATION_SECONDS}`,
    ];
    execFileSync('ffmpeg', [
      '-loglevel',
      'error',
      ...input,
      '-codec:a',
      codec,
      music.getSystemPath(path),
    ]);
  }
  await app.openScanned();
  await playDirectoryTrack(page, 'Formats', 'Tone 0');

  for (const { path, frequencyHz } of TRACKS) {
    await test.step(path, async () => {
      await audio.expectAudible(path);
      // ffmpeg's sine has an amplitude of 1/8, which measures about -29 dB.
      await expect.poll(() => audio.measureLevelDb(frequencyHz)).toBeGreaterThan(-32);
      await device.runOnLockScreen(async (card) => {
        const slider = card.getByRole('slider');
        const durationSeconds = Math.floor(Number(await slider.getAttribute('max')));
        expect(durationSeconds).toBeCloseTo(DURATION_SECONDS, -1);
        await slider.fill(String(durationSeconds - 1));
      });
    });
  }
  await audio.expectSilence();
});
