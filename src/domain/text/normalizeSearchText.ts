const NON_ASCII_CHARACTER = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const ZERO_WIDTH_CHARACTERS = /[\u00ad\u200b-\u200f\ufeff]/g;
const TYPOGRAPHIC_APOSTROPHES = /[\u2018\u2019]/g;
const TYPOGRAPHIC_HYPHENS = /[\u2010-\u2015]/g;
const WHITESPACE_RUNS = /\s+/g;

function foldUnicode(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(ZERO_WIDTH_CHARACTERS, '')
    .replace(TYPOGRAPHIC_APOSTROPHES, "'")
    .replace(TYPOGRAPHIC_HYPHENS, '-');
}

/** Removes case, accents and redundant whitespace from a query or its target. */
export function normalizeSearchText(text: string): string {
  // On Android, Hermes implements normalize() through JNI, so ASCII skips it.
  const foldedText = NON_ASCII_CHARACTER.test(text) ? foldUnicode(text) : text;
  return foldedText.toLowerCase().replace(WHITESPACE_RUNS, ' ').trim();
}
