import { parentPort, workerData } from 'node:worker_threads';

import { DEMO_ALBUMS, UNTAGGED_SONGS, VOICE_NOTE_PATHS, type DemoAlbum } from './catalog';
import { encodeSong, encodeVoiceNote, type SongDependencies } from './encodeSong';
import { createSynthesizer } from './synthesizer';
import { renderArtwork } from '../artwork/renderArtwork';
import { encodeId3Tag, type FileTags } from '../audio/id3Encoder';
import { createFrameEncoder } from '../audio/mp3Encoder';
import type { GeneratedFile } from '../node/generatedDirectory';
import { createRandom } from '../node/random';

const ARTWORK_WIDTH_PX = 720;

export interface Shard {
  shardIndex: number;
  shardCount: number;
}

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

async function generateAlbumFiles(
  dependencies: SongDependencies,
  album: DemoAlbum,
): Promise<GeneratedFile[]> {
  const image = await renderArtwork(album.artwork, ARTWORK_WIDTH_PX);
  const files = listAlbumTracks(album).map(({ path, tags }) => {
    const id3Tag = encodeId3Tag(tags, album.hasCoverFile ? undefined : image);
    return { path, bytes: Buffer.concat([id3Tag, encodeSong(dependencies, album.style)]) };
  });
  const coverFile = { path: `${album.directoryPath}/cover.png`, bytes: image };
  return album.hasCoverFile ? [...files, coverFile] : files;
}

function generateUntaggedFiles(dependencies: SongDependencies): GeneratedFile[] {
  return [
    ...UNTAGGED_SONGS.map(({ path, style }) => ({ path, bytes: encodeSong(dependencies, style) })),
    ...VOICE_NOTE_PATHS.map((path) => ({ path, bytes: encodeVoiceNote(dependencies) })),
  ];
}

/** Each job has its own seed, so that the files do not depend on shardCount. */
async function generateShard({ shardIndex, shardCount }: Shard): Promise<GeneratedFile[]> {
  const synthesizer = createSynthesizer();
  const encodeFrames = await createFrameEncoder();
  const jobs = [
    ...DEMO_ALBUMS.map(
      (album) => (dependencies: SongDependencies) => generateAlbumFiles(dependencies, album),
    ),
    generateUntaggedFiles,
  ];

  const files: GeneratedFile[] = [];
  for (const [jobIndex, generateFiles] of jobs.entries()) {
    if (jobIndex % shardCount !== shardIndex) continue;
    files.push(
      ...(await generateFiles({ synthesizer, encodeFrames, random: createRandom(jobIndex) })),
    );
  }
  return files;
}

void generateShard(workerData as Shard).then((files) => parentPort?.postMessage(files));
