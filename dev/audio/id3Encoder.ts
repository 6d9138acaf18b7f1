import NodeID3 from 'node-id3';

export interface FileTags {
  title?: string;
  artist?: string;
  album?: string;
  albumArtist?: string;
  trackNumber?: number;
  discNumber?: number;
  year?: number;
  isCompilation?: boolean;
}

/** Returns an ID3v2.3 tag, or no bytes when there is nothing to store. */
export function encodeId3Tag(tags: FileTags, pngImage?: Buffer): Buffer {
  const frames = Object.entries({
    title: tags.title,
    artist: tags.artist,
    album: tags.album,
    performerInfo: tags.albumArtist,
    trackNumber: tags.trackNumber?.toString(),
    partOfSet: tags.discNumber?.toString(),
    year: tags.year?.toString(),
    TCMP: tags.isCompilation ? '1' : undefined,
    image: pngImage && {
      mime: 'image/png',
      type: { id: NodeID3.TagConstants.AttachedPicture.PictureType.FRONT_COVER },
      description: '',
      imageBuffer: pngImage,
    },
  }).filter(([, value]) => value !== undefined);
  return frames.length > 0 ? NodeID3.create(Object.fromEntries(frames)) : Buffer.alloc(0);
}
