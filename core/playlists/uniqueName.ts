import { MAX_NAME_LENGTH } from '@/constants/limits';
import { validateName } from '@/core/names';

/** A code point has at most two UTF-16 code units. */
const MAX_NAME_CODE_UNIT_COUNT = MAX_NAME_LENGTH * 2;

/** Returns the first valid one of "Drive", "Drive (2)", "Drive (3)", truncated to the limit. */
export function createUniqueName(preferredName: string, existingNames: readonly string[]): string {
  const characters = [...preferredName.trim().slice(0, MAX_NAME_CODE_UNIT_COUNT)];

  for (let ordinal = 1; ; ordinal += 1) {
    const suffix = ordinal === 1 ? '' : ` (${ordinal})`;
    const prefix = characters.slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    const name = `${prefix.trimEnd()}${suffix}`.trim();
    if (validateName(name, existingNames) === null) return name;
  }
}
