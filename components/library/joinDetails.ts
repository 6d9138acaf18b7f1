type Detail = string | number | false | null | undefined;

const RIGHT_TO_LEFT_SCRIPT_PATTERN = /[\u0590-\u08ff]/;
const RIGHT_TO_LEFT_MARK = '\u200f';

/** Without this, a number or a bracket at the edge of `text` is reordered with the adjacent text. */
function isolateDirection(text: string): string {
  return `\u2068${text}\u2069`;
}

/**
 * Lists independent facts on one line, leaving out absent ones: `2023 · 18 tracks · 1 h 12 min`.
 * A list with any right-to-left text runs right to left, even if it starts with a Latin name.
 */
export function joinDetails(details: readonly Detail[], separator = ' · '): string {
  const texts = details.filter(Boolean).map(String);
  return texts.some((text) => RIGHT_TO_LEFT_SCRIPT_PATTERN.test(text))
    ? RIGHT_TO_LEFT_MARK + texts.map(isolateDirection).join(separator)
    : texts.join(separator);
}
