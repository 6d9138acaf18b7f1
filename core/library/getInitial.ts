import { normalizeText } from './normalizeText';

/** Stands for the names that start with no letter, and for a value that is unknown. */
export const OTHER_INITIAL = '#';

const LETTER_PATTERN = /^\p{L}/u;

/** Returns the letter under which `name` sorts. */
export function getInitial(name: string | null): string {
  return LETTER_PATTERN.exec(normalizeText(name ?? ''))?.[0].toUpperCase() ?? OTHER_INITIAL;
}
