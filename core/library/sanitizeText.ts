/** Bounds an index entry, and keeps a search below SQLite's limit of 1,000 nested conditions. */
const MAX_TEXT_LENGTH = 1000;

const SURROGATE_OR_NUL_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;
/** Neither a space, a control character, a zero-width character nor a direction mark. */
const VISIBLE_CHARACTER_PATTERN = /[^\s\0-\x1f\u200b-\u200f\u202a-\u202e\u2060]/;

function keepSurrogatePair(match: string): string {
  return match.length === 2 ? match : ' ';
}

/**
 * Makes text from a tag or a text field safe for SQLite, where NUL ends a string and an unpaired
 * surrogate is invalid UTF-8. Returns null for blank text.
 */
export function sanitizeText(text: string | null): string | null {
  if (text === null) return null;
  const safeText = text
    .slice(0, MAX_TEXT_LENGTH)
    .replace(SURROGATE_OR_NUL_PATTERN, keepSurrogatePair);
  return VISIBLE_CHARACTER_PATTERN.test(safeText) ? safeText.trim() : null;
}
