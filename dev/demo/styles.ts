import type { InstrumentName } from './instruments';

/**
 * One bar of accompaniment in sixteenth notes. `x` plays the whole chord, a digit one of its tones
 * (0 is the root, 3 its octave), `-` holds the previous note and `.` is a rest.
 */
export interface Part {
  instrument: InstrumentName;
  pattern: string;
  /** Relative to the tonic below middle C. */
  octave: number;
  gain: number;
}

export interface Style {
  beatsPerMinute: readonly [min: number, max: number];
  /** The delay of every offbeat eighth note, in sixteenth notes. */
  swing: number;
  melodyInstrument: InstrumentName;
  /** Each section adds its parts to those of the section before it. */
  introParts: readonly Part[];
  verseParts: readonly Part[];
  chorusParts: readonly Part[];
}

function createPart(instrument: InstrumentName, pattern: string, gain: number, octave = 0): Part {
  return { instrument, pattern, gain, octave };
}

const SUSTAINED_STRINGS = createPart('strings', 'x---------------', 0.16);

export const STYLES = {
  rock: {
    beatsPerMinute: [104, 128],
    swing: 0,
    melodyInstrument: 'guitar',
    introParts: [createPart('guitar', '0-2-3-4-2-3-4-2-', 0.32)],
    verseParts: [
      createPart('bass', '0-0-0-0-0-0-2-0-', 0.5, -1),
      createPart('kick', '0.......0.0.....', 0.9),
      createPart('snare', '....0.......0...', 1),
    ],
    chorusParts: [createPart('hiHat', '0.0.0.0.0.0.0.0.', 1), SUSTAINED_STRINGS],
  },
  electronic: {
    beatsPerMinute: [108, 124],
    swing: 0,
    melodyInstrument: 'electricPiano',
    introParts: [createPart('pluck', '0.23.42.0.23.542', 0.26), SUSTAINED_STRINGS],
    verseParts: [
      createPart('bass', '..0-..0-..0-..0-', 0.55, -1),
      createPart('kick', '0...0...0...0...', 1),
    ],
    chorusParts: [
      createPart('snare', '....0.......0...', 0.8),
      createPart('hiHat', '..0...0...0...00', 1.1),
    ],
  },
  jazz: {
    beatsPerMinute: [92, 122],
    swing: 0.6,
    melodyInstrument: 'vibraphone',
    introParts: [createPart('electricPiano', 'x----.x-----..x.', 0.2)],
    verseParts: [
      createPart('bass', '0---1---2---1---', 0.55, -1),
      createPart('hiHat', '0...0.0.0...0.0.', 0.8),
    ],
    chorusParts: [
      createPart('kick', '0.........0.....', 0.6),
      createPart('snare', '....0.......0...', 0.45),
    ],
  },
  classical: {
    beatsPerMinute: [84, 100],
    swing: 0,
    melodyInstrument: 'piano',
    introParts: [createPart('piano', '0-2-3-4-5-4-3-2-', 0.26)],
    verseParts: [createPart('piano', '0-------2-------', 0.36, -1)],
    chorusParts: [SUSTAINED_STRINGS],
  },
  folk: {
    beatsPerMinute: [92, 112],
    swing: 0.2,
    melodyInstrument: 'flute',
    introParts: [createPart('guitar', '0-4-2-3-0-5-2-4-', 0.36)],
    verseParts: [createPart('bass', '0-----..2-----..', 0.45, -1)],
    chorusParts: [
      createPart('kick', '0.......0.......', 0.5),
      createPart('hiHat', '..0...0...0...0.', 0.7),
    ],
  },
  latin: {
    beatsPerMinute: [100, 120],
    swing: 0,
    melodyInstrument: 'marimba',
    introParts: [createPart('guitar', 'x-.x-.x-..x-.x-.', 0.14)],
    verseParts: [
      createPart('bass', '0-----2-2-----0-', 0.5, -1),
      createPart('hiHat', '0.000.000.000.00', 0.6),
    ],
    chorusParts: [
      createPart('kick', '0.....0.0.....0.', 0.6),
      createPart('snare', '...0..0.....0...', 0.4),
    ],
  },
} satisfies Record<string, Style>;
