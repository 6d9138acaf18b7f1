/** Printable ASCII words, separated by single spaces and free of apostrophes, only need lower case. */
const IRREGULAR_TEXT_PATTERN = /[^ -&(-_a-~]|^ | $| {2}/;
const NON_ASCII_PATTERN = /[^\0-~]/;
const APOSTROPHE_PATTERN = /['`´‘’ʼ′]/g;
/**
 * Greek omits its accents in upper case, so there they are a matter of letter case. Marks on other
 * scripts are kept, since they distinguish letters: й from и, が from か.
 */
const ACCENT_PATTERN = /([a-zα-ω])[\u0300-\u036f]+/g;
const NUMBER_PATTERN = /0*(\d+)/g;
const LEADING_LETTER_PATTERN = /^\p{L}/u;
/** The last character before the digits. */
const SYMBOL_PREFIX = '/';

/** Letters that Unicode decomposition and lower-casing leave distinct from their base form. */
const BASE_LETTERS: Readonly<Record<string, string>> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ŧ: 't',
  þ: 'th',
  ς: 'σ',
};
const VARIANT_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

function foldUnicode(text: string): string {
  return text
    .toUpperCase()
    .toLowerCase()
    .normalize('NFD')
    .replace(VARIANT_LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(ACCENT_PATTERN, '$1')
    .normalize('NFC');
}

/** Removes letter case, Latin accents, apostrophes and extra spaces, for sorting, grouping and search. */
export function normalizeText(text: string): string {
  if (!IRREGULAR_TEXT_PATTERN.test(text)) return text.toLowerCase();
  const words = text.replace(APOSTROPHE_PATTERN, '').replace(/\s+/g, ' ').trim();
  // On Android, Hermes implements String.prototype.normalize by a call into Java.
  return NON_ASCII_PATTERN.test(words) ? foldUnicode(words) : words.toLowerCase();
}

/** A number keeps a digit as its first character, then sorts by its length, then by its digits. */
function encodeNumber(_match: string, digits: string): string {
  return `0${String.fromCharCode(0x30 + digits.length)}${digits}`;
}

export function getLeadingLetter(text: string): string | null {
  return LEADING_LETTER_PATTERN.exec(text)?.[0] ?? null;
}

/**
 * Returns a key whose binary order is the natural order of normalizedText: `part 2`, `part 10`.
 * Names that start with a symbol precede the numbers, wherever Unicode has the symbol: `(`, `[`, `¿`.
 */
export function createSortKey(normalizedText: string): string {
  const key = normalizedText.replace(NUMBER_PATTERN, encodeNumber);
  const initial = key.charAt(0);
  const isInOrder = initial <= '9' || (initial >= 'a' && initial <= 'z');
  return isInOrder || getLeadingLetter(key) !== null ? key : SYMBOL_PREFIX + key;
}
