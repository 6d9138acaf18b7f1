import { encodeBigEndian, joinBytes } from './bytes';

const LATIN1 = 0;
const UTF8 = 3;
export const FRONT_COVER = 3;

export function encodeSyncsafe(value) {
  return Buffer.from([21, 14, 7, 0].map((shift) => (value >> shift) & 0x7f));
}

export function buildId3Tag(version, body, flags = 0) {
  return joinBytes('ID3', [version, 0, flags], encodeSyncsafe(body.length), body);
}

function buildFrame(version, id, body) {
  if (version === 2) return joinBytes(id, encodeBigEndian(body.length, 3), body);
  const size = version === 4 ? encodeSyncsafe(body.length) : encodeBigEndian(body.length);
  return joinBytes(id, size, [0, 0], body);
}

export function buildTextFrame(version, id, text) {
  const body =
    version === 4 ? joinBytes([UTF8], text) : joinBytes([LATIN1], Buffer.from(text, 'latin1'));
  return buildFrame(version, id, body);
}

export function buildPictureFrame(image, pictureType = FRONT_COVER) {
  return buildFrame(4, 'APIC', joinBytes([LATIN1], 'image/png\0', [pictureType, 0], image));
}

export function buildId3v24Tag(tags, image) {
  const textFrames = Object.entries({
    TIT2: tags.title,
    TPE1: tags.artists.join('\0'),
    TALB: tags.album,
    TPE2: tags.albumArtist,
    TRCK: tags.trackNumber,
    TPOS: tags.discNumber,
    TDRC: tags.year,
    TCMP: Number(tags.isCompilation),
  }).map(([id, value]) => buildTextFrame(4, id, String(value)));
  return buildId3Tag(4, joinBytes(...textFrames, buildPictureFrame(image), Buffer.alloc(32)));
}
