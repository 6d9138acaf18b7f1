import { join } from 'node:path';

import { renderArtwork } from '../artwork/renderArtwork';
import { encodeId3Tag, type FileTags } from '../audio/id3Encoder';
import { createFrameEncoder } from '../audio/mp3Encoder';
import {
  CACHE_DIRECTORY,
  ensureGeneratedDirectory,
  type GeneratedFile,
} from '../node/generatedDirectory';
import { createRandom } from '../node/random';
import { DEMO_ALBUMS, UNTAGGED_SONGS, VOICE_NOTE_PATHS, type DemoAlbum } from './catalog';
import { encodeSong, encodeVoiceNote } from './encodeSong';
import { createSynthesizer } from './synthesizer';

/** Increment the version after changing the generator, so that every checkout regenerates. */
const DEMO_DIRECTORY = join(CACHE_DIRECTORY, 'demo-library-v1');
const ARTWORK_WIDTH_PX = 720;
const SEED = 1;

function listAlbumTracks(album: DemoAlbum): { path: string; tags: FileTags }[] {
  const albumArtist = album.artist ?? undefined;
  const albumTags = {
    album: album.title,
    albumArtist,
    year: album.year,
    isCompilation: !albumArtist,
  };

  return album.discs.flatMap((entries, discIndex) =>
    entries.map((entry, trackIndex) => {
      const [discNumber, trackNumber] = [discIndex + 1, trackIndex + 1];
      const [title, artist = albumArtist] = entry.split(' - ').reverse();
      const discSegment = album.discs.length > 1 ? `/Disc ${discNumber}` : '';
      const fileName = `${String(trackNumber).padStart(2, '0')} ${title}.mp3`;
      return {
        path: `${album.directoryPath}${discSegment}/${fileName}`,
        tags: { ...albumTags, title, artist, discNumber, trackNumber },
      };
    }),
  );
}

/** Yields the same files on every run. */
async function* generateDemoFiles(): AsyncGenerator<GeneratedFile> {
  const dependencies = {
    synthesizer: createSynthesizer(),
    encodeFrames: await createFrameEncoder(),
    random: createRandom(SEED),
  };

  for (const album of DEMO_ALBUMS) {
    const image = await renderArtwork(album.artwork, ARTWORK_WIDTH_PX);
    if (album.hasCoverFile) yield { path: `${album.directoryPath}/cover.png`, bytes: image };
    for (const { path, tags } of listAlbumTracks(album)) {
      const id3Tag = encodeId3Tag(tags, album.hasCoverFile ? undefined : image);
      yield { path, bytes: Buffer.concat([id3Tag, encodeSong(dependencies, album.style)]) };
    }
  }
  for (const { path, style } of UNTAGGED_SONGS) {
    yield { path, bytes: encodeSong(dependencies, style) };
  }
  for (const path of VOICE_NOTE_PATHS) yield { path, bytes: encodeVoiceNote(dependencies) };
}

/** Resolves to the directory that holds the demo's Music directory, generating it on first use. */
export function ensureDemoLibrary(): Promise<string> {
  return ensureGeneratedDirectory(DEMO_DIRECTORY, generateDemoFiles());
}
