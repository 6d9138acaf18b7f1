import { encodeLittleEndian, joinBytes } from './bytes';
import {
  buildFlacHeader,
  buildFlacPicture,
  buildFlacTagBlocks,
  buildVorbisComment,
  FLAC_FRAME,
  SAMPLES_PER_MS,
} from './flac';

const [CONTINUED, FIRST_PAGE, LAST_PAGE] = [1, 2, 4];
const MAX_PAGE_BODY_BYTES = 255 * 255;
const SAMPLE_RATE_FIELD = encodeLittleEndian(SAMPLES_PER_MS * 1000);
const AUDIO_PACKET = Buffer.alloc(200);

/** Leaves the checksum zero, which no tag reader verifies. */
function buildPage({ flags, sampleCount, body }, pageIndex) {
  const lacingValues = [...Array(Math.floor(body.length / 255)).fill(255), body.length % 255].slice(
    0,
    255,
  );
  const position = joinBytes(
    encodeLittleEndian(sampleCount, 8),
    'SERN',
    encodeLittleEndian(pageIndex),
  );
  return joinBytes(
    'OggS',
    [0, flags],
    position,
    Buffer.alloc(4),
    [lacingValues.length],
    lacingValues,
    body,
  );
}

function splitIntoPages(packet) {
  return Array.from(
    { length: Math.floor(packet.length / MAX_PAGE_BODY_BYTES) + 1 },
    (_, index) => ({
      flags: index > 0 ? CONTINUED : 0,
      sampleCount: 0,
      body: packet.subarray(index * MAX_PAGE_BODY_BYTES, (index + 1) * MAX_PAGE_BODY_BYTES),
    }),
  );
}

/** Follows the header packets with one audio page per second. */
function buildStream(headerPackets, audioPacket, durationMs) {
  const audioPages = Array.from({ length: durationMs / 1000 }, (_, index) => ({
    flags: 0,
    sampleCount: (index + 1) * 1000 * SAMPLES_PER_MS,
    body: audioPacket,
  }));
  const pages = [...headerPackets.flatMap(splitIntoPages), ...audioPages];
  pages[0].flags = FIRST_PAGE;
  pages.at(-1).flags = LAST_PAGE;
  return Buffer.concat(pages.map(buildPage));
}

function buildComment(tags, image) {
  return buildVorbisComment(tags, [
    `METADATA_BLOCK_PICTURE=${buildFlacPicture(image).toString('base64')}`,
  ]);
}

export function buildOggVorbis({ tags, image, durationMs }) {
  const identification = joinBytes(
    '\x01vorbis',
    [0, 0, 0, 0, 1],
    SAMPLE_RATE_FIELD,
    Buffer.alloc(14),
  );
  const comment = joinBytes('\x03vorbis', buildComment(tags, image), [1]);
  return buildStream([identification, comment], AUDIO_PACKET, durationMs);
}

export function buildOggOpus({ tags, image, durationMs, audioPacket = AUDIO_PACKET }) {
  const identification = joinBytes('OpusHead', [1, 1, 0, 0], SAMPLE_RATE_FIELD, [0, 0, 0]);
  const comment = joinBytes('OpusTags', buildComment(tags, image));
  return buildStream([identification, comment], audioPacket, durationMs);
}

export function buildOggFlac({ tags, image, durationMs }) {
  const identification = joinBytes('\x7fFLAC', [1, 0, 0, 2], buildFlacHeader(durationMs));
  return buildStream([identification, ...buildFlacTagBlocks(tags, image)], FLAC_FRAME, durationMs);
}
