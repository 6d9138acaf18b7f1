import type { InstrumentName } from './instruments';
import type { Part, Style } from './styles';
import type { Random } from '../node/random';

/** A step is a sixteenth note. */
const STEPS_PER_BAR = 16;
export const STEPS_PER_SECTION = 4 * STEPS_PER_BAR;

export interface Note {
  instrument: InstrumentName;
  midiPitch: number;
  startStep: number;
  stepCount: number;
  gain: number;
}

/** `degree` counts scale steps from the tonic. */
type ScaleNote = Omit<Note, 'midiPitch'> & { degree: number };

interface Mode {
  semitones: readonly number[];
  /** Chord roots, one per bar. All end on one chord, so that any section can follow any other. */
  progressions: readonly (readonly number[])[];
}

// prettier-ignore
const MODES: readonly Mode[] = [
  { semitones: [0, 2, 4, 5, 7, 9, 11], progressions: [[0, -2, 3, -3], [0, 2, 3, -3], [3, 0, 1, -3], [-2, 3, 0, -3], [0, -2, 1, -3]] },
  { semitones: [0, 2, 4, 5, 7, 9, 11], progressions: [[0, -3, -2, 3], [0, 2, -2, 3], [-2, -3, 0, 3], [0, 1, -2, 3]] },
  { semitones: [0, 2, 3, 5, 7, 8, 10], progressions: [[0, -2, 2, -1], [0, 3, -2, -1], [-2, 2, 0, -1], [0, 2, 3, -1]] },
];
const DEGREES_PER_OCTAVE = 7;
const ARPEGGIO_DEGREES = [0, 2, 4, 7, 9, 11];
const SEVENTH_CHORD_DEGREES = [0, 2, 4, 6];
const MELODY_PATTERNS = [
  'x---x-x-x---x---',
  'x-----x-x-------',
  'x-x-x---x-x-x---',
  '..x-x-x-x-----x-',
  'x-----x-x---x-x-',
  'x---x---x-x-x---',
  '....x-x-x---x---',
];
/** Ends early, so that no melody note sounds across the boundary of a section. */
const CADENCE_PATTERN = 'x-x-x-----......';
const FINAL_PATTERN = 'x-----------....';
const MELODY_GAIN = 0.55;

function parsePattern(pattern: string): { symbol: string; startStep: number; stepCount: number }[] {
  return Array.from(pattern.matchAll(/[x\d]-*/g), (match) => ({
    symbol: match[0].charAt(0),
    startStep: match.index,
    stepCount: match[0].length,
  }));
}

function concatenateNotes(groups: readonly ScaleNote[][], stepsPerGroup: number): ScaleNote[] {
  return groups.flatMap((notes, index) =>
    notes.map((note) => ({ ...note, startStep: note.startStep + index * stepsPerGroup })),
  );
}

function composeAccompaniment(parts: readonly Part[], progression: readonly number[]): ScaleNote[] {
  const composeBar = (root: number): ScaleNote[] =>
    parts.flatMap(({ instrument, pattern, octave, gain }) =>
      parsePattern(pattern).flatMap(({ symbol, ...timing }) => {
        const intervals =
          symbol === 'x' ? SEVENTH_CHORD_DEGREES : [ARPEGGIO_DEGREES[Number(symbol)] ?? 0];
        const baseDegree = root + octave * DEGREES_PER_OCTAVE;
        return intervals.map((interval) => ({
          ...timing,
          instrument,
          gain,
          degree: baseDegree + interval,
        }));
      }),
    );
  return concatenateNotes(progression.map(composeBar), STEPS_PER_BAR);
}

/** Returns `degree` when it is in the triad on `root`, else the adjacent degree that is. */
function roundToChordTone(degree: number, root: number): number {
  const interval = (degree - root) % DEGREES_PER_OCTAVE;
  return degree + (interval === 6 ? 1 : -(interval % 2));
}

/** Repeats a motif over the chords: chord tones on the strong beats, and steps between them. */
function composeMelody(
  instrument: InstrumentName,
  progression: readonly number[],
  centerDegree: number,
  random: Random,
): ScaleNote[] {
  const motifPattern = random.pickElement(MELODY_PATTERNS);
  const patterns = [motifPattern, random.pickElement(MELODY_PATTERNS), motifPattern];
  const contour = Array.from({ length: 6 }, () => random.pickElement([-1, -1, 1, 1, 2, -2]));

  const bars = progression.map((root, barIndex) => {
    const direction = barIndex % 2 === 0 ? 1 : -1;
    let degree = centerDegree;
    return parsePattern(patterns[barIndex] ?? CADENCE_PATTERN).map((timing, noteIndex) => {
      const interval = direction * (contour[noteIndex] ?? 0);
      degree += Math.abs(degree + interval - centerDegree) > 3 ? -interval : interval;
      const isAccented = timing.startStep % 8 === 0 || timing.stepCount >= 4;
      if (isAccented) degree = roundToChordTone(degree, root);
      return { ...timing, instrument, degree, gain: MELODY_GAIN * (isAccented ? 1 : 0.8) };
    });
  });
  return concatenateNotes(bars, STEPS_PER_BAR);
}

/** Returns the notes of an intro, a verse and a chorus, followed by one bar of the tonic chord. */
export function composeSong(style: Style, random: Random): Note[] {
  const { semitones, progressions } = random.pickElement(MODES);
  const tonicPitch = random.pickInteger(50, 57);
  const verseChords = random.pickElement(progressions);
  const chorusChords = random.pickElement(progressions.filter((chords) => chords !== verseChords));
  const verseParts = [...style.introParts, ...style.verseParts];
  const finalParts = style.introParts.map((part) => ({ ...part, pattern: FINAL_PATTERN }));

  const sections = [
    composeAccompaniment(style.introParts, verseChords),
    [
      ...composeAccompaniment(verseParts, verseChords),
      ...composeMelody(style.melodyInstrument, verseChords, 9, random),
    ],
    [
      ...composeAccompaniment([...verseParts, ...style.chorusParts], chorusChords),
      ...composeMelody(style.melodyInstrument, chorusChords, 12, random),
    ],
    composeAccompaniment(finalParts, [0]),
  ];
  return concatenateNotes(sections, STEPS_PER_SECTION).map(({ degree, startStep, ...note }) => {
    const octave = Math.floor(degree / DEGREES_PER_OCTAVE);
    return {
      ...note,
      startStep: startStep + (startStep % 4 === 2 ? style.swing : 0),
      midiPitch: tonicPitch + 12 * octave + (semitones.at(degree % DEGREES_PER_OCTAVE) ?? 0),
    };
  });
}
