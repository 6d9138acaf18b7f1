/** Bounds an index entry, and keeps a search below SQLite's limit of 1,000 nested conditions. */
const MAX_TEXT_LENGTH = 1000;

const SURROGATE_OR_NUL_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;

function keepSurrogatePair(match: string): string {
  return match.length === 2 ? match : ' ';
}

/**
 * Makes text from a tag or a text field safe for SQLite, where NUL ends a string and an unpaired
 * surrogate is invalid UTF-8. Returns null for blank text.
 */
export function sanitizeText(text: string | null): string | null {
  return (
    text?.slice(0, MAX_TEXT_LENGTH).replace(SURROGATE_OR_NUL_PATTERN, keepSurrogatePair).trim() ||
    null
  );
}
