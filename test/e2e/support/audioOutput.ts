import { expect, type Page } from '@playwright/test';

import { getMedian } from '@/dev/benchmark/benchmarkRow';

const LEVEL_SAMPLE_COUNT = 3;

/** What the listener hears. A source is a path relative to the music directory, or a stream URL. */
export class AudioOutput {
  constructor(private readonly page: Pick<Page, 'evaluate'>) {}

  /** Includes paused and preloaded sources. */
  listSources() {
    return this.page.evaluate(() => window.audioProbe.listSources());
  }

  listAudibleSources() {
    return this.page.evaluate(() => window.audioProbe.listAudibleSources());
  }

  /** Of a source that is both playing and preloaded, returns the playing one. */
  async getSourceState(source: string) {
    const states = (await this.listSources()).filter((state) => state.source === source);
    return states.find(({ isPlaying }) => isPlaying) ?? states[0];
  }

  /** Waits until exactly `expectedSources` are audible. */
  async expectAudible(...expectedSources: string[]) {
    const listNames = async () => (await this.listAudibleSources()).map(({ source }) => source);
    await expect.poll(async () => (await listNames()).sort()).toEqual(expectedSources.toSorted());
  }

  expectSilence() {
    return this.expectAudible();
  }

  /** Waits until one source is audible, at `expectedVolume` from 0 to 1. */
  async expectVolume(expectedVolume: number) {
    await expect
      .poll(async () => (await this.listAudibleSources()).map(({ volume }) => volume))
      .toEqual([expect.closeTo(expectedVolume, 2)]);
  }

  /**
   * The median level at the speakers, after volume and equalizer, over about 0.3 s. A tone of
   * `writeTracks` measures about -23 dB at full volume, and silence -200 dB.
   */
  async measureLevelDb(frequencyHz: number) {
    const levelsDb: number[] = [];
    while (levelsDb.length < LEVEL_SAMPLE_COUNT) {
      levelsDb.push(
        await this.page.evaluate((hz) => window.audioProbe.measureLevelDb(hz), frequencyHz),
      );
    }
    return getMedian(levelsDb);
  }

  /** Samples the audible sources every 10 ms inside the page while `action` runs. */
  async recordSamples(action: () => Promise<unknown>) {
    await this.page.evaluate(() => window.audioProbe.startRecording());
    await action();
    return this.page.evaluate(() => window.audioProbe.stopRecording());
  }
}
