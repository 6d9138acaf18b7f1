import { renderTone } from '@/dev/audio/pcm';
import { encodeRiffChunk, encodeWav } from '@/dev/audio/wavEncoder';

import { encodeBigEndian, joinBytes } from './containers/bytes';
import { buildFlac } from './containers/flac';
import { buildId3v24Tag } from './containers/id3';
import { buildMp4 } from './containers/mp4';
import { buildOggFlac, buildOggOpus, buildOggVorbis } from './containers/ogg';

export const SAMPLE_CONTENT = {
  tags: {
    title: 'Ночной поезд 🚂',
    artists: ['AC/DC', 'Río Lento feat. 月見'],
    album: 'Either/Or',
    albumArtist: 'Fern & Field',
    trackNumber: 300,
    discNumber: 2,
    year: 1999,
    isCompilation: true,
    hasArtwork: true,
  },
  image: joinBytes([0x89], 'PNG\r\n\x1a\n', Buffer.alloc(24, 7)),
  durationMs: 2000,
};

/** 36 ms of silence: MPEG-1 Layer III, 32 kbit/s, 32 kHz. */
const MP3_FRAME = joinBytes([0xff, 0xfb, 0x18, 0xc4], Buffer.alloc(140));
/** 32 ms: an ADTS header for AAC-LC at 32 kHz, with an empty payload. */
const ADTS_FRAME = joinBytes([0xff, 0xf1, 0x54, 0x40, 0x19, 0x1f, 0xfc], Buffer.alloc(193));

function repeatFrame(frame, frameMs, durationMs) {
  return Buffer.alloc(frame.length * Math.round(durationMs / frameMs), frame);
}

export function buildMp3Stream(durationMs = SAMPLE_CONTENT.durationMs) {
  return repeatFrame(MP3_FRAME, 36, durationMs);
}

/** 8-bit mono at 1 kHz. */
function buildAiff({ tags, image, durationMs }) {
  const buildChunk = (id, body) =>
    joinBytes(id, encodeBigEndian(body.length), body, Buffer.alloc(body.length % 2));
  const sampleRate = joinBytes([0x40, 0x08, 0xfa], Buffer.alloc(7));
  const chunks = [
    buildChunk('COMM', joinBytes([0, 1], encodeBigEndian(durationMs), [0, 8], sampleRate)),
    buildChunk('ID3 ', buildId3v24Tag(tags, image)),
    buildChunk('SSND', Buffer.alloc(8 + durationMs)),
  ];
  return buildChunk('FORM', joinBytes('AIFF', ...chunks));
}

const BUILDERS = {
  mp3: ({ tags, image, durationMs }) =>
    joinBytes(buildId3v24Tag(tags, image), buildMp3Stream(durationMs)),
  aac: ({ tags, image, durationMs }) =>
    joinBytes(buildId3v24Tag(tags, image), repeatFrame(ADTS_FRAME, 32, durationMs)),
  wav: ({ tags, image, durationMs }) =>
    encodeWav(renderTone({ durationMs, frequencyHz: 0 }), [
      encodeRiffChunk('id3 ', buildId3v24Tag(tags, image)),
    ]),
  aiff: buildAiff,
  flac: buildFlac,
  m4a: buildMp4,
  ogg: buildOggVorbis,
  opus: buildOggOpus,
  oga: buildOggFlac,
};

export const SAMPLE_EXTENSIONS = Object.keys(BUILDERS);

/** Returns a well-formed container for a tag reader. Its audio data is not meant for a decoder. */
export function buildSampleFile(extension, overrides = {}) {
  return BUILDERS[extension]({ ...SAMPLE_CONTENT, ...overrides });
}
