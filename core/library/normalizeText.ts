/** Printable ASCII words, separated by single spaces and free of apostrophes, only need lower case. */
const IRREGULAR_TEXT_PATTERN = /[^ -&(-_a-~]|^ | $| {2}/;
const NON_ASCII_PATTERN = /[^\0-~]/;
const APOSTROPHE_PATTERN = /['`´‘’ʼ′]/g;
/** Marks on other scripts are kept, since they distinguish letters: й from и, が from か. */
const LATIN_ACCENT_PATTERN = /([a-z])[\u0300-\u036f]+/g;
const NUMBER_PATTERN = /0*(\d+)/g;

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
    .replace(LATIN_ACCENT_PATTERN, '$1')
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

/** Returns a key whose binary order is the natural order of normalizedText: `part 2`, `part 10`. */
export function createSortKey(normalizedText: string): string {
  return normalizedText.replace(NUMBER_PATTERN, encodeNumber);
}
