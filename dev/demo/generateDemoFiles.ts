import { renderArtwork } from '../artwork/renderArtwork';
import { encodeId3Tag, type FileTags } from '../audio/id3Encoder';
import { createRandom } from '../node/random';
import { DEMO_ALBUMS, UNTAGGED_SONGS, VOICE_NOTE_PATHS, type DemoAlbum } from './catalog';
import { encodeSong, encodeVoiceNote } from './encodeSong';
import { createSynthesizer } from './synthesizer';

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

/** Yields the same files on every run. Paths are relative to the Music directory. */
export async function* generateDemoFiles(): AsyncGenerator<{ path: string; bytes: Buffer }> {
  const random = createRandom(SEED);
  const synthesizer = createSynthesizer();

  for (const album of DEMO_ALBUMS) {
    const image = await renderArtwork(album.artwork, ARTWORK_WIDTH_PX);
    if (album.hasCoverFile) yield { path: `${album.directoryPath}/cover.png`, bytes: image };
    for (const { path, tags } of listAlbumTracks(album)) {
      const id3Tag = encodeId3Tag(tags, album.hasCoverFile ? undefined : image);
      const stream = await encodeSong(synthesizer, album.style, random);
      yield { path, bytes: Buffer.concat([id3Tag, stream]) };
    }
  }
  for (const { path, style } of UNTAGGED_SONGS) {
    yield { path, bytes: await encodeSong(synthesizer, style, random) };
  }
  for (const path of VOICE_NOTE_PATHS) yield { path, bytes: encodeVoiceNote(synthesizer, random) };
}
