import { getLeadingLetter, normalizeText } from './normalizeText';

/** Stands for the names that start with no letter, and for a value that is unknown. */
export const OTHER_INITIAL = '#';

/** Returns the letter under which `name` sorts. */
export function getInitial(name: string | null): string {
  return getLeadingLetter(normalizeText(name ?? ''))?.toUpperCase() ?? OTHER_INITIAL;
}
