import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { writeAudioFile, type AudioFileOptions } from '@/dev/audio/writeAudioFile';

const DEFAULT_DURATION_MS = 120_000;

/** The phone's storage. Paths are relative to it: `Music/Rock/01 Intro.mp3`. */
export class MusicDirectory {
  constructor(readonly rootDirectory: string) {}

  /** Writes one .mp3 or .wav tone per path. The default is untagged, at 440 Hz, for two minutes. */
  async writeTracks(tracks: Record<string, Partial<AudioFileOptions>>) {
    for (const [path, options] of Object.entries(tracks)) {
      await writeAudioFile(this.getSystemPath(path), {
        durationMs: DEFAULT_DURATION_MS,
        ...options,
      });
    }
  }

  async writeFile(path: string, content: string | Uint8Array) {
    await writeFile(await this.createParentDirectory(path), content);
  }

  /** Moves a file or a directory. */
  async renamePath(oldPath: string, newPath: string) {
    await rename(this.getSystemPath(oldPath), await this.createParentDirectory(newPath));
  }

  /** Deletes a file or a directory. */
  async deletePath(path: string) {
    await rm(this.getSystemPath(path), { recursive: true });
  }

  getSystemPath(path: string) {
    return join(this.rootDirectory, path);
  }

  private async createParentDirectory(path: string) {
    const systemPath = this.getSystemPath(path);
    await mkdir(dirname(systemPath), { recursive: true });
    return systemPath;
  }
}
