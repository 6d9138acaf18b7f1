import { encodeBigEndian, encodeLittleEndian, joinBytes } from './bytes';
import { FRONT_COVER } from './id3';

const [STREAM_INFO, VORBIS_COMMENT, PICTURE, LAST_BLOCK_FLAG] = [0, 4, 6, 0x80];
export const SAMPLES_PER_MS = 48;
export const FLAC_FRAME = joinBytes([0xff, 0xf8], Buffer.alloc(200));

function buildBlock(type, body) {
  return joinBytes([type], encodeBigEndian(body.length, 3), body);
}

export function buildVorbisComment(tags, extraFields = []) {
  const fields = [
    `TITLE=${tags.title}`,
    ...tags.artists.map((artist) => `ARTIST=${artist}`),
    `ALBUM=${tags.album}`,
    `ALBUMARTIST=${tags.albumArtist}`,
    `TRACKNUMBER=${tags.trackNumber}`,
    `DISCNUMBER=${tags.discNumber}`,
    `DATE=${tags.year}`,
    `COMPILATION=${Number(tags.isCompilation)}`,
    ...extraFields,
  ].map((field) => joinBytes(encodeLittleEndian(Buffer.byteLength(field)), field));
  return joinBytes(encodeLittleEndian(0), encodeLittleEndian(fields.length), ...fields);
}

export function buildFlacPicture(image) {
  const mimeType = joinBytes(encodeBigEndian(9), 'image/png');
  const data = joinBytes(encodeBigEndian(image.length), image);
  return joinBytes(encodeBigEndian(FRONT_COVER), mimeType, Buffer.alloc(20), data);
}

/** The signature and a STREAMINFO block for 16-bit mono at 48 kHz. */
export function buildFlacHeader(durationMs) {
  const format = joinBytes([0x0b, 0xb8, 0x00, 0xf0], encodeBigEndian(durationMs * SAMPLES_PER_MS));
  return joinBytes(
    'fLaC',
    buildBlock(STREAM_INFO, joinBytes(Buffer.alloc(10), format, Buffer.alloc(16))),
  );
}

export function buildFlacTagBlocks(tags, image) {
  return [
    buildBlock(VORBIS_COMMENT, buildVorbisComment(tags)),
    buildBlock(PICTURE | LAST_BLOCK_FLAG, buildFlacPicture(image)),
  ];
}

export function buildFlac({ tags, image, durationMs }) {
  return joinBytes(buildFlacHeader(durationMs), ...buildFlacTagBlocks(tags, image), FLAC_FRAME);
}
