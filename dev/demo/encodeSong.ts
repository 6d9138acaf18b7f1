import { composeSong, STEPS_PER_SECTION } from './composeSong';
import { STYLES, type Style } from './styles';
import type { Synthesizer } from './synthesizer';
import type { FrameEncoder } from '../audio/mp3Encoder';
import { joinFrames, SAMPLES_PER_FRAME, type Mp3Frame } from '../audio/mp3Frames';
import { countSamples } from '../audio/pcm';
import { encodeWav } from '../audio/wavEncoder';
import type { Random } from '../node/random';

const [INTRO, VERSE, CHORUS, ENDING] = [0, 1, 2, 3];
/** Repeated until the song has its length. */
const SONG_FORM = [INTRO, VERSE, VERSE, CHORUS, CHORUS, VERSE, VERSE, CHORUS, CHORUS];
const BEATS_PER_SECTION = STEPS_PER_SECTION / 4;
const MIN_SONG_MS = 95_000;
const MAX_SONG_MS = 225_000;

export interface SongDependencies {
  synthesizer: Synthesizer;
  encodeFrames: FrameEncoder;
  random: Random;
}

/** Rounds the tempo so that a section is a whole number of MP3 frames. */
function pickSectionFrameCount(style: Style, random: Random): number {
  const sectionMs = (BEATS_PER_SECTION * 60_000) / random.pickInteger(...style.beatsPerMinute);
  return Math.round(countSamples(sectionMs) / SAMPLES_PER_FRAME);
}

/** Encodes each section once and repeats its frames: whole songs would take a minute to encode. */
export function encodeSong(
  { synthesizer, encodeFrames, random }: SongDependencies,
  style: Style,
): Buffer {
  const frameCount = pickSectionFrameCount(style, random);
  const sectionSampleCount = frameCount * SAMPLES_PER_FRAME;
  const frames = encodeFrames(
    synthesizer.renderNotes(composeSong(style, random), sectionSampleCount / STEPS_PER_SECTION),
  );
  const getSectionFrames = (section: number): Mp3Frame[] =>
    frames.slice(section * frameCount, (section + 1) * frameCount);

  const songSampleCount = countSamples(random.pickInteger(MIN_SONG_MS, MAX_SONG_MS));
  const sections = Array.from(
    { length: Math.floor(songSampleCount / sectionSampleCount) },
    (_, index) => SONG_FORM[index % SONG_FORM.length] ?? INTRO,
  );
  return joinFrames([...sections, CHORUS, ENDING].flatMap(getSectionFrames));
}

/** Returns a WAV file of about ten seconds: one unaccompanied, whistled verse. */
export function encodeVoiceNote({ synthesizer, random }: SongDependencies): Buffer {
  const melody = composeSong(STYLES.folk, random)
    .filter((note) => note.instrument === STYLES.folk.melodyInstrument)
    .map((note) => ({ ...note, startStep: note.startStep - VERSE * STEPS_PER_SECTION }))
    .filter((note) => note.startStep < STEPS_PER_SECTION);
  return encodeWav(synthesizer.renderNotes(melody, countSamples(random.pickInteger(110, 190))));
}
