import { MAX_NAME_LENGTH } from '@/constants/limits';

export type NameError = 'empty' | 'tooLong' | 'duplicate';

function getComparisonKey(name: string): string {
  return name.trim().normalize().toLowerCase();
}

/** Validates the name of a playlist, a station or a preset, which is then stored trimmed. */
export function validateName(name: string, existingNames: readonly string[]): NameError | null {
  const characterCount = [...name.trim()].length;
  if (characterCount === 0) return 'empty';
  if (characterCount > MAX_NAME_LENGTH) return 'tooLong';
  return existingNames.map(getComparisonKey).includes(getComparisonKey(name)) ? 'duplicate' : null;
}
